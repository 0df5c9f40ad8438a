import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';

export function createQueryClient(backendUrl: string): QueryClient {
  // NetInfo would poll a Google host. The manifest is our test of reachability.
  NetInfo.configure({
    reachabilityUrl: `${backendUrl}/manifest`,
    reachabilityShouldRun: () => false,
  });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({isConnected}) =>
      setOnline(isConnected !== false),
    ),
  );
  focusManager.setEventListener(setFocused => {
    const listener = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => listener.remove();
  });

  return new QueryClient({
    defaultOptions: {
      queries: {
        // Try even when the system says offline, so that failure is prompt.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        gcTime: Infinity,
        // Comparing thousands of projects would only find what the version says.
        structuralSharing: false,
      },
    },
  });
}
