import {koreanDay} from '../../domain/dates';
import {DISTRICTS, type Sido} from '../../domain/districts';
import type {Milestone, RenewalType} from '../../domain/project';
import type {Stage} from '../../domain/stage';
import type {Cells} from './cells';
import {type Draft, draft} from './feed';
import {rankOf, stageOf} from './stages';
import {squash} from './text';

type ZoneField = 'name' | 'district' | 'address' | 'stage';

/** A date column: the stage it belongs to, and its word if it is a step inside. */
export type Step<Field> = [field: Field, stage: Stage, text?: string];

export const MAX_AREA_M2 = 50_000_000;

/** Also reads 성남시중원구, 경기도 수원시 and 마포. Empty if it names none. */
export function districtOf(text: string, sido: Sido): string {
  const word = squash(text).replace(/^(서울(특별시|시)?|경기도?)/, '');
  const found = DISTRICTS.find(
    ({name, sido: home}) =>
      home === sido &&
      (word.startsWith(name) ||
        word.replace(/특례시.*/, '') === name.slice(0, -1)),
  );
  return found?.name ?? '';
}

/** An export turned a missing lot into "경기도 광명시 nan". */
export function withoutNan(address: string): string {
  return /(^|[^a-z])(nan|null)$/i.test(address) ? '' : address;
}

export function renewalType(
  text: string,
): {type: RenewalType} & Pick<Draft, 'typeText'> {
  const word = squash(text);
  const typeText = text || null;
  if (word.includes('소규모')) return {type: 'other_renewal', typeText};
  if (word.includes('재건축')) return {type: 'reconstruction', typeText};
  if (word.includes('재개발')) return {type: 'redevelopment', typeText};
  return {type: 'other_renewal', typeText};
}

/**
 * A date in the future, or for a stage that the zone has not reached, is a
 * plan. Relocation is the exception: the feeds have no stage word for it, and
 * leave a zone at disposal while people move out.
 */
function milestonesOf<Field extends string>(
  cells: Cells<Field>,
  steps: Step<Field>[],
  current: Stage,
): Milestone[] {
  const reached =
    current === 'management_disposal' ? 'relocation_demolition' : current;
  const today = koreanDay(Date.now());
  return steps.flatMap(([field, stage, text = null]) => {
    const date = cells.date(field);
    const ahead = current !== 'unknown' && rankOf(stage) > rankOf(reached);
    return date && date <= today && !ahead ? [{stage, text, date}] : [];
  });
}

/** What every renewal table has in common. Null for a note or a totals row. */
export function readZone<Field extends string>(
  cells: Cells<Field | ZoneField>,
  sido: Sido,
  steps: Step<Field>[],
): Draft | null {
  const name = cells.text('name');
  const districtText = cells.text('district');
  const district = districtOf(districtText, sido);
  const stageText = cells.text('stage');
  const address = cells.text('address');
  if (!name || !(district || (address && stageText))) return null;
  if (districtText && !district) {
    cells.reject('district', `a district of ${sido}`);
  }
  const stage = stageOf(stageText);
  return draft({
    name,
    district,
    address: withoutNan(address),
    stage,
    stageText: stageText || null,
    milestones: milestonesOf<Field | ZoneField>(cells, steps, stage),
  });
}
