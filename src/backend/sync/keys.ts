import {squash} from '../feeds/text';
import {cleanAddress} from '../geocoder';

type Site = {district: string; address: string};

export function nameKey(zone: {district: string; name: string}): string {
  return `${zone.district}:${squash(zone.name)}`;
}

/** The lot that an address names, however it is spelled. Empty if it names none. */
export function lotKey({district, address}: Site): string {
  const clean = cleanAddress(address, {district}) ?? '';
  // The gu is left out, since editions differ in whether they give it.
  const site = clean.split(' ').filter(word => !/[시군구도]$/.test(word));
  return /\d$/.test(clean) ? `${district}:${site.join('')}` : '';
}
