/** Renewal stages in the order a zone passes through them. */
export const STAGES = [
  'basic_plan',
  'zone_designation',
  'promotion_committee',
  'association_approval',
  'project_approval',
  'management_disposal',
  'relocation_demolition',
  'construction_start',
  'completion',
  'liquidation',
  'unknown',
] as const;

export type Stage = (typeof STAGES)[number];

export function isStage(value: string): value is Stage {
  return STAGES.some(stage => stage === value);
}

export const STATUSES = ['planned', 'in_progress', 'completed'] as const;

export type Status = (typeof STATUSES)[number];

/**
 * A zone's stage or a work's status: one scale for colour, sort and filter.
 * Its order is the stage sort: staged zones, works, then what is unknown.
 */
export const PHASES = [
  ...STAGES.filter(stage => stage !== 'unknown'),
  ...STATUSES,
  'no_status',
  'unknown',
] as const;

/** `no_status` is a work that is suspended, or whose status is not given. */
export type Phase = (typeof PHASES)[number];

export function phaseOf(project: {
  stage: Stage | null;
  status: Status | null;
}): Phase {
  return project.stage ?? project.status ?? 'no_status';
}
