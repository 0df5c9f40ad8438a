import type {Area, Gazetteer} from '../places/gazetteer';
import {metresApart} from '../points/plane';

const SAME_LOT_M = 50;
const MIN_SHARED_LOTS = 3;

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
 * code, the lots that it shares with the lot table show which dong it is.
 * Returns the areas that stay unnamed.
 */
export function nameByTheirLots(gazetteer: Gazetteer): Area[] {
  const unnamed = gazetteer.areas.filter(area => !area.name);
  return unnamed.filter(area => {
    const twin = gazetteer.areas.find(
      other =>
        other.name && other.district === area.district && isTwin(area, other),
    );
    if (twin) mergeInto(gazetteer, area, twin);
    return !twin;
  });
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
