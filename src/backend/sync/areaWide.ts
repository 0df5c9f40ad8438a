import {SEOUL_DISTRICTS} from '../../domain/districts';

/** 도서관내 is "inside the library", and 관내부 is the inside of a pipe. */
const WITHIN_AREA =
  /(?<!도서|체육|박물|미술|기념|복지|과학|문화|전시|회|본|별|신|수|수도|배)관내(?![부진])/;
const UNIT_PRICE = /연간 ?단가|단가 ?(계약|공사|장기|[^가-힣]|$)/;
const MANY_DONGS = /([가-힣][가-힣\d.·]*동) ?[외등] *\d+ ?개 ?동/;
const HOUSING_UPKEEP = /(임대아파트|소규모주택) 시설물 유지보수/;

/** True for a contract that covers an area, and so has no single site. */
export function isAreaWide(name: string): boolean {
  return [WITHIN_AREA, UNIT_PRICE, MANY_DONGS, HOUSING_UPKEEP].some(pattern =>
    pattern.test(name),
  );
}

const STEMS = SEOUL_DISTRICTS.map(({name}) => ({
  name,
  stem: name.length > 2 ? name.slice(0, -1) : name,
}));

/** A bare stem may name an office (강서수도사업소) that serves several districts. */
const NAMES_DISTRICT = /^(구(?![간역])|-\d|센터| ?관내)/;

/** The district in an area-wide contract's name, if it gives just one. */
export function districtNamedIn(name: string): string | null {
  const [only, other] = STEMS.filter(({stem}) => name.includes(stem));
  if (!only || other) return null;
  const rest = name.slice(name.indexOf(only.stem) + only.stem.length);
  const whole = only.stem === only.name && !/^[간역조]/.test(rest);
  return whole || NAMES_DISTRICT.test(rest) ? only.name : null;
}

/** The dong that leads a name like "석관동 등 10개동 상수도공사". */
export function dongNamedIn(name: string): string | null {
  return MANY_DONGS.exec(name)?.[1] ?? null;
}
