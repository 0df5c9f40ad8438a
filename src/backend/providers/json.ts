import {type Envelope, ENVELOPE_KEYS, MAX_NESTING} from './envelope';

const isObject = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

function toRecord(row: unknown): Map<string, string> {
  const record = new Map<string, string>();
  for (const [name, value] of Object.entries(isObject(row) ? row : {})) {
    // A number as long as a PNU has lost its last digits in parsing.
    const lost = typeof value === 'number' && value > Number.MAX_SAFE_INTEGER;
    record.set(name, lost || isObject(value) ? '' : String(value ?? ''));
  }
  return record;
}

function search(node: object, into: Envelope, depth: number): void {
  if (depth > MAX_NESTING) throw new Error('its JSON is nested too deeply');
  for (const [name, value] of Object.entries(node)) {
    const key = ENVELOPE_KEYS.get(name.toLowerCase());
    if (/^(row|data)$/i.test(name) && isObject(value)) {
      into.records = (Array.isArray(value) ? value : [value]).map(toRecord);
    } else if (isObject(value)) search(value, into, depth + 1);
    else if (key) into[key] ??= String(value);
  }
}

/** Reads either provider's JSON answer, or a bare array of its rows. */
export function parseJsonAnswer(text: string): Envelope {
  let json: object;
  try {
    json = JSON.parse(text);
  } catch {
    // The parser's own message quotes the text, which may hold personal data.
    throw new Error('it is cut off, or is not valid JSON');
  }
  if (Array.isArray(json)) return {root: '', records: json.map(toRecord)};
  const envelope: Envelope = {root: Object.keys(json)[0] ?? ''};
  search(json, envelope, 0);
  return envelope;
}
