/** One field of each row. */
export function columnOf<Row>(rows: Row[], field: keyof Row): unknown[] {
  const cells: unknown[] = rows.slice();
  for (let at = cells.length; at-- > 0;) cells[at] = rows[at]![field];
  return cells;
}
