import type {Point} from '../../../domain/geo';
import type {LotNumber} from '../../lotNumber';
import type {Meaning, Office} from '../places/findAreas';
import {type Area, centreOf} from '../places/gazetteer';
import {findLot} from '../points/findLot';
import type {Fix} from '../points/neighbours';
import {confine} from './confine';
import type {Match} from './match';

/** An office's border is simplified, and an estimate is off by about as much. */
const OFFICE_SLACK_M = 150;

type Found = {place: Area; spot: Fix};

const findWithin = (area: Area, number: LotNumber) =>
  confine(findLot(area, number), area);

/** The lot, else an estimate, else the centre of the dong or ri. */
export function locateLot(meaning: Meaning, number?: LotNumber): Match {
  const {area, office} = meaning;
  const spot = area && number ? findWithin(area, number) : undefined;
  const fits = spot && (!office || office.shape.reaches(spot, OFFICE_SLACK_M));
  const other =
    office && number && !fits ? searchOffice(office, number) : undefined;
  if (other && (!spot || other.spot.precision === 'exact')) {
    return {...other, number};
  }
  if (area && spot) return {place: area, number, spot};

  const centre: Point | undefined = office?.shape.centre ?? centreOf(area!);
  const [sole, second] = office?.areas ?? [];
  const place = area ?? (second ? undefined : sole);
  return {
    place: place ?? office!,
    // Without its legal dong, a lot number would send a search astray.
    number: place && number,
    spot: confine(centre && {...centre, precision: 'area'}, office ?? area!),
  };
}

/** The one legal dong whose lot of that number lies in the office's bounds. */
function searchOffice(office: Office, number: LotNumber): Found | undefined {
  const doubt = ({spot}: Found) =>
    spot.precision === 'exact' ? 0 : spot.gap + 1;
  const [best, rival] = office.areas
    .map(place => ({place, spot: findWithin(place, number)}))
    .filter(
      (found): found is Found =>
        !!found.spot && office.shape.reaches(found.spot, OFFICE_SLACK_M),
    )
    .sort((a, b) => doubt(a) - doubt(b));
  return best && (!rival || doubt(rival) > 4 * (doubt(best) + 1))
    ? best
    : undefined;
}
