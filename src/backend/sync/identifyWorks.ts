import type {Draft} from '../feeds/feed';
import {groupBy} from '../groupBy';

/** A work's key is its code, with any zeros that a spreadsheet took off its front. */
export function identifyWorks(
  works: Draft[],
  paddedCodes: string[],
): {keys: string[]; paddedCodes: string[]} {
  const codes = works.map(work => work.code);
  const padded = codes.filter(code => /^0\d+$/.test(code));
  const originals = groupBy(padded.length === 0 ? paddedCodes : [], code =>
    code.replace(/^0+/, ''),
  );
  return {
    keys: codes.map(code => {
      const [original, rival] = originals.get(code) ?? [];
      return original && !rival ? original : code;
    }),
    paddedCodes: padded.length === 0 ? paddedCodes : padded.sort(),
  };
}
