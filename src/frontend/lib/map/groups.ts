import type {Phase} from '../../../domain/stage';
import {phaseColors} from '../theme';

/** A cluster's ring has room for five colours, so phases are grouped. */
export const GROUPS = [
  'early',
  'approved',
  'building',
  'works',
  'other',
] as const;

export type Group = (typeof GROUPS)[number];

export const GROUP_OF: Record<Phase, Group> = {
  basic_plan: 'early',
  zone_designation: 'early',
  promotion_committee: 'early',
  association_approval: 'approved',
  project_approval: 'approved',
  management_disposal: 'building',
  relocation_demolition: 'building',
  construction_start: 'building',
  completion: 'other',
  liquidation: 'other',
  unknown: 'other',
  planned: 'works',
  in_progress: 'works',
  no_status: 'works',
  completed: 'other',
};

export const GROUP_COLORS: Record<Group, string> = {
  early: phaseColors.zone_designation,
  approved: phaseColors.association_approval,
  building: phaseColors.relocation_demolition,
  works: phaseColors.in_progress,
  other: phaseColors.completion,
};

/** The sizes that the marker images are drawn to, in points. */
export const RING = {radius: 21, width: 5.5, arcs: 12};
/** An arc's image is only the top of the ring, so that little is overdrawn. */
export const ARC = {width: 14, height: 8, offset: -17.5};
export const DIGIT = {width: 8, height: 14};
export const IMAGE_SCALE = 3;
