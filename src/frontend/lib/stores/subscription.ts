import * as v from 'valibot';
import type {StoreApi} from 'zustand';

import {createPersistedStore, type StoreOptions} from './persistedStore';

const SubscriptionSchema = v.object({
  districts: v.fallback(v.array(v.string()), []),
  enabled: v.fallback(v.boolean(), false),
  pushToken: v.fallback(v.nullable(v.string()), null),
  lastChangedAt: v.fallback(v.nullable(v.string()), null),
});

export type AlertSubscription = v.InferOutput<typeof SubscriptionSchema>;

export type SubscriptionStore = {
  state: StoreApi<AlertSubscription>;
  change: (fields: Partial<AlertSubscription>) => void;
};

export function createSubscriptionStore(
  options: StoreOptions,
): SubscriptionStore {
  const state = createPersistedStore('alerts', SubscriptionSchema, options);
  return {
    state,
    change: fields =>
      state.setState({...fields, lastChangedAt: new Date().toISOString()}),
  };
}
