import {SEOUL} from '../../domain/districts';
import {SEOUL_PORTAL} from '../providers/provider';
import {defineTable, type Feed} from './feed';
import {readZone, renewalType} from './zones';

/** The API's names, then the workbook's. Amendment dates are not read. */
const ZONES = defineTable({
  title: "Seoul's renewal table",
  service: 'TbSeoulRedevStatus',
  format: 'json',
  columns: {
    code: ['CODE'],
    name: ['ZONE_NM', '구역명'],
    district: ['DISTRICT', '자치구'],
    address: ['JIBUN_ADDR', '위치', '지번주소'],
    roadAddress: ['ROAD_ADDR', '도로명주소'],
    type: ['BIZ_TYPE', '사업유형'],
    stage: ['BIZ_STAGE', '사업추진단계'],
    existing: ['EXISTING_HOUSEHOLDS', '기존 가구수'],
    households: ['TOT_BUILT_HOUSEHOLDS', '총합계'],
    designated: ['ZONE_DESIGNATION_INIT_YMD', '구역지정/최초'],
    committee: ['PROMOTION_COMMITTEE_YMD', '추진위원회'],
    association: ['ASSOCIATION_ESTABLISHMENT_YMD', '조합설립인가'],
    review: ['ARCHITECTURAL_REVIEW_YMD', '건축심의'],
    approved: ['BIZ_IMPLEMENTATION_INIT_YMD', '사업시행인가/최초'],
    disposal: ['MGMT_DISPOSITION_INIT_YMD', '관리처분계획인가/최초'],
    relocation: ['MIGRATION_START_YMD', '이주시작일'],
    started: ['CONSTRUCTION_START_YMD', '착공'],
  },
  required: ['name', 'district', 'address', 'stage', 'type', 'households'],
  filled: ['name', 'address', 'stage'],
  read(cells) {
    const zone = readZone(cells, SEOUL, [
      ['designated', 'zone_designation'],
      ['committee', 'promotion_committee'],
      ['association', 'association_approval'],
      ['review', 'association_approval', '건축심의'],
      ['approved', 'project_approval'],
      ['disposal', 'management_disposal'],
      ['relocation', 'relocation_demolition'],
      ['started', 'construction_start'],
    ]);
    return (
      zone && {
        ...zone,
        // Seoul respaces these words from one quarter to the next.
        ...renewalType(
          cells
            .text('type')
            .replace(/ ?(재개발|재건축)$/, ' $1')
            .trim(),
        ),
        code: cells.text('code'),
        address: zone.address || cells.text('roadAddress'),
        households: cells.count('households'),
        existingHouseholds: cells.count('existing'),
      }
    );
  },
});

export const seoulRenewal: Feed = {
  dataset: 'seoul_renewal',
  sido: SEOUL,
  provider: SEOUL_PORTAL,
  tables: [ZONES],
  load: async tables => ({drafts: await tables.main(ZONES)}),
};
