import fc from 'fast-check';
import {zipSync} from 'fflate';
import inPolygon from 'point-in-polygon-hao';
import proj4 from 'proj4';
import {describe, expect, it} from 'vitest';

import {listParcelFiles, readParcelPoints, readParcels} from '.';
import {
  PRJ_5174,
  PRJ_5186,
  shapefileOf,
  square,
  zipOf,
} from '../../../test/shapefiles';
import {hasShared, NO_SHARED, OPEN_DATA} from '../../../test/shared';
import {put} from '../../../test/syncing';
import {tempDir} from '../../../test/tempDir';
import {metresBetween} from '../../domain/geo';
import {innerPoint} from './innerPoint';
import {projectionOf} from './projection';

const PNU = '1114010300103010007';
const parcel = (fields = {PNU}, y = 551_000) => ({
  rings: [square(198_000, y, 20)],
  fields,
});
const feature = (properties, ring = square(127, 37.5, 0.001)) => ({
  type: 'Feature',
  properties,
  geometry: {type: 'Polygon', coordinates: [ring]},
});
const collection = (features, more = {}) =>
  JSON.stringify({type: 'FeatureCollection', ...more, features}, null, 1);

async function all(items) {
  const list = [];
  for await (const item of items) list.push(item);
  return list;
}
const read = (name, content) => all(readParcels(put(tempDir(), name, content)));
const offBy = ({rings: [[lng, lat]]}, truth) =>
  metresBetween({lat, lng}, truth);

// The true positions are PROJ's.
const CORNER_5186 = {lng: 126.977364397, lat: 37.558525785};
const CORNER_5174 = {lng: 126.97815169, lat: 37.561275595};

describe('shapefiles', () => {
  it('reads each one in a zip by its own .prj and fields', async () => {
    const [today, old] = await read(
      'a.zip',
      zipOf({
        ...shapefileOf('LSMD', [parcel({PNU, JIBUN: '301-7 대'})]),
        ...shapefileOf(
          'old/AL',
          [parcel({A1: '4157025627200120000', A3: '경기도 똠방리'}, 451_000)],
          {prj: PRJ_5174},
        ),
        '__MACOSX/._LSMD.shp': Buffer.from('litter'),
      }),
    );
    expect(today).toMatchObject({pnu: PNU, dong: null, label: '301-7'});
    expect(offBy(today, CORNER_5186)).toBeLessThan(0.005);
    expect(old).toMatchObject({dong: '경기도 똠방리', label: '산12'});
    expect(offBy(old, CORNER_5174)).toBeLessThan(0.1);
  });

  it('reads an unzipped one in UTF-8, and skips null shapes', async () => {
    const dir = tempDir();
    const fields = {pnu: '', dong: '후암동', jibun: '산 1-9임'};
    const files = shapefileOf('a', [{rings: [], fields}, parcel(fields)], {
      encoding: 'utf8',
    });
    for (const [name, bytes] of Object.entries({...files, 'a.CPG': 'UTF-8'}))
      put(dir, `parcels/sub/${name}`, bytes);
    const [file, ...others] = await listParcelFiles(dir);
    expect(others).toEqual([]);
    expect(await all(readParcels(file))).toMatchObject([
      {pnu: null, dong: '후암동', label: '산1-9'},
    ]);
  });

  it.each([
    ['utf8', 'EUC-KR', '천호동'.normalize('NFD')],
    ['cp949', 'UTF-8', '천호동'],
  ])('reads %s whatever its .cpg says', async (encoding, cpg, dong) => {
    const files = shapefileOf('a', [parcel({PNU, dong})], {encoding});
    expect(
      await read('a.zip', zipOf({...files, 'a.cpg': Buffer.from(cpg)})),
    ).toMatchObject([{dong: '천호동'}]);
  });

  const withNumericPnu = (...rows) => {
    const files = shapefileOf(
      'a',
      rows.map(fields => parcel(fields)),
    );
    files['a.dbf'].write('N', 32 + 11);
    return files;
  };

  it('believes a numeric PNU only where the lot number agrees', async () => {
    const rounded = BigInt(Number(PNU)).toString();
    const files = withNumericPnu(
      {PNU, JIBUN: '301-7'},
      {PNU: rounded, JIBUN: '301-7'},
    );
    expect(await read('a.zip', zipOf(files))).toMatchObject([
      {pnu: PNU, label: '301-7'},
      {pnu: null, label: '301-7'},
    ]);
  });

  it('notices a changed byte in a zip', async () => {
    const zip = Buffer.from(zipSync(shapefileOf('a', [parcel()]), {level: 0}));
    zip[zip.indexOf(PNU) + 18]++;
    await expect(read('a.zip', zip)).rejects.toThrow('a.dbf is damaged');
  });

  const good = shapefileOf('a', [parcel(), parcel()]);
  const {'a.prj': _, ...bare} = good;
  it.each([
    ['no .prj', bare],
    ['not a coordinate system', {...good, 'a.prj': Buffer.from('?')}],
    ['a.shp is cut short', {...good, 'a.shp': good['a.shp'].subarray(0, -9)}],
    [
      'differ in length',
      {...good, 'a.dbf': shapefileOf('a', [parcel()])['a.dbf']},
    ],
    ['no PNU', shapefileOf('a', [parcel({NAME: 'x'})])],
    ['outside Korea', shapefileOf('a', [parcel({PNU}, 1_951_000)])],
    ['PNU as a number', withNumericPnu({PNU})],
    ['unzip it once', {'inner.zip': zipOf(good)}],
    ['no .shp', {'a.txt': Buffer.from('x')}],
  ])('names the file and the cause: %s', async (cause, files) => {
    await expect(read('bad.zip', zipOf(files))).rejects.toThrow(
      new RegExp(`bad.zip: .*${cause}`),
    );
  });

  it('projects to within 2 mm of proj4 anywhere in the region', () => {
    const ours = projectionOf(PRJ_5186);
    const exact = proj4(PRJ_5186, 'WGS84');
    const metres = (min, max) =>
      fc.integer({min: min * 100, max: max * 100}).map(cm => cm / 100);
    fc.assert(
      fc.property(
        metres(140_000, 280_000),
        metres(470_000, 640_000),
        (x, y) => {
          const [lng, lat] = exact.forward([x, y]);
          expect(offBy({rings: [ours(x, y)]}, {lat, lng})).toBeLessThan(0.002);
        },
      ),
    );
  });
});

describe('GeoJSON', () => {
  it('finds every feature, whatever its text holds and wherever a chunk ends', async () => {
    const awkward = fc.string({
      unit: fc.constantFrom(...'{}"\\동a'),
      minLength: 1,
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(awkward, {minLength: 1}),
        fc.nat(900),
        async (dongs, shift) => {
          const text = collection(
            dongs.map(dong => feature({pnu: PNU, dong})),
            {name: 'x'.repeat(2 ** 18 - shift)},
          );
          expect(
            (await read('a.geojson', `\ufeff${text}`)).map(({dong}) => dong),
          ).toEqual(dongs);
        },
      ),
      {numRuns: 40},
    );
  });

  it('keeps a feature whose type is missing', async () => {
    const text = collection([{...feature({}), type: undefined}, feature({})]);
    expect(await read('a.geojson', text)).toHaveLength(2);
  });

  it('follows a crs member', async () => {
    const crs = {
      type: 'name',
      properties: {name: 'urn:ogc:def:crs:EPSG::5174'},
    };
    const [found] = await read(
      'a.geojson',
      collection([feature({PNU}, square(198_000, 451_000, 9))], {crs}),
    );
    expect(offBy(found, CORNER_5174)).toBeLessThan(0.1);
  });

  it('distrusts a PNU that was saved as a number', async () => {
    expect(
      await read(
        'a.json',
        collection([feature({pnu: Number(PNU), jibun: '301-7'})]),
      ),
    ).toMatchObject([{pnu: null, label: '301-7'}]);
  });

  it.each([
    ['cut short', collection([feature({}), feature({})]).slice(0, -30)],
    ['outside Korea', collection([feature({}, square(37.5, 127, 0.001))])],
    [
      'not a pair of numbers',
      collection([feature({}, [[null, 37], ...square(127, 37, 1)])]),
    ],
    ['no polygons', collection([])],
  ])('refuses a file: %s', async (cause, text) => {
    await expect(read('a.geojson', text)).rejects.toThrow(cause);
  });
});

it('finds a point inside a parcel that has a hole in its middle', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 49}),
      fc.integer({min: 1, max: 50}),
      (at, side) => {
        const rings = [square(0, 0, 100), square(at, at, side)];
        expect(
          inPolygon(innerPoint(rings.map(ring => ring.flat())), rings),
        ).toBe(true);
      },
    ),
  );
});

it('reads all the real parcels', async context => {
  context.skip(!hasShared, NO_SHARED);
  const counts = [];
  for (const file of await listParcelFiles(OPEN_DATA)) {
    const points = (await all(readParcelPoints(file))).flat();
    expect(points.every(({pnu}) => pnu)).toBe(true);
    counts.push(points.length);
  }
  expect(counts).toEqual([63, 30_492, 6514]);
});
