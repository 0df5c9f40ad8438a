import {GYEONGGI} from '../../domain/districts';
import type {Milestone} from '../../domain/project';
import {GYEONGGI_PORTAL} from '../providers/provider';
import {defineTable, type Feed} from './feed';
import {MAX_AREA_M2, readZone, renewalType} from './zones';

/** A listing date that follows the zone's approvals can't be its first listing. */
function withoutRelisting(milestones: Milestone[]): Milestone[] {
  return milestones.filter(
    ({stage, date}) =>
      stage !== 'basic_plan' || milestones.every(other => other.date >= date),
  );
}

/**
 * The API's names, then the download's. The dates of first designation, the
 * committee and the association are not read: they often sit in each other's
 * columns.
 */
const GENERAL = defineTable({
  title: "Gyeonggi's renewal table",
  service: 'GenrlimprvBizpropls',
  format: 'json',
  columns: {
    name: ['IMPRV_ZONE_NM', '정비구역명'],
    district: ['SIGUN_NM', '시군명'],
    address: ['LOCPLC_ADDR', '위치'],
    type: ['BIZ_TYPE_NM', '사업유형'],
    stage: ['BIZ_STEP_NM', '사업단계'],
    area: ['ZONE_AR', '구역면적'],
    existing: ['EXISTNG_HOUSNG_HSHLD_CNT', '(기존주택)세대수'],
    households: ['BIZ_IMPLMTN_HSHLD_CNT_TOTSUM', '사업시행세대수총계'],
    operator: ['BIZ_IMPLMNTR_NM', '사업시행자'],
    listed: ['IMPRV_PREARNGE_ZONE_NOTIFC_DE', '정비예정구역고시일자'],
    approved: ['BIZ_IMPLMTN_CONFMTN_DE', '사업시행인가일자'],
    disposal: ['MANAGE_DISPOSIT_CONFMTN_DE', '관리처분인가일자'],
    started: ['STRCONTR_DE', '착공일자'],
    sale: ['GENRL_LOTOUT_DE', '일반분양일자'],
    completed: ['COMPLTN_DE', '준공일자'],
    transferred: ['TRANSFR_NOTIFC_DE', '이전고시일자'],
  },
  required: ['name', 'district', 'address', 'stage', 'type', 'households'],
  filled: ['name', 'address', 'stage'],
  read(cells) {
    const zone = readZone(cells, GYEONGGI, [
      ['listed', 'basic_plan'],
      ['approved', 'project_approval'],
      ['disposal', 'management_disposal'],
      ['started', 'construction_start'],
      ['sale', 'construction_start', '일반분양'],
      ['completed', 'completion'],
      ['transferred', 'completion', '이전고시'],
    ]);
    return (
      zone && {
        ...zone,
        ...renewalType(cells.text('type')),
        milestones: withoutRelisting(zone.milestones),
        areaM2: cells.number('area', MAX_AREA_M2),
        households: cells.count('households'),
        existingHouseholds: cells.count('existing'),
        operator: cells.text('operator') || null,
      }
    );
  },
});

const SMALL_SCALE = defineTable({
  title: "Gyeonggi's small-scale table",
  service: 'TBGRISSMSCLBSNSM',
  format: 'json',
  columns: {
    name: ['BIZ_NM'],
    district: ['SIGNGU_NM'],
    address: ['DETAIL_ADDR'],
    stage: ['PROPLSN_STEP'],
    area: ['BIZ_IMPLMTN_AR'],
    parcel: ['LAND_IDNTFY_NO'],
    association: ['ASSOCTN_FOUND_CONFMTN_LPERD'],
    approved: ['BIZ_IMPLMTN_PLAN_CONFMTN_LPERD'],
    started: ['STRCONTR_LPERD'],
    completed: ['COMPLTN_LPERD'],
  },
  required: ['name', 'district', 'address', 'stage'],
  loose: true,
  read(cells) {
    const zone = readZone(cells, GYEONGGI, [
      ['association', 'association_approval'],
      ['approved', 'project_approval'],
      ['started', 'construction_start'],
      ['completed', 'completion'],
    ]);
    return (
      zone && {
        ...zone,
        ...renewalType('소규모주택정비'),
        areaM2: cells.number('area', MAX_AREA_M2),
        parcel: /^41\d{8}[12]\d{8}$/.exec(cells.raw('parcel'))?.[0] ?? '',
      }
    );
  },
});

export const gyeonggiRenewal: Feed = {
  dataset: 'gyeonggi_renewal',
  sido: GYEONGGI,
  provider: GYEONGGI_PORTAL,
  tables: [GENERAL, SMALL_SCALE],
  async load(tables) {
    const general = await tables.main(GENERAL);
    return {drafts: [...general, ...(await tables.more(SMALL_SCALE))]};
  },
};
