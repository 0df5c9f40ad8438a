import {fold, initialsOf} from './fold';
import type {Term} from './terms';

/**
 * Many texts as the lines of one string. The engine scans that natively, which
 * in an interpreter is far quicker than a test for each text.
 */
type Lines = {text: string; starts: number[]};

export type TextIndex = {folded: Lines; initials: Lines};

function toLines(text: string): Lines {
  const starts = [0];
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) {
    starts.push(at + 1);
  }
  return {text, starts};
}

export function indexTexts(texts: string[]): TextIndex {
  let folded = toLines(fold(texts.join('\n') + '\n'));
  if (folded.starts.length > texts.length + 1) {
    const oneLineEach = texts.map(text => text.replace(/\n/g, ''));
    folded = toLines(fold(oneLineEach.join('\n') + '\n'));
  }
  return {folded, initials: toLines(initialsOf(folded.text))};
}

/** One byte for each indexed text: 1 where it matches the term. */
export function findTerm(
  index: TextIndex,
  term: Term,
  hits: Uint8Array = new Uint8Array(index.folded.starts.length),
): Uint8Array {
  const {folded} = index;

  for (const {text: spelling, initials, pattern} of term) {
    const {text, starts} = initials === null ? folded : index.initials;
    const needle = initials ?? spelling;
    // Initials alone can't confirm a mix such as 은ㅁㅇ.
    const confirmed = needle === spelling;
    let next = 1;
    let at = text.indexOf(needle);
    while (at >= 0) {
      while (starts[next]! <= at) next++;
      if (
        confirmed ||
        pattern.test(
          folded.text.slice(folded.starts[next - 1], folded.starts[next]),
        )
      ) {
        hits[next - 1] = 1;
      }
      at = text.indexOf(needle, starts[next]);
    }
  }
  return hits;
}

/** The texts that match every term. For short lists, searched once. */
export function filterTexts(texts: string[], terms: Term[]): string[] {
  const index = indexTexts(texts);
  const hits = terms.map(term => findTerm(index, term));
  return texts.filter((_, line) => hits.every(found => found[line] === 1));
}
