import type {ExpressionSpecification} from 'maplibre-gl';

import {DIGIT} from './groups';
import type {Layer} from './types';

export const COUNT: ExpressionSpecification = ['get', 'n'];

export const ALWAYS_SHOWN = {
  'icon-allow-overlap': true,
  'icon-ignore-placement': true,
} as const;

type Options = {
  id: string;
  filter: ExpressionSpecification;
  places: number;
  size: number | ExpressionSpecification;
  /** In points, from the feature. */
  shift?: [number, number];
};

/**
 * Writes a count as one image for each digit. Text would need glyphs from the
 * network, and a count must show offline too.
 */
export function countLayers({
  id,
  filter,
  places,
  size,
  shift = [0, 0],
}: Options): Layer[] {
  return Array.from({length: places}, (_, place): Layer => {
    const offsetAmong = (digits: number): ExpressionSpecification => [
      'literal',
      [((digits - 1) / 2 - place) * DIGIT.width, 0],
    ];
    const longer = Array.from({length: places}, (_, power) => [
      10 ** (power + 1),
      offsetAmong(power + 2),
    ]);
    return {
      id: `${id}-${place}`,
      type: 'symbol',
      filter: ['all', filter, ['>=', COUNT, 10 ** place]],
      layout: {
        ...ALWAYS_SHOWN,
        'icon-image': [
          'concat',
          'digit-',
          ['to-string', ['%', ['floor', ['/', COUNT, 10 ** place]], 10]],
        ],
        'icon-offset': [
          'step',
          COUNT,
          offsetAmong(1),
          ...longer.flat(),
        ] as ExpressionSpecification,
        'icon-size': size,
      },
      paint: {'icon-translate': shift},
    };
  });
}
