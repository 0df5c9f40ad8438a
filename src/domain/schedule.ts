import {daysBetween, koreanDay} from './dates';
import type {Project} from './project';

export type Schedule =
  {state: 'starts' | 'ends'; days: number} | {state: 'end_passed'};

/** Where today, in Korea, falls in an unfinished work's planned period. */
export function scheduleOf(
  {status, startDate, endDate}: Project,
  now: number,
): Schedule | null {
  if (status === 'completed') return null;
  const today = koreanDay(now);
  if (startDate !== null && startDate > today) {
    return {state: 'starts', days: daysBetween(today, startDate)};
  }
  if (endDate === null) return null;
  return endDate < today
    ? {state: 'end_passed'}
    : {state: 'ends', days: daysBetween(today, endDate)};
}
