const FIRST_INITIAL = 0x1100;
const FIRST_SYLLABLE = 0xac00;

/** Unicode orders syllables by initial, then vowel, then final. */
const PER_VOWEL = 28;
const PER_INITIAL = 21 * PER_VOWEL;

/** The next key can turn ㅗ, ㅜ and ㅡ into this many vowels, which follow them. */
const GROWS_INTO: Record<string, number> = {
  '\u1169': 3,
  '\u116e': 3,
  '\u1173': 1,
};

/** Stands for a digit not yet typed. No word holds it, as it ends one. */
export const ANY_DIGIT = '\t';

function range(first: number, count: number): string {
  return `${String.fromCharCode(first)}-${String.fromCharCode(first + count - 1)}`;
}

function anyWithInitial(initial: string): string {
  const order = initial.charCodeAt(0) - FIRST_INITIAL;
  return `[${initial}${range(FIRST_SYLLABLE + order * PER_INITIAL, PER_INITIAL)}]`;
}

function withAnyFinal(syllable: string, typing: boolean): string {
  const code = syllable.charCodeAt(0);
  if ((code - FIRST_SYLLABLE) % PER_VOWEL !== 0) return syllable;
  const vowel = syllable.normalize('NFD').slice(1);
  const vowels = 1 + (typing ? (GROWS_INTO[vowel] ?? 0) : 0);
  return `[${range(code, vowels * PER_VOWEL)}]`;
}

/**
 * What finds these letters in folded text. A lone consonant stands for any
 * syllable that it opens, and a last 고 for 공 too, or for 광 while `typing`.
 */
export function patternOf(letters: string, typing: boolean): RegExp {
  return new RegExp(
    letters
      .normalize('NFC')
      .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
      .replace(/[가-힣]$/, last => withAnyFinal(last, typing))
      .replace(ANY_DIGIT, '[1-9]')
      .replace(/[\u1100-\u1112]/g, anyWithInitial),
  );
}
