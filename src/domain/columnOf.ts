const EMPTY: unknown[] = [];

/** One field of each row. Empty arrays become one, so that they count as equal. */
export function columnOf<Row>(rows: Row[], field: keyof Row): unknown[] {
  const cells: unknown[] = rows.slice();
  for (let at = cells.length; at-- > 0;) cells[at] = rows[at]![field];
  return Array.isArray(cells[0])
    ? cells.map(cell =>
        Array.isArray(cell) && cell.length === 0 ? EMPTY : cell,
      )
    : cells;
}
