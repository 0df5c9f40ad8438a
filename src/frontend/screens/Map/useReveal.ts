import {type RouteProp, useRoute} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

import {isPlaced} from '../../../domain/project';
import type {Catalogue} from '../../../domain/query/catalogue';
import {STREET_ZOOM} from '../../lib/map/camera';
import {markerKey, type Markers} from '../../lib/map/markers';
import type {TabRoutes} from '../../lib/routes';
import type {CameraControl} from './useCamera';

type Options = {
  camera: CameraControl;
  catalogue: Catalogue;
  markers: Markers;
  ready: boolean;
  select: (keys: string[]) => void;
};

/** Goes to the project that Detail sent the user here for, and selects it. */
export function useReveal({
  camera,
  catalogue,
  markers,
  ready,
  select,
}: Options): void {
  const reveal = useRoute<RouteProp<TabRoutes, 'Map'>>().params?.reveal;
  const done = useRef<typeof reveal>(undefined);

  useEffect(() => {
    if (!reveal || reveal === done.current || !ready) return;
    const project = catalogue.byId().get(reveal.projectId);
    if (
      !project ||
      !isPlaced(project) ||
      !markers.byKey.has(markerKey(project))
    )
      return;
    done.current = reveal;
    camera.goTo(project, STREET_ZOOM + 0.5);
    select([markerKey(project)]);
  }, [reveal, ready, camera, catalogue, markers, select]);
}
