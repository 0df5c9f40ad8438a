import type {Cadastre} from '../../domain/cadastre';
import {boundsOf, type Ring} from '../files/geometry';
import {crossingsAt} from '../parcels/innerPoint';
import {tileKey, tileOfKey} from './mercator';
import {MIN_ZOOM} from './style';

/** Cells 240 m across, about what a phone shows at street zoom. */
const FINEST_ZOOM = 17;
const SCALE = 2 ** (FINEST_ZOOM - MIN_ZOOM);

/** Enough for all of Seoul and Gyeonggi at zoom 14, in about 50 kB. */
export const MAX_CELLS = 4000;

/** Collects where there are parcels. */
export class Coverage {
  private readonly cells = new Set<number>();

  /** A parcel covers the cells of its corners, and those whose middle it holds. */
  add(rings: Ring[]): void {
    let last = -1;
    for (const ring of rings) {
      for (let i = 0; i < ring.length; i += 2) {
        const key = tileKey(
          Math.floor(ring[i]! * SCALE),
          Math.floor(ring[i + 1]! * SCALE),
        );
        if (key !== last) this.cells.add((last = key));
      }
    }
    const [, north, , south] = boundsOf(rings);
    for (let y = Math.ceil(north * SCALE - 0.5); y + 0.5 < south * SCALE; y++) {
      const crossings = crossingsAt(rings, (y + 0.5) / SCALE);
      for (let i = 0; i + 1 < crossings.length; i += 2) {
        const end = crossings[i + 1]! * SCALE;
        for (let x = Math.floor(crossings[i]! * SCALE); x < end; x++) {
          this.cells.add(tileKey(x, y));
        }
      }
    }
  }

  /** At the finest zoom that keeps the list short. */
  summary(): Pick<Cadastre, 'coverage' | 'coverageZoom'> {
    let keys = [...this.cells];
    let coverageZoom = FINEST_ZOOM;
    for (; keys.length > MAX_CELLS; coverageZoom--) {
      keys = [
        ...new Set(
          keys.map(tileOfKey).map(([x, y]) => tileKey(x >> 1, y >> 1)),
        ),
      ];
    }
    return {coverageZoom, coverage: keys.sort((a, b) => a - b).map(tileOfKey)};
  }
}
