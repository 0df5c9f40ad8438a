import {type Dataset, DATASETS} from '../../domain/dataset';
import type {Release} from '../package/release';

type DatasetHealth = {
  dataset: Dataset;
  /** Published, and its last sync went through. */
  ok: boolean;
  lastSuccess: string | null;
  lastAttempt: string | null;
};

type Health = {
  status: 'ok' | 'degraded' | 'empty';
  datasets: DatasetHealth[];
};

/** Leaves out why a sync failed: that names files and belongs in the log. */
export function healthOf(release: Release | null): Health {
  const datasets = DATASETS.map(dataset => {
    const health = release?.health[dataset];
    return {
      dataset,
      ok: health?.error === null,
      lastSuccess: health?.lastSuccess ?? null,
      lastAttempt: health?.lastAttempt ?? null,
    };
  });
  if (datasets.every(({ok}) => ok)) return {status: 'ok', datasets};
  const serving = datasets.some(({lastSuccess}) => lastSuccess);
  return {status: serving ? 'degraded' : 'empty', datasets};
}
