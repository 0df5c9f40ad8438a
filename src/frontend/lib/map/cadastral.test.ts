import fc from 'fast-check';

import {withinBounds} from '../../../domain/geo';
import {points} from '../../testing/arbitraries';
import {CADASTRE, GYEONGGI_ZONE, SEOUL_ZONE} from '../../testing/backend';
import {
  coveredBoxes,
  nearestCovered,
  parcelState,
  parcelZoom,
} from './cadastral';
import {toPoint} from './camera';

const tile = fc.tuple(
  fc.integer({min: 3490, max: 3494}),
  fc.integer({min: 1584, max: 1587}),
);
const coverages = fc.uniqueArray(tile, {selector: String, minLength: 1});

test('the boxes hold each covered tile once, and no other', () => {
  fc.assert(
    fc.property(coverages, tile, (coverage, [x, y]) => {
      const middle = toPoint({x: (x + 0.5) * 512, y: (y + 0.5) * 512}, 12);
      const holding = coveredBoxes({...CADASTRE, coverage}).filter(box =>
        withinBounds(middle, box),
      );
      expect(holding).toHaveLength(
        coverage.map(String).includes(`${x},${y}`) ? 1 : 0,
      );
    }),
  );
});

test('"Zoom in" always leads to covered ground', () => {
  fc.assert(
    fc.property(coverages, points, (coverage, from) => {
      const cadastre = {...CADASTRE, coverage};
      const to = nearestCovered(cadastre, from);
      return coveredBoxes(cadastre).some(box => withinBounds(to, box));
    }),
  );
});

test('smaller tiles show one zoom earlier', () => {
  expect(parcelZoom({...CADASTRE, tileSize: 256})).toBe(15);
});

test.each([
  ['shown', SEOUL_ZONE, 16],
  ['too_far', SEOUL_ZONE, 15.9],
  ['outside', GYEONGGI_ZONE, 16],
])('a view can be %s', (state, {lat, lng}, zoom) => {
  const bounds = [lng - 0.001, lat - 0.001, lng + 0.001, lat + 0.001];
  expect(parcelState(CADASTRE, coveredBoxes(CADASTRE), {zoom, bounds})).toBe(
    state,
  );
});
