import type {Feature} from 'geojson';

import type {Point} from '../../../domain/geo';
import {colors} from '../theme';
import {STREET_ZOOM} from './camera';
import {CLUSTER_LAYERS, CLUSTER_SUMS} from './clusterLayers';
import {MARKER_LAYERS} from './markerLayers';
import {type Markers, pointFeature} from './markers';
import type {Layer, Overlay} from './types';

/** The one overlay that takes taps. */
export const PROJECTS = 'projects';

/** The side of the square around a tap in which markers count as hit. */
export const TAP_BOX = 28;

export function shapes(
  id: string,
  features: Feature[],
  layers: Layer[],
): Overlay {
  return {
    id,
    source: {type: 'geojson', data: {type: 'FeatureCollection', features}},
    layers,
  };
}

const PROJECT_LAYERS = [...MARKER_LAYERS, ...CLUSTER_LAYERS];

export function projectsOverlay({data}: Markers): Overlay {
  return {
    id: PROJECTS,
    source: {
      type: 'geojson',
      data,
      cluster: true,
      clusterMaxZoom: STREET_ZOOM - 1,
      clusterRadius: 44,
      clusterProperties: CLUSTER_SUMS,
    },
    layers: PROJECT_LAYERS,
  };
}

const SELECTION_LAYERS: Layer[] = [
  {
    id: 'selection',
    type: 'circle',
    paint: {
      'circle-radius': 18,
      'circle-color': colors.white,
      'circle-opacity': 0.7,
      'circle-stroke-color': colors.accent,
      'circle-stroke-width': 3,
    },
  },
];

export function selectionOverlay(point: Point | null): Overlay {
  return shapes(
    'selection',
    point ? [pointFeature(point, {})] : [],
    SELECTION_LAYERS,
  );
}

const USER_LAYERS: Layer[] = [
  {
    id: 'user-glow',
    type: 'circle',
    paint: {
      'circle-radius': 18,
      'circle-color': colors.accent,
      'circle-opacity': 0.18,
    },
  },
  {
    id: 'user',
    type: 'circle',
    paint: {
      'circle-radius': 6.5,
      'circle-color': colors.accent,
      'circle-stroke-color': colors.white,
      'circle-stroke-width': 2.5,
    },
  },
];

export function userOverlay(point: Point | null): Overlay {
  return shapes('user', point ? [pointFeature(point, {})] : [], USER_LAYERS);
}
