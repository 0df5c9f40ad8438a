import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {ensureBuilt} from '../../scripts/ensureInstalled.js';
import type {ServerProcess} from '../../test/serverProcess';
import {hasShared, OPEN_DATA} from '../../test/shared';
import {runCli, serve} from './backend';
import {siheungBlock} from './parcels';

/** Publishes and serves the two packages that tests only read. */
export default async function setUp(): Promise<() => Promise<void>> {
  ensureBuilt();
  const dir = mkdtempSync(join(tmpdir(), 'redevmap-'));
  const servers: ServerProcess[] = [];

  async function publish(name: 'sample' | 'real', data: string) {
    await runCli(['sync', '--data', data, '--out', join(dir, name)]);
    const server = await serve(join(dir, name));
    servers.push(server);
    process.env[`E2E_${name.toUpperCase()}_URL`] = server.url;
  }

  async function publishSample() {
    const data = join(dir, 'sample-data');
    await runCli(['sample', '--out', data, '--no-parcels']);
    await publish('sample', data);
  }

  async function publishReal() {
    const [block] = await Promise.all([
      siheungBlock(),
      publish('real', OPEN_DATA),
    ]);
    const data = join(dir, 'block');
    mkdirSync(join(data, 'parcels'), {recursive: true});
    process.env.E2E_PARCELS = join(data, 'parcels', 'block.geojson');
    writeFileSync(process.env.E2E_PARCELS, JSON.stringify(block));
    await runCli(['tiles', '--data', data, '--out', join(dir, 'real')]);
  }

  async function tearDown() {
    await Promise.all(servers.map(server => server.stop()));
    rmSync(dir, {recursive: true, force: true});
  }

  const outcomes = await Promise.allSettled([
    publishSample(),
    hasShared && publishReal(),
  ]);
  const failure = outcomes.find(outcome => outcome.status === 'rejected');
  if (!failure) return tearDown;
  await tearDown();
  throw failure.reason;
}
