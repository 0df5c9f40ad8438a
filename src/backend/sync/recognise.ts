import type {Table} from '../feeds/feed';
import {parseCsv} from '../files/csv';
import type {Grid} from '../files/header';
import {decodeText} from '../files/text';
import {isWorkbook, parseWorkbook} from '../files/workbook';
import {looksLikeAnswer, parseAnswer} from '../providers/answer';
import {headerOf, type Part, partOf, requireColumns} from './part';

export type Found = Part & {
  table: Table<unknown>;
  /** The rows that a saved answer reports for the whole table. */
  total: number | null;
};

const OLD_EXCEL = 'd0cf11e0';

/** The share of each table's required columns that a grid has. */
function fitsOf(grid: Grid, tables: Table<unknown>[]): number[] {
  return tables.map(table => {
    const header = headerOf(grid, table);
    return header ? 1 - header.missing.length / table.required.length : 0;
  });
}

function likeliestTable(grid: Grid, tables: Table<unknown>[]) {
  const fits = fitsOf(grid, tables);
  const best = Math.max(...fits);
  return best > 0.5 ? tables[fits.indexOf(best)] : undefined;
}

/** The tables that a file holds, going by its content and never by its name. */
export async function recognise(
  bytes: Buffer,
  tables: Table<unknown>[],
): Promise<Found[]> {
  const inGrids = (grids: Grid[]) => {
    const found = grids.flatMap(grid => {
      const table = likeliestTable(grid, tables);
      return table ? [{...partOf(grid, table), table, total: null}] : [];
    });
    for (const {headings, table} of found) requireColumns(headings, table);
    return found;
  };

  if (bytes.length === 0) throw new Error('it is empty');
  if (bytes.toString('hex', 0, 4) === OLD_EXCEL) {
    throw new Error('it is an old or locked Office file. Save it as .xlsx');
  }
  if (isWorkbook(bytes)) return inGrids(await parseWorkbook(bytes));
  const text = decodeText(bytes).normalize('NFC');
  if (!looksLikeAnswer(text)) {
    return inGrids([parseCsv(text, head => Math.max(...fitsOf(head, tables)))]);
  }
  const {root, total, grid} = parseAnswer(text);
  const table =
    tables.find(({service}) => service.toLowerCase() === root.toLowerCase()) ??
    likeliestTable(grid.slice(0, 1), tables);
  return table ? [{...partOf(grid, table, 0), table, total}] : [];
}
