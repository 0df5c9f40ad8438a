import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {useServices} from '../contexts/ServicesContext';
import {isPermitted} from '../lib/push/notifications';
import type {AlertSubscription} from '../lib/stores/subscription';

export function useSubscription(): AlertSubscription {
  return useStore(useServices().subscription.state);
}

/** Checks on each return, and turns alerts off if the permission is gone. */
export function useNotificationPermission(): {
  permitted: boolean;
  recheck: () => Promise<unknown>;
} {
  const {push, subscription} = useServices();
  const {data, refetch} = useQuery({
    queryKey: ['notifications', 'permission'],
    queryFn: async () => {
      const permitted = await isPermitted();
      if (!permitted && subscription.state.getState().enabled)
        await push.unsubscribe();
      return permitted;
    },
  });
  return {permitted: data ?? false, recheck: refetch};
}
