import {QueryClientProvider} from '@tanstack/react-query';
import {useLocales} from 'expo-localization';
import {type ReactNode, useEffect, useMemo} from 'react';
import {RawIntlProvider} from 'react-intl';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {createDeviceIntl} from '../lib/intl';
import type {Services} from '../lib/services';
import {ServicesContext} from './ServicesContext';

type Props = {services: Services; children: ReactNode};

export function AppProviders({services, children}: Props): ReactNode {
  const locales = useLocales();
  const intl = useMemo(() => createDeviceIntl(locales), [locales]);

  useEffect(() => {
    // In a browser, screen readers choose their voice by this.
    globalThis.document?.documentElement.setAttribute('lang', intl.locale);
  }, [intl]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.client}>
        <RawIntlProvider value={intl}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </SafeAreaProvider>
        </RawIntlProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
