import {fold} from './fold';
import {WIDE_SLOTS} from './pattern';

/**
 * Many texts, folded, as the lines of one. The spots that hold one character
 * are chained, so that a search visits only those: without a JIT, even a regex
 * is too slow to pass over all the rest. Spot 0 ends every chain.
 */
export type TextIndex = {
  /** By spot: its character's code, its line, and the chain's next spot. */
  codes: Uint16Array;
  lineAt: Uint32Array;
  chain: Uint32Array;
  /** By code: its chain's first spot, and how often a sample of spots has it. */
  heads: Uint32Array;
  sampled: Uint32Array;
  /** By line: a bit for each of `WIDE_SLOTS` that something in it fits. */
  wide: Int32Array;
};

const CODES = 2 ** 16;
const SAMPLE_EVERY = 31;

const WIDE_BITS = new Int32Array(CODES);
WIDE_SLOTS.forEach(({first, last, lone}, order) => {
  WIDE_BITS.fill(1 << order, first, last + 1);
  if (lone >= 0) WIDE_BITS[lone] = 1 << order;
});

function asLines(texts: string[]): string {
  const unbroken = texts.join('').includes('\n')
    ? texts.map(text => text.replace(/\n/g, ''))
    : texts;
  return fold(`\n${unbroken.join('\n')}\n`);
}

export function indexTexts(texts: string[]): TextIndex {
  const text = asLines(texts);
  const codes = new Uint16Array(text.length).fill('\n'.charCodeAt(0));
  const lineAt = new Uint32Array(text.length);
  const chain = new Uint32Array(text.length);
  const heads = new Uint32Array(CODES);
  const wide = new Int32Array(texts.length);

  for (let line = 0, spot = 1; line < texts.length; line++, spot++) {
    const end = text.indexOf('\n', spot);
    lineAt.fill(line, spot, end);
    let bits = 0;
    for (; spot < end; spot++) {
      const code = (codes[spot] = text.charCodeAt(spot));
      chain[spot] = heads[code]!;
      heads[code] = spot;
      bits |= WIDE_BITS[code]!;
    }
    wide[line] = bits;
  }

  const sampled = new Uint32Array(CODES);
  for (let spot = 0; spot < text.length; spot += SAMPLE_EVERY) {
    sampled[codes[spot]!]!++;
  }
  return {codes, lineAt, chain, heads, sampled, wide};
}
