import * as v from 'valibot';

import {type Cadastre, CadastreSchema} from '../../../domain/cadastre';
import type {Dataset} from '../../../domain/dataset';
import {type Outlines, OutlinesSchema} from '../../../domain/outlines';
import type {Project} from '../../../domain/project';
import {type KeyValueStore, readJson, writeJson} from '../storage';
import {packProjects, StoredProjectsSchema} from './storedProjects';

export type LoadedDataset = {
  version: string;
  sample: boolean;
  fetchedAt: number;
  count: number;
  projects: Project[];
};

export type LoadedOutlines = {version: string; outlines: Outlines};

/** When a version was last the newest. Apart, so the dataset isn't rewritten. */
const CheckedSchema = v.object({version: v.string(), at: v.number()});

type Entries = Record<Dataset, LoadedDataset> &
  Record<`${Dataset}.checked`, v.InferOutput<typeof CheckedSchema>> & {
    outlines: LoadedOutlines;
    cadastre: Cadastre | null;
    seenWorks: {sample: boolean; ids: string[]};
  };

/** Raise this when Project changes: older copies are then fetched again. */
const FORMAT_VERSION = 1;

const StoredSchema = v.object({
  format: v.literal(FORMAT_VERSION),
  value: v.unknown(),
});

const LoadedDatasetSchema = v.pipe(
  v.object({
    version: v.string(),
    sample: v.boolean(),
    fetchedAt: v.number(),
    count: v.number(),
    projects: StoredProjectsSchema,
  }),
  v.check(({count, projects}) => count === projects.length),
);

const SCHEMAS: {
  [Key in keyof Entries]: v.GenericSchema<unknown, Entries[Key]>;
} = {
  seoul_renewal: LoadedDatasetSchema,
  gyeonggi_renewal: LoadedDatasetSchema,
  seoul_construction: LoadedDatasetSchema,
  'seoul_renewal.checked': CheckedSchema,
  'gyeonggi_renewal.checked': CheckedSchema,
  'seoul_construction.checked': CheckedSchema,
  outlines: v.object({version: v.string(), outlines: OutlinesSchema}),
  cadastre: v.nullable(CadastreSchema),
  seenWorks: v.object({sample: v.boolean(), ids: v.array(v.string())}),
};

export type Cache = {
  /** Undefined when missing or damaged. */
  read: <Key extends keyof Entries>(key: Key) => Entries[Key] | undefined;
  /** False when the disk is full. */
  write: <Key extends keyof Entries>(key: Key, value: Entries[Key]) => boolean;
};

function toStored(value: Entries[keyof Entries]): unknown {
  return value && 'projects' in value
    ? {...value, projects: packProjects(value.projects)}
    : value;
}

export function createCache(store: KeyValueStore): Cache {
  return {
    read: key => {
      try {
        return v.parse(
          SCHEMAS[key],
          v.parse(StoredSchema, readJson(store, key)).value,
        );
      } catch {
        return undefined;
      }
    },
    write: (key, value) =>
      writeJson(store, key, {format: FORMAT_VERSION, value: toStored(value)}),
  };
}
