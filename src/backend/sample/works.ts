import {SAMPLE_PHOTO_ORIGIN} from '../../domain/photos';
import type {Row} from './answers';
import {addDays, compact} from './dates';
import {toPoint} from './plane';
import {nth, type Random} from './random';
import {CONTRACTORS, PHOTO_CAPTIONS, TRADES} from './words';
import {lotNumber, type Town} from './world';

/** One work's rows in the list, progress and photo services. */
export type Work = {list: Row; progress: Row; photos: Row[]};

type WorkPlan = {
  town: Town;
  /** Unique among works; it makes the code. */
  serial: number;
  /** Counts the works of a town from 1. */
  number: number;
  asOf: string;
  /** Just registered: under way, with a site of its own and no progress. */
  fresh?: boolean;
};

export const PHOTO_SCENES = 3;

const UNDER_WAY = '진행 ';
const STATUS_WORDS = [
  UNDER_WAY,
  '준공',
  UNDER_WAY,
  '예정',
  UNDER_WAY,
  UNDER_WAY,
  '준공',
  UNDER_WAY,
  '중지',
  UNDER_WAY,
  '준공',
  UNDER_WAY,
  UNDER_WAY,
];

export function photoName(scene: number, step: number): string {
  return `site-${scene + 1}-${step + 1}.jpg`;
}

export function makeWork(random: Random, plan: WorkPlan): Work {
  const {town, serial, number, asOf, fresh} = plan;
  const district = town.district.name;
  const code = `0990${String(serial).padStart(9, '0')}`;
  const status = fresh ? UNDER_WAY : nth(STATUS_WORDS, serial);
  const trade = random.pick(TRADES);
  const areaWide = !fresh && serial % 31 === 17;
  const unplaced = !fresh && serial % 67 === 40;
  // A town's first two works are contracts on one site, and share its point.
  const lot = nth(town.lots, Math.max(number, 2) * 13 + 5);
  const {lat, lng} = toPoint(lot.centre);

  const days = random.int(180, 1200);
  const share = fresh ? 0 : shareDone(random, status);
  const start = addDays(asOf, -Math.round(days * share));
  const percent = Math.max(0, Math.min(100, share * 100));
  const authority =
    trade.authority === '구청' ? `${district}청` : trade.authority;
  const contractor = status === '예정' ? '-' : random.pick(CONTRACTORS);
  const name = areaWide
    ? `${district} 관내 ${trade.category} 유지보수공사(연간단가)`
    : `${town.name} ${random.pick(trade.jobs)}${number > 1 ? `(${number}공구)` : ''}`;

  const scene = random.int(0, PHOTO_SCENES - 1);
  const pictured = status !== '준공' && random.chance(0.8);
  const steps = pictured
    ? Math.ceil((percent / 100) * PHOTO_CAPTIONS.length)
    : 0;
  return {
    list: {
      PJT_CD: code,
      PJT_NAME: name,
      FCT_F6_NM: trade.category,
      GU_NAME: serial % 3 === 2 && !unplaced ? '' : district,
      PJT_BGN1_DATE: compact(start),
      PJT_COMPL_PREARR_DATE: compact(addDays(start, days)),
      PJT_FIN_YN: status === '준공' ? '0' : '1',
      PJT_FIN_YN_NM: status,
      OFFICE_ADDR: unplaced
        ? ''
        : `서울특별시 ${district} ${town.name} ${lotNumber(lot)}`,
      LAT: unplaced ? '' : String(lat),
      LNG: unplaced ? '' : String(lng),
      ORG_1: authority,
      ORG_3: contractor,
      PJT_SCALE: `면적 ${random.int(3, 240) * 100}㎡`,
      USER_1: '담당자',
      TEL_1: '02-000-0000',
    },
    progress: {
      BIZ_CD: code,
      PROCS_PRFMNC: (status === '준공' ? 100 : percent * 0.96).toFixed(1),
      PROCS_PLAN: percent.toFixed(1),
      CRTR_YMD: compact(asOf),
      INST_NM: authority,
      CNST_ENT: contractor,
    },
    photos: PHOTO_CAPTIONS.slice(0, steps).map((caption, step) => ({
      PJT_CD: code,
      PIC_URL: `${SAMPLE_PHOTO_ORIGIN}/photos/${photoName(scene, step)}`,
      CONST_NAME: caption,
      PHTGRP_DATE: addDays(
        start,
        Math.floor((days * step) / PHOTO_CAPTIONS.length),
      ),
    })),
  };
}

/** How much of its period has passed; below 0 before it, above 1 after. */
function shareDone(random: Random, status: string): number {
  if (status === '예정') return random.between(-0.3, -0.05);
  if (status === '준공') return random.between(1.05, 2);
  return random.between(0.08, 0.95);
}
