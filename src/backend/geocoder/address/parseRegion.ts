import {findDistrict, type Sido} from '../../../domain/districts';
import {CITY_OF_GU, DISTRICT_SPELLINGS, PROVINCES} from './sigungu';

export type Region = {
  sido?: Sido;
  /** Several only where the address contradicts itself. */
  districts: string[];
  gu?: string;
  /** It names a place beyond Seoul and Gyeonggi. */
  outside: boolean;
  /** The text after the last province, city or gu. */
  rest: string;
};

const NAMES = [
  ...Object.keys(PROVINCES),
  ...DISTRICT_SPELLINGS.keys(),
  ...CITY_OF_GU.keys(),
].sort((a, b) => b.length - a.length);

const isFull = (name: string) =>
  /..[시군구도]$/.test(name) || findDistrict(name) !== undefined;
const FULL = NAMES.filter(isFull).join('|');
const SHORT = NAMES.filter(name => !isFull(name)).join('|');

// These names also start other words: 서울시립대로, 구로동, 경기대로, 종로 1가.
const REGION_NAME = new RegExp(
  `^(?:(?:${FULL})(?!립|청(?:[로길역앞사]|(?![가-힣]))|[로동리](?![가-힣]))` +
    `|(?:${SHORT})(?=[ ,](?! ?\\d)|$|${FULL})` +
    `|(?:서울|경기)(?=${SHORT}))`,
);

const OTHER_PROVINCE =
  /^(?:(?:부산|대구|인천|대전|울산|세종|강원|충[북남]|전[북남]|경[북남]|제주)(?:[시도]|[ ,]|$)|(?:충청|전라|경상)[북남]?도|[가-힣]{2,4}?(?:광역시|직할시|통합특별시|특별자치))/;

/** Gwangju the metropolis has gu and no eup; Gwangju in Gyeonggi the reverse. */
const BARE_GWANGJU = /^광주 (?![가-힣]+[읍면])/;
const METROPOLITAN_GU = /^(?:[동서남북]|광산)구/;

const UNKNOWN_CITY = /^[가-힣]{2,4}[시군](?:[ ,]|$)/;
const UNKNOWN_GU = /^[가-힣]{1,4}(?<![입출지공가])구(?:[ ,]+|$)/;
const PREAMBLE =
  /^(?:대한민국|(?:주소|위치|소재지) ?:|\d{5} |\d{3}-\d{3} |[ ,:])+/;

/** Takes the province, city and gu off the front, in any order and number. */
export function parseRegion(text: string): Region {
  const region: Region = {
    sido: undefined,
    districts: [],
    gu: undefined,
    outside: false,
    rest: '',
  };
  let rest = text.replace(PREAMBLE, '');
  for (;;) {
    const isUnclear =
      !region.sido && !region.districts[0] && BARE_GWANGJU.test(rest);
    const name = !isUnclear && REGION_NAME.exec(rest)?.[0];
    if (name) {
      note(region, name);
      rest = rest.slice(name.length).replace(/^[ ,]+/, '');
      continue;
    }
    const [district] = region.districts;
    region.outside =
      isUnclear ||
      OTHER_PROVINCE.test(rest) ||
      (district === '광주시' && METROPOLITAN_GU.test(rest)) ||
      (!district && UNKNOWN_CITY.test(rest)) ||
      (!district && !region.sido && UNKNOWN_GU.test(rest));
    // A misspelt or abolished gu (일산구) adds nothing to the city.
    if (region.outside || !district || !UNKNOWN_GU.test(rest)) break;
    rest = rest.replace(UNKNOWN_GU, '');
  }
  region.rest = rest;
  return region;
}

function note(region: Region, name: string): void {
  const {districts} = region;
  const city = CITY_OF_GU.get(name);
  if (city) {
    region.gu = name;
    // A gu of another city is a slip: the city that is written out stands.
    if (districts.length === 0) districts.push(city);
    return;
  }
  const district = DISTRICT_SPELLINGS.get(name);
  if (!district) region.sido = PROVINCES[name];
  else if (!districts.includes(district)) districts.push(district);
}
