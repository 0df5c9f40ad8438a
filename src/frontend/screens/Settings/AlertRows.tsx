import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useIntl} from 'react-intl';
import {Switch} from 'react-native';

import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {useServices} from '../../contexts/ServicesContext';
import {
  useNotificationPermission,
  useSubscription,
} from '../../hooks/useAlerts';
import {common} from '../../lib/commonMessages';
import {defineMessages} from '../../lib/defineMessages';
import {districtLabel} from '../../lib/labels';
import {openSystemSettings} from '../../lib/systemSettings';
import {colors} from '../../lib/theme';

const m = defineMessages({
  title: {
    id: 'alerts.title',
    description: 'The alert toggle',
    defaultMessage: 'New construction alerts',
  },
  detail: {
    id: 'alerts.detail',
    description: 'Under the alert toggle',
    defaultMessage: 'One summary for each Seoul district you pick',
  },
  districts: {
    id: 'alerts.districts',
    description: 'The district picker',
    defaultMessage: 'Districts of interest',
  },
  none: {
    id: 'alerts.none',
    description: 'No district is picked',
    defaultMessage: 'None picked',
  },
  refused: {
    id: 'alerts.refused',
    description: 'The notification permission was refused',
    defaultMessage:
      'Notifications are blocked for this app, so alerts are off.',
  },
});

export const districtsTitle = m.districts;

export function AlertRows(): ReactNode {
  const intl = useIntl();
  const navigation = useNavigation();
  const {push} = useServices();
  const {enabled, districts} = useSubscription();
  const {permitted, recheck} = useNotificationPermission();
  const [asked, setAsked] = useState(enabled);
  const title = intl.formatMessage(m.title);

  async function turnOn() {
    const allowed = await push.requestPermission();
    await recheck();
    setAsked(true);
    if (!allowed) return;
    if (districts.length > 0) await push.subscribe(districts);
    else navigation.navigate('AlertDistricts', {turnOn: true});
  }

  return (
    <>
      <Row
        icon="bell-outline"
        title={title}
        detail={intl.formatMessage(m.detail)}
        trailing={
          <Switch
            aria-label={title}
            value={enabled}
            onValueChange={on => (on ? turnOn() : push.unsubscribe())}
            trackColor={{true: colors.accent, false: colors.boundary}}
            thumbColor={colors.white}
            {...{activeThumbColor: colors.white}}
          />
        }
      />
      {asked && !permitted && !enabled && (
        <Notice
          text={intl.formatMessage(m.refused)}
          action={
            openSystemSettings
              ? {
                  label: intl.formatMessage(common.openSettings),
                  onPress: openSystemSettings,
                }
              : undefined
          }
        />
      )}
      <Row
        icon="map-marker-multiple-outline"
        title={intl.formatMessage(m.districts)}
        detail={
          districts.map(name => districtLabel(intl, name)).join(', ') ||
          intl.formatMessage(m.none)
        }
        trailing={<Icon name="chevron-right" color={colors.muted} />}
        onPress={() => navigation.navigate('AlertDistricts', {turnOn: false})}
      />
    </>
  );
}
