import {type Area, type Gazetteer, hasPosition} from '../places/gazetteer';
import {metresApart} from '../points/plane';

const SAME_LOT_M = 50;
const MIN_SHARED_LOTS = 3;
/** The rest may lie just over a simplified boundary. */
const MIN_SHARE_INSIDE = 0.9;

/** Moves the lots of a dong known only by its code to the dong itself. */
export function mergeInto(gazetteer: Gazetteer, from: Area, to: Area): void {
  for (const lot of from.points) to.points.add(lot.number, lot, true);
  for (const [code, area] of gazetteer.areasByCode) {
    if (area === from) gazetteer.areasByCode.set(code, to);
  }
  gazetteer.areas.splice(gazetteer.areas.indexOf(from), 1);
}

/**
 * An `LSMD_CONT_LDREG` file has codes and no names. Where no other file has the
 * code, a boundary around its lots, or the lots that it shares with the lot
 * table, show which dong it is.
 */
export function nameUnnamed(gazetteer: Gazetteer): void {
  for (const area of gazetteer.areas.filter(area => !area.name)) {
    const named = gazetteer.areas.filter(
      other => other.name && other.district === area.district,
    );
    // A dong that has a code of its own may have been split since, and renumbered.
    const coded = new Set(gazetteer.areasByCode.values());
    const twin =
      named.find(other => isTwin(area, other)) ??
      named.find(other => !coded.has(other) && liesIn(area, other));
    if (twin) mergeInto(gazetteer, area, twin);
  }
}

/** What is still unnamed, and how to name it. `total` if no address can be placed. */
export type Shortfall = {message: string; total: boolean};

export function shortfallOf({areas, roads}: Gazetteer): Shortfall | undefined {
  const unnamed = areas.filter(area => !area.name);
  if (unnamed.length === 0) return undefined;
  const districts = new Set(unnamed.map(area => area.district));
  return {
    total: roads.isEmpty && !areas.some(area => area.name && hasPosition(area)),
    message:
      `The cadastre has codes but no names for ${unnamed.length} of the dongs and ris in ` +
      `${[...districts].join(', ')}, so no address can find their lots; only a PNU can. ` +
      'Download the current 법정동코드 전체자료 from www.code.go.kr, unzip it and save ' +
      'it in the data folder as reference/legal-codes.csv. Or use the AL_D002 cadastre, which has names.',
  };
}

function liesIn({points}: Area, {shape}: Area): boolean {
  if (!shape) return false;
  let inside = 0;
  for (const lot of points) if (shape.contains(lot)) inside++;
  return inside >= MIN_SHARED_LOTS && inside >= MIN_SHARE_INSIDE * points.size;
}

function isTwin({points}: Area, named: Area): boolean {
  let agreeing = 0;
  let shared = 0;
  for (const lot of named.points) {
    const same = points.find(lot.number);
    if (!same) continue;
    shared++;
    if (metresApart(lot, same) <= SAME_LOT_M) agreeing++;
  }
  return agreeing >= MIN_SHARED_LOTS && agreeing > shared / 2;
}
