import type {IntlShape} from 'react-intl';

import korean from '../../../messages/ko.json';
import {dataDayOf} from '../../domain/dataDate';
import {localityOf} from '../../domain/locality';
import {isWork, type Project} from '../../domain/project';
import {scheduleOf} from '../../domain/schedule';
import {phaseOf} from '../../domain/stage';
import {defineMessages} from './defineMessages';
import {districtLabel, phaseLabel, typeLabel} from './labels';

const m = defineMessages({
  noDate: {
    id: 'project.noDate',
    description: "Stands in for the data's date when the feed has none",
    defaultMessage: 'an unknown date',
  },
  asOf: {
    id: 'project.asOf',
    description: 'After the period of a work whose planned end has passed',
    defaultMessage: 'status as of {date}',
  },
  planned: {
    id: 'project.planned',
    description: 'The planned number of homes, in a row or card',
    defaultMessage: '{count, plural, one {# household} other {# households}}',
  },
  existing: {
    id: 'project.existing',
    description: 'Homes there today, shown when no planned total is known',
    defaultMessage:
      '{count, plural, one {# existing household} other {# existing households}}',
  },
  noHouseholds: {
    id: 'project.noHouseholds',
    description: 'The source has no household count',
    defaultMessage: 'Households not given',
  },
});

export function joinFacts(...facts: (string | null | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

// Not set on `intl` itself, which would merge it anew into every message.
const timeZone = 'Asia/Seoul';

export function formatClock(intl: IntlShape, moment: number): string {
  return intl.formatTime(moment, {timeZone});
}

export function formatDay(intl: IntlShape, moment: string | number): string {
  return intl.formatDate(moment, {
    year: 'numeric',
    month: intl.locale === 'ko' ? 'long' : 'short',
    day: 'numeric',
    timeZone,
  });
}

export function describeDataDate(
  intl: IntlShape,
  project: Project,
  format = (day: string): string => formatDay(intl, day),
): string {
  const day = dataDayOf(project);
  return day === null ? intl.formatMessage(m.noDate) : format(day);
}

function dotted(day: string | null): string {
  return day?.replace(/-/g, '.') ?? '?';
}

/** `2024.05.13 ~ 2025.06.30`, with `?` for a missing end. */
export function describePeriod({startDate, endDate}: Project): string | null {
  if (startDate === null && endDate === null) return null;
  return `${dotted(startDate)} ~ ${dotted(endDate)}`;
}

/** The stage or status, and the source's own word where that says more. */
export function describePhase(intl: IntlShape, project: Project): string {
  const phase = phaseOf(project);
  const label = phaseLabel(intl, phase);
  const {stageText} = project;
  if (stageText === null || project.status !== null) return label;
  if (phase === 'no_status' && intl.locale === 'ko') return stageText;
  // 조합설립 is only a shorter 조합설립인가, but 건축심의 is news.
  const restates = korean[`phase.${phase}`].includes(stageText);
  return restates ? label : `${label} (${stageText})`;
}

/** The source's address. Seoul's feed leaves out the district, so it is added. */
export function describeAddress({dataset, address, district}: Project): string {
  return dataset === 'seoul_renewal' &&
    address !== '' &&
    !address.includes(district)
    ? `${district} ${address}`
    : address;
}

function describePlace(intl: IntlShape, project: Project): string {
  const district = districtLabel(intl, project.district);
  // A work's address is often an office, so its dong would mislead.
  return isWork(project)
    ? district
    : `${district} ${localityOf(project)}`.trim();
}

export function describePlaceAndType(
  intl: IntlShape,
  project: Project,
): string {
  return joinFacts(describePlace(intl, project), typeLabel(intl, project.type));
}

/** What follows the badge: a zone's households, a work's authority and period. */
export function describeScale(intl: IntlShape, project: Project): string {
  const {households, existingHouseholds} = project;
  if (isWork(project)) {
    // "In progress" beside a past end date is only as good as the data's date.
    const stale = scheduleOf(project, Date.now())?.state === 'end_passed';
    return joinFacts(
      project.orderingAuthority,
      describePeriod(project),
      stale &&
        intl
          .formatMessage(m.asOf, {
            date: describeDataDate(intl, project, dotted),
          })
          // Wraps as a whole, or its date would read as part of the period.
          .replace(/ /g, '\u00A0'),
    );
  }
  if (households !== null)
    return intl.formatMessage(m.planned, {count: households});
  return existingHouseholds === null
    ? intl.formatMessage(m.noHouseholds)
    : intl.formatMessage(m.existing, {count: existingHouseholds});
}
