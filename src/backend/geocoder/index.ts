import type {Point} from '../../domain/geo';
import type {Precision} from '../../domain/project';
import {type Address, type Hint, parseAddress} from './address/parseAddress';
import {
  describeAddress,
  formatAddress,
  withEstate,
} from './address/searchAddress';
import {locateAddress} from './locate/locateAddress';
import type {Match} from './locate/match';
import {Districts} from './places/districts';
import type {Gazetteer} from './places/gazetteer';
import {rounded} from './points/plane';
import {readReference} from './reference';

export type {Hint} from './address/parseAddress';
export {cleanAddress} from './address/searchAddress';

/** Each field is null when unknown. */
export type Placement = {
  lat: number | null;
  lng: number | null;
  precision: Precision | null;
  /** One of the 56 districts. */
  district: string | null;
  /** The address cleaned for an outside map's search. */
  searchAddress: string | null;
};

export type Geocoder = {
  place(address: string, hint?: Hint): Placement;
  districtAt(point: Point): string | null;
};

/** Throws an `OperatorError` if the folder has nothing to place with. */
export async function loadGeocoder(dataDir: string): Promise<Geocoder> {
  return createGeocoder(await readReference(dataDir));
}

export function createGeocoder(gazetteer: Gazetteer): Geocoder {
  const districts = new Districts(gazetteer);
  return {
    districtAt: point => districts.at(point),
    place(text, hint) {
      const address = parseAddress(text, hint);
      const match = locateAddress(gazetteer, address);
      const point = match?.spot && rounded(match.spot);
      return {
        lat: point?.lat ?? null,
        lng: point?.lng ?? null,
        precision: match?.spot?.precision ?? null,
        district: match?.place.district ?? soleDistrict(address),
        searchAddress: searchAddressOf(address, match),
      };
    },
  };
}

function soleDistrict({districts}: Address): string | null {
  return districts.length === 1 ? districts[0]! : null;
}

function searchAddressOf(address: Address, match?: Match): string | null {
  if (!match?.place.name) return describeAddress(address);
  // An outside map may well know a road that the reference lacks.
  if (!match.number && address.sites[0]?.number && address.districts[0]) {
    return describeAddress(address);
  }
  const {district, gus, name} = match.place;
  // A road has no eup of its own, but its address takes one.
  const town = match.place.town ?? address.sites[0]?.town;
  const [sole, second] = gus;
  const gu = gus.has(address.gu ?? '') ? address.gu : second ? '' : sole;
  const text = formatAddress({...match, district, gu, town, name});
  return match.number ? text : withEstate(text, address);
}
