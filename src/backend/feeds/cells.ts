import {dateReader, monthSpan} from '../files/dates';
import {numberReader} from '../files/numbers';
import type {Row} from '../files/table';
import {tidy} from './text';

const MAX_TEXT = 300;
const MAX_URL = 2000;
const MAX_COUNT = 100_000;

/** Enough rows to show how a file writes its numbers and dates. */
const STYLE_ROWS = 5000;

/** Dates from here on are placeholders for "no end in sight". */
const NEVER = '2100';

type Fault = {line: number; field: string; problem: string};

/** Typed values from a table's rows. A bad value is recorded, and read as none. */
export class Cells<Field extends string> {
  readonly faults: Fault[] = [];
  private readonly readNumber;
  private readonly readDate;
  private row!: Row<Field>;

  constructor(rows: Row<Field>[], fields: Field[]) {
    const all = () =>
      rows.slice(0, STYLE_ROWS).flatMap(row => fields.map(field => row[field]));
    this.readNumber = numberReader(all);
    this.readDate = dateReader(all);
  }

  at(row: Row<Field>): this {
    this.row = row;
    return this;
  }

  reject(field: Field, wanted: string): null {
    const value = tidy(this.row[field].slice(0, MAX_TEXT)).slice(0, 40);
    const problem = `${JSON.stringify(value)} is not ${wanted}`;
    this.faults.push({line: this.row.line, field, problem});
    return null;
  }

  /** As written. For codes, which can look like anything. */
  raw(field: Field): string {
    return this.row[field];
  }

  text(field: Field): string {
    const cell = this.row[field];
    const text = tidy(cell.slice(0, 4 * MAX_TEXT));
    if (text.length > MAX_TEXT) this.reject(field, 'of a believable length');
    else if (text.includes('\uFFFD')) this.reject(field, 'readable text');
    else return text;
    return '';
  }

  /** Zero is how the feeds say "not entered". */
  number(field: Field, max: number): number | null {
    const cell = this.row[field];
    const value = cell === '' ? 0 : this.readNumber(cell);
    if (value === null) {
      return this.text(field) ? this.reject(field, 'a number') : null;
    }
    if (value >= 0 && value <= max) return value || null;
    return this.reject(field, `between 0 and ${max}`);
  }

  count(field: Field): number | null {
    const value = this.number(field, MAX_COUNT);
    if (value === null || Number.isInteger(value)) return value;
    return this.reject(field, 'a whole number');
  }

  /** A month without a day counts only where `edge` says which day to take. */
  date(field: Field, edge?: 'start' | 'end'): string | null {
    const cell = this.row[field];
    if (cell === '') return null;
    const [from = '', to = from] = cell.split(/[~∼～]/);
    const text = (edge === 'end' ? to : from).trim();
    const date = this.readDate(text);
    if (date) return date < NEVER ? date : null;
    const month = monthSpan(text);
    if (month) {
      return edge && month[0] < NEVER ? month[edge === 'end' ? 1 : 0] : null;
    }
    // A word such as 이주중, or a row of zeros, stands where there is no date.
    if (!/[1-9#]/.test(text) || tidy(text) === '') return null;
    return this.reject(field, 'a clear date (write it as 2024-05-13)');
  }

  url(field: Field): string | null {
    const cell = this.row[field];
    if (cell.length <= MAX_URL && URL.canParse(cell)) {
      const {protocol, username, password, href} = new URL(cell);
      if (/^https?:$/.test(protocol) && !username && !password) return href;
    }
    return this.text(field) ? this.reject(field, 'an http or https URL') : null;
  }
}
