import type {Feature} from 'geojson';
import {type RefObject, useCallback, useMemo, useState} from 'react';

import type {Point} from '../../../domain/geo';
import type {PlacedProject} from '../../../domain/project';
import type {MapHandle} from '../../components/MapCanvas/props';
import {STREET_ZOOM} from '../../lib/map/camera';
import type {Markers} from '../../lib/map/markers';
import {resolveTap} from '../../lib/map/taps';
import type {CameraControl} from './useCamera';

/** Past the zoom at which a cluster splits, so that rounding can't undo it. */
const PAST_SPLIT = 0.2;

const NONE: string[] = [];

export type Selection = {
  /** Those that the filter still shows. */
  projects: PlacedProject[];
  select: (markerKeys: string[]) => void;
  clear: () => void;
  onTap: (features: Feature[], at: Point) => Promise<void>;
};

export function useSelection(
  map: RefObject<MapHandle | null>,
  camera: CameraControl,
  markers: Markers,
): Selection {
  const [keys, select] = useState(NONE);
  const projects = useMemo(
    () => keys.flatMap(key => markers.byKey.get(key) ?? []),
    [keys, markers],
  );
  // Otherwise the card would come back by itself with the next filter.
  if (keys.length > 0 && projects.length === 0) select(NONE);

  return {
    projects,
    select,
    clear: useCallback(() => select(NONE), []),
    onTap: async (features, at) => {
      const tap = resolveTap(features, at, camera.zoom());
      select(tap.on === 'markers' ? tap.keys : NONE);
      if (tap.on !== 'cluster') return;
      // The cluster can be gone by now, if the data changed under the finger.
      const split = await map.current
        ?.expansionZoom(tap.feature)
        .catch(() => undefined);
      const closer = Math.min(camera.zoom() + 1, STREET_ZOOM);
      camera.goTo(tap.point, Math.max(split ?? closer, closer) + PAST_SPLIT);
    },
  };
}
