import type {Draft} from '../feeds/feed';
import {rankOf} from '../feeds/stages';
import {compareText} from '../feeds/text';
import {groupBy} from '../groupBy';
import {lotKey, nameKey} from './keys';

export type Corrected = Draft & {corrected: boolean};
type Merged = Corrected & {rows: number};

const isBlank = (value: unknown) =>
  value === null || value === '' || (Array.isArray(value) && !value.length);

const filledCount = (draft: Draft) =>
  Object.values(draft).filter(value => !isBlank(value)).length +
  draft.milestones.length;

const progressOf = ({stage, status}: Draft) =>
  rankOf(stage) + [null, 'planned', 'in_progress', 'completed'].indexOf(status);

/** The most advanced row leads, then the fullest. Row order plays no part. */
function byAuthority(a: Draft, b: Draft): number {
  return (
    progressOf(b) - progressOf(a) ||
    filledCount(b) - filledCount(a) ||
    compareText(JSON.stringify(a), JSON.stringify(b))
  );
}

function combine(rows: Corrected[]): Merged {
  const [lead, ...others] = rows.sort(byAuthority) as [Corrected, ...Draft[]];
  const merged = {...lead, rows: rows.length};
  for (const other of others) {
    const gaps = Object.entries(other).filter(
      ([field]) => field !== 'status' && isBlank(merged[field as keyof Draft]),
    );
    const steps = groupBy(
      [...merged.milestones, ...other.milestones],
      ({stage, text}) => stage + text,
    );
    Object.assign(merged, Object.fromEntries(gaps));
    merged.milestones = [...steps.values()]
      .map(([first]) => first!)
      .sort(
        (a, b) =>
          rankOf(a.stage) - rankOf(b.stage) ||
          compareText(a.text ?? '', b.text ?? ''),
      );
  }
  return merged;
}

/** Splits rows where they disagree. Rows that don't say join only a sole group. */
function splitBy(rows: Corrected[], keyOf: (row: Draft) => string) {
  if (rows.length === 1) return [rows];
  const groups = [...groupBy(rows, keyOf).values()];
  if (groups.length <= 1) return [rows];
  const silent = rows.filter(row => !keyOf(row));
  return silent.length > 0 ? [...groups, silent] : groups;
}

/** Rows are one work if they share a code. */
export function mergeWorks(rows: Corrected[]): Merged[] {
  return [...groupBy(rows, row => row.code).values()].map(combine);
}

/** Rows are one zone if they share district and name, and no code or lot differs. */
export function mergeZones(rows: Corrected[]): Merged[] {
  return [...groupBy(rows, nameKey).values()]
    .flatMap(group => splitBy(group, row => row.code))
    .flatMap(group => splitBy(group, lotKey))
    .map(combine);
}
