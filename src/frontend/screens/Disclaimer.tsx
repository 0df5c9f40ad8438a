import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import mark from '../assets/mark.png';
import {Button} from '../components/Button';
import {Sheet} from '../components/Sheet';
import {Text} from '../components/Text';
import {useServices} from '../contexts/ServicesContext';
import {useAskForLocation} from '../hooks/useLocation';
import {common} from '../lib/commonMessages';
import {defineMessages} from '../lib/defineMessages';
import {colors} from '../lib/theme';

const m = defineMessages({
  accept: {
    id: 'disclaimer.accept',
    description: 'Accepts the disclaimer on first launch',
    defaultMessage: 'I understand',
  },
});

/** Shown instead of the navigator, so there is nothing behind it to reach. */
export function DisclaimerScreen(): ReactNode {
  const intl = useIntl();
  const {settings} = useServices();
  const askForLocation = useAskForLocation();

  function accept() {
    settings.acceptDisclaimer();
    void askForLocation();
  }

  return (
    <View style={styles.screen}>
      <Image source={mark} accessibilityLabel="" style={styles.mark} />
      <Text variant="headline" color={colors.white} centered>
        {intl.formatMessage(common.appName)}
      </Text>
      <Sheet
        icon="information-outline"
        title={intl.formatMessage(common.disclaimerTitle)}
        text={intl.formatMessage(common.disclaimer)}
        onClose={null}
        buttons={
          <Button label={intl.formatMessage(m.accept)} onPress={accept} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    paddingTop: '16%',
    paddingHorizontal: 24,
    alignItems: 'center',
    backgroundColor: colors.navy,
  },
  mark: {width: 176, height: 176},
});
