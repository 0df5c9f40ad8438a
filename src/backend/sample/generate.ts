import {
  GYEONGGI_DISTRICTS,
  SEOUL,
  SEOUL_DISTRICTS,
} from '../../domain/districts';
import {OperatorError} from '../errors';
import type {Tables} from './answers';
import {startOfThisMonth} from './dates';
import {makeRandom, nth} from './random';
import {
  GYEONGGI_STAGES,
  gyeonggiRow,
  SEOUL_STAGES,
  seoulRow,
  smallScaleRow,
} from './renewalRows';
import {makeWork, type Work} from './works';
import {type Area, makeWorld, type Town} from './world';
import {makeZones} from './zones';

export type SampleOptions = {
  /** How many projects, of all three datasets together. */
  size?: number;
  seed?: number;
  /** The ISO date that the sample is current at. */
  asOf?: string;
};

export type Sample = {
  areas: Area[];
  tables: Tables;
  /** Adds a just-registered work to one of Seoul's districts, by Korean name. */
  addWork(district: string): Work;
};

export const DEFAULT_SIZE = 500;
const MAX_SIZE = 500_000;
const MIN_SIZE = 5;

const PROJECTS_PER_TOWN = 6;
const SMALL_SCALE_SHARE = 0.1;

export function withDefaults(options: SampleOptions): Required<SampleOptions> {
  const {size = DEFAULT_SIZE, seed = 1, asOf = startOfThisMonth()} = options;
  if (!Number.isInteger(size) || size < MIN_SIZE || size > MAX_SIZE) {
    throw new OperatorError(
      `A sample's size is a whole number from ${MIN_SIZE} to ${MAX_SIZE.toLocaleString('en')}.`,
    );
  }
  if (!Number.isInteger(seed))
    throw new OperatorError("A sample's seed is a whole number.");
  return {size, seed, asOf};
}

/** Large samples have the live feeds' mix: 5,300 works in 6,500 projects. */
function countsOf(size: number) {
  const zones = Math.round(
    Math.min(size * 0.6, Math.max(1200, (size * 12) / 65)),
  );
  const seoul = Math.floor(zones / 2);
  return {seoul, gyeonggi: zones - seoul, works: size - zones};
}

/** The same options give the same sample. */
export function generateSample(options: SampleOptions = {}): Sample {
  const {size, seed, asOf} = withDefaults(options);
  const random = makeRandom(seed);
  const counts = countsOf(size);
  const areas = makeWorld(random, ({sido}) => {
    const projects =
      sido === SEOUL
        ? (counts.seoul + counts.works) / SEOUL_DISTRICTS.length
        : counts.gyeonggi / GYEONGGI_DISTRICTS.length;
    return Math.ceil(projects / PROJECTS_PER_TOWN);
  });
  const seoul = areas.filter(area => area.sido === SEOUL);

  const seoulZones = makeZones(random, {
    areas: seoul,
    count: counts.seoul,
    stages: SEOUL_STAGES,
    asOf,
  });
  const gyeonggiZones = makeZones(random, {
    areas: areas.filter(area => area.sido !== SEOUL),
    count: counts.gyeonggi,
    stages: GYEONGGI_STAGES,
    asOf,
  });
  const smallZones = gyeonggiZones.splice(
    Math.ceil(counts.gyeonggi * (1 - SMALL_SCALE_SHARE)),
  );
  const tables: Tables = {
    TbSeoulRedevStatus: seoulZones.map(seoulRow),
    GenrlimprvBizpropls: gyeonggiZones.map(gyeonggiRow),
    TBGRISSMSCLBSNSM: smallZones.map(smallScaleRow),
    pmisPjtList: [],
    ListOnePMISBizInfo: [],
    pmisPjtPhoto: [],
  };

  const worksIn = new Map<Town, number>();
  let serial = 0;
  const nextWork = (town: Town, fresh: boolean) => {
    const number = (worksIn.get(town) ?? 0) + 1;
    worksIn.set(town, number);
    return makeWork(random, {town, serial: serial++, number, asOf, fresh});
  };
  for (let index = 0; index < counts.works; index++) {
    const town = nth(nth(seoul, index).towns, Math.floor(index / seoul.length));
    appendWork(tables, nextWork(town, false));
  }

  return {
    areas,
    tables,
    addWork(district) {
      const area = seoul.find(({name}) => name === district);
      if (!area)
        throw new OperatorError(
          `"${district}" is not one of Seoul's 25 districts.`,
        );
      // The first town is central, so it lies in the real district too.
      const work = nextWork(area.towns[0]!, true);
      appendWork(tables, work);
      return work;
    },
  };
}

function appendWork(tables: Tables, {list, progress, photos}: Work): void {
  tables.pmisPjtList.push(list);
  tables.ListOnePMISBizInfo.push(progress);
  tables.pmisPjtPhoto.push(...photos);
}
