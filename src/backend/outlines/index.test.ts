import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import inPolygon from 'point-in-polygon-hao';
import * as v from 'valibot';
import {expect, test} from 'vitest';

import {hasShared, NO_SHARED, OPEN_DATA} from '../../../test/shared';
import {tempDir} from '../../../test/tempDir';
import {DISTRICTS} from '../../domain/districts';
import {OutlinesSchema} from '../../domain/outlines';
import {buildOutlines} from './index';

function square(properties, west, side = 0.25) {
  const [east, north] = [west + side, 37 + side];
  const ring = [
    [west, 37],
    [east, 37],
    [east, north],
    [west, north],
    [west, 37],
  ];
  return {
    type: 'Feature',
    properties,
    geometry: {type: 'Polygon', coordinates: [ring]},
  };
}

function outlinesOf(content) {
  const dir = tempDir();
  mkdirSync(join(dir, 'reference'));
  writeFileSync(
    join(dir, 'reference/sigungu.geojson'),
    Array.isArray(content) ? JSON.stringify({features: content}) : content,
  );
  return buildOutlines(dir);
}

test("a city's gu become one outline, labelled on its mainland", async () => {
  const {features} = await outlinesOf([
    square({sigungu: '안산시'}, 126, 0.01),
    square({sigungu: '안산시'}, 126.2, 0.00001),
    square({sigungu: '안산시 단원구'}, 126.5),
    square({sigungu: '\t안산시\n상록구'}, 126.75),
  ]);
  expect(features).toHaveLength(1);
  const [{properties, geometry}] = features;
  expect(properties.district).toBe('안산시');
  expect(geometry.coordinates.map(polygon => polygon.length)).toEqual([1, 1]);
  expect(properties.label[0]).toBeGreaterThan(126.5);
  expect(geometry.coordinates.flat(2)).toContainEqual([127, 37]);
});

test("another city's 중구 is left out", async () => {
  const {features} = await outlinesOf([
    square({sido: '인천광역시', sigungu: '중구'}, 126),
    square({sido: '서울특별시', sigungu: '중구'}, 127),
  ]);
  expect(features[0].geometry.coordinates).toHaveLength(1);
  expect(features[0].properties.label[0]).toBeGreaterThan(127);
});

test('no file gives no outlines', async () => {
  expect(await buildOutlines(tempDir())).toBeNull();
});

test.for([
  ['{"features": [', /sigungu\.geojson/],
  [[square({name: 'x'}, 127)], /feature 1 has no "sigungu"/],
  [[square({sigungu: '해운대구'}, 129)], /no feature names a district/],
  [[square({sigungu: '중구'}, 198_000)], /WGS84/],
])('a bad file is named, with its fault (%#)', async ([content, message]) => {
  await expect(outlinesOf(content)).rejects.toThrow(message);
});

test('the real boundaries give the 56 districts, each label inside', async context => {
  context.skip(!hasShared, NO_SHARED);
  const {features} = v.parse(OutlinesSchema, await buildOutlines(OPEN_DATA));
  expect(features.map(({properties}) => properties.district)).toEqual(
    DISTRICTS.map(({name}) => name),
  );
  for (const {properties, geometry} of features) {
    expect(
      geometry.coordinates.some(polygon =>
        inPolygon(properties.label, polygon),
      ),
    ).toBe(true);
  }
});
