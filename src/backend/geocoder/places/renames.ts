import {groupBy} from '../../groupBy';
import type {Sigungu} from '../address/sigungu';
import {type Area, type Gazetteer, splitName} from './gazetteer';

/** A row of the national table of legal dong codes. */
export type LegalCode = Sigungu & {
  code: string;
  fullName: string;
  /** In days since 1970, or NaN if the table doesn't say. */
  created: number;
  /** Undefined while the code is in use. */
  abolished?: number;
  previousCode: string;
};

const stemOf = (name: string) => name.slice(0, -1);
const only = <Item>(items: Item[]) =>
  items.length === 1 ? items[0] : undefined;

/**
 * Adds the table's codes, and links each former name to today's area where the
 * lots came along: a renaming or a promotion, but never a merger, which
 * renumbers them.
 */
export function addLegalCodes(gazetteer: Gazetteer, rows: LegalCode[]): void {
  const live = rows.filter(row => row.abolished === undefined);
  const link = (row: LegalCode, area: Area) => {
    if (!gazetteer.areasByCode.has(row.code)) {
      gazetteer.areasByCode.set(row.code, area);
    }
    if (gazetteer.findArea(row.district, row.fullName) === area) return;
    const {town, name} = splitName(row.fullName);
    gazetteer.formerNames.add(name, {town, area});
  };

  const renamed = renamedSinceTable(gazetteer, live);
  for (const row of live) {
    link(row, renamed.get(row) ?? gazetteer.ensureArea(row, row.fullName));
  }

  const byDistrict = groupBy(rows, row => row.district);
  // Newest first, so that a chain of changes ends at an area already linked.
  const abolished = rows
    .filter(row => row.abolished !== undefined)
    .sort((a, b) => (b.abolished || 0) - (a.abolished || 0));
  for (const row of abolished) {
    const area =
      gazetteer.findArea(row.district, row.fullName) ??
      gazetteer.areasByCode.get(
        successorOf(row, byDistrict.get(row.district)!)?.code ?? '',
      );
    if (area) link(row, area);
  }
}

/** Boundaries can be newer than the table: one name left and one arrived. */
function renamedSinceTable(
  gazetteer: Gazetteer,
  live: LegalCode[],
): Map<LegalCode, Area> {
  const listed = live.map(row =>
    gazetteer.findArea(row.district, row.fullName),
  );
  const known = new Set(listed);
  const arrived = gazetteer.areas.filter(a => a.shape && !known.has(a));
  const renamed = new Map<LegalCode, Area>();
  for (const area of arrived) {
    const isSibling = (district: string, town: string) =>
      district === area.district && town === area.town;
    const left = live.filter(
      (row, at) =>
        !listed[at] && isSibling(row.district, splitName(row.fullName).town),
    );
    const rivals = arrived.filter(a => isSibling(a.district, a.town));
    if (left.length === 1 && rivals.length === 1) renamed.set(left[0]!, area);
  }
  return renamed;
}

function successorOf(
  row: LegalCode,
  siblings: LegalCode[],
): LegalCode | undefined {
  const {abolished = NaN} = row;
  // The table dates some changes a day apart on their two sides.
  const born = siblings.filter(
    ({created, code}) =>
      (created === abolished || created === abolished + 1) && code !== row.code,
  );
  const {town, name} = splitName(row.fullName);
  const namesakes = born.filter(
    other =>
      other.fullName.includes(stemOf(name)) &&
      stemOf(splitName(other.fullName).name) === stemOf(name),
  );
  if (namesakes.length > 0) {
    return only(namesakes) ?? namesakes.find(o => o.previousCode === row.code);
  }
  // A new name counts only if it is truly new, and nothing else changed that day.
  const heir = only(born);
  const isAlone = siblings.every(
    o =>
      o === row ||
      o === heir ||
      (o.abolished !== abolished && o.fullName !== heir?.fullName),
  );
  return heir && isAlone && splitName(heir.fullName).town === town
    ? heir
    : undefined;
}
