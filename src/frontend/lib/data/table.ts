import * as v from 'valibot';

import {distinct} from '../../../domain/distinct';

// Rows, stored by column: each key once, and each value of a column once.
// Their JSON is a quarter as long or less, and reading JSON is most of a launch.

const list = <Item>() => v.custom<Item[]>(Array.isArray);

const ColumnSchema = v.object({
  /** What every value opens with. It is left out of `values`. */
  prefix: v.string(),
  values: list<unknown>(),
  /** Each row's place in `values`. Null if those are one for all, or one each. */
  numbers: v.nullable(list<number>()),
});

export const TableSchema = v.object({
  count: v.pipe(v.number(), v.integer(), v.minValue(0)),
  columns: v.record(v.string(), ColumnSchema),
});

type Column = v.InferOutput<typeof ColumnSchema>;
type Table = v.InferOutput<typeof TableSchema>;

function sharedPrefix(values: unknown[]): string {
  let prefix = typeof values[0] === 'string' ? values[0] : '';
  for (let at = 1; at < values.length && prefix !== ''; at++) {
    const value = values[at];
    if (typeof value !== 'string') return '';
    while (!value.startsWith(prefix)) prefix = prefix.slice(0, -1);
  }
  // Half of a surrogate pair need not survive as UTF-8.
  return prefix.replace(/[\ud800-\udbff]$/, '');
}

function toColumn(cells: unknown[]): Column {
  const {values, numbers} = distinct(
    cells,
    Array.isArray(cells[0]) ? cells.map(cell => JSON.stringify(cell)) : cells,
  );
  const prefix = sharedPrefix(values);
  return {
    prefix,
    values: prefix
      ? values.map(value => (value as string).slice(prefix.length))
      : values,
    numbers:
      values.length === 1 || values.length === cells.length ? null : numbers,
  };
}

export function toTable<Row>(
  rows: Row[],
  fields: (keyof Row & string)[],
): Table {
  return {
    count: rows.length,
    columns: Object.fromEntries(
      fields.map(field => [field, toColumn(rows.map(row => row[field]))]),
    ),
  };
}

/** Throws if a field or a cell is missing. Equal arrays come back as one. */
export function fromTable<Row>(
  {count, columns}: Table,
  fields: (keyof Row & string)[],
): Row[] {
  const whole = fields.map(field => {
    const {prefix, values, numbers} = columns[field]!;
    const shared = !numbers && values.length === 1;
    if (!shared && (numbers ?? values).length !== count)
      throw new Error(`${field} is damaged`);
    return {
      field,
      shared,
      numbers,
      values: prefix ? values.map(rest => prefix + rest) : values,
    };
  });

  const first = Object.fromEntries(
    whole.map(({field, values}) => [field, values[0]]),
  );
  const rows = new Array<Record<string, unknown>>(count)
    .fill(first)
    .map(row => ({...row}));
  for (const {field, shared, values, numbers} of whole) {
    if (shared) continue;
    for (let at = 0; at < count; at++) {
      const value = values[numbers ? numbers[at]! : at];
      if (value === undefined) throw new Error(`${field} is damaged`);
      rows[at]![field] = value;
    }
  }
  return rows as Row[];
}
