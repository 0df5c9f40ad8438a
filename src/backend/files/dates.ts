import {DAY_MS} from '../../domain/dates';
import {likeliestStyles, type Style} from './styles';

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const TIME = /[T\s]\s*(오[전후]\s*)?\d\d?:\d\d.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s|\(.\)$|.요일$/i;
const PARTS =
  /^([a-z]{3,9}|\d{1,4})[-./\s,년]+([a-z]{3,9}|\d\d?)(?:st|nd|rd|th)?[-./\s,월]+(\d{1,4})[.일]?$/i;

function isoDate(year: string, month: string, day: string): string | null {
  if (!/^(\d\d|\d{4})$/.test(year) || !/^\d\d?$/.test(day)) return null;
  const short = Number(year);
  // The oldest zones date from the 1970s.
  const full = year.length === 4 ? short : short + (short < 60 ? 2000 : 1900);
  const index = /^\d/.test(month)
    ? Number(month) - 1
    : MONTHS.indexOf(month.slice(0, 3).toLowerCase());
  const date = new Date(Date.UTC(full, index, Number(day)));
  const real = full >= 1900 && date.getUTCMonth() === index;
  return real ? date.toISOString().slice(0, 10) : null;
}

function bare(text: string): string {
  const plain = text.slice(0, 60).normalize('NFKC');
  return plain.replace(TIME, '').replace(WEEKDAY, '').trim();
}

function order(year: number, month: number, day: number): Style<string> {
  return text => {
    const parts = PARTS.exec(text);
    if (!parts) return null;
    return isoDate(parts[year] ?? '', parts[month] ?? '', parts[day] ?? '');
  };
}

const YEAR_FIRST = order(1, 2, 3);
const ORDERS = [YEAR_FIRST, order(3, 2, 1), order(3, 1, 2)];

/** 20240513, also as a spreadsheet formats that number, or a day's serial. */
function fromNumber(text: string): string | null {
  const digits = /^(\d\d)[,. ]?(\d{3})[,. ]?(\d{3})(?:[.,]0+|\d{6})?$/
    .exec(text)
    ?.slice(1)
    .join('');
  if (digits) {
    return isoDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  }
  if (!/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return null;
  const date = new Date(SPREADSHEET_EPOCH + parseInt(text) * DAY_MS);
  return date.toISOString().slice(0, 10);
}

/**
 * Reads dates as ISO text, in the style of the file whose cells `allCells`
 * gives. A date whose order the file leaves open is null, never a guess.
 */
export function dateReader(allCells: () => string[]): Style<string> {
  let orders: Style<string>[] | undefined;
  const read = (text: string) => {
    if (!PARTS.test(text)) return fromNumber(text);
    if (/^\d{4}/.test(text)) return YEAR_FIRST(text);
    orders ??= likeliestStyles(
      ORDERS,
      allCells()
        .map(bare)
        .filter(cell => !/^\d{4}/.test(cell)),
    );
    const readings = new Set(orders.map(style => style(text)));
    readings.delete(null);
    return readings.size === 1 ? ([...readings][0] ?? null) : null;
  };
  const known = new Map<string, string | null>();
  return text => {
    if (!known.has(text)) known.set(text, fromNumber(text) ?? read(bare(text)));
    return known.get(text) ?? null;
  };
}

/** The first and last day of a month given without a day, such as 202405. */
export function monthSpan(text: string): [string, string] | null {
  const [, year = '', month = ''] =
    /^(\d{4})(?:[-./년 ]+|(?=\d\d$))(\d\d?)[.월]?$/.exec(text) ?? [];
  const first = isoDate(year, month, '1');
  if (!first) return null;
  const last = new Date(Date.UTC(Number(year), Number(month), 0));
  return [first, last.toISOString().slice(0, 10)];
}
