import * as v from 'valibot';
import type {StoreApi} from 'zustand';

import {createPersistedStore, type StoreOptions} from './persistedStore';

export const MAP_LAYERS = ['standard', 'satellite', 'cadastral'] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

const SettingsSchema = v.object({
  disclaimerAcceptedAt: v.fallback(v.nullable(v.string()), null),
  mapLayer: v.fallback(v.picklist(MAP_LAYERS), 'standard'),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export type SettingsStore = {
  state: StoreApi<Settings>;
  acceptDisclaimer: () => void;
  chooseLayer: (layer: MapLayer) => void;
};

export function createSettingsStore(options: StoreOptions): SettingsStore {
  const state = createPersistedStore('settings', SettingsSchema, options);
  return {
    state,
    acceptDisclaimer: () =>
      state.setState({disclaimerAcceptedAt: new Date().toISOString()}),
    chooseLayer: mapLayer => state.setState({mapLayer}),
  };
}
