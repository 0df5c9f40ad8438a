import {DAY_MS} from '../../domain/dates';
import {messageOf} from '../errors';
import {startProgress} from '../progress';
import {CALLS_AT_ONCE} from '../providers/provider';
import type {Notes} from './report';

export const REUSE_DAYS = 7;
const GIVE_UP_AFTER = 8;

/** For each code, when it was fetched and what came. */
export type Answers<T> = Map<string, [fetchedAt: number, records: T[]]>;

/**
 * Asks for each code whose answer is missing or old, a few at a time. One that
 * fails keeps its old answer, and a run of failures ends the asking.
 */
export async function refreshAnswers<T>(
  answers: Answers<T>,
  codes: string[],
  {title, ask}: {title: string; ask(code: string): Promise<T[]>},
  notes: Notes,
): Promise<void> {
  const now = Date.now();
  const fetchedAt = (code: string) => answers.get(code)?.[0] ?? 0;
  // Shuffled, so that a few works that always fail can't hold up all the others.
  const due = codes
    .filter(code => Math.abs(now - fetchedAt(code)) >= REUSE_DAYS * DAY_MS)
    .map(code => ({code, turn: Math.random()}))
    .sort((a, b) => a.turn - b.turn);
  const progress = startProgress(title, due.length);
  let [fetched, failuresInARow, cause] = [0, 0, ''];

  const refresh = async (code: string) => {
    if (failuresInARow >= GIVE_UP_AFTER) return;
    try {
      answers.set(code, [now, await ask(code)]);
      [fetched, failuresInARow] = [fetched + 1, 0];
    } catch (error) {
      failuresInARow++;
      cause ||= messageOf(error);
    }
    progress.tick();
  };
  // The callers share one iterator, so nothing is queued for each project.
  const queue = due.values();
  const caller = async () => {
    for (const {code} of queue) await refresh(code);
  };
  await Promise.all(Array.from({length: CALLS_AT_ONCE}, caller));
  progress.done();
  if (cause) {
    notes.problems.push(
      `${cause} The last known values of ${title} stand in for ${due.length - fetched} projects.`,
    );
  }
}
