import type {Project} from '../src/domain/project';

/** A valid, made-up renewal zone. */
export function makeZone(fields: Partial<Project> = {}): Project {
  const {name = '가람1', dataset = 'seoul_renewal'} = fields;
  return {
    id: `${dataset}:${name}`,
    dataset,
    name,
    type: 'redevelopment',
    typeText: '재개발',
    stage: 'association_approval',
    stageText: '조합설립',
    status: null,
    households: 1200,
    existingHouseholds: null,
    areaM2: null,
    address: '서울특별시 마포구 공덕동 10',
    searchAddress: '서울특별시 마포구 공덕동 10',
    sido: '서울특별시',
    district: '마포구',
    lat: 37.5453,
    lng: 126.9512,
    precision: 'exact',
    operator: null,
    orderingAuthority: null,
    contractor: null,
    startDate: null,
    endDate: null,
    progressPct: null,
    milestones: [],
    photoUrls: [],
    sourceUrl: 'https://example.org/zones',
    updatedAt: '2026-03-31T00:00:00+09:00',
    ...fields,
  };
}

/** A valid, made-up public work. */
export function makeWork(fields: Partial<Project> = {}): Project {
  return makeZone({
    dataset: 'seoul_construction',
    name: '가람로 보도 정비공사',
    type: '도로',
    typeText: '도로',
    stage: null,
    stageText: '진행',
    status: 'in_progress',
    households: null,
    orderingAuthority: '마포구청',
    startDate: '2026-01-05',
    endDate: '2027-06-30',
    ...fields,
  });
}
