import type {Dataset} from '../dataset';
import {memoizeLast} from '../memoizeLast';
import type {Project} from '../project';
import {indexProjects, type ProjectIndex} from '../search/projectIndex';
import {type Field, type Holders, holdersOf} from './fields';
import {mergeByName} from './mergeByName';

/** Every loaded project. A project's position is its rank by name. */
export type Catalogue = {
  projects: Project[];
  positions: number[];
  /** Built on first use, which keeps it off the way to the first screen. */
  searchIndex: () => ProjectIndex;
  holders: (field: Field) => Holders;
  byId: () => Map<string, Project>;
};

export function createCatalogue(...datasets: Project[][]): Catalogue {
  const projects = mergeByName(datasets);
  const holders: Partial<Record<Field, Holders>> = {};
  return {
    projects,
    positions: projects.map((_, position) => position),
    searchIndex: memoizeLast(() => indexProjects(projects)),
    holders: field => (holders[field] ??= holdersOf(projects, field)),
    byId: memoizeLast(
      () => new Map(projects.map(project => [project.id, project])),
    ),
  };
}

/** Whether a project of one of these datasets has this value. */
export function isHeld(
  {projects, holders}: Catalogue,
  datasets: Dataset[],
  field: Field,
  value: string,
): boolean {
  const positions = holders(field).get(value) ?? [];
  return positions.some(at => datasets.includes(projects[at]!.dataset));
}

/** A byte for each project, which is 1 at these positions. */
export function flagsOf(
  {projects}: Catalogue,
  positions: number[],
): Uint8Array {
  const flags = new Uint8Array(projects.length);
  // An interpreter runs a plain loop quicker than a call for each item.
  for (let index = positions.length; index-- > 0;) flags[positions[index]!] = 1;
  return flags;
}
