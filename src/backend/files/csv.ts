import Papa from 'papaparse';

import type {Grid} from './header';

const SEPARATORS = [',', ';', '\t', '|'];

/** A last row that stops mid-way, where every other row is whole. */
function isCutOff(text: string, grid: Grid): boolean {
  if (grid.length < 4 || text.endsWith('\n')) return false;
  const [last = [], ...before] = grid.slice(-20).reverse();
  const width = before[0]?.length ?? 0;
  return (
    last.length > 1 &&
    last.length < width &&
    before.every(row => row.length === width)
  );
}

/** The separator is the one under which `score` rates the first rows highest. */
export function parseCsv(source: string, score: (head: Grid) => number): Grid {
  const text = source.replace(/\r\n?/g, '\n');
  const split = (input: string, delimiter = ',', preview = 0) =>
    Papa.parse<string[]>(input, {delimiter, newline: '\n', preview});

  const head = text.slice(0, 65_536);
  const scores = SEPARATORS.map(each => score(split(head, each, 60).data));
  const best = Math.max(...scores);
  if (best === 0) return [];
  const {data, errors} = split(text, SEPARATORS[scores.indexOf(best)]);
  // A misplaced quote swallows the rows after it.
  const broken = errors.find(
    ({code, row = 0}) =>
      code === 'MissingQuotes' || data[row]?.some(cell => cell.includes('\n')),
  );
  if (broken) {
    throw new Error(`a quote in row ${(broken.row ?? 0) + 1} is not closed`);
  }
  if (isCutOff(text, data)) {
    throw new Error(`it is cut off in the middle of row ${data.length}`);
  }
  return data;
}
