export const DAY_MS = 86_400_000;

/** Korea keeps no summer time. */
const KOREA_OFFSET_MS = 9 * 3_600_000;

/** The calendar day in Korea at a moment, as `YYYY-MM-DD`. */
export function koreanDay(moment: string | number): string {
  return new Date(new Date(moment).getTime() + KOREA_OFFSET_MS)
    .toISOString()
    .slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

export function wholeMonthsBetween(from: string, to: string): number {
  const months = (day: string) =>
    Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  return months(to) - months(from) - (to.slice(8) < from.slice(8) ? 1 : 0);
}
