import {findDistrict, GYEONGGI} from './districts';
import type {Project} from './project';

// Each opens a word. A dong may have its lot attached, as in 문정동3.
const DONG = /(?<![^\s(),])[가-힣][가-힣\d.·]*[동읍면리가](?![가-힣])/g;
const GU = /(?<![^\s(),])[가-힣]{2,3}구(?![^\s(),])/;
const GU_OR_DONG = new RegExp(`${GU.source}|${DONG.source}`, 'g');

/** The part of an address that can name places: no lot, but any brackets. */
export function withoutLot(address: string): string {
  const lot = address.search(/ 산? ?\d/);
  if (lot < 0) return address;
  const bracket = address.indexOf('(', lot);
  return address.slice(0, lot) + (bracket < 0 ? '' : address.slice(bracket));
}

/**
 * The places below the district that an address names, largest first: a
 * Gyeonggi city's gu, then eup, myeon, dong or ri.
 */
export function localitiesIn(address: string, sido: string): string[] {
  return withoutLot(address).match(sido === GYEONGGI ? GU_OR_DONG : DONG) ?? [];
}

/** `팔달구 고등동`, which tells one zone named `115-1` from another. */
export function localityOf(project: Project): string {
  const address = project.searchAddress ?? project.address;
  return localitiesIn(address, project.sido).join(' ');
}

/** A typed address without its province, road or lot: `마포구 공덕동`. */
export function placeIn(typed: string): string {
  const address = typed.normalize('NFC');
  const district = address.split(/[\s(),]+/).find(findDistrict) ?? '';
  const sido = findDistrict(district)?.sido ?? GYEONGGI;
  return [district, ...localitiesIn(address, sido)].join(' ').trim();
}
