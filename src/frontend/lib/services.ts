import type {QueryClient} from '@tanstack/react-query';

import {WORKS_DATASET} from '../../domain/dataset';
import {type Config, readConfig} from './config';
import {createApi} from './data/api';
import {createCache} from './data/cache';
import {createQueries, type Queries} from './data/queries';
import {createQueryClient} from './data/queryClient';
import {defineMessages} from './defineMessages';
import {createDeviceIntl} from './intl';
import {createLocalGateway} from './push/localGateway';
import type {PushGateway} from './push/PushGateway';
import {openStorage, type Storage} from './storage';
import {createFavouritesStore, type FavouritesStore} from './stores/favourites';
import {createFilterStore, type FilterStore} from './stores/filter';
import {createSettingsStore, type SettingsStore} from './stores/settings';
import {
  createSubscriptionStore,
  type SubscriptionStore,
} from './stores/subscription';
import {showToast} from './toast';

const m = defineMessages({
  saveFailed: {
    id: 'storage.saveFailed',
    description: 'A favourite or setting could not be written',
    defaultMessage:
      "Couldn't save that change. Free some storage space and try again.",
  },
});

/** All that lives as long as the app does. Made once, in the entry file. */
export type Services = {
  config: Config;
  client: QueryClient;
  queries: Queries;
  push: PushGateway;
  favourites: FavouritesStore;
  filter: FilterStore;
  settings: SettingsStore;
  subscription: SubscriptionStore;
};

export function createServices(
  config: Config = readConfig(),
  storage: Storage = openStorage(),
): Services {
  const storeOptions = {
    storage,
    onSaveFailed: () =>
      showToast(createDeviceIntl().formatMessage(m.saveFailed)),
  };
  const favourites = createFavouritesStore(storeOptions);
  const subscription = createSubscriptionStore(storeOptions);

  const cache = createCache(storage.cache);
  const push = createLocalGateway({
    subscription,
    cache,
    getIntl: createDeviceIntl,
  });
  const client = createQueryClient(config.backendUrl);
  const queries = createQueries({
    api: createApi(config.backendUrl),
    cache,
    client,
    onDownloaded: async (dataset, loaded) => {
      favourites.refreshSnapshots(loaded.projects);
      if (dataset === WORKS_DATASET) await push.announce(loaded);
    },
  });

  return {
    config,
    client,
    queries,
    push,
    favourites,
    filter: createFilterStore(),
    settings: createSettingsStore(storeOptions),
    subscription,
  };
}
