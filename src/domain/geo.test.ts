import fc from 'fast-check';
import {expect, test} from 'vitest';

import {metresBetween} from './geo';

const point = fc.record({
  lat: fc.double({min: -90, max: 90, noNaN: true}),
  lng: fc.double({min: -180, max: 180, noNaN: true}),
});

test('a degree of latitude is 111.2 km, and one of longitude in Seoul 88.2 km', () => {
  const from = {lat: 37.5, lng: 127};
  expect(metresBetween(from, {lat: 38.5, lng: 127})).toBeCloseTo(111_195, 0);
  expect(metresBetween(from, {lat: 37.5, lng: 128})).toBeCloseTo(88_216, -1);
});

test('distance is symmetric and at most half the way round', () => {
  fc.assert(
    fc.property(point, point, (a, b) => {
      expect(metresBetween(a, b)).toBeCloseTo(metresBetween(b, a), 0);
      expect(metresBetween(a, b)).toBeLessThan(20_016_000);
    }),
  );
});
