import type {Point} from '../../../domain/geo';
import type {Shape} from '../points/shape';
import {type AdminDong, type Area, centreOf, type Gazetteer} from './gazetteer';

const SAMPLES_PER_SIDE = 16;
/** Less than this is a sliver between two files' simplified borders. */
const MIN_SHARE = 0.03;
const overlaps = new WeakMap<AdminDong, Area[]>();

/** The legal dongs and ris that an administrative dong covers. */
export function areasUnder(gazetteer: Gazetteer, dong: AdminDong): Area[] {
  const known = overlaps.get(dong);
  if (known) return known;
  const samples = spreadOver(dong.shape);
  const areas = gazetteer.areas.filter(area => {
    if (area.district !== dong.district) return false;
    const centre = centreOf(area);
    const shared = samples.filter(point => area.shape?.contains(point));
    return (
      shared.length > MIN_SHARE * samples.length ||
      (centre !== undefined && dong.shape.contains(centre))
    );
  });
  overlaps.set(dong, areas);
  return areas;
}

function spreadOver(shape: Shape): Point[] {
  const [west, south, east, north] = shape.bounds;
  const steps = Array.from(
    {length: SAMPLES_PER_SIDE},
    (_, step) => (step + 0.5) / SAMPLES_PER_SIDE,
  );
  return steps
    .flatMap(up =>
      steps.map(across => ({
        lat: south + (north - south) * up,
        lng: west + (east - west) * across,
      })),
    )
    .filter(point => shape.contains(point));
}
