import type {Table} from '../feeds/feed';
import {
  describeMissing,
  findHeader,
  type Grid,
  type Header,
} from '../files/header';
import {pickRows, type Row} from '../files/table';

/** A table's allow-listed cells, from one file, page or run of pages. */
export type Part = {
  rows: Row<string>[];
  /** The heading under which each field was found. */
  headings: Record<string, string>;
};

/** The records of one file, or of one service. */
export type Batch<T> = Pick<Part, 'headings'> & {origin: string; records: T[]};

/** A provider's API, or a folder of its files. */
export type Source = {
  /** Null if there is no such table to be had. */
  read<T>(table: Table<T>): Promise<Batch<T>[] | null>;
  /** True if a table that seems absent may be in a file that couldn't be read. */
  damaged?: boolean;
  /** Only an API can be asked for one project's rows. */
  readFor?<T>(table: Table<T>, code: string): Promise<T[]>;
};

/** Tries a second anchor, since the first may be the column that was renamed. */
export function headerOf(
  grid: Grid,
  table: Table<unknown>,
): Header<string> | null {
  const [first, second, ...rest] = table.required;
  const header = findHeader(grid, table);
  if (header || !second) return header;
  return findHeader(grid, {...table, required: [second, first, ...rest]});
}

/** `recordsBefore` numbers an answer's rows across its pages. */
export function partOf(
  grid: Grid,
  table: Table<unknown>,
  recordsBefore?: number,
): Part {
  const answer = recordsBefore !== undefined;
  const header = headerOf(answer ? grid.slice(0, 1) : grid, table) ?? {
    top: 0,
    end: 1,
    indexes: {},
    missing: [],
  };
  const rows = pickRows(grid, table, header);
  if (answer) for (const row of rows) row.line += recordsBefore - 1;
  const headings = Object.entries(header.indexes).map(([field, column]) => [
    field,
    grid
      .slice(header.top, header.end)
      .map(row => row[column ?? 0]?.replace(/\s+/g, ' ').slice(0, 40) ?? '')
      .join(' ')
      .trim(),
  ]);
  return {rows, headings: Object.fromEntries(headings)};
}

/** XML may leave out empty fields, but no page may lack one that rows always fill. */
export function joinParts(parts: Part[], table: Table<unknown>): Part {
  const headings = Object.assign({}, ...parts.map(part => part.headings));
  for (const field of table.filled ?? []) {
    if (parts.some(part => !(field in part.headings))) delete headings[field];
  }
  return {rows: parts.flatMap(part => part.rows), headings};
}

export function requireColumns(
  headings: Part['headings'],
  table: Table<unknown>,
): void {
  const missing = table.required.filter(field => !(field in headings));
  if (missing.length > 0) throw new Error(describeMissing(table, missing));
}
