import {useQuery} from '@tanstack/react-query';
import * as Location from 'expo-location';

import type {Point} from '../../domain/geo';
import {useServices} from '../contexts/ServicesContext';

const REFRESH_MS = 30_000;

const permissionQuery = {
  queryKey: ['location', 'permission'],
  queryFn: () => Location.getForegroundPermissionsAsync(),
};

const FIX_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  mayShowUserSettingsDialog: false,
  // Read by browsers alone, which would otherwise repeat their first fix.
  maximumAge: REFRESH_MS,
};

async function findPosition(): Promise<Point> {
  const {coords} =
    (await Location.getLastKnownPositionAsync({maxAge: REFRESH_MS})) ??
    (await Location.getCurrentPositionAsync(FIX_OPTIONS));
  return {lat: coords.latitude, lng: coords.longitude};
}

export type UserLocation = {
  granted: boolean;
  /** Only the system settings can grant it now. */
  blocked: boolean;
  position: Point | null;
  /** Asks the device again. Null if it has no fix. */
  locate: () => Promise<Point | null>;
};

/** Both queries run again on return, so a change in system settings applies. */
export function useLocation(): UserLocation {
  const {data: permission} = useQuery({
    ...permissionQuery,
    refetchOnMount: false,
  });
  const granted = permission?.granted ?? false;
  const {data: position, refetch} = useQuery({
    queryKey: ['location', 'position'],
    queryFn: findPosition,
    enabled: granted,
    refetchOnMount: false,
    refetchInterval: REFRESH_MS,
    // Standing still gives the same object, and so no new sort.
    structuralSharing: true,
  });

  return {
    granted,
    blocked: permission?.granted === false && !permission.canAskAgain,
    position: (granted && position) || null,
    locate: async () => {
      const result = await refetch({cancelRefetch: false});
      return result.isSuccess ? result.data : null;
    },
  };
}

export function useAskForLocation(): () => Promise<void> {
  const {client} = useServices();
  return async () => {
    // A device that can't even ask is treated as one that said no.
    await Location.requestForegroundPermissionsAsync().catch(() => {});
    await client.refetchQueries({queryKey: permissionQuery.queryKey});
  };
}
