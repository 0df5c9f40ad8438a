import * as v from 'valibot';

const FORMAT = 1;

const records = v.custom<unknown[]>(Array.isArray);

/** What a feed's last good sync saw. Unlike the ids, it can be rebuilt. */
const MemorySchema = v.object({
  format: v.literal(FORMAT),
  /** The data folder's aids that it had: `reference` and `corrections`. */
  aids: v.array(v.string()),
  /** The data's date. */
  date: v.string(),
  /** The main table's row count. */
  rows: v.number(),
  /** The main table's heading for each field. */
  headings: v.optional(v.record(v.string(), v.string()), {}),
  /** The last known records of the other tables, by service. */
  tables: v.record(v.string(), records),
  /** Answers for single projects, by service: code, time fetched and records. */
  answers: v.record(
    v.string(),
    v.array(v.tuple([v.string(), v.number(), records])),
  ),
});

export type Memory = v.InferOutput<typeof MemorySchema>;

export function emptyMemory(): Memory {
  return {
    format: FORMAT,
    aids: [],
    date: '',
    rows: 0,
    headings: {},
    tables: {},
    answers: {},
  };
}

export function parseMemory(stored: unknown): Memory {
  const result = v.safeParse(MemorySchema, stored);
  return result.success ? result.output : emptyMemory();
}
