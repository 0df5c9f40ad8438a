import {SEOUL} from '../../domain/districts';
import {PRECISIONS} from '../../domain/project';
import type {Draft} from '../feeds/feed';
import {cleanAddress, type Geocoder, type Placement} from '../geocoder';
import {districtNamedIn, dongNamedIn, isAreaWide} from './areaWide';

/** Stands in when the data folder has no reference data. */
export const NO_GEOCODER: Geocoder = {
  districtAt: () => null,
  place(address, hint) {
    const searchAddress = cleanAddress(address, hint);
    return {
      lat: null,
      lng: null,
      precision: null,
      district: null,
      searchAddress,
    };
  },
};

/** Five digits are about a metre. More would only weigh on the download. */
const round = (degrees: number | null, digits = 5) =>
  degrees === null ? null : Math.round(degrees * 10 ** digits) / 10 ** digits;

const fineness = ({precision}: Placement) =>
  precision ? PRECISIONS.length - PRECISIONS.indexOf(precision) : 0;

const hintFor = ({district}: Draft) => ({district: district || undefined});

export function placeZone(zone: Draft, geocoder: Geocoder): Placement {
  const hint = hintFor(zone);
  let best = geocoder.place(zone.address, hint);
  if (zone.parcel) {
    const byParcel = geocoder.place(zone.parcel, hint);
    const agrees = !zone.district || byParcel.district === zone.district;
    if (agrees && fineness(byParcel) > fineness(best)) best = byParcel;
  }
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
