import type {Point} from '../../../domain/geo';
import {BORDER_SLACK_M, type Shape} from '../points/shape';
import type {Match} from './match';

type Spot = NonNullable<Match['spot']>;

/**
 * Keeps a result in its district. One just over the simplified border is moved
 * in; one far beyond it stands only if its own dong's boundary holds it.
 */
export function confine<Kind extends Spot>(
  spot: Kind | undefined,
  {border, shape}: {border?: Shape; shape?: Shape},
): Kind | undefined {
  // The cadastre draws the true border, which the shapes only simplify.
  if (!spot || spot.surveyed) return spot;
  let point: Point | undefined = spot;
  if (spot.precision === 'nearby')
    point = shape?.pullIn(spot, Infinity) ?? spot;
  if (border) {
    point =
      border.pullIn(point, BORDER_SLACK_M) ??
      (shape?.contains(point) ? point : undefined);
  }
  if (point === spot) return spot;
  return point && {...spot, lat: point.lat, lng: point.lng};
}
