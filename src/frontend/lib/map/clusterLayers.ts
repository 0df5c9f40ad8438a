import type {ExpressionSpecification} from 'maplibre-gl';

import {colors} from '../theme';
import {ALWAYS_SHOWN, COUNT, countLayers} from './countLayers';
import {ARC, GROUPS, RING} from './groups';
import type {Layer} from './types';

export const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];

const SCALE: ExpressionSpecification = [
  'step',
  COUNT,
  0.78,
  10,
  0.9,
  100,
  1.04,
  1000,
  1.2,
];

/** The last group is whatever the others leave. */
const SUMMED = GROUPS.slice(0, -1);

export const CLUSTER_SUMS = Object.fromEntries(
  ['n', ...SUMMED].map(name => [name, ['+', ['coalesce', ['get', name], 0]]]),
);

/** One arc of the ring, in the colour of the group that fills its middle. */
function arcLayer(arc: number): Layer {
  const reach: ExpressionSpecification = ['*', COUNT, (arc + 0.5) / RING.arcs];
  const choices = SUMMED.flatMap((group, index) => [
    [
      '>',
      ['+', 0, ...GROUPS.slice(0, index + 1).map(name => ['get', name])],
      reach,
    ],
    `arc-${group}`,
  ]);
  return {
    id: `cluster-arc-${arc}`,
    type: 'symbol',
    filter: IS_CLUSTER,
    layout: {
      ...ALWAYS_SHOWN,
      'icon-image': [
        'case',
        ...choices,
        'arc-other',
      ] as ExpressionSpecification,
      // The offset turns with the image.
      'icon-offset': [0, ARC.offset],
      'icon-rotate': ((arc + 0.5) * 360) / RING.arcs,
      'icon-size': SCALE,
    },
  };
}

/** A count inside a ring that shows the mix of stages. */
export const CLUSTER_LAYERS: Layer[] = [
  {
    id: 'cluster',
    type: 'circle',
    filter: IS_CLUSTER,
    paint: {
      'circle-radius': ['+', 1.5, ['*', RING.radius, SCALE]],
      'circle-color': colors.white,
      'circle-stroke-color': colors.ink,
      'circle-stroke-opacity': 0.3,
      'circle-stroke-width': 1,
    },
  },
  ...Array.from({length: RING.arcs}, (_, arc) => arcLayer(arc)),
  ...countLayers({id: 'cluster-count', filter: IS_CLUSTER, places: 6, size: 1}),
];
