import {getLocales} from 'expo-localization';
import {createIntl, type IntlShape} from 'react-intl';

import korean from '../../../messages/ko.json';

/** The first of the device's languages that the app speaks, else English. */
export function createDeviceIntl(locales = getLocales()): IntlShape {
  const preferred = locales.find(
    ({languageCode}) => languageCode === 'ko' || languageCode === 'en',
  );
  const locale = preferred?.languageCode === 'ko' ? 'ko' : 'en';
  return createIntl({
    locale,
    defaultLocale: 'en',
    // English stands in each message's own `defaultMessage`.
    messages: locale === 'ko' ? korean : {},
  });
}
