import {compareNames} from '../compareNames';
import type {Project} from '../project';

function byName(a: Project, b: Project): number {
  return a.name === b.name ? 0 : compareNames(a.name, b.name);
}

function inNameOrder(projects: Project[]): Project[] {
  const ordered = projects.every(
    (project, at) => at === 0 || byName(projects[at - 1]!, project) <= 0,
  );
  return ordered ? projects : [...projects].sort(byName);
}

function merge(first: Project[], second: Project[]): Project[] {
  const merged: Project[] = [];
  let a = 0;
  let b = 0;
  while (a < first.length && b < second.length) {
    merged.push(
      byName(first[a]!, second[b]!) <= 0 ? first[a++]! : second[b++]!,
    );
  }
  return merged.concat(first.slice(a), second.slice(b));
}

/**
 * A stable sort by name. Datasets arrive in that order, which Hermes's own sort
 * makes no use of, and on a phone each comparison is a call to the platform.
 */
export function mergeByName(datasets: Project[][]): Project[] {
  return datasets.map(inNameOrder).reduce(merge, []);
}
