import {type Bounds, type Point, withinBounds} from '../../../domain/geo';
import {boundsOf, type Ring} from '../../files/geometry';
import {crossingsAt, innerPoint} from '../../parcels/innerPoint';
import {between, closestOnSegment, metresApart} from './plane';

/** A true point can lie about this far beyond a simplified boundary. */
export const BORDER_SLACK_M = 150;
const STEP_INSIDE_M = 2;

/** A boundary in WGS84. Its rings are outlines and holes alike. */
export class Shape {
  readonly bounds: Bounds;
  private middle?: Point;

  constructor(readonly rings: Ring[]) {
    this.bounds = boundsOf(rings);
  }

  /** Always inside, even where the shape is bent. */
  get centre(): Point {
    if (this.middle) return this.middle;
    const [lng, lat] = innerPoint(this.rings);
    return (this.middle = {lat, lng});
  }

  contains(point: Point): boolean {
    if (!withinBounds(point, this.bounds)) return false;
    const {lat, lng} = point;
    let inside = false;
    for (const crossing of crossingsAt(this.rings, lat)) {
      if (crossing <= lng) inside = !inside;
    }
    return inside;
  }

  private closestOnEdge(point: Point): Point {
    let best = point;
    let least = Infinity;
    for (const ring of this.rings) {
      let from = {lat: ring.at(-1)!, lng: ring.at(-2)!};
      for (let at = 0; at < ring.length; at += 2) {
        const to = {lat: ring[at + 1]!, lng: ring[at]!};
        const closest = closestOnSegment(point, from, to);
        const metres = metresApart(point, closest);
        if (metres < least) [best, least] = [closest, metres];
        from = to;
      }
    }
    return best;
  }

  /** The point if it is inside, else one just inside, up to `metres` away. */
  pullIn(point: Point, metres: number): Point | undefined {
    if (this.contains(point)) return point;
    const edge = this.closestOnEdge(point);
    const away = metresApart(point, edge);
    if (away > metres) return undefined;
    const inside = between(point, edge, 1 + STEP_INSIDE_M / away);
    return this.contains(inside) ? inside : edge;
  }

  /** True inside, and up to `metres` outside. */
  reaches(point: Point, metres: number): boolean {
    if (this.contains(point)) return true;
    const [west, south, east, north] = this.bounds;
    const boxed = {
      lat: Math.min(north, Math.max(south, point.lat)),
      lng: Math.min(east, Math.max(west, point.lng)),
    };
    return (
      metresApart(point, boxed) <= metres &&
      metresApart(point, this.closestOnEdge(point)) <= metres
    );
  }

  /** A dong or a city can come as several features, one for each gu. */
  static join(a: Shape | undefined, b: Shape): Shape {
    return a && !a.contains(b.centre)
      ? new Shape([...a.rings, ...b.rings])
      : (a ?? b);
  }
}
