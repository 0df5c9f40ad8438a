import {Cells} from '../feeds/cells';
import type {Table} from '../feeds/feed';
import type {Row} from '../files/table';
import {type Batch, type Part, requireColumns} from './part';
import type {Notes} from './report';

/** So few rows say nothing about a table as a whole. */
const TOO_FEW = 5;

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
): Batch<T> {
  if (rows.length === 0) return {origin, headings, records: []};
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
  return {origin, headings, records};
}
