import type {QueryClient, UseQueryOptions} from '@tanstack/react-query';

import type {Cadastre} from '../../../domain/cadastre';
import type {Dataset} from '../../../domain/dataset';
import type {ManifestEntry} from '../../../domain/manifest';
import type {Api} from './api';
import type {Cache, LoadedDataset, LoadedOutlines} from './cache';

export type Queries = {
  manifest: UseQueryOptions<ManifestEntry[]>;
  dataset: (dataset: Dataset) => UseQueryOptions<LoadedDataset>;
  outlines: UseQueryOptions<LoadedOutlines | null>;
  cadastre: UseQueryOptions<Cadastre | null>;
};

type Parts = {
  api: Api;
  cache: Cache;
  client: QueryClient;
  onDownloaded: (dataset: Dataset, loaded: LoadedDataset) => Promise<void>;
};

/** The key of all that the manifest lists. These are refreshed together. */
export const PUBLISHED = ['published'];

/** Each query starts from the cache, and replaces it only with a whole answer. */
export function createQueries({
  api,
  cache,
  client,
  onDownloaded,
}: Parts): Queries {
  // Queries that run together share this one request.
  const manifest = {queryKey: ['manifest'], queryFn: api.manifest};

  async function syncDataset(dataset: Dataset): Promise<LoadedDataset> {
    const entries = await client.fetchQuery(manifest);
    const entry = entries.find(listed => listed.dataset === dataset);
    if (!entry) throw new Error(`The backend has not published ${dataset}`);

    const current = client.getQueryData<LoadedDataset>([...PUBLISHED, dataset]);
    if (current?.version === entry.version) {
      cache.write(`${dataset}.checked`, {
        version: entry.version,
        at: Date.now(),
      });
      return current;
    }

    const {version, sample, count} = entry;
    const projects = await api.projects(entry);
    const loaded = {version, sample, count, fetchedAt: Date.now(), projects};
    cache.write(dataset, loaded);
    await onDownloaded(dataset, loaded);
    return loaded;
  }

  function lastConfirmed(
    dataset: Dataset,
    loaded?: LoadedDataset,
  ): number | undefined {
    if (!loaded) return undefined;
    const checked = cache.read(`${dataset}.checked`);
    const at =
      checked?.version === loaded.version ? checked.at : loaded.fetchedAt;
    // A time from a clock that ran ahead would count as fresh until it came.
    return Math.min(at, Date.now());
  }

  async function syncOutlines(): Promise<LoadedOutlines | null> {
    const version = (await client.fetchQuery(manifest))[0]?.outlines;
    const current = client.getQueryData<LoadedOutlines>([
      ...PUBLISHED,
      'outlines',
    ]);
    if (!version || current?.version === version) return current ?? null;

    const loaded = {version, outlines: await api.outlines(version)};
    cache.write('outlines', loaded);
    return loaded;
  }

  async function syncCadastre(): Promise<Cadastre | null> {
    const cadastre = await api.cadastre();
    const current = client.getQueryData<Cadastre>(['cadastre']);
    if (cadastre && current?.version === cadastre.version) return current;
    cache.write('cadastre', cadastre);
    return cadastre;
  }

  return {
    manifest,
    dataset: dataset => {
      let cached: LoadedDataset | undefined;
      return {
        queryKey: [...PUBLISHED, dataset],
        queryFn: () => syncDataset(dataset),
        initialData: () => (cached = cache.read(dataset)),
        initialDataUpdatedAt: () => lastConfirmed(dataset, cached),
      };
    },
    outlines: {
      queryKey: [...PUBLISHED, 'outlines'],
      queryFn: syncOutlines,
      initialData: () => cache.read('outlines'),
    },
    cadastre: {
      queryKey: ['cadastre'],
      queryFn: syncCadastre,
      initialData: () => cache.read('cadastre'),
    },
  };
}
