import type {Grid} from '../files/header';
import {MAX_FIELDS} from './envelope';
import {parseJsonAnswer} from './json';
import {parseXmlAnswer} from './xml';

export type Answer = {
  root: string;
  /** The rows that the whole table has, where the answer says. */
  total: number | null;
  /** The field names, then a row for each record. */
  grid: Grid;
};

/** A fault on the provider's side, which may pass: worth another try. */
export class ProviderFault extends Error {}

/** The provider has no such service. */
export class NoSuchService extends Error {}

const SUCCESS = 'INFO-000';
const NO_DATA = 'INFO-200';

const CAUSES: [RegExp, string, new (message: string) => Error][] = [
  [/^(INFO-100|ERROR-290)$/, 'the key was refused', Error],
  [/^ERROR-337$/, "the key's daily limit is used up", Error],
  [/^ERROR-310$/, 'the provider has no such service', NoSuchService],
  [/^ERROR-(500|60[01])$/, "the provider's server failed", ProviderFault],
];

function refusal(code: string, message: string): Error {
  const [, cause = 'the provider refused the request', Kind = Error] =
    CAUSES.find(([pattern]) => pattern.test(code)) ?? [];
  const words = `${code} ${message}`.replace(/[\s\p{C}]+/gu, ' ').trim();
  return new Kind(`${cause} (${words.slice(0, 200)})`);
}

function toGrid(records: Map<string, string>[]): Grid {
  const names = new Set<string>();
  for (const record of records) {
    for (const name of record.keys()) names.add(name);
    if (names.size > MAX_FIELDS) {
      throw new Error(`its rows have over ${MAX_FIELDS} different fields`);
    }
  }
  const header = [...names];
  return [header, ...records.map(row => header.map(key => row.get(key) ?? ''))];
}

/** True for JSON, XML and HTML, as opposed to a table. */
export function looksLikeAnswer(text: string): boolean {
  return /^\s*(\{|\[\s*[{\]]|<[?!a-z])/i.test(text);
}

export function isWebPage(text: string): boolean {
  return /<(!doctype\s+html|html|body|script|meta)[\s>]/i.test(
    text.slice(0, 2000).split(/<row>|<RESULT>|^\s*[{[]/)[0] ?? '',
  );
}

export const BLOCK_PAGE =
  "it is a web page and not data, most likely a firewall's block page. Download the table from the portal in a browser, put it in the data folder's feeds/<dataset>/ and sync without the key";

/**
 * Goes by the content, since errors come with HTTP 200 and in a format of the
 * provider's choosing. Throws the cause of anything but rows or "no data".
 */
export function parseAnswer(
  source: string,
  redact = (message: string) => message,
): Answer {
  const text = source.trimStart();
  if (isWebPage(text)) throw new Error(BLOCK_PAGE);
  if (!looksLikeAnswer(text)) {
    throw new Error(text ? 'it is neither JSON nor XML' : 'it is empty');
  }
  const envelope = (text[0] === '<' ? parseXmlAnswer : parseJsonAnswer)(text);
  const {root, code, message = '', records, total} = envelope;
  if (code === NO_DATA) return {root, total: 0, grid: [[]]};
  if (code && code !== SUCCESS) throw refusal(code, redact(message));
  if (!records && total === undefined) throw new Error('it holds no rows');
  if (total !== undefined && !/^\d+$/.test(total)) {
    throw new Error('its row total is not a number');
  }
  return {
    root,
    total: total === undefined ? null : Number(total),
    grid: toGrid(records ?? []),
  };
}

export function describeShortfall(rows: number, total: number): string {
  const hint =
    rows === 5 ? ', as an answer to a missing or trial key does' : '';
  return `it holds ${rows} of the ${total} rows that it reports${hint}`;
}
