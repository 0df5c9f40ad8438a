/** What may stand at one place in a pattern: a range of codes, or `lone`. */
export type Slot = {first: number; last: number; lone: number};

export type Pattern = Slot[];

const NONE = -1;
const FIRST_INITIAL = 0x1100;
const FIRST_SYLLABLE = 0xac00;

/** Unicode orders syllables by initial, then vowel, then final. */
const INITIALS = 19;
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

function range(first: number, count: number, lone = NONE): Slot {
  return {first, last: first + count - 1, lone};
}

const DIGIT_SLOT = range('1'.charCodeAt(0), 9);

const INITIAL_SLOTS = Array.from({length: INITIALS}, (_, order) =>
  range(
    FIRST_SYLLABLE + order * PER_INITIAL,
    PER_INITIAL,
    FIRST_INITIAL + order,
  ),
);

/** Nearly every name has characters that fit these. */
export const WIDE_SLOTS = [...INITIAL_SLOTS, DIGIT_SLOT];

function slotOf(character: string): Slot {
  if (character === ANY_DIGIT) return DIGIT_SLOT;
  const code = character.charCodeAt(0);
  return INITIAL_SLOTS[code - FIRST_INITIAL] ?? range(code, 1);
}

function lastSlotOf(character: string, typing: boolean): Slot {
  const code = character.charCodeAt(0);
  const open =
    character >= '가' &&
    character <= '힣' &&
    (code - FIRST_SYLLABLE) % PER_VOWEL === 0;
  if (!open) return slotOf(character);
  const vowel = character.normalize('NFD').slice(1);
  const vowels = 1 + (typing ? (GROWS_INTO[vowel] ?? 0) : 0);
  return range(code, vowels * PER_VOWEL);
}

/**
 * What finds these letters in folded text. A lone consonant stands for any
 * syllable that it opens, and a last 고 for 공 too, or for 광 while `typing`.
 */
export function patternOf(letters: string, typing: boolean): Pattern {
  return letters
    .normalize('NFC')
    .split('')
    .map((character, at, all) =>
      at === all.length - 1 ? lastSlotOf(character, typing) : slotOf(character),
    );
}

/** Whether a pattern is found at `start` in a text's character codes. */
export function fitsAt(
  codes: ArrayLike<number>,
  start: number,
  pattern: Pattern,
): boolean {
  for (let at = pattern.length; at-- > 0;) {
    const code = codes[start + at]!;
    const slot = pattern[at]!;
    if (!((code >= slot.first && code <= slot.last) || code === slot.lone))
      return false;
  }
  return true;
}
