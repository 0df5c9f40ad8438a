import * as v from 'valibot';

import {type Cadastre, CadastreSchema} from '../../../domain/cadastre';
import type {ManifestEntry} from '../../../domain/manifest';
import {type Outlines, OutlinesSchema} from '../../../domain/outlines';
import type {Project} from '../../../domain/project';
import {
  TolerantManifestSchema,
  TolerantProjectsSchema,
} from '../../../domain/tolerant';

export const SMALL_TIMEOUT_MS = 10_000;
export const DATASET_TIMEOUT_MS = 60_000;

/** More than this would exhaust a phone's memory, and is not downloaded. */
const MAX_PROJECTS = 100_000;

export type Api = {
  manifest: () => Promise<ManifestEntry[]>;
  projects: (entry: ManifestEntry) => Promise<Project[]>;
  outlines: (version: string) => Promise<Outlines>;
  /** Null when the backend has drawn no parcels. */
  cadastre: () => Promise<Cadastre | null>;
};

export function createApi(backendUrl: string): Api {
  /** "Not found" is null, which only a nullable schema accepts. */
  async function download(path: string, signal: AbortSignal): Promise<unknown> {
    const response = await fetch(backendUrl + path, {signal});
    if (response.ok) return response.json();
    if (response.status === 404) return null;
    throw new Error(`${path} answered ${response.status}`);
  }

  async function get<Value>(
    path: string,
    schema: v.GenericSchema<unknown, Value>,
    timeoutMs = SMALL_TIMEOUT_MS,
  ): Promise<Value> {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Aborting is not enough: on Android, Expo's fetch never settles a body
    // whose connection was dropped or aborted.
    const timeout = new Promise<never>((_, reject) => {
      timer = setTimeout(() => {
        reject(new Error(`${path} timed out`));
        controller.abort();
      }, timeoutMs);
    });
    try {
      const body = await Promise.race([
        download(path, controller.signal),
        timeout,
      ]);
      return v.parse(schema, body, {abortEarly: true});
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    manifest: () => get('/manifest', TolerantManifestSchema),
    projects: async ({dataset, version, count}) => {
      if (count > MAX_PROJECTS) throw new Error(`${dataset} is too large`);
      // The version in the address keeps a CDN from answering with an old copy.
      const path = `/datasets/${dataset}?v=${version}`;
      const projects = await get(
        path,
        TolerantProjectsSchema,
        DATASET_TIMEOUT_MS,
      );
      if (
        projects.length !== count ||
        projects.some(project => project.dataset !== dataset)
      ) {
        throw new Error(`${dataset} does not match the manifest`);
      }
      return projects;
    },
    outlines: version => get(`/outlines?v=${version}`, OutlinesSchema),
    cadastre: () => get('/cadastre', v.nullable(CadastreSchema)),
  };
}
