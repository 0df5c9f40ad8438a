import {parse} from 'csv-parse/sync';

import type {Grid} from './header';

const SEPARATORS = [',', ';', '\t', '|'];

function split(text: string, delimiter: string, rows = -1): Grid {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: rows > 0,
    to: rows,
  });
}

/** The separator is the one under which `score` rates the first rows highest. */
export function parseCsv(text: string, score: (head: Grid) => number): Grid {
  const head = text.slice(0, 65_536);
  const scores = SEPARATORS.map(each => score(split(head, each, 60)));
  return split(text, SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',');
}
