import {fold} from './fold';
import type {Term} from './terms';

/**
 * Many texts, folded, as the lines of one string. The engine scans that
 * natively, which in an interpreter is far quicker than a test for each text.
 */
export type TextIndex = {text: string; starts: number[]};

function toLines(texts: string[]): TextIndex {
  const text = fold(texts.join('\n') + '\n');
  const starts = [0];
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) {
    starts.push(at + 1);
  }
  return {text, starts};
}

export function indexTexts(texts: string[]): TextIndex {
  const index = toLines(texts);
  return index.starts.length > texts.length + 1
    ? toLines(texts.map(text => text.replace(/\n/g, '')))
    : index;
}

/** One pattern for all of a term's spellings, each straight after `mark`. */
export function scannerOf(term: Term, mark = ''): RegExp {
  const spellings = term.map(({source}) => source).join('|');
  return new RegExp(`${mark}(?:${spellings})`, 'g');
}

/** Sets the byte of each line in which the scanner finds something. */
export function markLines(
  {text, starts}: TextIndex,
  scanner: RegExp,
  marks: Uint8Array = new Uint8Array(starts.length),
): Uint8Array {
  let next = 1;
  scanner.lastIndex = 0;
  while (scanner.test(text)) {
    const end = scanner.lastIndex;
    while (starts[next]! < end) next++;
    marks[next - 1] = 1;
    scanner.lastIndex = starts[next]!;
  }
  return marks;
}

/** The texts that match every term. For short lists, searched once. */
export function filterTexts(texts: string[], terms: Term[]): string[] {
  const index = indexTexts(texts);
  const marks = terms.map(term => markLines(index, scannerOf(term)));
  return texts.filter((_, line) => marks.every(found => found[line] === 1));
}
