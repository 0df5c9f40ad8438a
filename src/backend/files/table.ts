import {parseCsv} from './csv';
import {
  describeMissing,
  findHeader,
  type Grid,
  type Header,
  type Shape,
} from './header';
import {decodeText, namingFile, readBytes} from './text';
import {isWorkbook, parseWorkbook} from './workbook';

export type {Shape} from './header';

/** Trimmed text for each field of a shape; empty where there is no column. */
export type Row<Field extends string> = Record<Field, string> & {
  /** The row's number, as a spreadsheet shows it. */
  line: number;
  /** True if it runs past the header, so its cells may have shifted. */
  overflows: boolean;
};

const hasText = (cell: string) => cell.trim() !== '';

/** The rows below a header, without empty rows and repeats of the header. */
export function pickRows<Field extends string>(
  grid: Grid,
  shape: Shape<Field>,
  {top, end, indexes}: Header<Field>,
): Row<Field>[] {
  const fields = Object.keys(shape.columns) as Field[];
  const columns = fields.map(field => indexes[field] ?? Infinity);
  const anchor = indexes[shape.required[0]] ?? 0;
  const heading = grid[top]?.[anchor];
  const width = Math.max(...grid.slice(top, end).map(row => row.length));
  const rows: Row<Field>[] = [];
  for (let index = end; index < grid.length; index++) {
    const cells = grid[index] ?? [];
    if (cells[anchor] === heading || !cells.some(hasText)) continue;
    const overflows = cells.length > width && cells.slice(width).some(hasText);
    const row: Record<string, unknown> = {line: index + 1, overflows};
    fields.forEach((field, at) => {
      row[field] = cells[columns[at] ?? Infinity]?.trim() ?? '';
    });
    rows.push(row as Row<Field>);
  }
  return rows;
}

/**
 * Reads the listed columns of a CSV file or a workbook, in any common
 * encoding or separator and below any title. Errors name the file.
 *
 * `readTable(path, {columns: {lat: ['lat', '위도']}, required: ['lat']})`
 */
export async function readTable<Field extends string>(
  path: string,
  shape: Shape<Field>,
  maxBytes?: number,
): Promise<Row<Field>[]> {
  const bytes = await readBytes(path, maxBytes);
  return namingFile(path, async () => {
    const grids = isWorkbook(bytes)
      ? await parseWorkbook(bytes)
      : [
          parseCsv(
            decodeText(bytes).normalize('NFC'),
            head => Object.keys(findHeader(head, shape)?.indexes ?? {}).length,
          ),
        ];
    let missing: readonly Field[] = shape.required;
    for (const grid of grids) {
      const header = findHeader(grid, shape);
      if (header?.missing.length === 0) return pickRows(grid, shape, header);
      missing = header?.missing ?? missing;
    }
    throw new Error(describeMissing(shape, missing));
  });
}
