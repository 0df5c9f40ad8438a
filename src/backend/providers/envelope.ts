/** What an answer says, whichever provider and format it came in. */
export type Envelope = {
  /** The name of the outermost element or key. */
  root: string;
  /** The row count that the provider reports for the whole table. */
  total?: string;
  code?: string;
  message?: string;
  /** Undefined when the answer has no place for rows at all. */
  records?: Map<string, string>[];
};

/** The keys outside the rows that matter, as both providers spell them. */
export const ENVELOPE_KEYS = new Map<string, 'total' | 'code' | 'message'>([
  ['list_total_count', 'total'],
  ['code', 'code'],
  ['message', 'message'],
]);

export const MAX_NESTING = 16;
export const MAX_FIELDS = 500;
