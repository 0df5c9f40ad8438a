import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';

import {tempDir} from '../../../test/tempDir';
import {loadSnapshot} from '../server/snapshot';
import {publicPath, updatePackage} from './index';
import {withLock} from './lock';

const WRITER = ['--import', 'tsx', 'test/publishRounds.ts'];
const DYING = ['--import', 'tsx', 'test/dieHoldingLock.ts'];

/** The round that the state holds, having checked that all files agree on it. */
async function wholeRound(outDir) {
  const round = await updatePackage({outDir, kind: 'real'}, data =>
    data.readState('round'),
  );
  const {documents} = await loadSnapshot(outDir);
  for (const route of [
    'datasets/seoul_renewal',
    'datasets/seoul_construction',
  ]) {
    expect(JSON.parse(documents.get(route).bodies.identity)[0].name).toBe(
      String(round),
    );
    expect(JSON.parse(readFileSync(publicPath(outDir, route)))).toHaveLength(1);
  }
  return round;
}

test('a kill at any moment leaves a whole package that the next sync can open', async () => {
  const out = tempDir();
  let last = 0;
  for (const delay of [0, 2, 4, 7, 11, 16, 23, 31]) {
    const writer = spawn(process.execPath, [...WRITER, out, 'Infinity']);
    await once(writer.stdout, 'data');
    await sleep(delay);
    writer.kill('SIGKILL');
    await once(writer, 'exit');

    const round = await wholeRound(out);
    expect(round).toBeGreaterThan(last);
    last = round;
  }
});

test.each(['taking', 'releasing'])(
  'a writer killed while %s the lock makes nobody wait',
  async moment => {
    const outDir = tempDir();
    const writer = spawn(process.execPath, [...DYING, outDir, moment]);
    expect(await once(writer, 'exit')).toEqual([null, 'SIGKILL']);
    const log = message => expect.fail(message);
    expect(await withLock({outDir, name: 'release', log}, async () => 1)).toBe(
      1,
    );
  },
);

test('syncs at once take turns, so none loses what another wrote', async () => {
  const out = tempDir();
  await Promise.all(
    [1, 2, 3].map(() =>
      promisify(execFile)(process.execPath, [...WRITER, out, '15']),
    ),
  );
  expect(await wholeRound(out)).toBe(45);
});
