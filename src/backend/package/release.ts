import {existsSync, readFileSync} from 'node:fs';
import * as v from 'valibot';

import {CadastreSchema} from '../../domain/cadastre';
import {DATASETS} from '../../domain/dataset';
import type {ManifestEntry} from '../../domain/manifest';
import {OperatorError} from '../errors';
import {type Kind, KINDS, releasePath} from './layout';

const FORMAT = 1;

const version = v.pipe(v.string(), v.regex(/^\w+$/));
const dataset = v.picklist(DATASETS);

const ReleaseSchema = v.object({
  format: v.literal(FORMAT),
  /** Goes up by one with every publish. */
  serial: v.number(),
  kind: v.picklist(KINDS),
  datasets: v.record(dataset, v.object({version, count: v.number()})),
  outlines: v.nullable(version),
  cadastre: v.nullable(CadastreSchema),
  /** The version of each private state file, by name. */
  state: v.record(v.string(), version),
  health: v.record(
    dataset,
    v.object({
      lastAttempt: v.string(),
      lastSuccess: v.nullable(v.string()),
      /** Why the last attempt failed. Never served. */
      error: v.nullable(v.string()),
    }),
  ),
});

/** One whole state of a package. */
export type Release = v.InferOutput<typeof ReleaseSchema>;

export function emptyRelease(kind: Kind, serial = 0): Release {
  return {
    format: FORMAT,
    serial,
    kind,
    datasets: {},
    outlines: null,
    cadastre: null,
    state: {},
    health: {},
  };
}

/** Null when nothing was ever published to `outDir`. */
export function readRelease(outDir: string): Release | null {
  const path = releasePath(outDir);
  if (!existsSync(path)) return null;
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), ReleaseSchema),
    readFileSync(path, 'utf8'),
  );
  if (result.success) return result.output;
  throw new OperatorError(
    `${path} is damaged, or was written by a newer redevmap. Restore the package from a backup, or upgrade.`,
  );
}

export function manifestOf(release: Release): ManifestEntry[] {
  const shared = {
    sample: release.kind === 'sample',
    outlines: release.outlines,
  };
  return DATASETS.flatMap(dataset => {
    const entry = release.datasets[dataset];
    return entry ? [{dataset, ...entry, ...shared}] : [];
  });
}

type PublicFile = {route: string; name: string; version: string};

/** The stored files that are served, each with its route. */
export function publicFilesOf(release: Release): PublicFile[] {
  const files = manifestOf(release).map(({dataset, version}): PublicFile => ({
    route: `datasets/${dataset}`,
    name: dataset,
    version,
  }));
  return release.outlines
    ? [
        ...files,
        {route: 'outlines', name: 'outlines', version: release.outlines},
      ]
    : files;
}
