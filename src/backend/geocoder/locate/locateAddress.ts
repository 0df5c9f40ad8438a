import type {Address} from '../address/parseAddress';
import type {Gazetteer} from '../places/gazetteer';
import {isNamed, type Scope} from '../places/scope';
import {metresApart} from '../points/plane';
import {locateLot} from './locateLot';
import {locateSite} from './locateSite';
import {isPrecise, type Match} from './match';

/** Two spellings of one site agree to about this. */
const SAME_SITE_M = 400;

/** The best match among an address's sites. Earlier ones win a tie. */
export function locateAddress(
  gazetteer: Gazetteer,
  address: Address,
): Match | undefined {
  const {parcel, sites, others} = address;
  if (parcel) {
    const area = gazetteer.areasByCode.get(parcel.code);
    return area && locateLot({area}, parcel.lot);
  }

  let scope: Scope = address;
  let best: Match | undefined;
  for (const site of sites) {
    const match = locateSite(gazetteer, site, scope);
    if (match && isBetter(match, best)) best = match;
    if (best?.spot?.precision === 'exact') break;
    if (isNamed(scope)) continue;
    // The dong in brackets after an unknown road could be anywhere.
    if (!best) return undefined;
    scope = {districts: [best.place.district]};
  }
  for (const site of others) {
    if (best?.spot) break;
    best = locateSite(gazetteer, site, scope) ?? best;
  }
  return best;
}

function isBetter(match: Match, best?: Match): boolean {
  if (!best?.spot) return !best || !!match.spot;
  if (!isPrecise(best)) return isPrecise(match);
  return (
    match.spot?.precision === 'exact' &&
    metresApart(match.spot, best.spot) <= SAME_SITE_M
  );
}
