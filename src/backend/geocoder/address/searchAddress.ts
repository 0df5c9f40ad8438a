import {findDistrict} from '../../../domain/districts';
import {formatLot} from './lotNumber';
import {type Address, type Hint, parseAddress} from './parseAddress';
import {looksLikeArea, looksLikeRoad, type Site} from './parseSite';
import {CITY_OF_GU} from './sigungu';

type Parts = Omit<Site, 'names'> & {
  district?: string;
  gu?: string;
  name?: string;
};

/** Province, city, gu, eup, dong or road, and number, as maps index them. */
export function formatAddress(parts: Parts): string {
  const {district = '', gu, town, name, underground, number} = parts;
  return [
    findDistrict(district)?.sido,
    district,
    gu,
    town,
    name,
    underground && '지하',
    number && formatLot(number),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The address without its asides, for when the reference doesn't know it. */
export function describeAddress(address: Address): string | null {
  if (address.outside) {
    const [first = ''] = address.rest.split(/[,~]|번지| ?일[원대]$/);
    return first.trim() || null;
  }
  const [district] = address.districts;
  const gu = CITY_OF_GU.get(address.gu ?? '') === district ? address.gu : '';
  for (const {names, town, number, underground} of address.sites) {
    const name = names.findLast(n => looksLikeArea(n) || looksLikeRoad(n));
    if (!district || !(name ?? town)) continue;
    return formatAddress({
      district,
      gu,
      town,
      // 철산2동 is an office's name; lots are filed under 철산동.
      name: number ? name?.replace(/(?<=^[가-힣]+)[\d·.,]+동$/, '동') : name,
      ...(name === names.at(-1) && {number, underground}),
    });
  }
  return null;
}

/** A `searchAddress` from the text alone, with no reference data. */
export function cleanAddress(address: string, hint?: Hint): string | null {
  return describeAddress(parseAddress(address, hint));
}
