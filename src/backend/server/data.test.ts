import {loadImage} from '@napi-rs/canvas';
import {writeFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {brotliDecompressSync, gunzipSync} from 'node:zlib';
import {expect, test} from 'vitest';

import {makeWork, makeZone} from '../../../test/makeProject';
import {openServer} from '../../../test/openServer';
import {publish, publishOneTile} from '../../../test/publish';
import {releasePath} from '../package/layout';

const ZONES = '/datasets/seoul_renewal';
const zonesNamed = name => ({datasets: {seoul_renewal: [makeZone({name})]}});

async function openPublished() {
  const server = await openServer();
  const [{version}] = await publish(server.outDir, zonesNamed('가'));
  return {...server, version};
}

test('the manifest and outlines appear once published, without a restart', async () => {
  const {ask, outDir} = await openServer();
  expect((await ask('/manifest')).status).toBe(503);
  expect((await ask('/outlines')).status).toBe(404);

  const outlines = {type: 'FeatureCollection', features: []};
  const manifest = await publish(outDir, {...zonesNamed('가'), outlines});
  expect(JSON.parse((await ask('/manifest')).text)).toEqual(manifest);
  const answer = await ask(`/outlines?v=${manifest[0].outlines}`);
  expect(JSON.parse(answer.text)).toEqual(outlines);
  expect(answer.headers['cache-control']).toContain('immutable');
  expect((await ask('/datasets/gyeonggi_renewal')).status).toBe(404);
});

test.for([
  ['gzip, deflate, br, zstd', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['deflate', undefined],
  ['', undefined],
])('Accept-Encoding "%s" gets %s', async ([accepted, encoding]) => {
  const {ask} = await openPublished();
  const {headers, bytes} = await ask(ZONES, {
    headers: {'accept-encoding': accepted},
  });
  const decode =
    {br: brotliDecompressSync, gzip: gunzipSync}[encoding] ?? String;
  expect(headers['content-encoding']).toBe(encoding);
  expect(headers.vary).toBe('accept-encoding');
  expect(JSON.parse(decode(bytes))).toEqual([makeZone({name: '가'})]);
});

test('an answer is cached for good only under the version that it holds', async () => {
  const {ask, outDir, version} = await openPublished();
  const caching = async query =>
    (await ask(ZONES + query)).headers['cache-control'];
  expect(await caching(`?v=${version}`)).toContain('immutable');
  expect(await caching(`?a=1&v=${version}`)).toContain('immutable');
  expect(await caching('')).toBe('no-cache');

  const [next] = await publish(outDir, zonesNamed('나'));
  const {headers, text} = await ask(`${ZONES}?v=${version}`);
  expect(headers).toMatchObject({
    'cache-control': 'no-cache',
    etag: `W/"${next.version}"`,
  });
  expect(JSON.parse(text)[0].name).toBe('나');
});

test('a known ETag, or HEAD, gets no body', async () => {
  const {ask, outDir} = await openPublished();
  const full = await ask('/manifest');
  const again = () =>
    ask('/manifest', {headers: {'if-none-match': full.headers.etag}});
  expect(await again()).toMatchObject({status: 304, text: ''});
  expect(await ask('/manifest', {method: 'HEAD'})).toMatchObject({
    status: 200,
    text: '',
    headers: {'content-length': String(full.bytes.length)},
  });
  await publish(outDir, zonesNamed('나'));
  expect((await again()).status).toBe(200);
});

test('no request fails while releases follow one another', async () => {
  const {ask, outDir, logged} = await openPublished();
  let publishing = true;
  const reader = async () => {
    while (publishing)
      expect(JSON.parse((await ask(ZONES)).text)).toHaveLength(1);
  };
  const readers = Promise.all([reader(), reader(), reader()]);
  for (let round = 0; round < 20; round++)
    await publish(outDir, zonesNamed(`${round}`));
  publishing = false;
  await readers;
  await sleep(2);
  expect(JSON.parse((await ask(ZONES)).text)[0].name).toBe('19');
  expect(logged).toEqual([]);
});

test('a damaged package leaves the earlier data served, and is logged', async () => {
  const {ask, outDir, logged} = await openPublished();
  const before = await ask(ZONES);
  writeFileSync(releasePath(outDir), '{');
  await sleep(2);
  expect((await ask(ZONES)).text).toBe(before.text);
  expect(logged).toEqual([expect.stringContaining('release.json is damaged')]);
});

test("health gives each dataset's last success, and not why one failed", async () => {
  const {ask, outDir} = await openServer();
  const health = async () => {
    const {status, text} = await ask('/health');
    return {code: status, ...JSON.parse(text)};
  };
  expect(await health()).toMatchObject({code: 503, status: 'empty'});

  await publish(outDir, {
    datasets: {
      seoul_renewal: [],
      gyeonggi_renewal: [],
      seoul_construction: [makeWork()],
    },
  });
  const good = await health();
  expect(good).toMatchObject({code: 200, status: 'ok'});

  await publish(outDir, {failures: {seoul_renewal: 'Cannot read /srv/a.csv'}});
  const bad = await health();
  expect(bad).toMatchObject({code: 200, status: 'degraded'});
  expect(bad.datasets[0]).toEqual({
    dataset: 'seoul_renewal',
    ok: false,
    lastSuccess: good.datasets[0].lastSuccess,
    lastAttempt: expect.stringMatching(/^\d{4}-/),
  });
});

test('tiles are served, and blank where there are no parcels', async () => {
  const {ask, outDir} = await openPublished();
  expect((await ask('/cadastre')).status).toBe(404);
  expect((await ask('/tiles/v1/16/1/2.png')).status).toBe(404);

  const cadastre = await publishOneTile(outDir, 'v1');
  expect(JSON.parse((await ask('/cadastre')).text)).toEqual(cadastre);
  expect(await ask('/tiles/v1/16/1/2.png')).toMatchObject({
    text: 'v1',
    headers: {
      'content-type': 'image/png',
      'cache-control': expect.stringContaining('immutable'),
    },
  });
  const blank = await ask('/tiles/v1/16/9/9.png');
  expect(blank.status).toBe(200);
  expect((await loadImage(blank.bytes)).width).toBe(1);

  await publishOneTile(outDir, 'v2');
  expect(await ask('/tiles/v1/16/1/2.png')).toMatchObject({
    text: 'v2',
    headers: {'cache-control': 'no-cache'},
  });
});
