/** What the feeds, and the tools that exported them, write for "nothing". */
const BLANK = /^([-–—.]*|nan|null|none|n\/?a|#n\/a|없음|해당\s?없음)$/i;

const PHONE =
  /\(?(?:(?:☎|tel|전화|연락처)[.: ]*)?\(?(?<![\d-])(?:(?:\+82[-. ]?|0)(?:2|1[016-9]|[3-6][1-5]|70)(?:[-. ]|\) ?)\d{3,4}[-. ]\d{4}|01[016-9]\d{7,8})(?!\d)\)?/gi;

/** One line of plain text, with no phone number in it. Empty for a blank. */
export function tidy(cell: string): string {
  if (cell === '') return '';
  let text = cell;
  if (/[^ -~가-힣]|\s\s/.test(text)) {
    text = text
      .normalize('NFC')
      .replace(/[\p{Cf}\p{Cs}]/gu, '')
      .replace(/[\s\p{Cc}]+/gu, ' ');
  }
  if (/\d{4}/.test(text)) text = text.replace(PHONE, '');
  text = text.trim();
  return BLANK.test(text) ? '' : text;
}

/** A form for comparing words, whatever their spacing, width and case. */
export function squash(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** Code-unit order: the same on every machine, unlike a locale's. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
