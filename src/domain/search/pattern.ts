const FIRST_INITIAL = 0x1100;
const FIRST_SYLLABLE = 0xac00;

/** Unicode orders syllables by initial, then vowel, then final. */
const PER_VOWEL = 28;
const PER_INITIAL = 21 * PER_VOWEL;

function range(first: number, count: number): string {
  return `${String.fromCharCode(first)}-${String.fromCharCode(first + count - 1)}`;
}

function anyWithInitial(initial: string): string {
  const order = initial.charCodeAt(0) - FIRST_INITIAL;
  return `[${initial}${range(FIRST_SYLLABLE + order * PER_INITIAL, PER_INITIAL)}]`;
}

function withAnyFinal(syllable: string): string {
  const code = syllable.charCodeAt(0);
  return (code - FIRST_SYLLABLE) % PER_VOWEL === 0
    ? `[${range(code, PER_VOWEL)}]`
    : syllable;
}

/**
 * What finds these letters in folded text. A lone consonant stands for any
 * syllable that it opens, and a last 가 for 강 too.
 */
export function patternOf(letters: string): RegExp {
  return new RegExp(
    letters
      .normalize('NFC')
      .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
      .replace(/[가-힣]$/, withAnyFinal)
      .replace(/[\u1100-\u1112]/g, anyWithInitial),
  );
}
