import {createMMKV, type MMKV} from 'react-native-mmkv';

export type KeyValueStore = Pick<MMKV, 'getString' | 'set' | 'clearAll'>;

/** Two files, so that trouble with downloads can't reach the user's own data. */
export type Storage = {user: KeyValueStore; cache: KeyValueStore};

export function openStorage(): Storage {
  return {
    user: createMMKV({id: 'user', recoveryStrategy: 'recover-on-error'}),
    cache: createMMKV({id: 'cache'}),
  };
}

/** Undefined when the value is missing or damaged. */
export function readJson(store: KeyValueStore, key: string): unknown {
  try {
    return JSON.parse(store.getString(key) ?? '');
  } catch {
    return undefined;
  }
}

/** False when the disk is full. */
export function writeJson(
  store: KeyValueStore,
  key: string,
  value: unknown,
): boolean {
  try {
    store.set(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
