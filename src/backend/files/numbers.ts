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

/** The Korean style comes first, and so wins where nothing speaks against it. */
const STYLES = [style('.', ','), style(',', '.')];

/** Reads numbers in the style of the file whose cells `allCells` gives. */
export function numberReader(allCells: () => string[]): Style<number> {
  let chosen: Style<number> | undefined;
  return text => {
    if (/^\d{1,15}$/.test(text)) return Number(text);
    chosen ??= likeliestStyles(
      STYLES,
      allCells().filter(cell => /^[^\p{L}]*\d[.,]\d/u.test(cell.slice(0, 40))),
    )[0];
    return chosen?.(text) ?? null;
  };
}
