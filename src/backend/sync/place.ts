import {findDistrict, SEOUL, type Sido} from '../../domain/districts';
import {PRECISIONS} from '../../domain/project';
import type {Draft} from '../feeds/feed';
import {cleanAddress, type Geocoder, type Placement} from '../geocoder';
import {districtNamedIn, dongNamedIn, isAreaWide} from './areaWide';

const UNPLACED: Placement = {
  lat: null,
  lng: null,
  precision: null,
  district: null,
  searchAddress: null,
};

/** Stands in when the data folder has no reference data. */
export const NO_GEOCODER: Geocoder = {
  districtAt: () => null,
  place: (address, hint) => ({
    ...UNPLACED,
    searchAddress: cleanAddress(address, hint),
  }),
};

/** Five digits are about a metre. More would only weigh on the download. */
const round = (degrees: number | null, digits = 5) =>
  degrees === null ? null : Math.round(degrees * 10 ** digits) / 10 ** digits;

const fineness = ({precision}: Placement) =>
  precision ? PRECISIONS.length - PRECISIONS.indexOf(precision) : 0;

const hintFor = ({district}: Draft) => ({district: district || undefined});

/** A zone is never placed outside the district that its row gives. */
export function placeZone(
  zone: Draft,
  geocoder: Geocoder,
  sido: Sido,
): Placement {
  const locate = (text: string) => {
    const found = geocoder.place(text, hintFor(zone));
    const inside = zone.district
      ? (found.district ?? zone.district) === zone.district
      : findDistrict(found.district ?? '')?.sido === sido;
    return inside ? found : {...UNPLACED, searchAddress: found.searchAddress};
  };
  const byAddress = locate(zone.address);
  const byParcel = zone.parcel ? locate(zone.parcel) : UNPLACED;
  const best = fineness(byParcel) > fineness(byAddress) ? byParcel : byAddress;
  const district = zone.district || best.district;
  return {...best, lat: round(best.lat), lng: round(best.lng), district};
}

function districtServed(name: string, geocoder: Geocoder): string | null {
  const dong = dongNamedIn(name);
  return (
    districtNamedIn(name) ??
    (dong && geocoder.place(`${SEOUL} ${dong}`).district)
  );
}

/** A work's address is often its contractor's office, so its point comes first. */
export function placeWork(work: Draft, geocoder: Geocoder): Placement {
  const {name, address, point} = work;
  const found = geocoder.place(address, point ? undefined : hintFor(work));
  const spot = point ?? found;
  const areaWide = isAreaWide(name);
  const precision = point ? 'exact' : found.precision;
  return {
    lat: round(spot.lat, 6),
    lng: round(spot.lng, 6),
    precision: precision && areaWide ? 'area' : precision,
    district:
      (areaWide ? districtServed(name, geocoder) : null) ??
      (point ? geocoder.districtAt(point) : found.district) ??
      work.district,
    searchAddress: found.searchAddress,
  };
}
