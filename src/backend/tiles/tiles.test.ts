import {createCanvas, loadImage} from '@napi-rs/canvas';
import fc from 'fast-check';
import {existsSync, readdirSync, rmSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {expect, it} from 'vitest';

import {runTiles} from '.';
import {PRJ_5174, shapefileOf, square, zipOf} from '../../../test/shapefiles';
import {put} from '../../../test/syncing';
import {tempDir} from '../../../test/tempDir';
import {publicPath} from '../package';
import {Coverage, MAX_CELLS} from './coverage';
import {Spool} from './spool';
import {LEVELS, TILE_POINTS} from './style';

const sideAt = zoom =>
  TILE_POINTS * LEVELS.find(level => level.zoom === zoom).density;

function tilePosition([lng, lat], zoom) {
  const north = Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  return [
    ((lng + 180) / 360) * 2 ** zoom,
    ((1 - north / Math.PI) / 2) * 2 ** zoom,
  ];
}

/** A square around a position in zoom-15 tiles, as `[lng, lat]` pairs. */
function squareAround(x, y, side) {
  return square(x - side / 2, y - side / 2, side).map(([x, y]) => [
    (x / 2 ** 15) * 360 - 180,
    (Math.atan(Math.sinh(Math.PI * (1 - y / 2 ** 14))) * 180) / Math.PI,
  ]);
}

const geoJsonOf = (ring, jibun = '') =>
  JSON.stringify({
    features: [
      {
        type: 'Feature',
        properties: {jibun},
        geometry: {type: 'Polygon', coordinates: [ring]},
      },
    ],
  });

async function draw(name, content) {
  const options = {dataDir: tempDir(), outDir: tempDir(), kind: 'real'};
  put(options.dataDir, `parcels/${name}`, content);
  const cadastre = await runTiles(options);
  const root = publicPath(options.outDir, 'tiles', cadastre.version);

  /** The pixels within `reach` of a position, stitched as a map would. */
  async function around([x, y], zoom, reach) {
    const side = sideAt(zoom);
    const [left, top] = [x, y].map(at => Math.round(at * side) - reach);
    const context = createCanvas(2 * reach, 2 * reach).getContext('2d');
    for (
      let column = Math.floor(left / side);
      column * side < left + 2 * reach;
      column++
    ) {
      for (
        let row = Math.floor(top / side);
        row * side < top + 2 * reach;
        row++
      ) {
        const path = join(root, `${zoom}/${column}/${row}.png`);
        if (existsSync(path))
          context.drawImage(
            await loadImage(path),
            column * side - left,
            row * side - top,
          );
      }
    }
    const {data} = context.getImageData(0, 0, 2 * reach, 2 * reach);
    return {data, left, top};
  }
  return {options, cadastre, root, around};
}

// The true positions are PROJ's.
it.each([
  ['EPSG:5186', {}, 551_000, [126.977364397, 37.558525785]],
  ['EPSG:5174', {prj: PRJ_5174}, 451_000, [126.97815169, 37.561275595]],
])(
  'draws a corner given in %s within a pixel of its true position',
  async (name, system, northing, truth) => {
    const parcels = [
      {rings: [square(198_000, northing, 60)], fields: {PNU: ''}},
    ];
    const {around} = await draw(
      'a.zip',
      zipOf(shapefileOf('a', parcels, system)),
    );
    for (const {zoom} of LEVELS) {
      const corner = tilePosition(truth, zoom);
      const {data, left, top} = await around(corner, zoom, 12);
      // The middle of the ink across each of the two edges that meet there.
      const middle = pixelAt => {
        const ink = Array.from(
          {length: 24},
          (_, at) => data[pixelAt(at) * 4 + 3],
        );
        return (
          ink.reduce((sum, alpha, at) => sum + alpha * (at + 0.5), 0) /
          ink.reduce((sum, alpha) => sum + alpha)
        );
      };
      const x = left + middle(at => 2 * 24 + at);
      const y = top + middle(at => at * 24 + 21);
      const side = sideAt(zoom);
      expect(
        Math.hypot(x - corner[0] * side, y - corner[1] * side),
        `${name} at ${zoom}`,
      ).toBeLessThan(1);
    }
  },
);

it('draws the same lines and number across four tiles as inside one', async () => {
  const pictureAt = async (x, y) => {
    const {around} = await draw(
      'a.geojson',
      geoJsonOf(squareAround(x, y, 0.0701), '산8888-88'),
    );
    return (await around([x * 2, y * 2], 16, 130)).data;
  };
  // A hair off the corner, so that no glyph sits on a rounding boundary.
  const whole = await pictureAt(27_940.25001, 12_690.25001);
  const split = await pictureAt(27_940.00001, 12_690.00001);
  const inMiddle = whole.subarray(260 * 4 * 115, 260 * 4 * 145);
  expect(inMiddle.filter(value => value === 92).length).toBeGreaterThan(300);
  expect(split.filter((value, at) => value !== whole[at]).length).toBe(0);
});

it('writes a lot number only from the zoom at which it fits', async () => {
  const [x, y] = [27_940.3, 12_690.3];
  const {around} = await draw(
    'a.geojson',
    geoJsonOf(squareAround(x, y, 0.03), '123-4'),
  );
  const written = [];
  for (const {zoom} of LEVELS) {
    const {data} = await around(
      [x, y].map(at => at * 2 ** (zoom - 15)),
      zoom,
      10,
    );
    if (data.some(value => value > 0)) written.push(zoom);
  }
  expect(written).toEqual([17, 18]);
});

it('skips unchanged parcels, redraws changed ones and survives bad ones', async () => {
  const ring = squareAround(27_940.3, 12_690.3, 0.02);
  const {options, cadastre, root} = await draw('a.geojson', geoJsonOf(ring));
  expect(readdirSync(root)).toEqual(['15', '16', '17', '18']);
  expect(cadastre).toMatchObject({
    coverageZoom: 17,
    coverage: [[111_761, 50_761]],
  });
  const drawn = statSync(root).birthtimeMs;
  expect(await runTiles(options)).toEqual(cadastre);

  const bad = put(options.dataDir, 'parcels/b.zip', 'not a zip');
  await expect(runTiles(options)).rejects.toThrow('b.zip');
  await expect(runTiles({...options, dataDir: tempDir()})).rejects.toThrow(
    'no parcel files',
  );
  expect(statSync(root).birthtimeMs).toBe(drawn);

  rmSync(bad);
  put(options.dataDir, 'parcels/a.geojson', geoJsonOf(ring, '7'));
  expect((await runTiles(options)).version).not.toBe(cadastre.version);
});

it('covers the inside of a large parcel, but not its hole', () => {
  const coverage = new Coverage();
  coverage.add([square(100, 100, 4).flat(), square(102, 102, 1).flat()]);
  expect(coverage.summary().coverage).toContainEqual([403, 403]);
  expect(coverage.summary().coverage).not.toContainEqual([410, 410]);
});

it('keeps the coverage of a province short', () => {
  const coverage = new Coverage();
  coverage.add([square(27_900, 12_600, 108).flat()]);
  const summary = coverage.summary();
  expect(summary.coverageZoom).toBe(14);
  expect(summary.coverage.length).toBeLessThanOrEqual(MAX_CELLS);
});

it('gives back what was spooled, however much went to disk', () => {
  const additions = fc.array(
    fc.tuple(fc.nat(3), fc.array(fc.nat(9999), {minLength: 1})),
  );
  fc.assert(
    fc.property(additions, fc.nat(40), (added, limit) => {
      const spool = new Spool(tempDir(), limit);
      for (const [key, values] of added) spool.add(key, values);
      for (const key of [0, 1, 2, 3]) {
        expect([...spool.take(key)]).toEqual(
          added.flatMap(([to, values]) => (to === key ? values : [])),
        );
      }
    }),
    {numRuns: 30},
  );
});
