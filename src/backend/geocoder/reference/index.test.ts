import iconv from 'iconv-lite';
import {expect, test} from 'vitest';

import {
  box,
  collection,
  FILES,
  lotAt,
  openGeocoder,
} from '../../../../test/geocoding';
import {OperatorError} from '../../errors';

const LOTS = 'reference/lot-points.csv';
const CODES = 'reference/legal-codes.csv';
const PARCELS = 'parcels/lots.geojson';

const parcelsOf = (properties, mains = [14]) =>
  collection(
    mains.map(main => {
      const {lat, lng} = lotAt(127, main);
      const pnu = `4111510100100${main}0000`;
      return box(
        {pnu, ...properties},
        lng - 1e-5,
        lng + 1e-5,
        lat + 1e-5,
        lat - 1e-5,
      );
    }),
  );

const WHOLE_NAMES = iconv.encode(
  `법정동코드\t법정동명\t폐지여부
2611010100\t부산광역시 중구 가람동\t존재
4100000000\t경기도\t존재
4111500000\t경기도 수원시 팔달구\t존재
4111510100\t경기도 수원시 팔달구 가람동\t존재
4136025000\t경기도 남양주시 마루읍\t존재
4136025021\t경기도 남양주시 마루읍 바다리\t존재
4139031021\t경기도 시흥시 아라면 바다리\t폐지
`,
  'cp949',
);

test('every subset of the files places what it holds', async () => {
  const paths = Object.keys(FILES);
  for (let mask = 1; mask < 2 ** paths.length; mask++) {
    const chosen = paths.filter((_, bit) => mask & (1 << bit));
    const has = name => chosen.some(path => path.includes(name));
    if (!['legal-areas', 'lot', 'road'].some(has)) continue;
    const {place} = await openGeocoder(
      Object.fromEntries(chosen.map(path => [path, FILES[path]])),
    );
    const fallback = has('legal-areas') ? 'area' : null;
    expect(place('수원시 가람동 14').precision).toBe(
      has(LOTS) ? 'exact' : fallback,
    );
    expect(place('수원시 나래동 55-3').precision === 'exact').toBe(
      has(PARCELS),
    );
    expect(place('수원시 한빛로 30').precision).toBe(
      has('road') ? 'exact' : null,
    );
  }
});

test('a folder with nothing to place with says what to download', async () => {
  await expect(openGeocoder({})).rejects.toThrow(OperatorError);
  await expect(openGeocoder({})).rejects.toThrow(/AL_D002.*parcels/);
});

test.for([
  [
    'its own names',
    {[PARCELS]: parcelsOf({A3: '경기도 수원시 팔달구 가람동'})},
  ],
  ['the code table', {[PARCELS]: parcelsOf({}), [CODES]: FILES[CODES]}],
  ["code.go.kr's table", {[PARCELS]: parcelsOf({}), [CODES]: WHOLE_NAMES}],
  [
    'a code table of live codes only',
    {
      [PARCELS]: parcelsOf({}),
      [CODES]:
        '법정동코드,시도명,시군구명,읍면동명,리명,순번,생성일자\n4111510100,경기도,수원시팔달구,가람동,,1,1988-04-23\n',
    },
  ],
  [
    'a later file',
    {
      'parcels/a.geojson': parcelsOf({}),
      'parcels/b.geojson': parcelsOf({dong: '가람동'}, [18]),
    },
  ],
])('a cadastre is named by %s', async ([, files]) => {
  const {place, districtAt} = await openGeocoder(files);
  expect(place('수원시 가람동 14')).toMatchObject({
    ...lotAt(127, 14),
    precision: 'exact',
  });
  expect(districtAt(lotAt(127, 15))).toBe('수원시');
});

test('a cadastre is named by the lots that it shares with the lot table', async () => {
  const {place} = await openGeocoder({
    [PARCELS]: parcelsOf({}, [10, 14, 18, 19]),
    [LOTS]: FILES[LOTS],
  });
  expect(place('수원시 가람동 19').precision).toBe('exact');
});

test('a cadastre is named by a boundary around it that has no code', async () => {
  const precisionWith = async code => {
    const {place} = await openGeocoder({
      [PARCELS]: parcelsOf({}, [10, 14, 18]),
      'reference/legal-areas.geojson': collection([
        box({code, sigungu: '수원시', dong: '가람동'}, 127, 127.01),
      ]),
    });
    return place('수원시 가람동 14').precision;
  };
  expect(await precisionWith(undefined)).toBe('exact');
  expect(await precisionWith('4111519900')).toBe('area');
});

test('a cadastre that nothing names answers to PNUs, and says what it lacks', async () => {
  const {place, shortfall} = await openGeocoder({[PARCELS]: parcelsOf({})});
  expect(shortfall.message).toMatch(/수원시.*legal-codes\.csv/);
  expect(shortfall.total).toBe(true);
  expect(place('4111510100100140000').precision).toBe('exact');
  const some = await openGeocoder({
    [PARCELS]: parcelsOf({}),
    [LOTS]: FILES[LOTS],
  });
  expect(some.shortfall.total).toBe(false);
});

test("code.go.kr's table names ris too, and its abolished codes name nothing", async () => {
  const {place} = await openGeocoder({
    [CODES]: WHOLE_NAMES,
    [PARCELS]: collection([box({pnu: '4136025021100070000'}, 127.1, 127.11)]),
  });
  expect(place('남양주시 마루읍 바다리 7').precision).toBe('exact');
  expect(place('바다리 7').precision).toBe('exact');
});

test.for([
  [
    'CP949 and CRLF',
    text => iconv.encode(text.replaceAll('\n', '\r\n'), 'cp949'),
  ],
  ['decimal commas', text => text.replaceAll(',', ';').replaceAll('.', ',')],
  ['a title and quotes', text => `Lots\n\n${text.replace(/[^,\n]+/g, '"$&"')}`],
  ['decomposed Hangul', text => text.normalize('NFD')],
])('a lot table with %s reads the same', async ([, resave]) => {
  const plain = await openGeocoder({[LOTS]: FILES[LOTS]});
  const resaved = await openGeocoder({[LOTS]: resave(FILES[LOTS])});
  for (const address of ['수원시 가람동 산10', '바다리 14', '중구 가람동 16']) {
    expect(plain.place(address).precision).not.toBeNull();
    expect(resaved.place(address)).toEqual(plain.place(address));
  }
});

test.for([
  [
    LOTS,
    FILES[LOTS].replace('127.001\n', 'east\n'),
    /row 2 has "east" for lng/,
  ],
  [LOTS, FILES[LOTS].replace('lat,lng', 'lng,lat'), /no row has a WGS84/],
  [LOTS, FILES[LOTS].replace('mountain', 'hill'), /no column named mountain/],
  [
    CODES,
    FILES[CODES].replace('4111510100', '4.11E+09'),
    /row 2 is not ten digits/,
  ],
  ['reference/legal-areas.geojson', '[]', /legal-areas.*FeatureCollection/],
  [
    'reference/sigungu.geojson',
    collection([box({sigungu: '중구'}, 2e5, 3e5)]),
    /WGS84/,
  ],
])('a fault in %s is named (%#)', async ([path, content, message]) => {
  await expect(openGeocoder({...FILES, [path]: content})).rejects.toThrow(
    message,
  );
});
