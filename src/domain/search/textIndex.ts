import {indexTexts, type TextIndex} from './indexTexts';
import {fitsAt, type Pattern, type Slot, WIDE_SLOTS} from './pattern';
import type {Term} from './terms';

/** Which slot leaves the fewest spots to visit: the rarest of the narrowest. */
function rarestSlot({sampled}: TextIndex, pattern: Pattern): number {
  const narrowest = Math.min(...pattern.map(({first, last}) => last - first));
  const counts = pattern.map(({first, last}) => {
    if (last - first > narrowest) return Infinity;
    let count = 0;
    for (let code = first; code <= last; code++) count += sampled[code]!;
    return count;
  });
  return counts.indexOf(Math.min(...counts));
}

function headsOf({heads}: TextIndex, {first, last, lone}: Slot): number[] {
  const found = [heads[lone] ?? 0];
  for (let code = first; code <= last; code++) {
    if (heads[code] !== 0) found.push(heads[code]!);
  }
  return found;
}

function markSlot(
  index: TextIndex,
  slot: Slot,
  marks: Int32Array,
  bit: number,
) {
  const {lineAt, chain, wide} = index;
  if (WIDE_SLOTS.includes(slot)) {
    const wanted = 1 << WIDE_SLOTS.indexOf(slot);
    for (let line = wide.length; line-- > 0;) {
      if (wide[line]! & wanted) marks[line]! |= bit;
    }
    return;
  }
  for (let spot of headsOf(index, slot)) {
    for (; spot !== 0; spot = chain[spot]!) marks[lineAt[spot]!]! |= bit;
  }
}

function markSlots(
  index: TextIndex,
  pattern: Pattern,
  marks: Int32Array,
  bit: number,
) {
  const {codes, lineAt, chain} = index;
  const anchor = rarestSlot(index, pattern);
  // A look at one neighbour settles most spots, and spares them a call.
  const side = anchor === 0 ? 1 : -1;
  const {first, last, lone} = pattern[anchor + side]!;
  const pair = Math.min(anchor, anchor + side);
  const before = pair > 0 && pattern.slice(0, pair);
  const after = pair + 2 < pattern.length && pattern.slice(pair + 2);

  for (let spot of headsOf(index, pattern[anchor]!)) {
    for (; spot !== 0; spot = chain[spot]!) {
      const code = codes[spot + side]!;
      if (
        ((code >= first && code <= last) || code === lone) &&
        (!before || fitsAt(codes, spot - anchor, before)) &&
        (!after || fitsAt(codes, spot - anchor + pair + 2, after))
      ) {
        marks[lineAt[spot]!]! |= bit;
      }
    }
  }
}

/** Sets, in each line's mark, a bit for each term that the line matches. */
export function matchLines(
  index: TextIndex,
  terms: Term[],
  marks: Int32Array = new Int32Array(index.wide.length),
): Int32Array {
  terms.forEach((term, order) => {
    for (const pattern of term) {
      if (pattern.length === 1) markSlot(index, pattern[0]!, marks, 1 << order);
      else markSlots(index, pattern, marks, 1 << order);
    }
  });
  return marks;
}

/** The mark of a line that matches every term. */
export function allOf(terms: Term[]): number {
  return (1 << terms.length) - 1;
}

/** The texts that match every term. For short lists, searched once. */
export function filterTexts(texts: string[], terms: Term[]): string[] {
  const marks = matchLines(indexTexts(texts), terms);
  return texts.filter((_, line) => marks[line] === allOf(terms));
}
