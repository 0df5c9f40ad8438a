import fc from 'fast-check';
import {expect, test} from 'vitest';

import {
  csvOf,
  gyeonggiRow,
  makeDataDir,
  openPackage,
  put,
} from '../../../test/syncing';
import {draft} from '../feeds/feed';
import {findFillDowns} from './fillDown';

const NAMES = [...'가나다라마바사아자차카타'].map(
  letter => `${letter}람아파트`,
);
const OTHERS = NAMES.map((name, at) => zone(`${name}2차`, `매탄동 ${at * 50}`));

function zone(name, address) {
  return draft({name, address, district: '수원시'});
}

test('a fill-down is found in any row order, with holes, wherever the number is', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('원천동 #', '원천동 35-#', '원천동 #번지 일원'),
      fc.integer({min: 1, max: 900}),
      fc.shuffledSubarray([...NAMES.keys()], {minLength: 10}),
      (pattern, first, order) => {
        const run = order.map(at =>
          zone(NAMES[at], pattern.replace('#', first + at)),
        );
        expect(new Set(findFillDowns([...run, ...OTHERS]).flat())).toEqual(
          new Set(run),
        );
      },
    ),
  );
});

test.each([
  [
    'a few neighbours',
    NAMES.slice(0, 5).map((name, at) => zone(name, `상일동 ${172 + at}`)),
  ],
  [
    'a numbered estate',
    NAMES.map((_, at) => zone(`목동${at + 1}단지`, `목동 ${901 + at}`)),
  ],
  [
    'every other lot',
    NAMES.map((name, at) => zone(name, `여의도동 ${28 + 2 * at}`)),
  ],
  ['one shared lot', NAMES.map(name => zone(name, '원천동 35'))],
])('%s is no fill-down', (_, zones) => {
  expect(findFillDowns(zones)).toEqual([]);
});

test('a correction applies only while the feed gives the bad address', async () => {
  const dataDir = makeDataDir();
  const rows = NAMES.map((name, at) =>
    gyeonggiRow(at, {
      정비구역명: name,
      위치: `경기도 수원시 영통구 원천동 ${35 + at}`,
    }),
  );
  put(dataDir, 'feeds/gyeonggi_renewal/a.csv', csvOf(rows));
  const fix = {
    dataset: 'gyeonggi_renewal',
    district: '수원시',
    name: '가람 아파트',
    feed_address: rows[0].위치,
    address: '팔달구 인계동 7',
  };
  put(dataDir, 'corrections.csv', csvOf([fix], {encoding: 'cp949'}));
  const out = openPackage();

  expect((await out.sync({dataDir})).said).toContain(
    '11 zones have no address',
  );
  const [mended, ...rest] = out.projects('gyeonggi_renewal');
  expect(mended).toMatchObject({address: fix.address, lat: 37.2701});
  for (const each of rest) {
    expect(each).toMatchObject({address: '', searchAddress: null, lat: null});
  }

  rows[0].위치 = '경기도 수원시 팔달구 인계동 99';
  put(dataDir, 'feeds/gyeonggi_renewal/a.csv', csvOf(rows));
  expect((await out.sync({dataDir})).said).toContain('was not applied');
  expect(out.projects('gyeonggi_renewal')[0]).toMatchObject({
    id: mended.id,
    address: rows[0].위치,
  });
});
