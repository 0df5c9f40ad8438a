import * as v from 'valibot';
import type {StoreApi} from 'zustand';

import {DATASETS} from '../../../domain/dataset';
import type {Project} from '../../../domain/project';
import {phaseOf, PHASES} from '../../../domain/stage';
import {createPersistedStore, type StoreOptions} from './persistedStore';

const FavouriteSchema = v.object({
  projectId: v.string(),
  dataset: v.picklist(DATASETS),
  savedAt: v.string(),
  snapshotName: v.string(),
  snapshotStage: v.fallback(v.picklist(PHASES), 'unknown'),
  snapshotDistrict: v.fallback(v.string(), ''),
  /** Saved from made-up data. */
  sample: v.fallback(v.boolean(), false),
});

export type Favourite = v.InferOutput<typeof FavouriteSchema>;

const StateSchema = v.object({
  /** Newest first. A damaged entry costs only itself. */
  favourites: v.pipe(
    v.optional(v.array(v.fallback(v.nullable(FavouriteSchema), null)), []),
    v.transform(all => all.filter(one => one !== null)),
  ),
});

export type FavouritesStore = {
  state: StoreApi<{favourites: Favourite[]}>;
  add: (project: Project, sample: boolean) => void;
  remove: (projectId: string) => void;
  clear: () => void;
  /** Keeps each snapshot at the last state seen, for when its project ends. */
  refreshSnapshots: (projects: Project[]) => void;
};

function snapshotOf(project: Project) {
  return {
    snapshotName: project.name,
    snapshotStage: phaseOf(project),
    snapshotDistrict: project.district,
  };
}

export function createFavouritesStore(options: StoreOptions): FavouritesStore {
  const state = createPersistedStore('favourites', StateSchema, options);
  const without = (projectId: string) =>
    state.getState().favourites.filter(saved => saved.projectId !== projectId);

  return {
    state,
    add: (project, sample) => {
      const {id: projectId, dataset} = project;
      const savedAt = new Date().toISOString();
      const saved = {
        projectId,
        dataset,
        savedAt,
        ...snapshotOf(project),
        sample,
      };
      state.setState({favourites: [saved, ...without(projectId)]});
    },
    remove: projectId => state.setState({favourites: without(projectId)}),
    clear: () => state.setState({favourites: []}),
    refreshSnapshots: projects => {
      const {favourites} = state.getState();
      if (favourites.length === 0) return;
      const byId = new Map(projects.map(project => [project.id, project]));
      state.setState({
        favourites: favourites.map(saved => {
          const project = byId.get(saved.projectId);
          return project ? {...saved, ...snapshotOf(project)} : saved;
        }),
      });
    },
  };
}
