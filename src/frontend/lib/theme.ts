import type {Phase} from '../../domain/stage';

export const colors = {
  white: '#FFFFFF',
  ink: '#16181D',
  muted: '#5B616E',
  border: '#C5CAD3',
  hairline: '#E4E7EC',
  surface: '#F2F4F7',
  accent: '#0A5CF0',
  accentPale: '#E6EEFF',
  navy: '#0B1560',
  danger: '#B42318',
  warning: '#7A4A00',
  warningPale: '#FFF3D6',
  star: '#C77700',
  match: '#FFE896',
  black: '#000000',
  land: '#FBFAF6',
  beyond: '#DFE5EC',
  boundary: '#A9B1BE',
} as const;

/** Stages darken as they advance, so their order shows without hue. */
export const phaseColors: Record<Phase, string> = {
  basic_plan: '#FDE95F',
  zone_designation: '#FDC53A',
  promotion_committee: '#FB9E3A',
  association_approval: '#F0743E',
  project_approval: '#D9485A',
  management_disposal: '#AE2A7E',
  relocation_demolition: '#781C8E',
  construction_start: '#3D0F72',
  completion: '#A7ADB8',
  liquidation: '#737A87',
  unknown: '#E3DCCB',
  planned: '#8ADFD2',
  in_progress: '#00897E',
  completed: '#A7ADB8',
  no_status: '#7A5A48',
};

export const GUTTER = 20;

/** The least side of anything tappable, in points. */
export const TOUCH = 44;

export const floating = {
  boxShadow: '0 1px 5px rgba(22, 24, 29, 0.28)',
} as const;
