import {type Criteria, NO_FACETS} from '../filter';
import type {Project} from '../project';
import {createCatalogue} from './catalogue';
import {select} from './select';

/** The change of filter, if any is needed, under which a project shows. */
export function revealing(
  project: Project,
  criteria: Criteria,
): Partial<Criteria> {
  if (select(createCatalogue([project]), criteria).length > 0) return {};
  return {
    ...NO_FACETS,
    query: '',
    datasets: [...new Set([...criteria.datasets, project.dataset])],
    stages: project.status === 'completed' ? ['completed'] : [],
  };
}
