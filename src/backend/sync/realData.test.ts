import {readFileSync, statSync, symlinkSync} from 'node:fs';
import {join} from 'node:path';
import {beforeEach, expect, test} from 'vitest';

import {hasShared, NO_SHARED, OPEN_DATA, SAMPLES} from '../../../test/shared';
import {openPackage, openStandIn, put} from '../../../test/syncing';
import {tempDir} from '../../../test/tempDir';
import {DATASETS} from '../../domain/dataset';
import {SEOUL} from '../../domain/districts';
import {metresBetween} from '../../domain/geo';
import {publicPath} from '../package';

beforeEach(context => context.skip(!hasShared, NO_SHARED));

/** A data folder whose only feed is one of the samples. */
function folderWith(dataset, sample) {
  const dir = tempDir();
  put(dir, `feeds/${dataset}/file`, readFileSync(join(SAMPLES, sample)));
  return dir;
}

test('the real folder gives its 1,667 projects, placed and small', async () => {
  const out = openPackage();
  expect((await out.sync({dataDir: OPEN_DATA})).ok).toBe(true);
  const [seoul, gyeonggi, works] = DATASETS.map(out.projects);
  const all = [...seoul, ...gyeonggi, ...works];
  expect([seoul.length, gyeonggi.length, works.length]).toEqual([
    472, 515, 680,
  ]);
  expect(new Set(all.map(project => project.id)).size).toBe(1667);
  expect(JSON.stringify(all)).not.toMatch(/\b0\d\d?-\d{3,4}-\d{4}/);
  expect(seoul.filter(zone => zone.lat === null).length).toBeLessThanOrEqual(2);
  expect(gyeonggi.filter(zone => zone.lat === null).length).toBeLessThanOrEqual(
    2,
  );

  const inWoncheon = gyeonggi.filter(zone =>
    zone.searchAddress?.includes('원천동'),
  );
  expect(inWoncheon.map(zone => zone.name)).toEqual([
    '영통 3구역(원천 주공)',
    '원천1(아주아파트)',
  ]);
  expect(works.filter(work => work.status === 'completed')).toHaveLength(239);
  const cityHall = {lat: 37.5663, lng: 126.9779};
  for (const work of works.filter(each => each.lat && !each.district)) {
    expect(metresBetween(work, cityHall)).toBeGreaterThan(50_000);
  }
  for (const work of works.filter(each => each.name.includes('마포구 관내'))) {
    expect(work).toMatchObject({
      sido: SEOUL,
      district: '마포구',
      precision: 'area',
    });
  }

  const bytes = suffix =>
    DATASETS.reduce(
      (sum, name) =>
        sum + statSync(publicPath(out.outDir, 'datasets', name + suffix)).size,
      0,
    );
  expect(bytes('.br')).toBeLessThanOrEqual(85_000);
  expect(bytes('.gz')).toBeLessThanOrEqual(115_000);
});

test("without corrections, Suwon's 40 rows and the 7 with nan have no address", async () => {
  const dataDir = tempDir();
  symlinkSync(join(OPEN_DATA, 'feeds'), join(dataDir, 'feeds'));
  const out = openPackage();
  await out.sync({dataDir});
  const blank = DATASETS.slice(0, 2)
    .flatMap(out.projects)
    .filter(zone => !zone.address);
  expect(blank).toHaveLength(47);
  expect(blank.filter(zone => zone.district === '수원시')).toHaveLength(40);
});

test("Gyeonggi's rows give the same projects from the API, a saved answer and the CSV", async () => {
  const sample = 'GenrlimprvBizpropls-rebuilt.json';
  const {row} = JSON.parse(readFileSync(join(SAMPLES, sample), 'utf8'))
    .GenrlimprvBizpropls[1];
  const {env} = await openStandIn({
    rows: {GenrlimprvBizpropls: row, TBGRISSMSCLBSNSM: []},
  });
  const dataDir = tempDir();
  symlinkSync(join(OPEN_DATA, 'feeds'), join(dataDir, 'feeds'));

  const results = [];
  for (const options of [
    {dataDir},
    {env},
    {dataDir: folderWith('gyeonggi_renewal', sample)},
  ]) {
    const out = openPackage();
    await out.sync(options);
    results.push(out.projects('gyeonggi_renewal'));
  }
  expect(results[0]).toHaveLength(515);
  expect(results).toEqual([results[0], results[0], results[0]]);
});

test("Seoul's answer to the trial key is refused as short", async () => {
  const dataDir = folderWith(
    'seoul_renewal',
    'TbSeoulRedevStatus-sample-key.json',
  );
  expect((await openPackage().sync({dataDir})).said).toContain(
    '5 of the 496 rows',
  );
});

test("ids last from Seoul's 2025 workbook to its 2026 feed", async () => {
  const dataDir = folderWith('seoul_renewal', 'seoul-renewal-2025Q1.xlsx');
  const out = openPackage();
  await out.sync({dataDir});
  const before = new Map(
    out.projects('seoul_renewal').map(zone => [zone.id, zone]),
  );
  expect(before.size).toBe(442);

  // The workbook stays beside the newer file, as operators leave it.
  const name = 'feeds/seoul_renewal/TbSeoulRedevStatus-2026Q1.json';
  put(dataDir, name, readFileSync(join(OPEN_DATA, name)));
  await out.sync({dataDir});
  const after = out.projects('seoul_renewal');
  expect(new Set(after.map(zone => zone.id)).size).toBe(472);

  const bare = zone => zone.name.replace(/\s/g, '');
  const kept = after.filter(zone => before.has(zone.id));
  const renamed = kept.filter(zone => bare(zone) !== bare(before.get(zone.id)));
  expect(kept.length - renamed.length).toBe(381);
  expect(
    renamed.map(zone => `${before.get(zone.id).name} > ${zone.name}`),
  ).toEqual([
    '광희동1가 일원 > 광희동일반정비지구1지구',
    '대치쌍용2차 > 대치쌍용2차(통합재건축)',
    '대치우성1차 > 대치우성1차(통합재건축)',
    '시흥1동 871번지 재개발구역 > 독산시흥',
    '미아3 > 미아3(재촉)',
    '시흥4동 810번지 > 시흥1',
    '신촌2-2 > 신촌서대문2-2',
    '홍은1 > 홍은1(재촉)',
  ]);
});
