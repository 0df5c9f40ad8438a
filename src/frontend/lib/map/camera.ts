import type {Bounds, Point} from '../../../domain/geo';
import type {Camera} from './types';

export const SEOUL_BOUNDS: Bounds = [126.8, 37.44, 127.18, 37.69];

export const MIN_ZOOM = 6;
/** Any closer, and the last parcel tiles would be stretched until they blur. */
export const MAX_ZOOM = 18.5;
export const NEIGHBOURHOOD_ZOOM = 14;

/** From here on nothing is clustered, and names show. */
export const STREET_ZOOM = 16;

const WORLD_POINTS = 512;

export type Size = {width: number; height: number};
export type Insets = {top: number; bottom: number; side: number};
type Pixel = {x: number; y: number};

/** Web Mercator, in screen points from the world's top left. */
export function toPixel({lat, lng}: Point, zoom: number): Pixel {
  const world = WORLD_POINTS * 2 ** zoom;
  const north = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: (lng / 360 + 0.5) * world,
    y: (0.5 - north / (2 * Math.PI)) * world,
  };
}

export function toPoint({x, y}: Pixel, zoom: number): Point {
  const world = WORLD_POINTS * 2 ** zoom;
  const north = (0.5 - y / world) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(north)) * 180) / Math.PI,
    lng: (x / world - 0.5) * 360,
  };
}

export function pixelsBetween(a: Point, b: Point, zoom: number): number {
  const from = toPixel(a, zoom);
  const to = toPixel(b, zoom);
  return Math.hypot(from.x - to.x, from.y - to.y);
}

/** Puts a point in the middle of the part of the map that nothing covers. */
export function centerOn(
  point: Point,
  zoom: number,
  {top, bottom}: Insets,
): Camera {
  const {x, y} = toPixel(point, zoom);
  return {center: toPoint({x, y: y + (bottom - top) / 2}, zoom), zoom};
}

/** Whether a point is on screen, and not under the controls or the card. */
export function isClear(
  point: Point,
  {center, zoom}: Camera,
  size: Size,
  insets: Insets,
): boolean {
  const at = toPixel(point, zoom);
  const middle = toPixel(center, zoom);
  const y = at.y - middle.y + size.height / 2;
  return (
    Math.abs(at.x - middle.x) <= size.width / 2 - insets.side &&
    y >= insets.top &&
    y <= size.height - insets.bottom
  );
}

export function fitBounds(
  [west, south, east, north]: Bounds,
  size: Size,
  insets: Insets,
  maxZoom = STREET_ZOOM,
): Camera {
  const from = toPixel({lat: north, lng: west}, 0);
  const to = toPixel({lat: south, lng: east}, 0);
  const scale = Math.min(
    Math.max(1, size.width - 2 * insets.side) / (to.x - from.x),
    Math.max(1, size.height - insets.top - insets.bottom) / (to.y - from.y),
  );
  const middle = toPoint({x: (from.x + to.x) / 2, y: (from.y + to.y) / 2}, 0);
  return centerOn(
    middle,
    Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(scale))),
    insets,
  );
}

export function boundsOf(points: Point[]): Bounds {
  return points.reduce<Bounds>(
    ([west, south, east, north], {lat, lng}) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}
