import {Cells} from '../feeds/cells';
import type {Table} from '../feeds/feed';
import {
  describeMissing,
  findHeader,
  type Grid,
  type Header,
} from '../files/header';
import {pickRows, type Row} from '../files/table';
import type {Notes} from './report';

/** A table's allow-listed cells, from one file, page or run of pages. */
export type Part = {
  rows: Row<string>[];
  /** The heading under which each field was found. */
  headings: Record<string, string>;
};

/** The records of one file, or of one service. */
export type Batch<T> = {origin: string; records: T[]};

/** A provider's API, or a folder of its files. */
export type Source = {
  /** Null if there is no such table to be had. */
  read<T>(table: Table<T>): Promise<Batch<T>[] | null>;
  /** True if a table that seems absent may be in a file that couldn't be read. */
  damaged?: boolean;
  /** Only an API can be asked for one project's rows. */
  readFor?<T>(table: Table<T>, code: string): Promise<T[]>;
};

/** So few rows say nothing about a table as a whole. */
const TOO_FEW = 5;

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

export function joinParts(parts: Part[]): Part {
  return {
    rows: parts.flatMap(part => part.rows),
    headings: Object.assign({}, ...parts.map(part => part.headings)),
  };
}

export function requireColumns(
  headings: Part['headings'],
  table: Table<unknown>,
): void {
  const missing = table.required.filter(field => !(field in headings));
  if (missing.length > 0) throw new Error(describeMissing(table, missing));
}

/** A stray separator shifts a row's cells, so only what names it is kept. */
function withoutShifted(row: Row<string>, table: Table<unknown>): Row<string> {
  const kept = {...row};
  for (const field in table.columns) {
    if (!['code', 'name', 'district'].includes(field)) kept[field] = '';
  }
  return kept;
}

/**
 * Turns cells into records. One bad row costs only its bad fields, but a column
 * that is missing, or bad on most rows, means the table's form has changed.
 */
export function readPart<T>(
  {rows, headings}: Part,
  table: Table<T>,
  origin: string,
  notes: Notes,
): T[] {
  if (rows.length === 0) return [];
  requireColumns(headings, table);

  const cells = new Cells(rows, Object.keys(headings));
  const records: T[] = [];
  const remark = (line: number, text: string) =>
    notes.badRows.push(`${origin}, row ${line}: ${text}`);
  for (const row of rows) {
    if (row.overflows) remark(row.line, 'it has more cells than the header');
    const faults = cells.faults.length;
    const record = table.read(
      cells.at(row.overflows ? withoutShifted(row, table) : row),
    );
    if (record) records.push(record);
    else if (cells.faults.length === faults) {
      remark(row.line, 'skipped, since it names nothing');
    }
  }

  const isMost = (count: number, of: number) =>
    count >= TOO_FEW && count > of / 2;
  for (const [field, heading] of Object.entries(headings)) {
    const faults = cells.faults.filter(fault => fault.field === field);
    const filled = rows.filter(row => row[field] && !row.overflows).length;
    const [first] = faults;
    const required = table.required.includes(field);
    if (first && isMost(faults.length, filled) && (required || !table.loose)) {
      throw new Error(
        `${heading} is bad on ${faults.length} rows, such as row ${first.line}, where ${first.problem}`,
      );
    }
    if (
      table.filled?.includes(field) &&
      isMost(rows.length - filled, rows.length)
    ) {
      throw new Error(
        `${heading} is empty on ${rows.length - filled} of ${rows.length} rows`,
      );
    }
    for (const {line, problem} of faults) remark(line, `${heading} ${problem}`);
  }
  return records;
}
