import type {Criteria} from '../filter';
import type {Project} from '../project';
import {phaseOf} from '../stage';

/** What can be filtered on. */
export type Field = Exclude<keyof Criteria, 'query'>;

const VALUE_OF: Record<Field, (project: Project) => string | null> = {
  datasets: project => project.dataset,
  types: project => project.type,
  stages: phaseOf,
  districts: project => project.district,
  authorities: project => project.orderingAuthority,
};

/** For each value of a field, the positions of the projects that have it. */
export type Holders = Map<string | null, number[]>;

export function holdersOf(projects: Project[], field: Field): Holders {
  const holders: Holders = new Map();
  projects.map(VALUE_OF[field]).forEach((value, position) => {
    const positions = holders.get(value);
    if (positions) positions.push(position);
    else holders.set(value, [position]);
  });
  return holders;
}
