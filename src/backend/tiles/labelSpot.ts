import polylabel from 'polylabel';

import {boundsOf, type Ring} from '../files/geometry';
import type {Lettering} from './lettering';
import {type Level, LEVELS, MIN_ZOOM, TILE_POINTS} from './style';

export type LabelSpot = {x: number; y: number; fromZoom: number};

/** The clear height that a lot number needs, as a share of its font size. */
const LINE_HEIGHT = 1.2;

/**
 * The roomiest spot in a parcel, and the first zoom at which `text` fits there;
 * null if it never does. A number that stays inside its parcel hides no other.
 * `lettering` is that of the first level.
 */
export function findLabelSpot(
  rings: Ring[],
  text: string,
  lettering: Lettering,
): LabelSpot | null {
  const {fontPoints, density} = LEVELS[0]!;
  const ems = lettering.widthOf(text) / (fontPoints * density);
  // Squeezed sideways until the text is square, so a circle can stand for it.
  const squeeze = LINE_HEIGHT / (ems * 1.1 + 0.3);

  const sized = rings
    .map(ring => {
      const [west, north, east, south] = boundsOf([ring]);
      return {ring, west, north, width: east - west, height: south - north};
    })
    .sort((a, b) => b.width * b.height - a.width * a.height);
  const {west, north, width, height} = sized[0]!;
  const polygon = sized.map(({ring}) => {
    const points: [number, number][] = [];
    for (let i = 0; i < ring.length; i += 2) {
      points.push([(ring[i]! - west) * squeeze, ring[i + 1]! - north]);
    }
    return points;
  });

  const finest = radiusNeeded(LEVELS.at(-1)!);
  const extent = Math.min(width * squeeze, height);
  if (extent < 2 * finest) return null;
  const spot = polylabel(polygon, Math.max(finest / 4, extent / 40));
  const level = LEVELS.find(level => radiusNeeded(level) <= spot.distance);
  return level
    ? {x: west + spot[0]! / squeeze, y: north + spot[1]!, fromZoom: level.zoom}
    : null;
}

function radiusNeeded({zoom, fontPoints}: Level): number {
  return (fontPoints * LINE_HEIGHT) / 2 / TILE_POINTS / 2 ** (zoom - MIN_ZOOM);
}
