import * as v from 'valibot';

import {columnOf} from '../../../domain/columnOf';
import {
  type Milestone,
  MilestoneSchema,
  type Project,
  ProjectSchema,
} from '../../../domain/project';
import {packColumn, PackedColumnSchema} from './packedColumn';

// Projects are stored by column, so that no key and no value is repeated.

/** Stands for a search address that repeats the address. None is ever empty. */
const SAME = '';

/** A list's column holds its lengths. The items of all lists are stored apart. */
type Lists = 'milestones' | 'photoUrls';
type Row = Omit<Project, Lists> & Record<Lists, number>;

type Table<Row> = {[Field in keyof Row]: Row[Field][]};

function packTable<Row>(
  rows: Row[],
  fields: object,
  instead: Partial<Record<keyof Row, unknown[]>> = {},
) {
  return Object.fromEntries(
    (Object.keys(fields) as (keyof Row)[]).map(field => [
      field,
      packColumn(instead[field] ?? columnOf(rows, field)),
    ]),
  );
}

export function packProjects(projects: Project[]): unknown {
  return {
    rows: packTable(projects, ProjectSchema.entries, {
      searchAddress: projects.map(({address, searchAddress}) =>
        searchAddress === address ? SAME : searchAddress,
      ),
      milestones: projects.map(({milestones}) => milestones.length),
      photoUrls: projects.map(({photoUrls}) => photoUrls.length),
    }),
    photoUrls: packColumn(projects.flatMap(({photoUrls}) => photoUrls)),
    milestones: packTable(
      projects.flatMap(({milestones}) => milestones),
      MilestoneSchema.entries,
    ),
  };
}

/** Every field has its column, and all are of one length. */
function tableSchema<Row>(fields: Record<keyof Row, unknown>) {
  return v.pipe(
    v.object(v.entriesFromList(Object.keys(fields), PackedColumnSchema)),
    v.check(
      table =>
        new Set(Object.values(table).map(({length}) => length)).size === 1,
    ),
    v.transform(table => table as Table<Row>),
  );
}

const StoredSchema = v.object({
  rows: tableSchema<Row>(ProjectSchema.entries),
  photoUrls: PackedColumnSchema,
  milestones: tableSchema<Milestone>(MilestoneSchema.entries),
});

/** Cuts items into lists of these lengths. Throws unless they add up. */
function cut<Item>(items: Item[], lengths: number[]): Item[][] {
  const none: Item[] = [];
  let end = 0;
  const lists = lengths.map(length =>
    length === 0 ? none : items.slice(end, (end += length)),
  );
  if (end !== items.length) throw new Error('The cached lists are damaged');
  return lists;
}

function toProjects(stored: v.InferOutput<typeof StoredSchema>): Project[] {
  const {
    rows: of,
    milestones: {stage, text, date},
  } = stored;
  const photoUrls = cut(stored.photoUrls as string[], of.photoUrls);
  const milestones = cut(
    date.map((date, at) => ({stage: stage[at]!, text: text[at]!, date})),
    of.milestones,
  );
  // Hermes makes a literal quicker than it fills an object field by field.
  return of.id.map((id, at) => ({
    id,
    dataset: of.dataset[at]!,
    name: of.name[at]!,
    type: of.type[at]!,
    typeText: of.typeText[at]!,
    stage: of.stage[at]!,
    stageText: of.stageText[at]!,
    status: of.status[at]!,
    households: of.households[at]!,
    existingHouseholds: of.existingHouseholds[at]!,
    areaM2: of.areaM2[at]!,
    address: of.address[at]!,
    searchAddress:
      of.searchAddress[at] === SAME ? of.address[at]! : of.searchAddress[at]!,
    sido: of.sido[at]!,
    district: of.district[at]!,
    lat: of.lat[at]!,
    lng: of.lng[at]!,
    precision: of.precision[at]!,
    operator: of.operator[at]!,
    orderingAuthority: of.orderingAuthority[at]!,
    contractor: of.contractor[at]!,
    startDate: of.startDate[at]!,
    endDate: of.endDate[at]!,
    progressPct: of.progressPct[at]!,
    milestones: milestones[at]!,
    photoUrls: photoUrls[at]!,
    sourceUrl: of.sourceUrl[at]!,
    updatedAt: of.updatedAt[at]!,
  }));
}

/** Reads what `packProjects` gave. It may throw if that is damaged. */
export const StoredProjectsSchema = v.pipe(
  StoredSchema,
  v.transform(toProjects),
  // Projects were checked in full when they were downloaded. Doing that again
  // would take longer than all the rest of a launch.
  v.check(projects =>
    [...projects.slice(0, 1), ...projects.slice(-1)].every(project =>
      v.is(ProjectSchema, project),
    ),
  ),
);
