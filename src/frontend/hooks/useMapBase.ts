import {useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';

import {useServices} from '../contexts/ServicesContext';
import {districtLabel} from '../lib/labels';
import {DRAWS_LATIN_OFFLINE} from '../lib/map/engine';
import {outlineOverlays} from '../lib/map/outlineOverlays';
import type {Base, Overlay} from '../lib/map/types';
import {useOutlines} from './useDatasets';

export type MapBase = {base: Base; ground: Overlay[]; onBaseFailed: () => void};

/** The wanted Mapbox style, or the outlines while it can't be had. */
export function useMapBase(wanted: Exclude<Base, 'outline'>): MapBase {
  const intl = useIntl();
  const {config, queries} = useServices();
  const outlines = useOutlines();

  // Each answer from the backend shows a working network, and earns a new try.
  const {dataUpdatedAt} = useQuery({...queries.manifest, enabled: false});
  const attempt = `${wanted} ${dataUpdatedAt}`;
  const [failed, setFailed] = useState<string | null>(null);
  if (failed !== null && failed !== attempt) setFailed(null);

  const ground = useMemo(
    () =>
      outlineOverlays(outlines, name =>
        DRAWS_LATIN_OFFLINE ? districtLabel(intl, name) : name,
      ),
    [outlines, intl],
  );

  return {
    base:
      config.mapboxToken === null || failed === attempt ? 'outline' : wanted,
    ground,
    onBaseFailed: () => setFailed(attempt),
  };
}
