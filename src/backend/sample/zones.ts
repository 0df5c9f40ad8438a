import {addDays} from './dates';
import {nth, type Random} from './random';
import {ESTATES} from './words';
import {type Area, lotNumber, type Town, type TownLot} from './world';

/** The steps that a zone takes, in order. Each feed has its own words for them. */
const STEPS = [
  'planned',
  'designated',
  'committee',
  'association',
  'reviewed',
  'approved',
  'disposal',
  'moving',
  'started',
  'finished',
  'transferred',
  'wound_up',
] as const;

export type Step = (typeof STEPS)[number];

export type Zone = {
  town: Town;
  lot: TownLot;
  /** Counts the zones of a town from 1, which keeps their names apart. */
  number: number;
  name: string;
  rebuild: boolean;
  /** The address after the district; empty if there is none. */
  address: string;
  stageWord: string;
  areaM2: number;
  existing: number;
  planned: number | null;
  dates: Partial<Record<Step, string>>;
};

export type ZonePlan = {
  areas: Area[];
  count: number;
  stages: [word: string, step: Step][];
  asOf: string;
};

export function makeZones(random: Random, plan: ZonePlan): Zone[] {
  const {areas, count, stages, asOf} = plan;
  return Array.from({length: count}, (_, index) => {
    const {towns} = nth(areas, index);
    const inArea = Math.floor(index / areas.length);
    const town = nth(towns, inArea);
    const number = Math.floor(inArea / towns.length) + 1;
    // A stride that shares no factor with the lot count visits every lot once.
    const lot = nth(town.lots, number * 19 + (index % areas.length));
    const rebuild = random.chance(0.45);
    const [stageWord, step] =
      index < stages.length ? stages[index]! : random.pick(stages);
    const existing = Math.round(60 * 25 ** random.between(0, 1));
    const undecided = step === 'planned' || random.chance(0.12);
    return {
      town,
      lot,
      number,
      name: rebuild
        ? `${town.place}${random.pick(ESTATES)}${number}단지`
        : `${town.place}${number}구역`,
      rebuild,
      address: addressOf(town, lot, index),
      stageWord,
      areaM2: existing * random.int(45, 90),
      existing,
      planned: undecided ? null : Math.round(existing * random.between(1.1, 2)),
      dates: datesUpTo(random, step, asOf),
    };
  });
}

/** Most name a known lot. The rest come out as nearby, as a dong, or unplaced. */
function addressOf(town: Town, lot: TownLot, index: number): string {
  if (index % 47 === 20) return '';
  if (index % 29 === 13) return `${town.name} 일원`;
  const sub = index % 11 === 5 ? lot.sub + 10 : lot.sub;
  return `${town.name} ${lotNumber({...lot, sub})}번지 일원`;
}

function datesUpTo(random: Random, step: Step, asOf: string): Zone['dates'] {
  const dates: Zone['dates'] = {};
  let date = asOf;
  for (const passed of STEPS.slice(0, STEPS.indexOf(step) + 1).reverse()) {
    date = addDays(date, -random.int(10, 700));
    dates[passed] = date;
  }
  return dates;
}
