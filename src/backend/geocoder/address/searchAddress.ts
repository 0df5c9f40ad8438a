import {findDistrict} from '../../../domain/districts';
import {formatLot} from '../../lotNumber';
import {type Address, type Hint, parseAddress} from './parseAddress';
import {
  looksLikeArea,
  looksLikeEstate,
  looksLikeRoad,
  type Site,
} from './parseSite';
import {CITY_OF_GU} from './sigungu';

type Parts = Omit<Site, 'names'> & {
  district?: string;
  gu?: string;
  name?: string;
};

/** Lots in 철산2동 are filed under 철산동. Only 상도1동 has lots of its own. */
const OFFICE_NUMBER = /(?<=^(?!상도1동)[가-힣]+)[\d·.,]+(?=동$)/;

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

/** With no lot, an estate's name is what a search can find. */
export function withEstate(text: string, {sites}: Address): string {
  const estate = sites[0]?.names.slice(1).find(looksLikeEstate);
  return estate ? `${text} ${estate}` : text;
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
    const own = name === names.at(-1) ? number : undefined;
    const text = formatAddress({
      district,
      gu,
      town,
      name: own ? name?.replace(OFFICE_NUMBER, '') : name,
      number: own,
      underground,
    });
    return own ? text : withEstate(text, address);
  }
  return null;
}

/** A `searchAddress` from the text alone, with no reference data. */
export function cleanAddress(address: string, hint?: Hint): string | null {
  return describeAddress(parseAddress(address, hint));
}
