import * as v from 'valibot';

import {arrayOfObjects} from './arrayOfObjects';
import {isDataset} from './dataset';
import {ManifestSchema} from './manifest';
import {MilestoneSchema, ProjectSchema} from './project';

// How an installed app reads a newer backend. What it has never heard of
// becomes the most cautious value it knows; anything else invalid is refused.

const {stage, status, precision} = ProjectSchema.entries;
const word = v.nullable(v.string());

export const TolerantProjectsSchema = arrayOfObjects({
  ...ProjectSchema.entries,
  stage: v.pipe(
    word,
    v.transform(value => (v.is(stage, value) ? value : 'unknown')),
  ),
  status: v.pipe(
    word,
    v.transform(value => (v.is(status, value) ? value : null)),
  ),
  precision: v.pipe(
    word,
    v.transform(value => (v.is(precision, value) ? value : 'area')),
  ),
  milestones: v.pipe(
    v.array(v.unknown()),
    v.transform(all => all.filter(one => v.is(MilestoneSchema, one))),
  ),
});

export const TolerantManifestSchema = v.pipe(
  v.array(v.looseObject({dataset: v.string()})),
  v.transform((entries): unknown =>
    entries.filter(entry => isDataset(entry.dataset)),
  ),
  ManifestSchema,
);
