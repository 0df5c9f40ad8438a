import {koreanDay} from '../../domain/dates';
import {OperatorError} from '../errors';
import type {Draft} from '../feeds/feed';
import {squash} from '../feeds/text';
import type {Batch} from './part';
import type {Notes} from './report';

/** The newest date that has passed, planned ones aside. Empty if there is none. */
export function newestDate(drafts: Draft[]): string {
  const today = koreanDay(Date.now());
  let newest = '';
  for (const {milestones, startDate, status} of drafts) {
    const started = status === 'planned' ? null : startDate;
    for (const date of [started, ...milestones.map(step => step.date)]) {
      if (date && date > newest && date <= today) newest = date;
    }
  }
  return newest;
}

/** Names a project the same way in a download and in a saved answer. */
function labelOf({stage, code, district, name}: Draft): string {
  return stage === null ? code : district + squash(name);
}

function contentOf(records: Draft[]): string {
  const rows = records.map(row => JSON.stringify({...row, code: labelOf(row)}));
  return [...new Set(rows)].sort().join();
}

/**
 * Files with no project in common are parts of one table, and are joined. Files
 * that overlap are editions of it, and only the newest counts: joining them
 * would bring back projects that have left the feed.
 */
export function pickEditions(batches: Batch<Draft>[], notes: Notes): Draft[] {
  if (batches.length === 1) return batches[0]?.records ?? [];
  const editions = batches
    .map(batch => ({
      ...batch,
      date: newestDate(batch.records),
      labels: new Set(batch.records.map(labelOf)),
    }))
    .sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date));

  const kept: typeof editions = [];
  for (const edition of editions) {
    const {origin, date, labels, records} = edition;
    const rival = kept.find(other =>
      [...labels].some(l => other.labels.has(l)),
    );
    if (!rival) kept.push(edition);
    else if (rival.date > date) {
      notes.remarks.push(
        `Skipped ${origin}: ${rival.origin} is a newer edition.`,
      );
    } else if (contentOf(rival.records) !== contentOf(records)) {
      throw new OperatorError(
        `${rival.origin} and ${origin} are different editions of one table, and their dates don't show which is newer. Remove one.`,
      );
    }
  }
  return kept.flatMap(edition => edition.records);
}
