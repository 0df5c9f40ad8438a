import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import {persist} from 'zustand/middleware';

import {readJson, type Storage, writeJson} from '../storage';

export type StoreOptions = {storage: Storage; onSaveFailed: () => void};

/** To change a stored shape, raise this and add a `migrate` step below. */
const FORMAT_VERSION = 1;

/**
 * A store of the user's own data. Its schema gives each field a fallback, which
 * is both the first value and what replaces a damaged one.
 */
export function createPersistedStore<State extends object>(
  name: string,
  schema: v.GenericSchema<unknown, State>,
  {storage, onSaveFailed}: StoreOptions,
): StoreApi<State> {
  const Stored = v.object({version: v.number(), state: schema});

  return createStore(
    persist(() => v.parse(schema, {}), {
      name,
      version: FORMAT_VERSION,
      storage: {
        getItem: key => {
          const stored = v.safeParse(Stored, readJson(storage.user, key));
          return stored.success ? stored.output : null;
        },
        setItem: (key, value) => {
          if (writeJson(storage.user, key, value)) return;
          // Downloads can be fetched again, so they give up their room.
          storage.cache.clearAll();
          if (!writeJson(storage.user, key, value)) onSaveFailed();
        },
        removeItem: () => {},
      },
    }),
  );
}
