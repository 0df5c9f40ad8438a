import {rmSync, truncateSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';

import {box, collection} from '../../../test/geocoding';
import {
  csvOf,
  gyeonggiRow,
  makeDataDir,
  openPackage,
  put,
  rowsOf,
  seoulRow,
  workRow,
} from '../../../test/syncing';
import {answerOf} from '../sample/answers';
import {MAX_FILE_BYTES} from './fromFiles';

const ROWS = rowsOf(10, seoulRow);
const answer = (rows, total) =>
  answerOf('TbSeoulRedevStatus', 'json', rows, total);
const withAll = fields => csvOf(ROWS.map(row => ({...row, ...fields})));

async function published() {
  const dataDir = makeDataDir();
  const out = openPackage();
  expect((await out.sync({dataDir})).ok).toBe(true);
  return {
    out,
    dataDir,
    before: out.projects('seoul_renewal'),
    save: (name, content) =>
      put(dataDir, `feeds/seoul_renewal/${name}`, content),
    sync: options => out.sync({dataDir, ...options}),
    zones: () => out.projects('seoul_renewal'),
  };
}

test.each([
  ['is empty', ''],
  ['lacks the columns', 'a,b\n1,2\n'],
  ['not valid JSON', answer(ROWS).slice(0, -40)],
  ['5 of the 10 rows', answer(ROWS.slice(0, 5), 10)],
  ['block page', '<html><body>차단</body></html>'],
  ['key was refused', '<RESULT><CODE>INFO-100</CODE></RESULT>'],
  [
    'no column named BIZ_STAGE',
    csvOf(ROWS).toString().replace('BIZ_STAGE', 'STEP'),
  ],
  ['BIZ_STAGE is empty', withAll({BIZ_STAGE: ''})],
  ['is not a clear date', withAll({ZONE_DESIGNATION_INIT_YMD: '01/02/2024'})],
  ['shrank from 10 to 7', csvOf(ROWS.slice(3))],
])(
  'a bad file is named with "%s", and costs only its dataset',
  async (cause, content) => {
    const {out, dataDir, before, save, sync, zones} = await published();
    const path = save('a.csv', content);
    put(dataDir, 'feeds/seoul_construction/a.csv', csvOf(rowsOf(11, workRow)));
    const {ok, said} = await sync();
    expect(ok).toBe(false);
    expect(said).toContain(path);
    expect(said).toContain(cause);
    expect(zones()).toEqual(before);
    expect(out.projects('seoul_construction')).toHaveLength(11);
  },
);

test('an oversized or missing file is named', async () => {
  const {save, sync} = await published();
  const path = save('a.csv', '');
  truncateSync(path, MAX_FILE_BYTES + 1);
  expect((await sync()).said).toContain(
    `${path}: it is over the limit of 100 MB`,
  );
  rmSync(path);
  expect((await sync()).said).toMatch(/No file in .*seoul_renewal holds/);
});

test('one bad row costs only its bad fields', async () => {
  const {before, save, sync, zones} = await published();
  const bad = {...ROWS[0], TOT_BUILT_HOUSEHOLDS: '#REF!', DISTRICT: '마표구'};
  save('a.csv', `${csvOf([bad, ...ROWS.slice(1)])},합계,합계\n`);
  const {ok, said} = await sync();
  expect(ok).toBe(true);
  expect(said).toContain('row 2: TOT_BUILT_HOUSEHOLDS "#REF!" is not a number');
  expect(said).toContain('row 12: skipped');
  expect(zones()).toEqual([
    {...before[0], households: null},
    ...before.slice(1),
  ]);
});

test.each([
  ['reordered rows', {'a.csv': csvOf(ROWS.toReversed())}],
  ['a copy in another format', {copy: answer(ROWS)}],
  [
    'saved pages',
    {'a.csv': answer(ROWS.slice(0, 6), 10), b: answer(ROWS.slice(6), 10)},
  ],
  ['parts', {'a.csv': csvOf(ROWS.slice(0, 6)), 'more/b': csvOf(ROWS.slice(6))}],
  ['an older edition', {z: csvOf([ROWS[0], seoulRow(20)])}],
  [
    'notes and litter',
    {'notes.txt': '받은 날: 3월', '.DS_Store': '{', '~$a.xlsx': ''},
  ],
])('%s give the same projects', async (_, files) => {
  const {before, save, sync, zones} = await published();
  for (const [name, content] of Object.entries(files)) save(name, content);
  expect((await sync()).ok).toBe(true);
  expect(zones()).toEqual(before);
});

test('two editions of one date are not chosen between', async () => {
  const {save, sync} = await published();
  save('b.csv', withAll({BIZ_STAGE: '착공'}));
  expect((await sync()).said).toMatch(
    /a\.csv and .*b\.csv are different editions/,
  );
});

test('an older edition does not stand in for a broken file', async () => {
  const {before, save, sync, zones} = await published();
  save('old.csv', withAll({ZONE_DESIGNATION_INIT_YMD: '1999-01-01'}));
  save('a.csv', answer(ROWS).slice(0, 99));
  expect((await sync()).ok).toBe(false);
  expect(zones()).toEqual(before);
});

test('a broken or absent small-scale table never blocks the main one', async () => {
  const {out, dataDir, sync} = await published();
  const small = rowsOf(8, at => ({
    SIGNGU_NM: '수원시',
    BIZ_NM: `마루${at}`,
    DETAIL_ADDR: '',
    PROPLSN_STEP: '착공',
  }));
  const save = (name, content) =>
    put(dataDir, `feeds/gyeonggi_renewal/${name}`, content);
  const result = async options => [
    (await sync(options)).ok,
    out.projects('gyeonggi_renewal').length,
  ];

  save('b', answerOf('TBGRISSMSCLBSNSM', 'xml', small));
  expect(await result()).toEqual([true, 18]);
  save('a.csv', csvOf(rowsOf(11, gyeonggiRow)));
  const path = save('b', '<TBGRISSMSCLBSNSM><row>');
  expect(await result()).toEqual([false, 19]);
  rmSync(path);
  expect(await result()).toEqual([true, 19]);
  expect(await result({acceptShrink: true})).toEqual([true, 11]);
});

const UNNAMED = collection([
  box({pnu: '1144010200100070000'}, 126.95, 126.951),
]);

test.for([
  ['reference data', null, 'vworld.kr'],
  ["the cadastre's dong names", UNNAMED, 'legal-codes.csv'],
])(
  'without %s, zones are unplaced but never replace placed ones',
  async ([, parcels, advice]) => {
    const {dataDir, before, sync, zones} = await published();
    rmSync(join(dataDir, 'reference'), {recursive: true});
    if (parcels) put(dataDir, 'parcels/a.geojson', parcels);
    const fresh = openPackage();
    const {ok, said} = await fresh.sync({dataDir});
    expect(ok).toBe(false);
    expect(said).toContain(advice);
    expect(fresh.projects('seoul_renewal').map(zone => zone.lat)).toEqual(
      ROWS.map(() => null),
    );

    expect((await sync()).ok).toBe(false);
    expect(zones()).toEqual(before);
  },
);

test('an optional column that disappears is reported', async () => {
  const {save, sync} = await published();
  save('a.csv', csvOf(ROWS.map(({EXISTING_HOUSEHOLDS, ...rest}) => rest)));
  expect(await sync()).toEqual({
    ok: true,
    said: expect.stringContaining(
      'Columns gone since the last sync: EXISTING_HOUSEHOLDS.',
    ),
  });
});

test('a field renamed on just one page fails the table', async () => {
  const {save, sync} = await published();
  save('a.csv', answer(ROWS.slice(0, 9), 10));
  save('b', answer(ROWS.slice(9), 10).replace('BIZ_STAGE', 'STEP'));
  expect((await sync()).said).toContain('no column named BIZ_STAGE');
});

test('a stray separator never puts a value in the wrong field', async () => {
  const {before, save, sync, zones} = await published();
  save('a.csv', csvOf(ROWS).toString().replace('공덕동7,', '공덕동7,8,'));
  expect((await sync()).said).toContain('row 2: it has more cells');
  expect(zones()[0]).toMatchObject({
    id: before[0].id,
    stageText: null,
    households: null,
    lat: null,
  });
});
