import {useIsFocused} from '@react-navigation/native';
import {useMemo, useSyncExternalStore} from 'react';

import type {FilterState} from '../../domain/filter';
import {useServices} from '../contexts/ServicesContext';

/**
 * The filter, held still while the screen is out of sight, so that typing in
 * the List does not redraw the Map behind it.
 */
export function useFilter(): FilterState {
  // The compiler would keep the first `held` for good.
  'use no memo';
  const {state} = useServices().filter;
  const focused = useIsFocused();
  const source = useMemo(() => {
    if (focused) return state;
    const held = state.getState();
    return {subscribe: () => () => {}, getState: () => held};
  }, [focused, state]);
  return useSyncExternalStore(source.subscribe, source.getState);
}
