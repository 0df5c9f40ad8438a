const ROMAN_ONE = 0x2170;

function digitOrHyphen(sign: string): string {
  const roman = sign.charCodeAt(0) - ROMAN_ONE;
  return roman >= 0 && roman < 12 ? String(roman + 1) : '-';
}

/**
 * The form in which text is compared: lower case, no spaces, Roman numerals as
 * digits, and one Unicode form.
 */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2170-\u217b\u2212]/g, digitOrHyphen)
    .normalize('NFKC')
    .split(' ')
    .join('');
}

/**
 * Folded text with its Hangul taken apart. A typed ㄱ becomes the same letter
 * that opens 가, so a half-typed word is a prefix of the whole one.
 */
export function lettersOf(text: string): string {
  return fold(text).normalize('NFD');
}
