import {OperatorError} from '../errors';
import type {Table, Tables} from '../feeds/feed';
import {groupBy} from '../groupBy';
import {NoSuchService} from '../providers/answer';
import {type Answers, refreshAnswers} from './byCode';
import {pickEditions} from './editions';
import type {Memory} from './memory';
import type {Batch, Source} from './part';
import type {Notes} from './report';
import {refuseShrink} from './shrink';

type Options = {
  source: Source;
  last: Memory;
  /** Filled in as tables are read. */
  next: Memory;
  acceptShrink: boolean;
  notes: Notes;
};

const allOf = <T>(batches: Batch<T>[]) => batches.flatMap(b => b.records);
const originOf = (batches: Batch<unknown>[]) =>
  batches.map(batch => batch.origin).join(' with ');

/** A feed's view of its source: whole tables, or the last known side tables. */
export function openTables(options: Options): Tables {
  const {source, last, next, acceptShrink, notes} = options;

  function check(batches: Batch<unknown>[], before: number, now: number) {
    if (acceptShrink) return;
    refuseShrink(`The rows of ${originOf(batches)}`, before, now);
  }

  /**
   * A side table's records, or `known` when they can't be had. Details whose file
   * was removed go with it, while projects stay: dropping those would shrink the
   * dataset, and so block its main table.
   */
  async function readOr<T>(
    table: Table<T>,
    known: T[],
    combine: (batches: Batch<T>[]) => T[],
    mayBeAbsent: boolean,
  ): Promise<T[]> {
    const absent = (kept: boolean) => {
      if (!kept) return [];
      if (known.length > 0) {
        notes.remarks.push(
          `${table.title} is absent, so its ${known.length} last known rows stay. --accept-shrink drops them.`,
        );
      }
      return known;
    };
    try {
      const batches = await source.read(table);
      if (batches) return combine(batches);
      return absent(!acceptShrink && (mayBeAbsent || !!source.damaged));
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      if (mayBeAbsent && error.cause instanceof NoSuchService) {
        return absent(!acceptShrink);
      }
      notes.problems.push(
        `${error.message} The ${known.length} last known rows of ${table.title} stand in.`,
      );
    }
    return known;
  }

  async function side<T>(
    table: Table<T>,
    combine: (batches: Batch<T>[]) => T[],
    mayBeAbsent: boolean,
  ): Promise<T[]> {
    const known = (last.tables[table.service] ?? []) as T[];
    const checked = (batches: Batch<T>[]) => {
      const fresh = combine(batches);
      check(batches, known.length, fresh.length);
      return fresh;
    };
    const records = await readOr(table, known, checked, mayBeAbsent);
    next.tables[table.service] = records;
    return records;
  }

  return {
    async main(table) {
      const batches = (await source.read(table)) ?? [];
      const drafts = pickEditions(batches, notes);
      if (drafts.length === 0) {
        throw new OperatorError(`${originOf(batches)} has no rows.`);
      }
      next.rows = new Set(drafts.map(d => d.code || d.district + d.name)).size;
      check(batches, last.rows, next.rows);
      next.headings = Object.assign(
        {},
        ...batches.map(batch => batch.headings),
      );
      const gone = Object.keys(last.headings).filter(
        field => !next.headings[field],
      );
      if (gone.length > 0) {
        const names = gone.map(field => last.headings[field]).join(', ');
        notes.remarks.push(`Columns gone since the last sync: ${names}.`);
      }
      return drafts;
    },

    more: table => side(table, batches => pickEditions(batches, notes), true),

    details: table => side(table, allOf, false),

    async detailsByCode<T extends {code: string}>(
      table: Table<T>,
      codes: string[],
    ) {
      const stored = (last.answers[table.service] ?? []) as [
        string,
        number,
        T[],
      ][];
      const answers: Answers<T> = new Map(
        stored.map(([code, ...answer]) => [code, answer]),
      );
      const {readFor} = source;
      const wanted = [...new Set(codes)].sort();
      if (readFor) {
        const ask = async (code: string) =>
          (await readFor(table, code))
            .filter(record => record.code === code || !record.code)
            .map(record => ({...record, code}));
        await refreshAnswers(answers, wanted, {title: table.title, ask}, notes);
      } else {
        const known = stored.flatMap(([, , records]) => records);
        const all = await readOr(table, known, allOf, false);
        const saved = groupBy(all, record => record.code);
        answers.clear();
        for (const [code, records] of saved) answers.set(code, [0, records]);
      }
      const kept = wanted.filter(code => answers.has(code));
      next.answers[table.service] = kept.map(code => [
        code,
        ...answers.get(code)!,
      ]);
      return new Map(kept.map(code => [code, answers.get(code)![1]]));
    },
  };
}
