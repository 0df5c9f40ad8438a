import type {ExpressionSpecification} from 'maplibre-gl';

import {STAGES} from '../../../domain/stage';
import {colors, phaseColors} from '../theme';
import {STREET_ZOOM} from './camera';
import {IS_CLUSTER} from './clusterLayers';
import {ALWAYS_SHOWN, COUNT, countLayers} from './countLayers';
import type {Layer} from './types';

const SINGLE: ExpressionSpecification = ['!', IS_CLUSTER];
const WORK: ExpressionSpecification = [
  'all',
  SINGLE,
  ['==', ['get', 'work'], true],
];
const ZONE: ExpressionSpecification = [
  'all',
  SINGLE,
  ['==', ['get', 'work'], false],
];
const SHARED: ExpressionSpecification = ['all', SINGLE, ['>', COUNT, 1]];
const BADGE_SHIFT: [number, number] = [12, -12];

const STAGE_COLOR = [
  'match',
  ['get', 'phase'],
  ...STAGES.flatMap(stage => [stage, phaseColors[stage]]),
  phaseColors.unknown,
] as unknown as ExpressionSpecification;

export const MARKER_LAYERS: Layer[] = [
  {
    id: 'marker-haze',
    type: 'circle',
    filter: ['all', SINGLE, ['==', ['get', 'precision'], 'area']],
    paint: {
      'circle-radius': 24,
      'circle-color': colors.muted,
      'circle-opacity': 0.22,
    },
  },
  // White inside dark stands out on both a light map and a satellite image.
  {
    id: 'zone-edge',
    type: 'circle',
    filter: ZONE,
    paint: {
      'circle-radius': 12,
      'circle-color': colors.ink,
      'circle-opacity': 0.55,
    },
  },
  {
    id: 'zone',
    type: 'circle',
    filter: ZONE,
    paint: {
      'circle-radius': 9,
      'circle-color': STAGE_COLOR,
      'circle-stroke-color': colors.white,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'work',
    type: 'symbol',
    filter: WORK,
    layout: {
      ...ALWAYS_SHOWN,
      'icon-image': ['concat', 'work-', ['get', 'phase']],
    },
  },
  {
    id: 'marker-hollow',
    type: 'circle',
    filter: ['all', SINGLE, ['!=', ['get', 'precision'], 'exact']],
    paint: {'circle-radius': 4.2, 'circle-color': colors.white},
  },
  {
    id: 'shared-badge',
    type: 'circle',
    filter: SHARED,
    paint: {
      'circle-radius': ['step', COUNT, 8, 10, 9.5, 100, 12, 1000, 15],
      'circle-translate': BADGE_SHIFT,
      'circle-color': colors.white,
      'circle-stroke-color': colors.ink,
      'circle-stroke-width': 1,
    },
  },
  ...countLayers({
    id: 'shared-count',
    filter: SHARED,
    places: 4,
    size: 0.85,
    shift: BADGE_SHIFT,
  }),
];

export function nameLayer(font: string[]): Layer {
  return {
    id: 'name',
    type: 'symbol',
    minzoom: STREET_ZOOM,
    layout: {
      'text-field': [
        'case',
        ['>', COUNT, 1],
        ['concat', ['get', 'name'], ' +', ['to-string', ['-', COUNT, 1]]],
        ['get', 'name'],
      ],
      'text-font': font,
      'text-size': 13,
      'text-anchor': 'top',
      'text-offset': [0, 1.35],
      'text-max-width': 11,
    },
    paint: {
      'text-color': colors.ink,
      'text-halo-color': colors.white,
      'text-halo-width': 2,
    },
  };
}
