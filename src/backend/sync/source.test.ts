import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';

import {makeDataDir, openPackage, openStandIn} from '../../../test/syncing';
import {tempDir} from '../../../test/tempDir';
import {DATASETS} from '../../domain/dataset';
import {publicPath} from '../package';
import {writeSample} from '../sample';
import {kindOf} from './source';

const manifestOf = ({outDir}) =>
  JSON.parse(readFileSync(publicPath(outDir, 'manifest'), 'utf8'));

test('with neither keys nor data, the sample is published, as the stand-in gives it too', async () => {
  const {env} = await openStandIn({size: undefined});
  const [fromFiles, fromApi] = [openPackage(), openPackage()];
  expect((await fromFiles.sync({})).ok).toBe(true);
  expect((await fromApi.sync({env})).ok).toBe(true);
  expect(manifestOf(fromFiles).map(entry => entry.sample)).toEqual([
    true,
    true,
    true,
  ]);
  expect(manifestOf(fromApi)).toEqual(manifestOf(fromFiles));

  const all = DATASETS.flatMap(fromFiles.projects);
  expect(new Set(all.map(project => project.district)).size).toBe(56);
  const [photo] = all.flatMap(project => project.photoUrls);
  expect(
    readFileSync(publicPath(fromFiles.outDir, new URL(photo).pathname)),
  ).not.toHaveLength(0);
});

test('made-up and real values are never mixed', async () => {
  const sample = tempDir();
  await writeSample(sample, {size: 5, parcels: false});
  const {env} = await openStandIn();
  expect(kindOf({dataDir: sample, env})).toBe('sample');
  expect(kindOf({env: {SEOUL_API_KEY: 'k'}})).toBe('real');
  expect(() => kindOf({dataDir: sample, env: {SEOUL_API_KEY: 'k'}})).toThrow(
    'cannot be mixed',
  );
  expect(() => kindOf({dataDir: makeDataDir(), env})).toThrow(
    'cannot be mixed',
  );
});

test('a mistyped folder or address is an error, not the sample', () => {
  expect(() => kindOf({dataDir: `${tempDir()}/none`, env: {}})).toThrow(
    'no data folder',
  );
  const env = {SEOUL_API_KEY: 'k', SEOUL_API_URL: 'localhost:80'};
  expect(() => kindOf({env})).toThrow('SEOUL_API_URL must be');
});
