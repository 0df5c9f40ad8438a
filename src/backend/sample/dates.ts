import {DAY_MS} from '../../domain/dates';

/** The first of this month, so that the sample neither ages nor changes daily. */
export function startOfThisMonth(): string {
  return `${new Date().toISOString().slice(0, 7)}-01`;
}

export function addDays(isoDate: string, days: number): string {
  return new Date(Date.parse(isoDate) + days * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** `20260331`, as most of the feeds write a date. */
export function compact(isoDate: string): string {
  return isoDate.replaceAll('-', '');
}
