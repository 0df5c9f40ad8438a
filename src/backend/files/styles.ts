/** One way of writing a kind of value. Gives null for text that isn't in it. */
export type Style<T> = (text: string) => T | null;

/**
 * A file is written in one style throughout, so its clear values (25/12/2024)
 * settle the unclear ones (01/02/2024). Gives the styles that fit most cells.
 */
export function likeliestStyles<T>(
  styles: Style<T>[],
  cells: string[],
): Style<T>[] {
  const fits = styles.map(
    style => cells.filter(cell => style(cell) !== null).length,
  );
  const most = Math.max(...fits);
  return styles.filter((_, index) => fits[index] === most);
}
