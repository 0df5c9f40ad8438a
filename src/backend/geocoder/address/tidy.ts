/** Longer text is no address, and is refused unread. */
export const MAX_ADDRESS_LENGTH = 500;

const UNTIDY = /[^가-힣\d ,()-]|^ | $| [ -]|- /;

/** One spelling for each character that an address can hold. */
export function tidy(text: string): string {
  if (!UNTIDY.test(text)) return text;
  return text
    .replace(/[ㆍ・･•∙]/g, '·')
    .normalize('NFKC')
    .replace(/[\p{Cf}"'“”‘’]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/ ?[\p{Pd}−─ᅳ] ?/gu, '-')
    .replace(/[[{<【〔〈]/g, '(')
    .replace(/[\]}>】〕〉]/g, ')')
    .replace(/[∼〜]/g, '~')
    .replace(/山/g, '산')
    .trim();
}
