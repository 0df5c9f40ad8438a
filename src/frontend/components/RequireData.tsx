import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {useDatasets, useRefresh} from '../hooks/useDatasets';
import {common} from '../lib/commonMessages';
import {defineMessages} from '../lib/defineMessages';
import {EmptyState} from './EmptyState';
import {Loading} from './Loading';

const m = defineMessages({
  connect: {
    id: 'data.connect',
    description: 'Nothing is cached and nothing could be downloaded',
    defaultMessage: 'Connect to the internet to load project data',
  },
});

/** Shows its children once any one dataset is on the device. */
export function RequireData({children}: {children: ReactNode}): ReactNode {
  const intl = useIntl();
  const results = Object.values(useDatasets());
  const refresh = useRefresh();

  if (results.some(({data}) => data)) return children;
  if (results.some(({isPending}) => isPending)) return <Loading />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={intl.formatMessage(m.connect)}
      action={{label: intl.formatMessage(common.retry), onPress: refresh}}
    />
  );
}
