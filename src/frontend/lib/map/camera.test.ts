import fc from 'fast-check';

import {points, zooms} from '../../testing/arbitraries';
import {
  boundsOf,
  centerOn,
  fitBounds,
  isClear,
  STREET_ZOOM,
  toPixel,
  toPoint,
} from './camera';

const SIZE = {width: 390, height: 700};
const insets = fc.record({
  top: fc.nat(200),
  bottom: fc.nat(300),
  side: fc.nat(40),
});

test('the projection is Web Mercator with 512-point tiles', () => {
  expect(toPixel({lat: 0, lng: 0}, 1)).toEqual({x: 512, y: 512});
  expect(toPixel({lat: 85.0511288, lng: -180}, 0).y).toBeCloseTo(0);
});

test('a point survives the trip to pixels and back', () => {
  fc.assert(
    fc.property(points, zooms, (point, zoom) => {
      const {lat, lng} = toPoint(toPixel(point, zoom), zoom);
      expect(Math.hypot(lat - point.lat, lng - point.lng)).toBeLessThan(1e-9);
    }),
  );
});

test('a point under the card is not clear, and is once centred on', () => {
  const point = {lat: 37.5, lng: 127};
  const card = {top: 0, bottom: 400, side: 0};
  expect(isClear(point, {center: point, zoom: 15}, SIZE, card)).toBe(false);
  expect(isClear(point, centerOn(point, 15, card), SIZE, card)).toBe(true);
});

test('fitted points are all in clear view, and no closer than street level', () => {
  fc.assert(
    fc.property(
      fc.array(points, {minLength: 1}),
      insets,
      (all, {top, bottom, side}) => {
        const camera = fitBounds(boundsOf(all), SIZE, {top, bottom, side});
        const lenient = {top: top - 1, bottom: bottom - 1, side: side - 1};
        expect(all.every(point => isClear(point, camera, SIZE, lenient))).toBe(
          true,
        );
        expect(camera.zoom).toBeLessThanOrEqual(STREET_ZOOM);
      },
    ),
  );
});
