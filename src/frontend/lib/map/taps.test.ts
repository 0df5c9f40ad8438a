import fc from 'fast-check';

import {points, zooms} from '../../testing/arbitraries';
import {toPixel, toPoint} from './camera';
import {markerKey, pointFeature} from './markers';
import {resolveTap} from './taps';

const AT = {lat: 37.5, lng: 127};

function east(pixels: number, properties: object) {
  const {x, y} = toPixel(AT, 15);
  return pointFeature(toPoint({x: x + pixels, y}, 15), properties);
}

test('a tap on no feature means nothing', () => {
  expect(resolveTap([], AT, 15)).toEqual({on: 'nothing'});
});

test('the nearer of a cluster and a marker wins', () => {
  const cluster = east(10, {cluster: true});
  expect(resolveTap([east(-20, {key: 'a'}), cluster], AT, 15)).toMatchObject({
    on: 'cluster',
    feature: cluster,
  });
  expect(resolveTap([cluster, east(-2, {key: 'a'})], AT, 15)).toEqual({
    on: 'markers',
    keys: ['a'],
  });
});

test('markers that hide each other are taken together, each once', () => {
  const hits = [east(25, {key: 'c'}), east(8, {key: 'b'}), east(1, {key: 'a'})];
  expect(resolveTap([...hits, ...hits], AT, 15).keys).toEqual(['a', 'b']);
});

test('a tap right on a marker always reaches it first', () => {
  fc.assert(
    fc.property(points, fc.array(points), zooms, (point, others, zoom) => {
      const features = [...others, point].map(one =>
        pointFeature(one, {key: markerKey(one)}),
      );
      expect(resolveTap(features, point, zoom).keys[0]).toBe(markerKey(point));
    }),
  );
});
