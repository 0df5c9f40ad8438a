import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {compareNames} from '../../../domain/compareNames';
import {SEOUL_DISTRICTS} from '../../../domain/districts';
import {ChoiceRow} from '../../components/ChoiceRow';
import {Notice} from '../../components/Notice';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useServices} from '../../contexts/ServicesContext';
import {useSubscription} from '../../hooks/useAlerts';
import {defineMessages} from '../../lib/defineMessages';
import {districtLabel} from '../../lib/labels';
import type {StackRoutes} from '../../lib/routes';
import {showToast} from '../../lib/toast';
import {toggled} from '../../lib/toggled';
import {districtsTitle} from './AlertRows';

const m = defineMessages({
  needOne: {
    id: 'alerts.needOne',
    description: 'Alerts are on, or about to be, with no district',
    defaultMessage: 'Alerts need at least one district.',
  },
});

export function AlertDistrictsScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'AlertDistricts'>): ReactNode {
  const intl = useIntl();
  const {bottom} = useSafeAreaInsets();
  const {push, subscription} = useServices();
  const {enabled, districts} = useSubscription();
  const on = enabled || route.params.turnOn;
  const options = SEOUL_DISTRICTS.map(({name}) => ({
    name,
    label: districtLabel(intl, name),
  })).sort((a, b) => compareNames(a.label, b.label));

  function toggle(name: string) {
    const next = toggled(districts, name);
    if (!on) subscription.change({districts: next});
    else if (next.length > 0) void push.subscribe(next);
    else showToast(intl.formatMessage(m.needOne));
  }

  return (
    <>
      <ScreenHeader
        title={intl.formatMessage(districtsTitle)}
        onBack={navigation.goBack}
      />
      {route.params.turnOn && (
        <Notice tone="plain" text={intl.formatMessage(m.needOne)} />
      )}
      <ScrollView contentContainerStyle={{paddingBottom: bottom}}>
        {options.map(({name, label}) => (
          <ChoiceRow
            key={name}
            role="checkbox"
            title={label}
            checked={districts.includes(name)}
            onPress={() => toggle(name)}
          />
        ))}
      </ScrollView>
    </>
  );
}
