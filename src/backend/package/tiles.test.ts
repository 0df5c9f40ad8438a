import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {expect, test} from 'vitest';

import {makeZone} from '../../../test/makeProject';
import {publish, publishOneTile} from '../../../test/publish';
import {tempDir} from '../../../test/tempDir';
import {publicPath, publishTiles} from './index';
import {readRelease} from './release';

const redraw = (outDir, draw) => publishTiles({outDir, kind: 'real'}, draw);
const tile = (out, version) =>
  readFileSync(publicPath(out, 'tiles', version, '16/1/2.png'), 'utf8');

test('a new tile set replaces the old, and null removes it', async () => {
  const out = tempDir();
  await publishOneTile(out, 'v1');
  await publishOneTile(out, 'v2');
  expect(readdirSync(publicPath(out, 'tiles'))).toEqual(['v2']);
  expect(tile(out, 'v2')).toBe('v2');

  await redraw(out, async () => null);
  expect(readdirSync(publicPath(out, 'tiles'))).toEqual([]);
  expect(existsSync(publicPath(out, 'cadastre'))).toBe(false);
});

test('the tiles stay when they are unchanged, or when drawing fails', async () => {
  const out = tempDir();
  await publishOneTile(out, 'v1');
  await redraw(out, async (_dir, current) => current);
  await expect(
    redraw(out, () => Promise.reject(new Error('full'))),
  ).rejects.toThrow('full');
  expect(tile(out, readRelease(out).cadastre.version)).toBe('v1');
});

test('a sync may publish while tiles are drawn, and neither is lost', async () => {
  const out = tempDir();
  await publishOneTile(out, 'v1');
  await redraw(out, async (_dir, current) => {
    await publish(out, {datasets: {seoul_renewal: [makeZone()]}});
    return current;
  });
  expect(readRelease(out)).toMatchObject({
    datasets: {seoul_renewal: {count: 1}},
    cadastre: {version: 'v1'},
  });
});
