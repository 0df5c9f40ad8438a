import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useOpenSource} from '../../hooks/useOpenSource';
import {common} from '../../lib/commonMessages';
import {colors} from '../../lib/theme';

export function OfficialSourceRow({url}: {url: string}): ReactNode {
  const intl = useIntl();
  const openSource = useOpenSource();
  return (
    <Section flush>
      <Row
        role="link"
        icon="bank-outline"
        title={intl.formatMessage(common.officialSource)}
        detail={url.split('/')[2]}
        trailing={<Icon name="chevron-right" color={colors.muted} />}
        onPress={() => openSource(url)}
      />
    </Section>
  );
}
