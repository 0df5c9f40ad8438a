import {compareNames} from '../compareNames';
import {memoizeLast} from '../memoizeLast';
import type {Project} from '../project';
import {indexProjects, type ProjectIndex} from '../search/projectIndex';
import {type Phase, phaseOf} from '../stage';

/** Every loaded project. A project's position is its rank by name. */
export type Catalogue = {
  projects: Project[];
  phases: Phase[];
  positions: number[];
  /** Built on first use, which keeps it off the way to the first screen. */
  searchIndex: () => ProjectIndex;
  byId: () => Map<string, Project>;
};

export function createCatalogue(...datasets: Project[][]): Catalogue {
  // Datasets arrive in name order, so this sort only merges them.
  const projects = datasets.flat().sort((a, b) => compareNames(a.name, b.name));
  return {
    projects,
    phases: projects.map(phaseOf),
    positions: projects.map((_, position) => position),
    searchIndex: memoizeLast(() => indexProjects(projects)),
    byId: memoizeLast(
      () => new Map(projects.map(project => [project.id, project])),
    ),
  };
}
