import {findDistrict} from '../../../domain/districts';
import {type LotNumber, splitPnu} from '../../lotNumber';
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
const PNU = /^(?:\d[ -]?){19}$/;

export function parseAddress(text: string, hint: Hint = {}): Address {
  let line = text.length > MAX_ADDRESS_LENGTH ? '' : tidy(text);
  if (PNU.test(line)) return parsePnu(line.replace(/\D/g, ''));

  const notes: string[] = [];
  if (line.includes('(')) {
    const plain = line.replace(BRACKETS, (_, note: string) => {
      notes.push(note);
      return ' ';
    });
    line = tidy(plain) || notes.shift()!;
  }
  const region = parseRegion(line);
  if (region.districts.length === 0 && !region.outside) {
    Object.assign(region, impliedRegion(region, notes, hint));
  }
  if (region.outside) {
    return {districts: [], outside: true, rest: line, sites: [], others: []};
  }

  const listed = region.rest.split(SEPARATOR);
  const site = parseSite(listed.shift()!);
  const sites = [site];
  for (const note of notes) {
    const number = CURRENT_LOT.test(note)
      ? parseNumber(note.replace(CURRENT_LOT, ''))
      : undefined;
    if (number) sites.unshift({...site, ...number});
    else sites.push(...sitesWithin(region, note.split(SEPARATOR)));
  }
  const {sido, districts, gu, rest} = region;
  const others = sitesWithin(region, listed);
  return {sido, districts, gu, outside: false, rest, sites, others};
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
