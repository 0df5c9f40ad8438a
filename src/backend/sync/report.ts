import {PRECISIONS, type Project} from '../../domain/project';
import type {Feed} from '../feeds/feed';
import {compareText} from '../feeds/text';

const MAX_LINES = 10;

/** What one dataset's sync has to tell the operator. */
export class Notes {
  /** Something failed, even if the dataset was published. */
  readonly problems: string[] = [];
  readonly remarks: string[] = [];
  readonly badRows: string[] = [];
}

/** A published project, with what it took to get there. */
export type Entry = {project: Project; rows: number; corrected: boolean};

export type Outcome = {feed: Feed; notes: Notes} & (
  {entries: Entry[]} | {failure: string; kept: number | undefined}
);

const COLUMNS = ['read', 'merged', 'corrected', ...PRECISIONS, 'unplaced'];

function countsOf({project, rows, corrected}: Entry): number[] {
  const placed = [...PRECISIONS, null].map(each => project.precision === each);
  return [rows, rows - 1, ...[corrected, ...placed].map(Number)];
}

function table(entries: Entry[]): string[] {
  const total = COLUMNS.map(() => 0);
  const districts = new Map<string, number[]>();
  for (const entry of entries) {
    const name = entry.project.district || '(none)';
    const sums = districts.get(name) ?? COLUMNS.map(() => 0);
    districts.set(name, sums);
    countsOf(entry).forEach((count, column) => {
      sums[column]! += count;
      total[column]! += count;
    });
  }
  // The name comes last, since Hangul's width differs between terminals.
  const line = (cells: (string | number)[], name: string) =>
    `${cells.map(cell => String(cell).padStart(9)).join(' ')}  ${name}`;
  return [
    line(COLUMNS, 'district'),
    ...[...districts]
      .sort(([a], [b]) => compareText(a, b))
      .map(([name, sums]) => line(sums, name)),
    line(total, 'all'),
  ];
}

function unknownWords({wordsWithoutStatus}: Feed, entries: Entry[]): string[] {
  const counts = new Map<string, number>();
  for (const {stage, status, stageText} of entries.map(each => each.project)) {
    const unknown = (stage ?? status ?? 'unknown') === 'unknown';
    if (stageText && unknown && !wordsWithoutStatus?.includes(stageText)) {
      counts.set(stageText, (counts.get(stageText) ?? 0) + 1);
    }
  }
  return [...counts].map(([word, count]) => `${word} (${count})`);
}

function shorten(lines: string[]): string[] {
  const more = lines.length - MAX_LINES;
  return more > 0 ? [...lines.slice(0, MAX_LINES), `and ${more} more`] : lines;
}

function section(outcome: Outcome): string[] {
  const {dataset} = outcome.feed;
  const {remarks, badRows} = outcome.notes;
  const notes = [...shorten(remarks), ...shorten(badRows)];
  if ('failure' in outcome) return [`${dataset}: not published`];
  const {feed, entries} = outcome;
  const date = entries[0]?.project.updatedAt.slice(0, 10);
  const words = shorten(unknownWords(feed, entries)).join(', ') || 'none';
  return [
    `${dataset}: ${entries.length} projects, as of ${date}`,
    ...table(entries),
    ...[`Stage words not in the table: ${words}`, ...notes].map(n => `  ${n}`),
  ];
}

export function formatReport(outcomes: Outcome[]): string {
  return outcomes.map(outcome => section(outcome).join('\n')).join('\n\n');
}

/** One line for each thing that failed. */
export function listFailures(outcomes: Outcome[]): string[] {
  return outcomes.flatMap(outcome => {
    const {dataset} = outcome.feed;
    const lines = shorten(outcome.notes.problems).map(
      line => `${dataset}: ${line}`,
    );
    if (!('failure' in outcome)) return lines;
    const rest =
      outcome.kept === undefined
        ? 'It has no earlier version to keep.'
        : `Its last good version stays (${outcome.kept} projects).`;
    return [...lines, `${dataset} failed. ${outcome.failure} ${rest}`];
  });
}
