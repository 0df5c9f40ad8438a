import type {PlacedProject} from '../../../domain/project';
import {colors} from '../theme';
import {STREET_ZOOM} from './camera';
import {LABEL_FONT} from './engine';
import {leadOf, type Markers, pointFeature} from './markers';
import {shapes} from './overlays';
import type {Layer, Overlay} from './types';

const NAME_LENGTH = 20;

const LAYERS: Layer[] = [
  {
    id: 'name',
    type: 'symbol',
    minzoom: STREET_ZOOM,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT,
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
  },
];

function nameOf(sharing: PlacedProject[]): string {
  const {name} = leadOf(sharing);
  const short =
    name.length > NAME_LENGTH
      ? `${[...name].slice(0, NAME_LENGTH - 1).join('')}…`
      : name;
  return sharing.length > 1 ? `${short} +${sharing.length - 1}` : short;
}

/** Its own source: a tile waits for its glyphs, and markers must not. */
export function namesOverlay(markers: Markers | null): Overlay {
  const names = Array.from(markers?.byKey.values() ?? [], sharing =>
    pointFeature(sharing[0]!, {name: nameOf(sharing)}),
  );
  return shapes('names', names, LAYERS);
}
