import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test, vi} from 'vitest';

import {buildIfChanged} from '../scripts/buildIfChanged';
import {isInstalled} from '../scripts/ensureInstalled.js';
import {tempDir} from './tempDir';

test('an install counts only when it matches the lockfile', () => {
  const root = tempDir();
  const record = (file, packages) =>
    writeFileSync(join(root, file), JSON.stringify({packages}));
  const installed = version =>
    record('node_modules/.package-lock.json', {'node_modules/a': {version}});
  record('package-lock.json', {
    '': {version: '1.0.0'},
    'node_modules/a': {version: '2.0.0'},
    'node_modules/other-platform': {version: '1.0.0', optional: true},
  });
  mkdirSync(join(root, 'node_modules/a'), {recursive: true});
  expect(isInstalled(root)).toBe(false);
  installed('1.0.0');
  expect(isInstalled(root)).toBe(false);
  installed('2.0.0');
  expect(isInstalled(root)).toBe(true);
  rmSync(join(root, 'node_modules/a'), {recursive: true});
  expect(isInstalled(root)).toBe(false);
});

test('a build runs again after a source changed, or after it failed', async () => {
  const src = tempDir();
  const target = {inputs: [src], stamp: join(tempDir(), 'stamp')};
  const build = vi.fn();
  const buildsAfter = async (file, text) => {
    writeFileSync(join(src, file), text);
    build.mockClear();
    await buildIfChanged(target, build);
    return build.mock.calls.length > 0;
  };
  expect(await buildsAfter('a.ts', '1')).toBe(true);
  expect(await buildsAfter('a.ts', '1')).toBe(false);
  expect(await buildsAfter('a.test.ts', '1')).toBe(false);
  build.mockRejectedValueOnce(new Error('broken'));
  await expect(buildsAfter('a.ts', '2')).rejects.toThrow('broken');
  expect(await buildsAfter('a.ts', '1')).toBe(true);
});
