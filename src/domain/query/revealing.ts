import {type Criteria, NO_FACETS} from '../filter';
import type {Project} from '../project';
import type {Catalogue} from './catalogue';
import {select} from './select';

/** The change of filter, if any is needed, under which a project shows. */
export function revealing(
  catalogue: Catalogue,
  project: Project,
  criteria: Criteria,
): Partial<Criteria> {
  const shown = select(catalogue, criteria);
  if (shown.some(at => catalogue.projects[at]!.id === project.id)) return {};
  return {
    ...NO_FACETS,
    query: '',
    datasets: [...new Set([...criteria.datasets, project.dataset])],
    stages: project.status === 'completed' ? ['completed'] : [],
  };
}
