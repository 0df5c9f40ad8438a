import type {Row} from './answers';
import {compact} from './dates';
import {pnuOf} from './world';
import type {Zone, ZonePlan} from './zones';

export const SEOUL_STAGES: ZonePlan['stages'] = [
  ['구역지정', 'designated'],
  ['추진위', 'committee'],
  ['조합설립', 'association'],
  ['건축심의', 'reviewed'],
  ['사업시행', 'approved'],
  ['관리처분', 'disposal'],
  ['이주', 'moving'],
  ['착공', 'started'],
];

export const GYEONGGI_STAGES: ZonePlan['stages'] = [
  ['예정구역', 'planned'],
  ['정비구역', 'designated'],
  ['추진위원회', 'committee'],
  ['조합설립', 'association'],
  ['사업시행', 'approved'],
  ['관리처분', 'disposal'],
  ['착공', 'started'],
  ['준공', 'finished'],
  ['청산', 'wound_up'],
  ['구역해제', 'designated'],
];

export function seoulRow(zone: Zone, index: number): Row {
  const {dates, planned} = zone;
  const rented = Math.round((planned ?? 0) * 0.15);
  return {
    CODE: String(1001 + index),
    SEQ_NO: String(index + 1),
    DISTRICT: zone.town.district.name,
    ZONE_NM: zone.name,
    JIBUN_ADDR: zone.address.replace('번지 일원', ''),
    ROAD_ADDR: '',
    BIZ_METHOD_PUBLIC_PRIVATE: index % 9 === 0 ? '공공' : '민간',
    BIZ_METHOD_GENERAL_PROMOTED: '일반',
    BIZ_TYPE: zone.rebuild
      ? '공동주택 재건축'
      : `${index % 4 === 0 ? '도시' : '주택'}정비형 재개발`,
    BIZ_STAGE: zone.stageWord,
    EXISTING_HOUSEHOLDS: String(
      planned === null && index % 2 ? 0 : zone.existing,
    ),
    ZONE_DESIGNATION_INIT_YMD: dates.designated ?? '',
    ZONE_DESIGNATION_LAST_YMD: dates.designated ?? '',
    PROMOTION_COMMITTEE_YMD: dates.committee ?? '',
    ASSOCIATION_ESTABLISHMENT_YMD: dates.association ?? '',
    ARCHITECTURAL_REVIEW_YMD: dates.reviewed ?? '',
    BIZ_IMPLEMENTATION_INIT_YMD: dates.approved ?? '',
    BIZ_IMPLEMENTATION_LAST_YMD: dates.approved ?? '',
    MGMT_DISPOSITION_INIT_YMD: dates.disposal ?? '',
    MGMT_DISPOSITION_LAST_YMD: dates.disposal ?? '',
    MIGRATION_START_YMD: dates.moving ?? '',
    MIGRATION_END_YMD: dates.moving && !dates.started ? '이주중' : '',
    CONSTRUCTION_START_YMD: dates.started ?? '',
    TOT_BUILT_HOUSEHOLDS: String(planned ?? 0),
    SALE_BUILT_HOUSEHOLDS: String((planned ?? 0) - rented),
    RENT_BUILT_HOUSEHOLDS: String(rented),
  };
}

export function gyeonggiRow(zone: Zone, index: number): Row {
  const {dates, town} = zone;
  const improvement = !zone.rebuild && index % 6 === 0;
  return {
    SIGUN_NM: town.district.name,
    SIGUN_CD: town.code.slice(0, 5),
    BIZ_TYPE_NM: zone.rebuild
      ? '재건축'
      : improvement
        ? '주거환경개선'
        : '재개발',
    IMPRV_ZONE_NM: zone.name,
    LOCPLC_ADDR: gyeonggiAddress(zone),
    ZONE_AR: zone.areaM2,
    EXISTNG_HOUSNG_HSHLD_CNT: zone.existing,
    BIZ_IMPLMTN_HSHLD_CNT_TOTSUM: zone.planned,
    BIZ_IMPLMNTR_NM: improvement ? 'LH' : dates.association ? '조합' : null,
    BIZ_STEP_NM: zone.stageWord,
    BIZ_PREARNGE_BEGIN_PERD: null,
    BIZ_PREARNGE_PERD: null,
    IMPRV_PREARNGE_ZONE_NOTIFC_DE: day(dates.planned),
    IMPRV_ZONE_APPONT_FIRST_DE: day(dates.designated),
    PROPLSN_COMMISN_APRV_DE: day(dates.committee),
    ASSOCTN_FOUND_CONFMTN_DE: day(dates.association),
    BIZ_IMPLMTN_CONFMTN_DE: day(dates.approved),
    MANAGE_DISPOSIT_CONFMTN_DE: day(dates.disposal),
    STRCONTR_DE: day(dates.started),
    COMPLTN_DE: day(dates.finished),
    TRANSFR_NOTIFC_DE: day(dates.transferred),
    CHRGPSN_TELNO: '031-000-0000',
  };
}

export function smallScaleRow(zone: Zone): Row {
  const {dates, town} = zone;
  return {
    SIGNGU_NM: town.district.name,
    BIZ_NM: `${town.place}${zone.number}차 가로주택정비사업`,
    DETAIL_ADDR: gyeonggiAddress(zone),
    PROPLSN_STEP: zone.stageWord,
    BIZ_IMPLMTN_AR: Math.round(zone.areaM2 / 12),
    LAND_IDNTFY_NO: zone.address.includes(`-${zone.lot.sub}번지`)
      ? pnuOf(town, zone.lot)
      : null,
    ASSOCTN_FOUND_CONFMTN_LPERD: day(dates.association),
    BIZ_IMPLMTN_PLAN_CONFMTN_LPERD: day(dates.approved),
    STRCONTR_LPERD: day(dates.started),
    COMPLTN_LPERD: day(dates.finished),
  };
}

function gyeonggiAddress({town, address}: Zone): string {
  return `${town.district.sido} ${town.district.name} ${address}`.trim();
}

function day(date?: string): string | null {
  return date ? compact(date) : null;
}
