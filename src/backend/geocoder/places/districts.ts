import {type Point, REGION_BOUNDS, withinBounds} from '../../../domain/geo';
import {metresApart} from '../points/plane';
import {BORDER_SLACK_M} from '../points/shape';
import type {Gazetteer} from './gazetteer';

const CELLS_PER_DEGREE = 500;

/** Which district a point is in, by the best that the data folder holds. */
export class Districts {
  private cells?: Map<number, Point & {district: string}>;

  constructor(private readonly gazetteer: Gazetteer) {}

  at(point: Point): string | null {
    if (!withinBounds(point, REGION_BOUNDS)) return null;
    const {areas, districtShapes} = this.gazetteer;
    const districts = [...districtShapes];
    return (
      // The dongs' boundaries are the finer ones.
      areas.find(area => area.shape?.contains(point))?.district ??
      districts.find(([, shape]) => shape.contains(point))?.[0] ??
      districts.find(([, shape]) =>
        shape.reaches(point, BORDER_SLACK_M),
      )?.[0] ??
      this.ofNearestLot(point)
    );
  }

  /** For districts that have lots but no boundary. Looks about 300 m around. */
  private ofNearestLot(point: Point): string | null {
    this.cells ??= this.sampleLots();
    let [best, least] = [null as string | null, Infinity];
    for (const north of [-1, 0, 1]) {
      for (const east of [-1, 0, 1]) {
        const lot = this.cells.get(cellOf(point, north, east));
        const metres = lot ? metresApart(point, lot) : Infinity;
        if (metres < least) [best, least] = [lot!.district, metres];
      }
    }
    return best;
  }

  private sampleLots() {
    const {areas, districtShapes} = this.gazetteer;
    const cells = new Map<number, Point & {district: string}>();
    for (const {district, shape, points} of areas) {
      if (shape || districtShapes.has(district)) continue;
      for (const lot of points) {
        const cell = cellOf(lot);
        if (!cells.has(cell)) cells.set(cell, {...lot, district});
      }
    }
    return cells;
  }
}

function cellOf({lat, lng}: Point, north = 0, east = 0): number {
  const row = Math.floor((lat - REGION_BOUNDS[1]) * CELLS_PER_DEGREE) + north;
  const column = Math.floor((lng - REGION_BOUNDS[0]) * CELLS_PER_DEGREE) + east;
  return row * 4096 + column;
}
