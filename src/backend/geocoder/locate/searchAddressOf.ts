import type {Address} from '../address/parseAddress';
import {
  describeAddress,
  formatAddress,
  withEstate,
} from '../address/searchAddress';
import type {Match} from './match';

/** The address in today's legal names where they are known, else as written. */
export function searchAddressOf(
  address: Address,
  match?: Match,
): string | null {
  const [site] = address.sites;
  // An outside map may well know a road that the reference lacks.
  const losesNumber = !match?.number && site?.number && address.districts[0];
  if (!match?.place.name || losesNumber) return describeAddress(address);

  const {place, number, underground} = match;
  const {district, gus, name} = place;
  const [sole, second] = gus;
  const gu = gus.has(address.gu ?? '') ? address.gu : second ? '' : sole;
  // A road has no eup of its own, but its address takes one.
  const town = place.town ?? site?.town;
  const text = formatAddress({district, gu, town, name, number, underground});
  return number ? text : withEstate(text, address);
}
