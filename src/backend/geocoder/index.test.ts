import fc from 'fast-check';
import {expect, test} from 'vitest';

import {lotAt, openGeocoder} from '../../../test/geocoding';
import {metresBetween} from '../../domain/geo';

test.for([
  '경기도 수원시 팔달구 가람동 14',
  '수원시 가람동 14번지 일원',
  '경기 수원 가람동14일대',
  '팔달구 가람동 14',
  '경기도 수원시 수원시 영통구 가람동 14',
  '경기도수원시팔달구가람동14번지',
  '수원특례시 옛날구 가람동 14',
  '수원시 가람2동 14',
  '수원시 가람제1동 14',
  '수원시 가람본동 14',
  '수원시 가람 14',
  '수원시 가람동 14외 5필지',
  '수원시 가람동 14, 나래동 30',
  '수원시 가람동 14(복지회관 주변)',
  '수원시 가람동 14 한빛아파트 101동 502호',
  '수원시 가람동 99외3 (현, 14,18)',
  '수원시 없는로 5 (가람동 14)',
  '가람동 14 (수원시)',
  '수원시　가람동　１４',
  '수원시 가람동 14'.normalize('NFD'),
  '4111510100100140000',
  '4111510100-1-0014-0000',
])('%s is lot 14 of 가람동', async address => {
  expect((await openGeocoder()).place(address)).toEqual({
    ...lotAt(127, 14),
    precision: 'exact',
    district: '수원시',
    searchAddress: '경기도 수원시 팔달구 가람동 14',
  });
});

test.for([
  ['남양주시 바다리 14', '남양주시 마루읍 바다리 14', 127.1014, 'exact'],
  ['남양주군 마루면바다리14', '남양주시 마루읍 바다리 14', 127.1014, 'exact'],
  ['남양주시 아라면 새내리 14', '남양주시 아라면 새내리 14', 127.1214, 'exact'],
  ['수원시 다솜1가2동 14', '수원시 영통구 다솜동1가 14', 127.0214, 'exact'],
  ['수원시 옛골동 14', '수원시 팔달구 나래동 14', 127.0114, 'exact'],
  ['수원시 가람동산10', '수원시 팔달구 가람동 산10', 127.009, 'exact'],
  ['수원시 나래동 55의3', '수원시 팔달구 나래동 55-3', 127.0161, 'exact'],
  // An administrative dong over two legal ones: the lot tells which.
  ['수원시 행복동 14', '수원시 팔달구 나래동 14', 127.0114, 'exact'],
  ['수원시 행복동 84', '수원시 팔달구 가람동 84', 127.0084, 'exact'],
  ['수원시 행복동', '수원시 팔달구 행복동', 127.01, 'area'],
  ['수원시 가람동 16', '수원시 팔달구 가람동 16', 127.0016, 'nearby'],
  ['수원시 가람동 14-2', '수원시 팔달구 가람동 14-2', 127.0014, 'nearby'],
  // The table's points for these two are strays.
  ['수원시 가람동 20', '수원시 팔달구 가람동 20', 127.002, 'nearby'],
  ['수원시 가람동 82', '수원시 팔달구 가람동 82', 127.0082, 'nearby'],
  ['수원시 가람동 900', '수원시 팔달구 가람동 900', 127.005, 'area'],
  ['수원시 나래동 산14', '수원시 팔달구 나래동 산14', 127.015, 'area'],
  [
    '수원시 가람동 한빛아파트',
    '수원시 팔달구 가람동 한빛아파트',
    127.005,
    'area',
  ],
  ['수원시 가람동 101동 502호', '수원시 팔달구 가람동', 127.005, 'area'],
  ['수원시 한빛로30, 3층', '수원시 팔달구 한빛로 30', 127.003, 'exact'],
  ['수원시 한빛로 40', '수원시 팔달구 한빛로 40', 127.004, 'nearby'],
  ['수원시 한빛로 지하 30', '수원시 팔달구 한빛로 지하 30', 127.003, 'nearby'],
  ['수원시 한빛로 50번길 7', '수원시 팔달구 한빛로50번길 7', 127.005, 'nearby'],
  ['수원시 없는로 5 (가람동)', '수원시 없는로 5', 127.005, 'area'],
])('%s is %s', async ([address, search, lng, precision]) => {
  expect((await openGeocoder()).place(address)).toMatchObject({
    lng: expect.closeTo(lng, 3),
    precision,
    searchAddress: `경기도 ${search}`,
  });
});

test.for([
  '',
  '경기도 수원시 nan',
  '경기도 수원시 팔달구',
  '남양주시 마루읍 14',
  '수원시 한빛로',
  '수원시 한빛로 900',
  '수원시 가람동로 14',
  '수원시 합친동 14',
  // Ambiguous.
  '가람동 14',
  '남양주시 새내리 14',
  '한빛로 31',
  // In another city than the one named.
  '남양주시 나래동 14',
  '서울특별시 나래동 14',
  // Outside the region.
  '부산광역시 중구 가람동 14',
  '인천 중구 가람동 14',
  '대구중구가람동14',
  '천안시 나래동 14',
  '해운대구 나래동 14',
  '해운대 나래동 14',
  '광주 나래동 14',
  '나래동 14 (부산)',
  '센텀로 5 (나래동)',
  '2611010100100140000',
  `수원시 가람동 14 ${'가'.repeat(500)}`,
])('%s stays unplaced', async address => {
  expect((await openGeocoder()).place(address)).toMatchObject({
    lat: null,
    lng: null,
    precision: null,
  });
});

test('a hint names the district only where the address does not', async () => {
  const {place} = await openGeocoder();
  const hint = {district: '중구'};
  expect(place('가람동14', hint)).toMatchObject(lotAt(126.9, 14));
  expect(place('수원시 가람동14', hint)).toMatchObject(lotAt(127, 14));
  expect(place('울산 중구 가람동14', hint)).toMatchObject({
    lat: null,
    district: null,
  });
});

test('a point has the district that holds it, or none', async () => {
  const {districtAt} = await openGeocoder();
  expect(districtAt({lat: 37.305, lng: 127.025})).toBe('수원시');
  expect(districtAt({lat: 37.305, lng: 126.9105})).toBe('중구');
  expect(districtAt({lat: 37.305, lng: 126.95})).toBeNull();
});

test('any lot of a dong is placed inside it, and a close number close by', async () => {
  const {place} = await openGeocoder();
  const part = fc.integer({min: 1, max: 200});
  fc.assert(
    fc.property(part, part, (main, sub) => {
      const found = place(`수원시 가람동 ${main}-${sub}`);
      expect(found.precision).not.toBe('exact');
      expect(Math.abs(found.lng - 127.005)).toBeLessThanOrEqual(0.005);
      expect(Math.abs(found.lat - 37.305)).toBeLessThanOrEqual(0.005);
      if (main < 10 || main > 30) return;
      expect(metresBetween(found, lotAt(127, main))).toBeLessThan(40);
    }),
  );
});

test('whatever follows a city is placed in that city or nowhere', async () => {
  const {place, districtAt} = await openGeocoder();
  const word = fc.oneof(
    fc.constantFrom(
      ...'가람동 바다리 마루읍 행복동 한빛로 산 14 - ( ) , ~ 번지 2동 현'.split(
        ' ',
      ),
      ' ',
    ),
    fc.string({unit: 'binary', maxLength: 2}),
  );
  fc.assert(
    fc.property(fc.array(word, {maxLength: 8}), words => {
      const found = place(`경기도 수원시 ${words.join('')}`);
      expect(found.lat === null).toBe(found.precision === null);
      if (found.precision) expect(districtAt(found)).toBe('수원시');
    }),
    {numRuns: 2000},
  );
});
