import * as v from 'valibot';

import {DATASETS} from './dataset';

const version = v.pipe(v.string(), v.regex(/^[\w.-]{1,64}$/));

const ManifestEntrySchema = v.object({
  dataset: v.picklist(DATASETS),
  /** A hash of the dataset's content. */
  version,
  count: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** True when the projects are made up. */
  sample: v.optional(v.boolean(), false),
  /** The version of `GET /outlines`, here so that a launch needs one request. */
  outlines: v.optional(v.nullable(version), null),
});

export const ManifestSchema = v.array(ManifestEntrySchema);

export type ManifestEntry = v.InferOutput<typeof ManifestEntrySchema>;
