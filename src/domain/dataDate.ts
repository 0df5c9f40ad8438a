import {koreanDay} from './dates';
import type {Project} from './project';

/** The day in `updatedAt` when a feed holds no date at all. */
export const NO_DATA_DATE = '1970-01-01';

/** The day that a project's data is from, or null if that is not known. */
export function dataDayOf({updatedAt}: Project): string | null {
  const day = koreanDay(updatedAt);
  return day === NO_DATA_DATE ? null : day;
}
