import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';

import {ScreenHeader} from '../../components/ScreenHeader';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {common} from '../../lib/commonMessages';
import {AlertRows} from './AlertRows';
import {ClearFavouritesRow} from './ClearFavouritesRow';
import {Credits} from './Credits';
import {RefreshRow} from './RefreshRow';

export function SettingsScreen(): ReactNode {
  const intl = useIntl();
  return (
    <>
      <ScreenHeader title={intl.formatMessage(common.settings)} />
      <ScrollView>
        <Section flush>
          <AlertRows />
        </Section>
        <Section flush>
          <RefreshRow />
          <ClearFavouritesRow />
        </Section>
        <Section title={intl.formatMessage(common.disclaimerTitle)}>
          <Text>{intl.formatMessage(common.disclaimer)}</Text>
        </Section>
        <Credits />
      </ScrollView>
    </>
  );
}
