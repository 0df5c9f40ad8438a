import {loadGeocoder} from '../src/backend/geocoder';
import {put} from './syncing';
import {tempDir} from './tempDir';

// A made-up map under real district names. Each dong is a square of 0.01°, and
// lot N lies N ten-thousandths of a degree east of its west side.
const SOUTH = 37.3;
const DONGS = [
  ['4111510100', '경기도', '수원시 팔달구', '가람동', 127.0],
  ['4111510200', '경기도', '수원시 팔달구', '나래동', 127.01],
  ['4111710100', '경기도', '수원시 영통구', '다솜동1가', 127.02],
  ['4136025021', '경기도', '남양주시', '마루읍 바다리', 127.1],
  ['4136025022', '경기도', '남양주시', '마루읍 새내리', 127.11],
  ['4136031021', '경기도', '남양주시', '아라면 새내리', 127.12],
  ['1114010100', '서울특별시', '중구', '가람동', 126.9],
] as const;

export const lotAt = (west: number, main: number) => ({
  lat: SOUTH + 0.002,
  lng: Number((west + main / 10_000).toFixed(6)),
});

export function box(
  properties: object,
  west: number,
  east: number,
  north = SOUTH + 0.01,
  south = SOUTH,
) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    type: 'Feature',
    properties,
    geometry: {type: 'Polygon', coordinates: [ring]},
  };
}

export const collection = (features: object[]) =>
  JSON.stringify({type: 'FeatureCollection', features});

const lines = (rows: unknown[]) => `${rows.join('\n')}\n`;

export const FILES = {
  'reference/sigungu.geojson': collection([
    box({sigungu: '수원시 팔달구'}, 127, 127.02),
    box({sigungu: '수원시 영통구'}, 127.02, 127.03),
    box({sigungu: '남양주시'}, 127.1, 127.13),
    box({sigungu: '중구'}, 126.9, 126.91),
  ]),
  'reference/legal-areas.geojson': collection(
    DONGS.map(([code, sido, sigungu, dong, west]) =>
      box({code, sido, sigungu, dong}, west, west + 0.01),
    ),
  ),
  'reference/admin-dongs.geojson': collection([
    box({sigungu: '수원시 팔달구', name: '행복동'}, 127.007, 127.013),
  ]),
  'reference/legal-codes.csv': lines([
    '법정동코드,시도명,시군구명,읍면동명,리명,생성일자,삭제일자',
    ...DONGS.map(([code, sido, sigungu, name]) => {
      const [dong, ri = ''] = name.split(' ');
      const created = dong === '나래동' ? '2011-11-07' : '1988-04-23';
      return [code, sido, sigungu.replace(' ', ''), dong, ri, created, ''];
    }),
    '4111510900,경기도,수원시팔달구,옛골동,,1988-04-23,2011-11-07',
    '4111510800,경기도,수원시팔달구,합친동,,1988-04-23,2008-01-01',
  ]),
  'reference/lot-points.csv': lines([
    'sido,sigungu,dong,mountain,main_no,sub_no,lat,lng',
    ...DONGS.flatMap(([, sido, sigungu, dong, west]) =>
      [10, 14, 18, 22, 26, 30, 80, 84].map(main => {
        const {lat, lng} = lotAt(west, main);
        return [sido, sigungu, dong, 0, main, 0, lat, lng];
      }),
    ),
    '경기도,수원시 팔달구,가람동,1,10,0,37.309,127.009',
    // Two strays: one far from its neighbours, one outside its dong.
    '경기도,수원시 팔달구,가람동,0,20,0,37.309,127.008',
    '경기도,수원시 팔달구,가람동,0,82,0,37.302,127.1',
  ]),
  'reference/road-points.csv': lines([
    'sido,sigungu,road,building_main,building_sub,lat,lng',
    ...[10, 30, 50, 70].map(
      main =>
        `경기도,수원시 팔달구,한빛로,${main},0,37.302,${lotAt(127, main).lng}`,
    ),
    '경기도,수원시 팔달구,한빛로,40,0,37.309,127.019',
  ]),
  'parcels/lots.geojson': collection([
    box(
      {pnu: '4111510200100550003', dong: '나래동'},
      127.016,
      127.0162,
      37.3082,
      37.308,
    ),
  ]),
};

/** A data folder of the given files, which are all of the above by default. */
export function makeReference(files: Record<string, string | Buffer> = FILES) {
  const dir = tempDir();
  for (const [path, content] of Object.entries(files)) put(dir, path, content);
  return dir;
}

export const openGeocoder = (files?: Record<string, string | Buffer>) =>
  loadGeocoder(makeReference(files));
