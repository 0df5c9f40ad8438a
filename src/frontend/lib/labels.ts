import type {IntlShape} from 'react-intl';

import type {Dataset} from '../../domain/dataset';
import {findDistrict} from '../../domain/districts';
import type {Facets} from '../../domain/filter';
import {isRenewalType, type RenewalType} from '../../domain/project';
import type {Phase} from '../../domain/stage';
import {defineMessages} from './defineMessages';

const datasets = defineMessages<Dataset>({
  seoul_renewal: {
    id: 'dataset.seoul_renewal',
    description: 'A dataset; keep it short for a chip',
    defaultMessage: 'Seoul renewal',
  },
  gyeonggi_renewal: {
    id: 'dataset.gyeonggi_renewal',
    description: 'A dataset; keep it short for a chip',
    defaultMessage: 'Gyeonggi renewal',
  },
  seoul_construction: {
    id: 'dataset.seoul_construction',
    description: 'A dataset; keep it short for a chip',
    defaultMessage: 'Seoul construction',
  },
});

const phases = defineMessages<Phase>({
  basic_plan: {
    id: 'phase.basic_plan',
    description: 'Renewal stage 1',
    defaultMessage: 'Basic plan',
  },
  zone_designation: {
    id: 'phase.zone_designation',
    description: 'Renewal stage 2',
    defaultMessage: 'Zone designation',
  },
  promotion_committee: {
    id: 'phase.promotion_committee',
    description: 'Renewal stage 3',
    defaultMessage: 'Promotion committee',
  },
  association_approval: {
    id: 'phase.association_approval',
    description: 'Renewal stage 4',
    defaultMessage: 'Association approval',
  },
  project_approval: {
    id: 'phase.project_approval',
    description: 'Renewal stage 5',
    defaultMessage: 'Project approval',
  },
  management_disposal: {
    id: 'phase.management_disposal',
    description: 'Renewal stage 6',
    defaultMessage: 'Management disposal',
  },
  relocation_demolition: {
    id: 'phase.relocation_demolition',
    description: 'Renewal stage 7',
    defaultMessage: 'Relocation, demolition',
  },
  construction_start: {
    id: 'phase.construction_start',
    description: 'Renewal stage 8',
    defaultMessage: 'Construction start',
  },
  completion: {
    id: 'phase.completion',
    description: 'Renewal stage 9',
    defaultMessage: 'Completion',
  },
  liquidation: {
    id: 'phase.liquidation',
    description: 'Renewal stage 10',
    defaultMessage: 'Liquidation',
  },
  unknown: {
    id: 'phase.unknown',
    description: 'A renewal stage that the app does not know',
    defaultMessage: 'Stage unknown',
  },
  planned: {
    id: 'phase.planned',
    description: "A public work's status",
    defaultMessage: 'Planned',
  },
  in_progress: {
    id: 'phase.in_progress',
    description: "A public work's status",
    defaultMessage: 'In progress',
  },
  completed: {
    id: 'phase.completed',
    description: "A public work's status",
    defaultMessage: 'Finished',
  },
  no_status: {
    id: 'phase.no_status',
    description: 'A public work that is suspended or has no status',
    defaultMessage: 'Suspended or unknown',
  },
});

const types = defineMessages<RenewalType>({
  redevelopment: {
    id: 'type.redevelopment',
    description: 'A type of renewal',
    defaultMessage: 'Redevelopment',
  },
  reconstruction: {
    id: 'type.reconstruction',
    description: 'A type of renewal',
    defaultMessage: 'Reconstruction',
  },
  other_renewal: {
    id: 'type.other_renewal',
    description: 'A type of renewal',
    defaultMessage: 'Other renewal',
  },
});

export function datasetLabel(intl: IntlShape, dataset: Dataset): string {
  return intl.formatMessage(datasets[dataset]);
}

export function phaseLabel(intl: IntlShape, phase: Phase): string {
  return intl.formatMessage(phases[phase]);
}

/** A work's category has only the source's wording. */
export function typeLabel(intl: IntlShape, type: string): string {
  return isRenewalType(type) ? intl.formatMessage(types[type]) : type;
}

export function districtLabel(intl: IntlShape, district: string): string {
  return intl.locale === 'ko'
    ? district
    : (findDistrict(district)?.english ?? district);
}

export function facetValueLabel(
  intl: IntlShape,
  facet: keyof Facets,
  value: string,
): string {
  if (facet === 'types') return typeLabel(intl, value);
  if (facet === 'stages') return phaseLabel(intl, value as Phase);
  return facet === 'districts' ? districtLabel(intl, value) : value;
}
