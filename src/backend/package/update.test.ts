import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {brotliDecompressSync, gunzipSync} from 'node:zlib';
import {expect, test} from 'vitest';

import {makeWork, makeZone} from '../../../test/makeProject';
import {publish, publishOneTile} from '../../../test/publish';
import {tempDir} from '../../../test/tempDir';
import {publicPath, updatePackage} from './index';
import {privatePath, releasePath, storeDir, storedPath} from './layout';
import {readRelease} from './release';

const zones = {seoul_renewal: [makeZone()]};
const works = {seoul_construction: [makeWork()]};

const readIds = (outDir, kind = 'real') =>
  updatePackage({outDir, kind}, data => data.readState('ids'));

const publicFiles = outDir =>
  readdirSync(publicPath(outDir), {recursive: true})
    .filter(name => statSync(publicPath(outDir, name)).isFile())
    .sort();

test('a version follows content alone', async () => {
  const [first] = await publish(tempDir(), {datasets: zones});
  const [same] = await publish(tempDir(), {datasets: zones});
  const [other] = await publish(tempDir(), {
    datasets: {seoul_renewal: [makeZone({households: 7})]},
  });
  expect(same).toEqual(first);
  expect(other.version).not.toBe(first.version);
});

test('public/ holds each route in three encodings, and nothing private', async () => {
  const out = tempDir();
  const manifest = await publish(out, {datasets: zones, state: {ids: ['a']}});
  const path = 'datasets/seoul_renewal';
  const read = name => readFileSync(publicPath(out, name));

  expect(publicFiles(out)).toEqual([
    path,
    `${path}.br`,
    `${path}.gz`,
    'manifest',
  ]);
  expect(JSON.parse(read('manifest'))).toEqual(manifest);
  expect(JSON.parse(read(path))).toEqual(zones.seoul_renewal);
  expect(brotliDecompressSync(read(`${path}.br`))).toEqual(read(path));
  expect(gunzipSync(read(`${path}.gz`))).toEqual(read(path));
});

test('what a publish leaves out keeps its last good value', async () => {
  const out = tempDir();
  await publish(out, {datasets: zones, state: {ids: ['a']}});
  const {lastSuccess} = readRelease(out).health.seoul_renewal;
  await publish(out, {datasets: works, failures: {seoul_renewal: 'down'}});

  await updatePackage({outDir: out, kind: 'real'}, async data => {
    expect(data.manifest).toMatchObject([
      {dataset: 'seoul_renewal', count: zones.seoul_renewal.length},
      {dataset: 'seoul_construction'},
    ]);
    expect(await data.readState('ids')).toEqual(['a']);
    expect(await data.readState('other')).toBeUndefined();
  });
  expect(readRelease(out).health.seoul_renewal).toMatchObject({
    lastSuccess,
    error: 'down',
  });
});

test('unchanged content is not compressed again, unless a file is damaged', async () => {
  const out = tempDir();
  const [{version}] = await publish(out, {datasets: zones});
  const stored = storedPath(out, 'seoul_renewal', version);
  const {ino} = statSync(`${stored}.br`);
  await publish(out, {datasets: zones});
  expect(statSync(`${stored}.br`).ino).toBe(ino);

  writeFileSync(stored, '[');
  await publish(out, {datasets: zones});
  expect(JSON.parse(readFileSync(stored))).toEqual(zones.seoul_renewal);
});

test('old versions and half-written files are removed', async () => {
  const out = tempDir();
  await publish(out, {datasets: zones, state: {ids: 1}});
  writeFileSync(join(storeDir(out), 'seoul_renewal.abc.json.1234'), '[');
  await publish(out, {
    datasets: {seoul_renewal: [makeZone({name: '새이름'})]},
    state: {ids: 2},
  });
  expect(readdirSync(storeDir(out))).toHaveLength(4);
  expect(readdirSync(privatePath(out)).sort()).toEqual([
    'release.json',
    'store',
  ]);
});

test('the sample never enters a real package', async () => {
  const out = tempDir();
  await publish(out, {datasets: zones, state: {ids: ['a']}});
  await expect(publish(out, {datasets: works}, 'sample')).rejects.toThrow(
    'holds real data',
  );
  await expect(publishOneTile(out, 'v1', 'sample')).rejects.toThrow(
    'holds real data',
  );
  expect(await readIds(out)).toEqual(['a']);
});

test('real data replaces a sample whole, once there is some', async () => {
  const out = tempDir();
  const photosDir = tempDir();
  writeFileSync(join(photosDir, 'a.png'), 'photo');
  await publish(
    out,
    {datasets: works, state: {ids: ['x']}, photosDir},
    'sample',
  );
  await publishOneTile(out, 'v1', 'sample');
  await expect(publishOneTile(out, 'v2')).rejects.toThrow(
    'holds the made-up sample',
  );

  await publish(out, {failures: {seoul_renewal: 'down'}});
  expect(publicFiles(out)).toContain('photos/a.png');

  expect(await publish(out, {datasets: zones, photosDir})).toMatchObject([
    {dataset: 'seoul_renewal', sample: false},
  ]);
  expect(publicFiles(out).join()).not.toMatch(
    /construction|photos|tiles|cadastre/,
  );
  expect(await readIds(out)).toBeUndefined();
});

test('lost ids or a newer format stop a sync instead of starting afresh', async () => {
  const out = tempDir();
  await publish(out, {datasets: zones, state: {ids: ['a']}});
  const release = readRelease(out);
  rmSync(storedPath(out, 'state-ids', release.state.ids));
  await expect(readIds(out)).rejects.toThrow(/state-ids.*missing or damaged/);

  writeFileSync(releasePath(out), JSON.stringify({...release, format: 2}));
  await expect(readIds(out)).rejects.toThrow('newer redevmap');
});

test('a package in the first format opens', async () => {
  const out = tempDir();
  await publish(out, {state: {ids: 1}});
  writeFileSync(
    join(storeDir(out), 'state-ids.0eb5b8d6f81bc677.json'),
    '["a"]',
  );
  writeFileSync(
    releasePath(out),
    `{"format":1,"serial":3,"kind":"real","datasets":{},"outlines":null,
      "cadastre":null,"state":{"ids":"0eb5b8d6f81bc677"},"health":{}}`,
  );
  expect(await readIds(out)).toEqual(['a']);
});

test('a writer that lost its lock publishes nothing', async () => {
  const out = tempDir();
  await expect(
    updatePackage({outDir: out, kind: 'real'}, async data => {
      rmSync(privatePath(out, 'release.lock'), {recursive: true});
      await publish(out, {datasets: zones});
      await data.publish({datasets: works});
    }),
  ).rejects.toThrow('published nothing');
  expect(Object.keys(readRelease(out).datasets)).toEqual(['seoul_renewal']);
  expect(existsSync(publicPath(out, 'datasets/seoul_construction'))).toBe(
    false,
  );
});
