import {expect, test} from 'vitest';

import {
  csvOf,
  gyeonggiRow,
  makeDataDir,
  openPackage,
  put,
  seoulRow,
  workRow,
} from '../../../test/syncing';
import {answerOf} from '../sample/answers';
import {stageOf} from './stages';

/** Publishes `files` in place of the dataset's own, and gives its projects. */
async function publish(dataset, ...files) {
  const dataDir = makeDataDir();
  files.forEach((file, at) =>
    put(dataDir, `feeds/${dataset}/${'abc'[at]}.csv`, file),
  );
  const out = openPackage();
  const {ok, said} = await out.sync({dataDir});
  expect(ok, said).toBe(true);
  return Object.assign(out.projects(dataset), {said});
}

test.each([
  ['조합설립추진위원회승인', 'promotion_committee'],
  ['정비계획 수립', 'basic_plan'],
  ['건축심의', 'association_approval'],
  ['구역해제', 'unknown'],
  ['착공예정', 'unknown'],
  ['constructor', 'unknown'],
])('%s is %s', (text, stage) => expect(stageOf(text)).toBe(stage));

test("a Seoul zone's milestones are first dates that have passed", async () => {
  const row = seoulRow(1, {
    BIZ_STAGE: '관리처분',
    ZONE_DESIGNATION_INIT_YMD: '',
    ZONE_DESIGNATION_LAST_YMD: '2025-01-01',
    ASSOCIATION_ESTABLISHMENT_YMD: '2010-06-24',
    ARCHITECTURAL_REVIEW_YMD: '2024-01-09',
    BIZ_IMPLEMENTATION_INIT_YMD: '-',
    MGMT_DISPOSITION_INIT_YMD: '2090-03-08',
    MIGRATION_START_YMD: '2021-09-01',
    CONSTRUCTION_START_YMD: '2025-11-14',
  });
  const [zone] = await publish('seoul_renewal', csvOf([row]));
  expect(zone).toMatchObject({
    id: 'seoul_renewal:마포구:가람1',
    type: 'redevelopment',
    typeText: '주택정비형 재개발',
    households: 1001,
    existingHouseholds: null,
    precision: 'exact',
    updatedAt: '2024-01-09T00:00:00+09:00',
    milestones: [
      {stage: 'association_approval', text: null, date: '2010-06-24'},
      {stage: 'association_approval', text: '건축심의', date: '2024-01-09'},
      {stage: 'relocation_demolition', text: null, date: '2021-09-01'},
    ],
  });
});

test("Gyeonggi's three unreliable dates are hidden, and its duplicates merged", async () => {
  const row = gyeonggiRow(1, {
    정비예정구역고시일자: '20250101',
    '정비구역지정일자(최초지정)': '20060116',
    추진위승인일자: '20050101',
    조합설립인가일자: '20070101',
    일반분양일자: '',
  });
  const twin = {...row, 정비구역명: '나래 1', 일반분양일자: '20240601'};
  const zones = await publish('gyeonggi_renewal', csvOf([row, twin]));
  expect(zones).toHaveLength(1);
  expect(zones[0]).toMatchObject({areaM2: 12345.5, households: 1651});
  expect(zones[0].milestones).toEqual([
    {stage: 'construction_start', text: null, date: '2024-05-13'},
    {stage: 'construction_start', text: '일반분양', date: '2024-06-01'},
  ]);
});

test('a small-scale project is other renewal in the same dataset', async () => {
  const row = {
    SIGNGU_NM: '수원시팔달구',
    BIZ_NM: '마루빌라\n가로주택정비사업',
    DETAIL_ADDR: '인계동 7번지 일원',
    PROPLSN_STEP: '구역해제',
  };
  const zones = await publish(
    'gyeonggi_renewal',
    csvOf([gyeonggiRow(2)]),
    answerOf('TBGRISSMSCLBSNSM', 'json', [row]),
  );
  expect(zones[1]).toMatchObject({
    name: '마루빌라 가로주택정비사업',
    district: '수원시',
    type: 'other_renewal',
    stage: 'unknown',
    stageText: '구역해제',
    precision: 'exact',
  });
  expect(zones.said).toContain('not in the table: 구역해제 (1)');
});

test('a small-scale project without an address is placed by its PNU', async () => {
  const dataDir = makeDataDir();
  put(
    dataDir,
    'reference/legal-codes.csv',
    '법정동코드,시도명,시군구명,읍면동명,리명,삭제일자,과거법정동코드\n4111514100,경기도,수원시팔달구,인계동,,,\n',
  );
  const row = {
    SIGNGU_NM: '수원시',
    BIZ_NM: '가가',
    DETAIL_ADDR: '',
    PROPLSN_STEP: '착공',
    LAND_IDNTFY_NO: '4111514100100070000',
  };
  put(
    dataDir,
    'feeds/gyeonggi_renewal/b',
    answerOf('TBGRISSMSCLBSNSM', 'json', [row]),
  );
  const out = openPackage();
  await out.sync({dataDir});
  expect(out.projects('gyeonggi_renewal')[0]).toMatchObject({
    name: '가가',
    lat: 37.2701,
    precision: 'exact',
  });
});

test("the download's and the API's status flags run opposite ways", async () => {
  const flagged = [0, 1, 2, 3].map(flag =>
    workRow(flag, {'프로젝트 종료여부(진행:0 종료:1)': flag}),
  );
  const saved = await publish('seoul_construction', csvOf(flagged));
  expect(saved.map(work => [work.status, work.stageText])).toEqual([
    ['in_progress', '진행'],
    ['completed', '종료'],
    ['planned', '예정'],
    [null, '중지'],
  ]);

  const rows = [
    ['0', ''],
    ['1', ''],
    ['0', '진행 '],
  ].map(([flag, word], at) => ({
    PJT_CD: `0${at}M`,
    PJT_NAME: `공사${at}`,
    PJT_FIN_YN: flag,
    PJT_FIN_YN_NM: word,
    LAT: '',
    LNG: '',
  }));
  const live = await publish(
    'seoul_construction',
    answerOf('pmisPjtList', 'xml', rows),
  );
  expect(live.map(work => work.status)).toEqual([
    'completed',
    'in_progress',
    'in_progress',
  ]);
  expect(live[0].sourceUrl).toMatch(/pjt_cd=00M$/);
});

test('a work is joined with its newest progress and its web photos', async () => {
  const PJT_CD = '3502024051301';
  const progress = [
    {
      PJT_CD,
      REAL_RT: '40',
      BASIC_DT: '20250301',
      ORG_1: '도시기반시설본부',
      ORG_3: '-',
    },
    {PJT_CD, REAL_RT: '10', BASIC_DT: '20250101', ORG_1: '-', ORG_3: '-'},
  ];
  const photos = [
    ['http://photos.example/a.edm', '20250101'],
    ['https://photos.example//b c.edm', '20250202'],
    ['javascript:alert(1)', ''],
    ['file:///etc/photo.jpg', ''],
  ].map(([PIC_URL, PHTGRP_DATE]) => ({PJT_CD, PIC_URL, PHTGRP_DATE}));
  const [work] = await publish(
    'seoul_construction',
    csvOf([workRow(1, {사업기간: '202405~2100-12-31'})]),
    answerOf('ListOnePMISBizInfo', 'json', progress),
    answerOf('pmisPjtPhoto', 'xml', photos),
  );
  expect(work).toMatchObject({
    type: '',
    progressPct: 40,
    orderingAuthority: '도시기반시설본부',
    contractor: null,
    startDate: '2024-05-01',
    endDate: null,
    updatedAt: '2025-03-01T00:00:00+09:00',
    photoUrls: [
      'https://photos.example//b%20c.edm',
      'http://photos.example/a.edm',
    ],
  });
});

test("a work's place is its point, else its address; an area-wide one has no site", async () => {
  const [lat, lng] = ['위치좌표(위도)', '위치좌표(경도)'];
  const works = await publish(
    'seoul_construction',
    csvOf([
      workRow(1, {
        '자치구 구분': '강남구',
        '프로젝트 주소': '서울 마포구 공덕동 7',
      }),
      workRow(2, {[lat]: '0', [lng]: '0'}),
      workRow(3, {[lat]: '126.977198', [lng]: '37.565345'}),
      workRow(4, {'프로젝트 명': '마포구 관내 상수도공사'}),
      workRow(5, {'프로젝트 명': '석관동 등 10개동 상수도공사'}),
    ]),
  );
  expect(works.map(work => [work.district, work.lat, work.precision])).toEqual([
    ['중구', 37.565345, 'exact'],
    ['중구', 37.5653, 'exact'],
    ['중구', 37.565345, 'exact'],
    ['마포구', 37.565345, 'area'],
    ['성북구', 37.565345, 'area'],
  ]);
});

test("a work's code survives a spreadsheet's number formats", async () => {
  const codes = [
    '3,502,024,051,301',
    '3\u00A0502\u00A0024\u00A0051\u00A0302',
    '3502024051303.0',
    '3.50202E+12',
  ];
  const rows = codes.map((code, at) => workRow(at, {'프로젝트 코드': code}));
  const works = await publish('seoul_construction', csvOf(rows));
  expect(works.map(work => work.id.slice(-13))).toEqual([
    '3502024051301',
    '3502024051302',
    '3502024051303',
  ]);
  expect(works.said).toContain('"3.50202E+12" is not a code');
});
