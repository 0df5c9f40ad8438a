import {useStore} from 'zustand';

import type {Project} from '../../domain/project';
import {useServices} from '../contexts/ServicesContext';
import type {Favourite} from '../lib/stores/favourites';
import {useCatalogue} from './useCatalogue';
import {useDatasets} from './useDatasets';

export type SavedProject = {
  favourite: Favourite;
  /** Undefined when it has ended, and also while its dataset is not loaded. */
  project: Project | undefined;
  ended: boolean;
};

export function useFavourites(): SavedProject[] {
  const favourites = useStore(
    useServices().favourites.state,
    state => state.favourites,
  );
  const catalogue = useCatalogue();
  const datasets = useDatasets();

  return favourites.map(favourite => {
    const {data, dataUpdatedAt} = datasets[favourite.dataset];
    // Made-up data says nothing about a real project, nor the reverse.
    if (data?.sample !== favourite.sample)
      return {favourite, project: undefined, ended: false};
    const project = catalogue.byId().get(favourite.projectId);
    // A copy older than the favourite may simply predate the project.
    return {
      favourite,
      project,
      ended: !project && dataUpdatedAt >= Date.parse(favourite.savedAt),
    };
  });
}
