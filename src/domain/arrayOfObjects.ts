import * as v from 'valibot';

type Row = Record<string, unknown>;
type Entries = Record<string, v.GenericSchema>;

/** One empty array for them all, so that it counts as a repeat too. */
const EMPTY: unknown[] = [];

function cellsOf(rows: Row[], field: string): unknown[] {
  const cells = rows.map(row => row[field]);
  return Array.isArray(cells[0])
    ? cells.map(cell =>
        Array.isArray(cell) && cell.length === 0 ? EMPTY : cell,
      )
    : cells;
}

/** A copy with these fields and no others. */
function pick(row: Row, fields: string[]): Row {
  return Object.keys(row).length === fields.length
    ? {...row}
    : Object.fromEntries(fields.map(field => [field, row[field]]));
}

/**
 * Reads what `v.array(v.object(entries))` does if no field is optional, but a
 * field at a time: most cells repeat another, and need not be checked again.
 */
export function arrayOfObjects<Own extends Entries>(
  entries: Own,
): v.GenericSchema<unknown, v.InferOutput<v.ObjectSchema<Own, undefined>>[]> {
  const fields = Object.keys(entries);
  return v.pipe(
    v.array(v.custom<Row>(row => typeof row === 'object' && row !== null)),
    v.rawTransform(({dataset: {value}, addIssue, NEVER}) => {
      const rows = value.map(row => pick(row, fields));
      for (const field of fields) {
        const cells = cellsOf(rows, field);
        const given = [...new Set(cells)];
        const {issues, output} = v.safeParse(v.array(entries[field]!), given, {
          abortEarly: true,
        });
        if (issues) {
          addIssue({message: `${field}: ${issues[0].message}`});
          return NEVER;
        }
        if (output.every((read, at) => read === given[at])) continue;
        const readAs = new Map(given.map((cell, at) => [cell, output[at]]));
        rows.forEach((row, at) => (row[field] = readAs.get(cells[at])));
      }
      return rows as v.InferOutput<v.ObjectSchema<Own, undefined>>[];
    }),
  );
}
