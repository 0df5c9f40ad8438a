import fc from 'fast-check';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';

import {makeZone} from '../../../test/makeProject';
import {openServer} from '../../../test/openServer';
import {publish, publishOneTile} from '../../../test/publish';
import {tempDir} from '../../../test/tempDir';
import {publicMapboxToken} from './configRoute';

async function openWithEverything() {
  const server = await openServer();
  const photosDir = tempDir();
  writeFileSync(join(photosDir, 'a.png'), 'photo');
  writeFileSync(join(server.webDir, '.inputs'), 'hidden');
  const datasets = {seoul_renewal: [makeZone()]};
  await publish(
    server.outDir,
    {datasets, photosDir, state: {ids: 1}},
    'sample',
  );
  await publishOneTile(server.outDir, 'v1', 'sample');
  return server;
}

test('photos and the browser build are served, compressed where they can be', async () => {
  const {ask, webDir} = await openWithEverything();
  const bundle = `index-${'a'.repeat(32)}.js`;
  for (const name of ['worker.mjs', 'worker.mjs.br', bundle]) {
    writeFileSync(join(webDir, name), name);
  }
  const br = {headers: {'accept-encoding': 'gzip, br'}};

  expect(await ask('/photos/a.png')).toMatchObject({
    text: 'photo',
    headers: {'content-type': 'image/png'},
  });
  expect(await ask('/', br)).toMatchObject({
    text: '<p>app',
    headers: {'cache-control': 'no-cache'},
  });
  expect(await ask('/worker.mjs', br)).toMatchObject({
    text: 'worker.mjs.br',
    headers: {
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      vary: 'accept-encoding',
    },
  });
  expect((await ask(`/${bundle}`)).headers['cache-control']).toContain(
    'immutable',
  );
});

test('nothing else is served', async () => {
  const {ask, outDir, logged} = await openWithEverything();
  for (const path of [
    '/private/release.json',
    '/../out/private/release.json',
    '/photos/../../private/release.json',
    '/photos/%2e%2e/%2e%2e/private/release.json',
    '/photos/..%5c..%5cprivate%5crelease.json',
    '/tiles/v1/../../../private/release.json',
    `/${outDir}/private/release.json`,
    '/datasets/state-ids',
    '/datasets/__proto__',
    '/photos/',
    '/photos/a.png/b',
    '/.inputs',
    '/index.html%00',
    '/%ff',
    `/${'a'.repeat(5000)}`,
    `/${encodeURI('가'.repeat(100))}`,
  ]) {
    const {status, text} = await ask(path);
    expect([400, 403, 404], path).toContain(status);
    expect(text).toMatch(/^\{"error":"[A-Za-z ]+"\}$/);
  }
  expect(logged).toEqual([]);
});

test('no path is a server error', async () => {
  const {ask} = await openWithEverything();
  const part = fc.oneof(
    fc.constantFrom(
      'photos',
      'tiles',
      'v1',
      'a.png',
      'index.html',
      '',
      '.',
      '%',
    ),
    fc.string({unit: 'binary'}).map(encodeURIComponent),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(part, {maxLength: 4}), async parts => {
      const {status} = await ask(`/${parts.join('/')}`, {
        headers: {'accept-encoding': 'br'},
      });
      expect(status).toBeLessThan(500);
    }),
  );
});

test('wrong methods and oversized requests are refused', async () => {
  const {ask} = await openWithEverything();
  for (const method of ['POST', 'PUT', 'PATCH', 'DELETE', 'TRACE']) {
    expect(await ask('/manifest', {method})).toMatchObject({
      status: 405,
      headers: {allow: 'GET, HEAD'},
    });
  }
  const withHeaders = async headers =>
    (await ask('/manifest', {headers, agent: false})).status;
  expect(await withHeaders({'content-length': 1e9})).toBe(413);
  expect(await withHeaders({cookie: 'a'.repeat(20_000)})).toBe(431);
  expect(await withHeaders({})).toBe(200);
});

test('a busy port gets a plain message', async () => {
  const port = Number(new URL((await openServer()).url).port);
  await expect(openServer({port})).rejects.toThrow(`Port ${port} is in use`);
});

test('the browser gets a public Mapbox token, and never a secret one', async () => {
  const tokenOf = token => publicMapboxToken({EXPO_PUBLIC_MAPBOX_TOKEN: token});
  const config = async token =>
    (await (await openServer({mapboxToken: tokenOf(token)})).ask('/config.js'))
      .text;
  expect(await config('pk.a.b')).toBe('globalThis.mapboxToken = "pk.a.b";');
  expect(await config('')).toBe('globalThis.mapboxToken = null;');
  expect(() => tokenOf('sk.a.b')).toThrow('must be a public token');
});
