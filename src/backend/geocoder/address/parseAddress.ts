import {findDistrict} from '../../../domain/districts';
import {type LotNumber, splitPnu} from './lotNumber';
import {parseRegion, type Region} from './parseRegion';
import {parseNumber, parseSite, type Site} from './parseSite';
import {SIGUNGU_BY_CODE} from './sigungu';
import {MAX_ADDRESS_LENGTH, tidy} from './tidy';

export type Hint = {
  /** The district to assume where the address names none. */
  district?: string;
};

export type Address = Region & {
  /** Set if the address is a bare parcel number. */
  parcel?: {code: string; lot: LotNumber};
  /** The first site, then the same one as brackets spell it. */
  sites: Site[];
  /** Further sites of a list or a stretch, in the same district. */
  others: Site[];
};

const BRACKETS = /\(([^()]*)(?:\)|$)/g;
// The comma in 상계3,4동 separates nothing.
const SEPARATOR = /[~/;]|(?<![가-힣]\d),|,(?!\d[동가])| 및 /;
/** `(현, 1288)`: the lot's number since the land was replotted. */
const CURRENT_LOT = /^ ?(?:현|현재|변경) ?(?:지번)?[ ,:.]*(?=산? ?\d)/;

export function parseAddress(text: string, hint: Hint = {}): Address {
  const line = text.length > MAX_ADDRESS_LENGTH ? '' : tidy(text);
  const digits = line.replace(/[ -]/g, '');
  if (/^\d{19}$/.test(digits)) return parsePnu(digits);

  const notes: string[] = [];
  const plain = line.replace(BRACKETS, (_, note: string) => {
    notes.push(note);
    return ' ';
  });
  const whole = plain.replace(/ +/g, ' ').trim() || (notes.shift() ?? '');
  const region = parseRegion(whole);
  if (region.districts.length === 0 && !region.outside) {
    Object.assign(region, impliedRegion(region, notes, hint));
  }
  if (region.outside) {
    return {...region, districts: [], rest: whole, sites: [], others: []};
  }

  const [first = '', ...listed] = region.rest.split(SEPARATOR);
  const site = parseSite(first);
  const sites = [site];
  for (const note of notes) {
    const number = CURRENT_LOT.test(note)
      ? parseNumber(note.replace(CURRENT_LOT, ''))
      : undefined;
    if (number) sites.unshift({...site, ...number});
    else sites.push(...sitesWithin(region, note.split(SEPARATOR)));
  }
  return {...region, sites, others: sitesWithin(region, listed)};
}

/** A city named late, as in `중동 12 (부산)`, else the hint's. */
function impliedRegion(
  {sido, rest}: Region,
  notes: string[],
  hint: Hint,
): Partial<Region> {
  const later = [rest.split(/[~/]/)[0], ...notes].join(' ').split(/[ ,]+/);
  const named = later
    .slice(1)
    .filter(word => /^[가-힣]+$/.test(word))
    .map(parseRegion)
    .filter(word => word.outside || !word.rest);
  if (named.some(word => word.outside)) return {outside: true};
  const found = [parseRegion(tidy(hint.district ?? '')), ...named].find(
    ({districts: [name]}) =>
      name && (!sido || findDistrict(name)?.sido === sido),
  );
  return {districts: found?.districts ?? [], gu: found?.gu};
}

function sitesWithin({districts}: Region, parts: string[]): Site[] {
  const sites: Site[] = [];
  for (const part of parts) {
    const own = parseRegion(part);
    if (own.outside || own.districts.some(name => !districts.includes(name))) {
      break;
    }
    const site = parseSite(own.rest);
    if (site.town || site.names.length > 0) sites.push(site);
  }
  return sites;
}

function parsePnu(pnu: string): Address {
  const district = SIGUNGU_BY_CODE.get(pnu.slice(0, 5))?.district;
  return {
    districts: district ? [district] : [],
    outside: false,
    rest: '',
    parcel: splitPnu(pnu),
    sites: [],
    others: [],
  };
}
