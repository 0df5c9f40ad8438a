import type {Project} from './project';

/** How many unfinished works, not seen before, each watched district has. */
export function countNewWorks(
  works: Project[],
  seenIds: ReadonlySet<string>,
  watched: string[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const {id, status, district} of works) {
    if (
      !seenIds.has(id) &&
      status !== 'completed' &&
      watched.includes(district)
    ) {
      counts.set(district, (counts.get(district) ?? 0) + 1);
    }
  }
  return counts;
}
