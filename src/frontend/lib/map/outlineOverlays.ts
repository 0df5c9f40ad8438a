import type {Outlines} from '../../../domain/outlines';
import {colors} from '../theme';
import {LABEL_FONT} from './engine';
import {pointFeature} from './markers';
import {shapes} from './overlays';
import type {Layer, Overlay} from './types';

/** The local style: only a ground, on which the outlines are overlaid. */
export const OUTLINE_STYLE = {
  version: 8 as const,
  sources: {},
  layers: [
    {
      id: 'ground',
      type: 'background' as const,
      paint: {'background-color': colors.beyond},
    },
  ],
};

const AREA_LAYERS: Layer[] = [
  {id: 'district', type: 'fill', paint: {'fill-color': colors.land}},
  {
    id: 'district-line',
    type: 'line',
    layout: {'line-join': 'round'},
    paint: {
      'line-color': colors.boundary,
      'line-width': ['interpolate', ['linear'], ['zoom'], 8, 0.7, 14, 2],
    },
  },
];

const NAME_LAYERS: Layer[] = [
  {
    id: 'district-name',
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT,
      'text-size': ['interpolate', ['linear'], ['zoom'], 8, 11, 13, 16],
    },
    paint: {
      'text-color': colors.muted,
      'text-halo-color': colors.land,
      'text-halo-width': 1.5,
    },
  },
];

export function outlineOverlays(
  outlines: Outlines | undefined,
  nameOf: (district: string) => string,
): Overlay[] {
  const districts = outlines?.features ?? [];
  const names = districts.map(
    ({
      properties: {
        district,
        label: [lng, lat],
      },
    }) => pointFeature({lat, lng}, {name: nameOf(district)}),
  );
  return [
    shapes('districts', districts, AREA_LAYERS),
    shapes('district-names', names, NAME_LAYERS),
  ];
}
