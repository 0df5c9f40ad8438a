import {expect} from '@playwright/test';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {writeSample} from '../../src/backend/sample';
import {type StandIn, startStandIn} from '../../src/backend/standIn';
import {runCli, serve} from './backend';

export type LiveBackend = {
  url: string;
  provider: StandIn;
  /** Runs the sync job, and waits until the server has its result. */
  sync(): Promise<void>;
};

const SIZE = 120;

/** A backend of a test's own, fed by the stand-in provider. */
export async function withLiveBackend(
  use: (backend: LiveBackend) => Promise<void>,
): Promise<void> {
  const dir = mkdtempSync(join(tmpdir(), 'redevmap-'));
  const [data, out] = [join(dir, 'data'), join(dir, 'out')];
  const provider = await startStandIn({size: SIZE});
  const runSync = () =>
    runCli(['sync', '--data', data, '--out', out], provider.env);
  let server;
  try {
    await writeSample(data, {size: SIZE, parcels: false});
    await runSync();
    server = await serve(out);
    const {url} = server;
    const served = async () => (await fetch(new URL('/manifest', url))).json();
    await use({
      url,
      provider,
      async sync() {
        await runSync();
        const manifest = readFileSync(join(out, 'public/manifest'), 'utf8');
        await expect.poll(served).toEqual(JSON.parse(manifest));
      },
    });
  } finally {
    await Promise.all([server?.stop(), provider.close()]);
    rmSync(dir, {recursive: true, force: true});
  }
}
