/** Rows of cells, as a sheet holds them. */
export type Grid = string[][];

export type Shape<Field extends string> = {
  /** The headings each field may have. `Group/Heading` names a merged one. */
  columns: Record<Field, readonly string[]>;
  /** The first of these must be in the header's top row. */
  required: readonly [NoInfer<Field>, ...NoInfer<Field>[]];
};

export type Header<Field extends string> = {
  top: number;
  /** The index of the first row below the header. */
  end: number;
  indexes: Partial<Record<Field, number>>;
  /** The required fields that no column holds. */
  missing: Field[];
};

/** How far down a header may start, below titles and notes. */
const HEADER_SEARCH_ROWS = 50;
/** Three rows of headings, perhaps with empty rows between them. */
const MAX_DEPTH = 6;

function fold(heading: string): string {
  const plain = /^\w*$/.test(heading)
    ? heading.replaceAll('_', '')
    : heading.normalize('NFKC').replace(/[\s_\p{Cf}-]/gu, '');
  return plain.toLowerCase();
}

/** A heading, with and without a closing note in brackets. */
function spellings(heading = ''): string[] {
  const folded = fold(heading.slice(0, 200));
  return folded ? [folded, folded.replace(/\([^(]*\)$/, '')] : [];
}

/** The columns under each heading. A merged cell has its text at the left. */
function indexHeadings(rows: Grid): Map<string, Set<number>> {
  const found = new Map<string, Set<number>>();
  rows.forEach((row, level) => {
    let groups: string[] = [];
    row.forEach((cell, column) => {
      const above = spellings(rows[level - 1]?.[column]);
      if (above.length > 0) groups = above;
      for (const own of spellings(cell)) {
        for (const name of [own, ...groups.map(group => `${group}/${own}`)]) {
          found.set(name, (found.get(name) ?? new Set()).add(column));
        }
      }
    });
  });
  return found;
}

function locate<Field extends string>(
  rows: Grid,
  shape: Shape<Field>,
): Partial<Record<Field, number>> {
  // An empty row, or a note in a row of its own, is no level of the header.
  const headings = indexHeadings(
    rows.filter(
      (row, at) => at === 0 || row.slice(1).some(cell => /\p{L}/u.test(cell)),
    ),
  );
  const indexes: Partial<Record<Field, number>> = {};
  for (const field in shape.columns) {
    const name = shape.columns[field].find(each => headings.has(fold(each)));
    if (name === undefined) continue;
    const [first, second] = headings.get(fold(name)) ?? [];
    if (second !== undefined) throw new Error(`two columns are named ${name}`);
    indexes[field] = first;
  }
  return indexes;
}

/** The header that fits `shape` best, or null if no row has its first field. */
export function findHeader<Field extends string>(
  grid: Grid,
  shape: Shape<Field>,
): Header<Field> | null {
  const anchors = shape.columns[shape.required[0]].map(fold);
  const isAnchor = (cell?: string) =>
    spellings(cell).some(name => anchors.includes(name));
  let best: Header<Field> | null = null;
  for (let top = 0; top < Math.min(grid.length, HEADER_SEARCH_ROWS); top++) {
    const anchor = grid[top]?.findIndex(isAnchor) ?? -1;
    if (anchor < 0) continue;
    let end = top + 1;
    let indexes = locate(grid.slice(top, end), shape);
    // A lower row belongs to the header if the anchor spans it and it names more fields.
    for (
      let next = end;
      next < Math.min(grid.length, top + MAX_DEPTH);
      next++
    ) {
      const below = grid[next]?.[anchor];
      if (below?.trim() && !isAnchor(below)) break;
      const deeper = locate(grid.slice(top, next + 1), shape);
      if (Object.keys(deeper).length > Object.keys(indexes).length) {
        [indexes, end] = [deeper, next + 1];
      }
    }
    const missing = shape.required.filter(field => !(field in indexes));
    if (missing.length === 0) return {top, end, indexes, missing};
    if (missing.length < (best?.missing.length ?? Infinity)) {
      best = {top, end, indexes, missing};
    }
  }
  return best;
}

export function describeMissing<Field extends string>(
  shape: Shape<Field>,
  missing: readonly Field[],
): string {
  const names = missing.map(field => shape.columns[field].join(' or '));
  return `it has no column named ${names.join(', nor ')}`;
}
