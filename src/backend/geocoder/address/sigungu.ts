import {DISTRICTS, GYEONGGI, SEOUL, type Sido} from '../../../domain/districts';
import {memoizeLast} from '../../../domain/memoizeLast';

/** A district, with the gu inside it where a Gyeonggi city has them. */
export type Sigungu = {district: string; gu: string};

/** The first five digits of a PNU: all that a cadastre says about the city. */
const CODES = `
  11110 종로구, 11140 중구, 11170 용산구, 11200 성동구, 11215 광진구,
  11230 동대문구, 11260 중랑구, 11290 성북구, 11305 강북구, 11320 도봉구,
  11350 노원구, 11380 은평구, 11410 서대문구, 11440 마포구, 11470 양천구,
  11500 강서구, 11530 구로구, 11545 금천구, 11560 영등포구, 11590 동작구,
  11620 관악구, 11650 서초구, 11680 강남구, 11710 송파구, 11740 강동구,
  41111 수원시 장안구, 41113 수원시 권선구, 41115 수원시 팔달구, 41117 수원시 영통구,
  41131 성남시 수정구, 41133 성남시 중원구, 41135 성남시 분당구, 41150 의정부시,
  41171 안양시 만안구, 41173 안양시 동안구, 41190 부천시, 41192 부천시 원미구,
  41194 부천시 소사구, 41196 부천시 오정구, 41210 광명시, 41220 평택시,
  41250 동두천시, 41271 안산시 상록구, 41273 안산시 단원구, 41281 고양시 덕양구,
  41285 고양시 일산동구, 41287 고양시 일산서구, 41290 과천시, 41310 구리시,
  41360 남양주시, 41370 오산시, 41390 시흥시, 41410 군포시, 41430 의왕시,
  41450 하남시, 41461 용인시 처인구, 41463 용인시 기흥구, 41465 용인시 수지구,
  41480 파주시, 41500 이천시, 41550 안성시, 41570 김포시, 41590 화성시,
  41591 화성시 만세구, 41593 화성시 효행구, 41595 화성시 병점구, 41597 화성시 동탄구,
  41610 광주시, 41630 양주시, 41650 포천시, 41670 여주시, 41800 연천군,
  41820 가평군, 41830 양평군`;

export const SIGUNGU_BY_CODE: ReadonlyMap<string, Sigungu> = new Map(
  CODES.split(',').map(entry => {
    const [code = '', district = '', gu = ''] = entry.trim().split(' ');
    return [code, {district, gu}];
  }),
);

export const PROVINCES: Record<string, Sido> = {
  서울특별시: SEOUL,
  서울시: SEOUL,
  서울: SEOUL,
  경기도: GYEONGGI,
  경기: GYEONGGI,
};

/** Each way to write a district: 여주시, its former 여주군, and plain 여주. */
export const DISTRICT_SPELLINGS: ReadonlyMap<string, string> = new Map(
  DISTRICTS.flatMap(({name, sido}) => {
    const stem = name.slice(0, -1);
    const endings = sido === SEOUL ? ['구'] : ['시', '군', '특례시'];
    if (stem.length > 1) endings.push('');
    return endings.map(ending => [stem + ending, name] as const);
  }),
);

export const CITY_OF_GU: ReadonlyMap<string, string> = new Map(
  [...SIGUNGU_BY_CODE.values()]
    .filter(({gu}) => gu)
    .map(({gu, district}) => [gu, district]),
);

/**
 * Reads a reference file's `수원시 장안구` or `수원시장안구`. Undefined for
 * another province's row: Busan has a 중구 too.
 */
export function sigunguOfRow(sido: string, text: string): Sigungu | undefined {
  if (sido && !Object.hasOwn(PROVINCES, sido)) return undefined;
  return parseSigungu(text);
}

/** Remembered, since a file's rows come in runs of one district. */
const parseSigungu = memoizeLast((text: string): Sigungu | undefined => {
  const [, name = '', gu = ''] =
    /^(.{2,}?[시군]|.+구)(.+구)?$/.exec(text.replace(/\s/g, '')) ?? [];
  const district = DISTRICT_SPELLINGS.get(name);
  return district ? {district, gu} : undefined;
});
