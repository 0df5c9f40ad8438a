import {likeliestStyles, type Style} from './styles';

const UNIT = /\s*(세대|가구|호|m2|%)$/;

function style(decimal: string, thousands: string): Style<number> {
  const separator = `[${thousands} '’]`;
  const pattern = new RegExp(
    `^([+-]?(?:\\d+|[1-9]\\d{0,2}(?:${separator}\\d{3})+))(?:[${decimal}](\\d*))?(e[+-]?\\d{1,2})?$`,
    'i',
  );
  return text => {
    if (text.length > 40) return null;
    const match = pattern.exec(text.normalize('NFKC').replace(UNIT, ''));
    if (!match) return null;
    const [, whole = '', fraction = '', exponent = ''] = match;
    return Number(`${whole.replace(/[^\d-]/g, '')}.${fraction}0${exponent}`);
  };
}

const KOREAN = style('.', ',');
const CONTINENTAL = style(',', '.');

function styleOf(cells: string[]): Style<number> {
  const marked = cells.filter(cell =>
    /^[^\p{L}]*\d[.,]\d/u.test(cell.slice(0, 40)),
  );
  const [first = KOREAN, tied] = likeliestStyles([KOREAN, CONTINENTAL], marked);
  if (!tied) return first;
  // Several numbers like 1.080, and none like 1.5: those are thousands.
  const fractions = marked.filter(cell => (KOREAN(cell) ?? 0) % 1 !== 0);
  return fractions.length >= 3 ? CONTINENTAL : KOREAN;
}

/** Reads numbers in the style of the file whose cells `allCells` gives. */
export function numberReader(allCells: () => string[]): Style<number> {
  let chosen: Style<number> | undefined;
  return text => {
    if (/^\d{1,15}$/.test(text)) return Number(text);
    chosen ??= styleOf(allCells());
    return chosen(text);
  };
}
