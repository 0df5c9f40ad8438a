import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {expect, onTestFinished, test, vi} from 'vitest';

import {openServer} from '../../../test/openServer';
import {CLI, KEYLESS_ENV} from '../../../test/serverProcess';
import {makeDataDir, openPackage, openStandIn} from '../../../test/syncing';
import {DATASETS} from '../../domain/dataset';
import {REUSE_DAYS} from './byCode';

/** A running server on a package that has had one good sync from the stand-in. */
async function live(options) {
  const {standIn, env} = await openStandIn(options);
  const server = await openServer();
  const out = openPackage(server.outDir);
  const dataDir = makeDataDir();
  const settings = {...env, PROVIDER_SAMPLE: ''};
  const sync = more => out.sync({dataDir, env: settings, ...more});
  const served = async dataset =>
    JSON.parse((await server.ask(`/datasets/${dataset}`)).text);
  const first = await sync();
  expect(first.ok, first.said).toBe(true);
  await vi.waitFor(
    async () => expect(await served('seoul_renewal')).toHaveLength(18),
    10_000,
  );
  const command = () => {
    const args = [...CLI, 'sync', '--data', dataDir, '--out', out.outDir];
    const child = spawn(process.execPath, args, {
      env: {...KEYLESS_ENV, ...settings},
      stdio: 'ignore',
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    return child;
  };
  return {standIn, out, sync, served, command};
}

const MAIN_TABLES = {
  seoul_renewal: 'TbSeoulRedevStatus',
  gyeonggi_renewal: 'GenrlimprvBizpropls',
  seoul_construction: 'pmisPjtList',
};

test.each([
  [{kind: 'short_page'}, /holds \d+ of the \d+ rows/],
  [{kind: 'keyless'}, /holds 5 of the \d+ rows.*key/],
  [{kind: 'error', code: 'ERROR-500'}, /server failed \(ERROR-500/],
  [{kind: 'error', code: 'INFO-100', format: 'xml'}, /key was refused/],
  [{kind: 'error', code: 'INFO-200'}, /has no rows/],
  [{kind: 'block_page'}, /block page.*data folder/],
  [{kind: 'renamed_field'}, /no column named \w+_NA?ME?/],
  [{kind: 'shrink', share: 0.25}, /shrank.*--accept-shrink/],
])(
  '%j keeps the old data served, and the rest publishes',
  async (fault, cause) => {
    const {standIn, out, sync, served} = await live();
    for (const [dataset, service] of Object.entries(MAIN_TABLES)) {
      const before = out.projects(dataset);
      standIn.clearFaults();
      standIn.fault({...fault, service});
      standIn.addWorks('마포구', 1);
      const {ok, said} = await sync();
      expect(ok).toBe(false);
      expect(said.split('\n').filter(line => line.includes('failed.'))).toEqual(
        [expect.stringMatching(cause)],
      );
      expect(out.projects(dataset)).toEqual(before);
      await vi.waitFor(
        async () => expect(await served(dataset)).toEqual(before),
        10_000,
      );
    }
    await vi.waitFor(
      async () => expect(await served('seoul_construction')).toHaveLength(26),
      10_000,
    );
  },
);

test('the operator can accept a real shrink', async () => {
  const {standIn, out, sync} = await live();
  standIn.fault({kind: 'shrink', service: 'TbSeoulRedevStatus'});
  expect((await sync({acceptShrink: true})).ok).toBe(true);
  expect(out.projects('seoul_renewal')).toHaveLength(9);
  expect((await sync()).ok).toBe(true);
});

test('photos are asked for only for unfinished works, and reused for a week', async () => {
  const {standIn, sync} = await live();
  const unfinished = standIn.tables.pmisPjtList.filter(
    row => row.PJT_FIN_YN_NM !== '준공',
  ).length;
  expect(standIn.requests('pmisPjtPhoto')).toBe(unfinished);
  standIn.addWorks('마포구', 2);
  await sync();
  expect(standIn.requests('pmisPjtPhoto')).toBe(unfinished + 2);

  skipAWeek();
  await sync();
  expect(standIn.requests('pmisPjtPhoto')).toBe(2 * (unfinished + 2));
});

function skipAWeek() {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: Date.now() + REUSE_DAYS * 86_400_000,
  });
  onTestFinished(() => void vi.useRealTimers());
}

test.each([
  ['ListOnePMISBizInfo', {kind: 'error', code: 'INFO-200'}],
  ['ListOnePMISBizInfo', {kind: 'renamed_field'}],
  ['pmisPjtPhoto', {kind: 'http_error'}],
])(
  'when %s gives %j, the list publishes with last known values',
  async (service, fault) => {
    const {standIn, out, sync} = await live();
    const before = out.projects('seoul_construction');
    expect(before.some(work => work.progressPct && work.photoUrls.length)).toBe(
      true,
    );
    skipAWeek();
    standIn.fault({...fault, service});
    standIn.addWorks('마포구', 1);
    const {ok, said} = await sync();
    expect([ok, said]).toEqual([false, expect.stringContaining('last known')]);
    expect(out.projects('seoul_construction')).toHaveLength(before.length + 1);
    expect(out.projects('seoul_construction')).toEqual(
      expect.arrayContaining(before),
    );
  },
);

test('a provider without the small-scale table is no failure', async () => {
  const {standIn, sync} = await live();
  standIn.fault({
    kind: 'error',
    code: 'ERROR-310',
    service: 'TBGRISSMSCLBSNSM',
  });
  expect((await sync()).ok).toBe(true);
});

test('a killed sync leaves the old data served, and two at once then finish it', async () => {
  const {standIn, out, served, command} = await live();
  const before = await Promise.all(DATASETS.map(served));
  standIn.tables.TbSeoulRedevStatus.pop();
  standIn.addWorks('마포구', 2);
  standIn.fault({kind: 'hang', service: 'pmisPjtPhoto'});
  const asked = standIn.requests('pmisPjtPhoto');
  const child = command();
  await vi.waitFor(
    () => expect(standIn.requests('pmisPjtPhoto')).toBeGreaterThan(asked),
    60_000,
  );
  child.kill('SIGKILL');
  await once(child, 'exit');
  expect(await Promise.all(DATASETS.map(served))).toEqual(before);

  standIn.clearFaults();
  const exits = await Promise.all(
    [command(), command()].map(each => once(each, 'exit')),
  );
  expect(exits.map(([code]) => code)).toEqual([0, 0]);
  expect(DATASETS.map(dataset => out.projects(dataset).length)).toEqual([
    17, 18, 26,
  ]);
});

test('planted names, phones and the key appear in no output', async () => {
  const [key, person, phone] = ['7a4b-planted-KEY', '홍길동', '010-9876-5432'];
  const {standIn, out, sync} = await live({key});
  const planted = {
    USER_1: person,
    TEL_1: phone,
    SPVS_PE_NM: person,
    CHRGPSN_TELNO: phone,
    CONST_NAME: person,
  };
  for (const row of Object.values(standIn.tables).flat())
    Object.assign(row, planted);
  Object.assign(standIn.tables.pmisPjtList[0], {
    ORG_3: `가람건설 ${phone}`,
    LAT: `x ${phone}`,
  });
  standIn.tables.pmisPjtPhoto[0].PIC_URL += `?key=${key}`;
  skipAWeek();
  let output = (await sync()).said;
  for (const kind of ['error', 'cut_off', 'short_page', 'renamed_field']) {
    standIn.clearFaults();
    standIn.fault({kind});
    output += (await sync()).said;
  }
  await standIn.close();
  output += (await sync()).said;

  for (const name of readdirSync(out.outDir, {recursive: true})) {
    const path = join(out.outDir, name);
    if (statSync(path).isFile()) output += readFileSync(path, 'utf8');
  }
  expect(output).toMatch(/"contractor":"가람건설"/);
  expect(output).toContain('ECONNREFUSED');
  for (const secret of [key, person, phone])
    expect(output).not.toContain(secret);
});
