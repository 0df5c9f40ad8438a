import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useSyncState} from '../hooks/useDatasets';
import {defineMessages} from '../lib/defineMessages';
import {formatDay} from '../lib/describe';
import {colors} from '../lib/theme';
import {Notice} from './Notice';

const m = defineMessages({
  sample: {
    id: 'banner.sample',
    description: 'Shown on every screen while the data is not real',
    defaultMessage: 'Sample data: every project is made up',
  },
  offline: {
    id: 'banner.offline',
    description: 'The date is that of the last successful sync',
    defaultMessage: 'Offline – data as of {date}',
  },
});

/** Clears the status bar, and says on every screen what data this is. */
export function StatusBanners(): ReactNode {
  const intl = useIntl();
  const {top} = useSafeAreaInsets();
  const {sample, offline, syncedAt} = useSyncState();
  return (
    <View style={{paddingTop: top, backgroundColor: colors.white}}>
      {sample && (
        <Notice icon="flask-outline" text={intl.formatMessage(m.sample)} />
      )}
      {offline && syncedAt !== null && (
        <Notice
          tone="plain"
          icon="cloud-off-outline"
          text={intl.formatMessage(m.offline, {
            date: formatDay(intl, syncedAt),
          })}
        />
      )}
    </View>
  );
}
