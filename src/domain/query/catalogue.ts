import {memoizeLast} from '../memoizeLast';
import type {Project} from '../project';
import {indexProjects, type ProjectIndex} from '../search/projectIndex';
import {type Phase, phaseOf} from '../stage';
import {type Field, type Holders, holdersOf} from './fields';
import {mergeByName} from './mergeByName';

/** Every loaded project. A project's position is its rank by name. */
export type Catalogue = {
  projects: Project[];
  phases: Phase[];
  positions: number[];
  /** Built on first use, which keeps it off the way to the first screen. */
  searchIndex: () => ProjectIndex;
  holders: (field: Field) => Holders;
  byId: () => Map<string, Project>;
  /** The cities in the province's own data. Seoul has works in some others. */
  gyeonggiDistricts: () => Set<string>;
};

export function createCatalogue(...datasets: Project[][]): Catalogue {
  const projects = mergeByName(datasets);
  const holders: Partial<Record<Field, Holders>> = {};
  return {
    projects,
    phases: projects.map(phaseOf),
    positions: projects.map((_, position) => position),
    searchIndex: memoizeLast(() => indexProjects(projects)),
    holders: field => (holders[field] ??= holdersOf(projects, field)),
    byId: memoizeLast(
      () => new Map(projects.map(project => [project.id, project])),
    ),
    gyeonggiDistricts: memoizeLast(
      () =>
        new Set(
          projects
            .filter(({dataset}) => dataset === 'gyeonggi_renewal')
            .map(({district}) => district),
        ),
    ),
  };
}
