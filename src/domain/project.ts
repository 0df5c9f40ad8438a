import * as v from 'valibot';

import {DATASETS, WORKS_DATASET} from './dataset';
import type {Point} from './geo';
import {STAGES, STATUSES} from './stage';

export const RENEWAL_TYPES = [
  'redevelopment',
  'reconstruction',
  'other_renewal',
] as const;

export type RenewalType = (typeof RENEWAL_TYPES)[number];

export function isRenewalType(type: string): type is RenewalType {
  return RENEWAL_TYPES.some(known => known === type);
}

/**
 * - `exact`: the feed's own point, or that very lot.
 * - `nearby`: estimated from neighbouring lots.
 * - `area`: the centre of a dong or ri, or an area-wide contract's office.
 */
export const PRECISIONS = ['exact', 'nearby', 'area'] as const;

export type Precision = (typeof PRECISIONS)[number];

const text = v.pipe(v.string(), v.nonEmpty());
const date = v.pipe(v.string(), v.isoDate());
const count = v.pipe(v.number(), v.integer(), v.minValue(1));
const webUrl = v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/));

function between(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export const MilestoneSchema = v.object({
  stage: v.picklist(STAGES),
  /** The source's word for a step inside the stage (건축심의), else null. */
  text: v.nullable(text),
  date,
});

export const ProjectSchema = v.object({
  /** `{dataset}:{key}`. Stable across syncs. */
  id: text,
  dataset: v.picklist(DATASETS),
  name: text,
  /** A `RenewalType`, or a work's category; empty if the source has none. */
  type: v.string(),
  typeText: v.nullable(text),
  /** Null for works, and only for works. */
  stage: v.nullable(v.picklist(STAGES)),
  stageText: v.nullable(text),
  status: v.nullable(v.picklist(STATUSES)),
  /** The planned total. */
  households: v.nullable(count),
  existingHouseholds: v.nullable(count),
  areaM2: v.nullable(v.pipe(v.number(), v.gtValue(0))),
  /** Empty if the source has none, or a false one. */
  address: v.string(),
  searchAddress: v.nullable(text),
  sido: v.string(),
  /** One of the 56 districts, in Korean; empty only if truly unknown. */
  district: v.string(),
  lat: v.nullable(between(-90, 90)),
  lng: v.nullable(between(-180, 180)),
  precision: v.nullable(v.picklist(PRECISIONS)),
  operator: v.nullable(text),
  orderingAuthority: v.nullable(text),
  contractor: v.nullable(text),
  startDate: v.nullable(date),
  endDate: v.nullable(date),
  progressPct: v.nullable(between(0, 100)),
  milestones: v.array(MilestoneSchema),
  photoUrls: v.array(webUrl),
  sourceUrl: v.nullable(webUrl),
  /** The dataset's date, as Korean midnight: `2026-03-31T00:00:00+09:00`. */
  updatedAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    // ISO allows spellings that `Date` can't read, such as a zone of `+09`.
    v.check(moment => !Number.isNaN(Date.parse(moment))),
  ),
});

export type Milestone = v.InferOutput<typeof MilestoneSchema>;
export type Project = v.InferOutput<typeof ProjectSchema>;
export type PlacedProject = Project & Point;

export function isPlaced(project: Project): project is PlacedProject {
  return project.lat !== null && project.lng !== null;
}

export function isWork(project: Pick<Project, 'dataset'>): boolean {
  return project.dataset === WORKS_DATASET;
}
