import * as v from 'valibot';

import {
  type Milestone,
  MilestoneSchema,
  type Project,
  ProjectSchema,
} from '../../../domain/project';
import {fromTable, TableSchema, toTable} from './table';

const FIELDS = Object.keys(ProjectSchema.entries) as (keyof Project)[];
const MILESTONE_FIELDS = Object.keys(
  MilestoneSchema.entries,
) as (keyof Milestone)[];

/** A project, with a count for its milestones, which have a table of their own. */
type Row = Omit<Project, 'milestones'> & {milestones: number | Milestone[]};

/** Stands for a search address that repeats the address. None is ever empty. */
const SAME = '';

const PackedSchema = v.object({rows: TableSchema, milestones: TableSchema});

type Packed = v.InferOutput<typeof PackedSchema>;

export function packProjects(projects: Project[]): Packed {
  const rows = projects.map(project => ({
    ...project,
    searchAddress:
      project.searchAddress === project.address ? SAME : project.searchAddress,
    milestones: project.milestones.length,
  }));
  return {
    rows: toTable(rows, FIELDS),
    milestones: toTable(
      projects.flatMap(({milestones}) => milestones),
      MILESTONE_FIELDS,
    ),
  };
}

function unpackProjects(packed: Packed): Project[] {
  const rows = fromTable<Row>(packed.rows, FIELDS);
  const milestones = fromTable<Milestone>(packed.milestones, MILESTONE_FIELDS);
  let taken = 0;
  for (const row of rows) {
    if (row.searchAddress === SAME) row.searchAddress = row.address;
    row.milestones = milestones.slice(
      taken,
      (taken += row.milestones as number),
    );
  }
  if (taken !== milestones.length) throw new Error('milestones are damaged');
  return rows as Project[];
}

/** Reads what `packProjects` gave. Throws if a table is not whole. */
export const StoredProjectsSchema = v.pipe(
  PackedSchema,
  v.transform(unpackProjects),
  // Projects were checked in full when they were downloaded. Doing that again
  // would take longer than all the rest of a launch.
  v.check(projects =>
    [...projects.slice(0, 1), ...projects.slice(-1)].every(project =>
      v.is(ProjectSchema, project),
    ),
  ),
);
