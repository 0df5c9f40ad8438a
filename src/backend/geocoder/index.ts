import {findDistrict} from '../../domain/districts';
import type {Point} from '../../domain/geo';
import type {Precision} from '../../domain/project';
import {type Hint, parseAddress} from './address/parseAddress';
import {describeAddress, formatAddress} from './address/searchAddress';
import {locateLot, locateSite} from './locate';
import {Districts} from './places/districts';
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
  const gazetteer = await readReference(dataDir);
  const districts = new Districts(gazetteer);
  return {
    districtAt: point => districts.at(point),
    place(text, hint) {
      const address = parseAddress(text, hint);
      const inScope = (district: string) =>
        address.districts.length > 0
          ? address.districts.includes(district)
          : !address.sido || findDistrict(district)?.sido === address.sido;
      const area = gazetteer.areasByCode.get(address.parcel?.code ?? '');
      const match = area
        ? locateLot({areas: [area]}, address.parcel?.lot)
        : address.sites
            .map(site => locateSite(gazetteer, site, inScope))
            .find(each => each?.fix);
      const point =
        match?.fix && districts.confine(match.fix, match.place.district);
      return {
        lat: point?.lat ?? null,
        lng: point?.lng ?? null,
        precision: (point && match.fix?.precision) ?? null,
        district: match?.place.district ?? address.districts[0] ?? null,
        searchAddress: match
          ? formatAddress({
              ...match.place,
              gu: [...match.place.gus][0],
              number: match.number,
            })
          : describeAddress(address),
      };
    },
  };
}
