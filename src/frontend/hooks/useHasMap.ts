import {useServices} from '../contexts/ServicesContext';
import {NEEDS_TOKEN} from '../lib/map/engine';

/** False on a phone build without a Mapbox token. */
export function useHasMap(): boolean {
  return useServices().config.mapboxToken !== null || !NEEDS_TOKEN;
}
