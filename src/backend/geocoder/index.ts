import type {Point} from '../../domain/geo';
import type {Precision} from '../../domain/project';
import {type Hint, parseAddress} from './address/parseAddress';
import {locateAddress} from './locate/locateAddress';
import type {Match} from './locate/match';
import {searchAddressOf} from './locate/searchAddressOf';
import {Districts} from './places/districts';
import type {Gazetteer} from './places/gazetteer';
import {readReference} from './reference';
import {type Shortfall, shortfallOf} from './reference/unnamed';

export type {Hint} from './address/parseAddress';
export {whatToDownload} from './reference';
export {cleanAddress} from './address/searchAddress';

/** All three are null for an address that cannot be placed. */
export type Position = {
  lat: number | null;
  lng: number | null;
  precision: Precision | null;
};

export type Placement = Position & {
  /** One of the 56 districts, or null if unknown. */
  district: string | null;
  /** The address cleaned for an outside map's search. */
  searchAddress: string | null;
};

export type Geocoder = {
  place(address: string, hint?: Hint): Placement;
  districtAt(point: Point): string | null;
  shortfall?: Shortfall;
};

/** Throws an `OperatorError` if the folder has nothing to place with. */
export async function loadGeocoder(dataDir: string): Promise<Geocoder> {
  return createGeocoder(await readReference(dataDir));
}

export function createGeocoder(gazetteer: Gazetteer): Geocoder {
  const districts = new Districts(gazetteer);
  return {
    shortfall: shortfallOf(gazetteer),
    districtAt: point => districts.at(point),
    place(text, hint) {
      const address = parseAddress(text, hint);
      const match = locateAddress(gazetteer, address);
      const {lat, lng, precision} = positionOf(match);
      const [named = null, rival] = address.districts;
      const district = match?.place.district ?? (rival ? null : named);
      const searchAddress = searchAddressOf(address, match);
      return {lat, lng, precision, district, searchAddress};
    },
  };
}

/** `place` without the wording, for bulk work. */
export function findPosition(gazetteer: Gazetteer, text: string): Position {
  return positionOf(locateAddress(gazetteer, parseAddress(text)));
}

/** Six decimals are 11 cm. */
const round = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function positionOf(match?: Match): Position {
  const spot = match?.spot;
  return spot
    ? {lat: round(spot.lat), lng: round(spot.lng), precision: spot.precision}
    : {lat: null, lng: null, precision: null};
}
