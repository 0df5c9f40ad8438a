import {useIntl} from 'react-intl';

import {useAskForLocation, useLocation} from '../../hooks/useLocation';
import {common} from '../../lib/commonMessages';
import {defineMessages} from '../../lib/defineMessages';
import {openSystemSettings} from '../../lib/systemSettings';
import type {ToastAction} from '../../lib/toast';

const m = defineMessages({
  hint: {
    id: 'location.hint',
    description: 'Under the disabled "Near me"',
    defaultMessage:
      'Allow location to sort by distance. It never leaves your device.',
  },
  waiting: {
    id: 'location.waiting',
    description: 'Location is allowed but not yet known',
    defaultMessage: 'Waiting for your location. Check that location is on.',
  },
  allow: {
    id: 'location.allow',
    description: 'Asks for the location permission',
    defaultMessage: 'Allow location',
  },
});

/** Why there is no position, and what to do about it. Null if there is one. */
export function useLocationRemedy(): {
  hint: string;
  action: ToastAction;
} | null {
  const intl = useIntl();
  const {granted, blocked, position, locate} = useLocation();
  const ask = useAskForLocation();

  if (position) return null;
  if (granted) {
    return {
      hint: intl.formatMessage(m.waiting),
      action: {label: intl.formatMessage(common.retry), onPress: locate},
    };
  }
  return {
    hint: intl.formatMessage(m.hint),
    action:
      blocked && openSystemSettings
        ? {
            label: intl.formatMessage(common.openSettings),
            onPress: openSystemSettings,
          }
        : {label: intl.formatMessage(m.allow), onPress: ask},
  };
}
