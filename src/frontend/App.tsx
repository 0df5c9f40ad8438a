import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {CrashBoundary} from './components/CrashBoundary';
import {StatusBanners} from './components/StatusBanners';
import {Toasts} from './components/Toasts';
import {AppProviders} from './contexts/AppProviders';
import {useKeepDataFresh} from './hooks/useDatasets';
import type {Services} from './lib/services';
import {AppNavigator} from './navigation/AppNavigator';
import {DisclaimerScreen} from './screens/Disclaimer';

/** Apart from the screens, so that data loads while the disclaimer is read. */
function DataSync() {
  useKeepDataFresh();
  return null;
}

export function App({services}: {services: Services}): ReactNode {
  const accepted = useStore(
    services.settings.state,
    state => state.disclaimerAcceptedAt !== null,
  );
  return (
    <AppProviders services={services}>
      <DataSync />
      <StatusBar style={accepted ? 'dark' : 'light'} />
      <CrashBoundary>
        {accepted && <StatusBanners />}
        {accepted ? <AppNavigator /> : <DisclaimerScreen />}
      </CrashBoundary>
      <Toasts />
    </AppProviders>
  );
}
