import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../contexts/ServicesContext';

/** True once Mapbox has its token, which it needs before anything else. */
export function useMapboxReady(): boolean {
  const {mapboxToken} = useServices().config;
  return useQuery({
    queryKey: ['mapbox'],
    queryFn: async () => {
      await setAccessToken(mapboxToken);
      setTelemetryEnabled(false);
      return true;
    },
    enabled: mapboxToken !== null,
    staleTime: Infinity,
  }).isSuccess;
}
