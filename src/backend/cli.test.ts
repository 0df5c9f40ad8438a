import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';

import {CLI, KEYLESS_ENV, spawnServer} from '../../test/serverProcess';
import {tempDir} from '../../test/tempDir';
import {parseInterval} from './commands/serverOptions';
import {releasePath} from './package/layout';
import {writeSample} from './sample';
import {markerPath} from './sample/marker';

const PATIENT = {timeout: 60_000, interval: 200};

function run(...args) {
  return spawnSync(process.execPath, [...CLI, ...args], {
    cwd: tempDir(),
    env: KEYLESS_ENV,
    encoding: 'utf8',
    timeout: PATIENT.timeout,
  });
}

async function launch(cwd, ...args) {
  const server = await spawnServer(
    process.execPath,
    [...CLI, ...args, '--port', '0'],
    {cwd},
  );
  onTestFinished(() => void server.child.kill('SIGKILL'));
  const get = async path => (await fetch(server.url + path)).json();
  return {...server, get};
}

test.for([
  [['serve', '--port', 'eighty'], 'Give a number from 0 to 65535'],
  [['serve', '--host', ''], 'Give an address'],
  [['serve', '--out', 'nowhere'], 'nowhere holds no published data'],
  [['serve', '--data', '.'], 'only with --sync-every'],
  [['start', '--data', 'nowhere'], 'no data folder at nowhere'],
  [['publish'], "unknown command 'publish'"],
])('%j fails with a plain message', ([args, message]) => {
  const {status, stdout, stderr} = run(...args);
  expect({status, stdout}).toEqual({status: 1, stdout: ''});
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/^\s+at /m);
});

test('an interval needs a unit and a sensible length', () => {
  expect(['90s', '30m', '1.5H', '7d'].map(parseInterval)).toEqual([
    90e3, 1800e3, 5400e3, 604_800e3,
  ]);
  for (const text of ['6', '0s', '-1h', '30d', 'daily']) {
    expect(() => parseInterval(text)).toThrow('such as 30m');
  }
});

test('serve syncs on a schedule, outlives a failed sync, and stops cleanly', async () => {
  const cwd = tempDir();
  const data = join(cwd, 'data');
  await writeSample(data, {size: 200, parcels: false});
  const server = await launch(
    cwd,
    'serve',
    '--data=data',
    '--out=o',
    '--sync-every=1s',
  );
  const status = async () => (await server.get('/health')).status;

  await expect.poll(status, PATIENT).toBe('ok');
  const manifest = await server.get('/manifest');
  rmSync(join(data, 'feeds/seoul_renewal'), {recursive: true});
  await expect.poll(status, PATIENT).toBe('degraded');
  await expect.poll(server.stderr, PATIENT).toContain('scheduled sync failed');
  expect(await server.get('/manifest')).toEqual(manifest);
  expect(await server.stop()).toBe(0);
});

test('start serves what it can, and the sample leaves real data alone', async () => {
  const cwd = tempDir();
  const data = join(cwd, 'data');
  await writeSample(data, {size: 200, parcels: false});
  // Without its marker the folder counts as real.
  rmSync(markerPath(data));
  writeFileSync(join(data, 'feeds/seoul_renewal/TbSeoulRedevStatus.json'), '{');

  const real = await launch(cwd, 'start', '--data', 'data');
  expect(await real.get('/manifest')).toMatchObject([
    {dataset: 'gyeonggi_renewal', sample: false},
    {dataset: 'seoul_construction', sample: false},
  ]);
  expect(real.stderr()).toContain('TbSeoulRedevStatus.json');
  expect(await real.stop()).toBe(0);
  const release = () =>
    readFileSync(releasePath(join(cwd, 'out/real')), 'utf8');
  const before = release();

  const sample = await launch(cwd, 'start');
  expect((await sample.get('/manifest')).map(entry => entry.sample)).toEqual([
    true,
    true,
    true,
  ]);
  expect((await sample.get('/cadastre')).coverage).not.toEqual([]);
  expect(existsSync(releasePath(join(cwd, 'out/sample')))).toBe(true);
  expect(release()).toBe(before);
});
