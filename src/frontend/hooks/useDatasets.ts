import {useQueries, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {type Dataset, DATASETS} from '../../domain/dataset';
import type {Outlines} from '../../domain/outlines';
import {useServices} from '../contexts/ServicesContext';
import type {LoadedDataset} from '../lib/data/cache';
import {PUBLISHED} from '../lib/data/queries';

type Results = Record<Dataset, UseQueryResult<LoadedDataset>>;

/**
 * Syncs on launch, on return to the foreground and on reconnecting. Only the
 * root calls this, so that opening a screen costs no request.
 */
export function useKeepDataFresh(): void {
  const {queries} = useServices();
  useQueries({
    queries: [...DATASETS.map(queries.dataset), queries.outlines].map(
      options => ({...options, notifyOnChangeProps: []}),
    ),
  });
}

export function useDatasets(): Results {
  const {queries} = useServices();
  const results = useQueries({
    queries: DATASETS.map(dataset => ({
      ...queries.dataset(dataset),
      enabled: false,
    })),
  });
  return Object.fromEntries(
    DATASETS.map((dataset, index) => [dataset, results[index]]),
  ) as Results;
}

export function useOutlines(): Outlines | undefined {
  const {queries} = useServices();
  return useQuery({...queries.outlines, enabled: false}).data?.outlines;
}

export type SyncState = {
  /** The backend did not answer, or not as itself. */
  offline: boolean;
  /** When the oldest of the loaded datasets was last known to be current. */
  syncedAt: number | null;
  sample: boolean;
};

export function useSyncState(): SyncState {
  const {queries} = useServices();
  const manifest = useQuery({...queries.manifest, enabled: false});
  const loaded = Object.values(useDatasets()).filter(({data}) => data);
  return {
    offline: manifest.errorUpdatedAt > manifest.dataUpdatedAt,
    syncedAt:
      loaded.length > 0
        ? Math.min(...loaded.map(result => result.dataUpdatedAt))
        : null,
    sample: loaded.some(({data}) => data?.sample),
  };
}

/** Resolves to whether everything is now up to date. */
export function useRefresh(): () => Promise<boolean> {
  const {client} = useServices();
  return async () => {
    await client.refetchQueries({queryKey: PUBLISHED}, {cancelRefetch: false});
    const published = client.getQueryCache().findAll({queryKey: PUBLISHED});
    return published.every(({state}) => state.status === 'success');
  };
}
