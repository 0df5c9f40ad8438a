import {existsSync} from 'node:fs';
import {cp, rm} from 'node:fs/promises';

import {type Dataset, DATASETS} from '../../domain/dataset';
import type {ManifestEntry} from '../../domain/manifest';
import type {Outlines} from '../../domain/outlines';
import type {Project} from '../../domain/project';
import type {Log} from '../progress';
import {commit, wrongKind} from './commit';
import {type Kind, publicPath} from './layout';
import {withLock} from './lock';
import {emptyRelease, manifestOf, readRelease, type Release} from './release';
import {readStored, stateName, store} from './store';

export type PackageOptions = {outDir: string; kind: Kind; log?: Log};

/** Whatever is left out keeps its last good value. */
export type Changes = {
  datasets?: Partial<Record<Dataset, Project[]>>;
  /** Why a dataset failed. One given in `datasets` too is published anyway. */
  failures?: Partial<Record<Dataset, string>>;
  outlines?: Outlines | null;
  /** Private JSON by name (letters, digits, `_` and `-`). Never served. */
  state?: Record<string, unknown>;
  /** A folder of made-up photos for `/photos/`. Only a sample takes it. */
  photosDir?: string;
};

type PublicName = Dataset | 'outlines';
type StorePublic = (name: PublicName, value: object) => Promise<string>;

export type DataPackage = {
  /** The last good datasets, as they stood when the package was opened. */
  manifest: ManifestEntry[];
  /** Undefined if never stored. A damaged file throws, so ids aren't lost. */
  readState(name: string): Promise<unknown>;
  /** Starts compressing the very value that `publish` will be given. */
  prepare(name: PublicName, value: object): void;
  /** Publishes all of `changes` or none. Call it once. */
  publish(changes: Changes): Promise<ManifestEntry[]>;
};

/**
 * Runs `job` as the package's only writer. Real data replaces a sample whole;
 * a sample never replaces real data.
 */
export function updatePackage<T>(
  {outDir, kind, log}: PackageOptions,
  job: (dataPackage: DataPackage) => Promise<T>,
): Promise<T> {
  return withLock({outDir, name: 'release', log}, async () => {
    const found = readRelease(outDir) ?? emptyRelease(kind);
    const replacing = found.kind !== kind;
    if (replacing && found.kind === 'real' && holdsData(found)) {
      throw wrongKind(outDir, found.kind);
    }
    const base = replacing ? emptyRelease(kind, found.serial) : found;

    const prepared = new Map<PublicName, Promise<string>>();
    const storePublic: StorePublic = (name, value) =>
      prepared.get(name) ?? store(outDir, name, value, {compressed: true});

    const dataPackage: DataPackage = {
      manifest: manifestOf(base),
      async readState(name) {
        const version = base.state[name];
        return version && readStored(outDir, stateName(name), version);
      },
      prepare(name, value) {
        const version = storePublic(name, value);
        prepared.set(name, version);
        // `publish` throws the failure.
        version.catch(() => {});
      },
      async publish(changes) {
        const next = await storeChanges(outDir, base, changes, storePublic);
        if (replacing) {
          if (!holdsData(next)) return [];
          await rm(publicPath(outDir), {recursive: true, force: true});
        }
        const {photosDir} = changes;
        if (kind === 'sample' && photosDir && existsSync(photosDir)) {
          await cp(photosDir, publicPath(outDir, 'photos'), {
            recursive: true,
            dereference: true,
          });
        }
        return manifestOf(await commit(outDir, next));
      },
    };
    try {
      return await job(dataPackage);
    } finally {
      // Nothing may be written once the lock is given up.
      await Promise.allSettled(prepared.values());
    }
  });
}

function holdsData(release: Release): boolean {
  return manifestOf(release).length > 0 || release.cadastre !== null;
}

async function storeChanges(
  outDir: string,
  base: Release,
  {datasets = {}, failures = {}, outlines, state = {}}: Changes,
  storePublic: StorePublic,
): Promise<Release> {
  const next = structuredClone(base);
  const now = new Date().toISOString();

  const storeDataset = async (dataset: Dataset) => {
    const projects = datasets[dataset];
    const error = failures[dataset] ?? null;
    if (!projects && error === null) return;
    const before = base.health[dataset]?.lastSuccess ?? null;
    const lastSuccess = projects ? now : before;
    next.health[dataset] = {lastAttempt: now, lastSuccess, error};
    if (!projects) return;
    const version = await storePublic(dataset, projects);
    next.datasets[dataset] = {version, count: projects.length};
  };
  const storeOutlines = async () => {
    if (!outlines) return;
    next.outlines = await storePublic('outlines', outlines);
  };
  const storeState = async ([name, value]: [string, unknown]) => {
    if (value === undefined) return;
    next.state[name] = await store(outDir, stateName(name), value, {
      compressed: false,
    });
  };

  await Promise.all([
    ...DATASETS.map(storeDataset),
    storeOutlines(),
    ...Object.entries(state).map(storeState),
  ]);
  return next;
}
