import type {Point} from '../../../domain/geo';

/** Consecutive rows of one dong or road. */
export type Run = {
  sido: string;
  sigungu: string;
  name: string;
  /** The rows' lines, for `eachRow`. */
  lines: string;
};

const NAME = '([가-힣][가-힣\\d· .]*)';

/**
 * Finds where each place's rows lie in a point file, without splitting them. A
 * sync needs a few hundred of 25,000 places, and splitting every row would take
 * longer than the rest of it together.
 *
 * Undefined unless every row is in the documented layout, so that reading one
 * later cannot fail.
 */
export function findRuns(text: string, headings: string[]): Run[] | undefined {
  const header = new RegExp(`^${headings.join(',')}\\r?\\n`).exec(text);
  if (!header) return undefined;
  const flag = headings.includes('mountain') ? '[01],' : '';
  const numbers = `${flag}\\d+,\\d+,3\\d(?:\\.\\d+)?,12\\d(?:\\.\\d+)?\\r?\\n`;
  const run = new RegExp(
    `(${NAME},${NAME},${NAME},)${numbers}(?:\\1${numbers}){0,999}`,
    'y',
  );

  const runs: Run[] = [];
  for (run.lastIndex = header[0].length; run.lastIndex < text.length;) {
    const match = run.exec(text);
    if (!match) return undefined;
    const [lines, , sido = '', sigungu = '', name = ''] = match;
    runs.push({sido, sigungu, name, lines});
  }
  return runs;
}

const ROW = /,(?:([01]),)?(\d+),(\d+),([\d.]+),([\d.]+)\r?\n/g;

export function eachRow(
  lines: string,
  visit: (main: number, sub: number, mountain: boolean, point: Point) => void,
): void {
  for (let row; (row = ROW.exec(lines));) {
    visit(+row[2]!, +row[3]!, row[1] === '1', {lat: +row[4]!, lng: +row[5]!});
  }
}
