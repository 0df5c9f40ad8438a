import type {ExpressionSpecification} from 'maplibre-gl';

import {STAGES} from '../../../domain/stage';
import {colors, phaseColors} from '../theme';
import {IS_CLUSTER} from './clusterLayers';
import {ALWAYS_SHOWN, COUNT, countLayers} from './countLayers';
import type {Layer} from './types';

const SINGLE: ExpressionSpecification = ['!', IS_CLUSTER];
const HAS_STAGE: ExpressionSpecification = [
  'any',
  ...STAGES.map((stage): ExpressionSpecification => [
    '==',
    ['get', 'phase'],
    stage,
  ]),
];
const WORK: ExpressionSpecification = ['all', SINGLE, ['!', HAS_STAGE]];
const ZONE: ExpressionSpecification = ['all', SINGLE, HAS_STAGE];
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
