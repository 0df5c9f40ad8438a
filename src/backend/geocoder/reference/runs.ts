import type {Point} from '../../../domain/geo';
import {decodeText} from '../../files/text';

/** Consecutive rows of one dong or road. */
export type Run = {
  /** Its rows' first three cells: `경기도,수원시 팔달구,매산로`. */
  place: string;
  placeBytes: number;
  /** Its rows have a 산 flag before their numbers. */
  flagged: boolean;
  /** Where its rows lie in the file. */
  start: number;
  end: number;
};

const DECIMALS = '(?:\\.\\d{1,30})?';
const PLACE = /^(?:[가-힣][가-힣\d· .]*(?:,|$)){3}$/;

/**
 * Finds where each place's rows lie in a point file, and decodes only the
 * places' names. A sync needs a few hundred of 25,000 places, and splitting
 * every row would take longer than the rest of it together.
 *
 * Undefined unless every row is in the documented layout, so that reading one
 * later cannot fail.
 */
export function findRuns(bytes: Buffer, headings: string[]): Run[] | undefined {
  const text = bytes.toString('latin1');
  const header = new RegExp(
    `^(?:\xef\xbb\xbf)?${headings.join(',')}\\r?\\n`,
  ).exec(text);
  if (!header) return undefined;
  const flagged = headings.includes('mountain');
  const numbers = `,${flagged ? '[01],' : ''}\\d+,\\d+,3\\d${DECIMALS},12\\d${DECIMALS}\\r?\\n`;
  const run = new RegExp(
    `([^,\\n]+,[^,\\n]+,[^,\\n]+)${numbers}(?:\\1${numbers}){0,999}`,
    'y',
  );

  const runs: Run[] = [];
  for (run.lastIndex = header[0].length; run.lastIndex < text.length;) {
    const match = run.exec(text);
    if (!match) return undefined;
    const place = match[1]!;
    runs.push({
      place,
      placeBytes: place.length,
      flagged,
      start: match.index,
      end: run.lastIndex,
    });
  }
  const places = decodeText(
    Buffer.from(runs.map(({place}) => place).join('\n'), 'latin1'),
  ).split('\n');
  runs.forEach((each, at) => (each.place = places[at] ?? ''));
  return runs.every(({place}) => PLACE.test(place)) ? runs : undefined;
}

const DOT = 0x2e;
const ZERO = 0x30;
const CARRIAGE_RETURN = 0x0d;

/** Reads a run's numbers from its bytes, which `findRuns` has checked. */
export function eachRow(
  bytes: Buffer,
  {start, end, placeBytes, flagged}: Run,
  visit: (main: number, sub: number, mountain: boolean, point: Point) => void,
): void {
  let at = start;
  function next(): number {
    let digits = 0;
    let scale = 0;
    // Commas and line ends sort below the dot.
    for (let byte; (byte = bytes[at++]!) >= DOT;) {
      scale = byte === DOT ? 1 : scale * 10;
      if (byte !== DOT) digits = digits * 10 + byte - ZERO;
    }
    return digits / (scale || 1);
  }
  while (at < end) {
    at += placeBytes + 1;
    const mountain = flagged && next() === 1;
    visit(next(), next(), mountain, {lat: next(), lng: next()});
    if (bytes[at - 1] === CARRIAGE_RETURN) at++;
  }
}
