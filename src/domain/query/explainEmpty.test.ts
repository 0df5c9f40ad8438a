import fc from 'fast-check';
import {expect, test} from 'vitest';

import * as any from '../../../test/arbitraries';
import {makeWork, makeZone} from '../../../test/makeProject';
import {type Criteria, DEFAULT_FILTER} from '../filter';
import {createCatalogue} from './catalogue';
import {explainEmpty, uncoveredDistricts} from './explainEmpty';
import {select} from './select';

const suwon = '경기도 수원시 팔달구 매교동 1';
const catalogue = createCatalogue([
  makeZone({name: '가람'}),
  makeZone({
    name: '나래',
    dataset: 'gyeonggi_renewal',
    sido: '경기도',
    district: '수원시',
    address: suwon,
    searchAddress: suwon,
  }),
  makeWork({name: '다솜', status: 'completed'}),
  makeWork({
    name: '라온',
    district: '김포시',
    address: '',
    searchAddress: null,
  }),
]);

const explain = (change: Partial<Criteria>) =>
  explainEmpty(catalogue, {...DEFAULT_FILTER, ...change});

test.each<[Partial<Criteria>, string, number]>([
  [{datasets: []}, 'no_datasets', 3],
  [{query: '다솜'}, 'finished', 1],
  [{query: '다솜', datasets: ['seoul_renewal']}, 'finished', 1],
  [{query: '다솜', districts: ['중구']}, 'finished', 1],
  [{districts: ['중구']}, 'filters', 3],
  [{query: '나래', types: ['도로']}, 'filters', 1],
  [{query: '나래', datasets: ['seoul_renewal']}, 'other_datasets', 1],
  [{query: '없는 이름'}, 'search', 3],
  [{query: '아현동 12'}, 'search', 3],
])('%j is empty because of %s', (change, cause, count) => {
  expect(explain(change)).toMatchObject({cause, count});
});

test.each([
  ['공덕동 105', '공덕동'],
  ['공덕동105-3', '공덕동'],
  ['공덕동 산 12 일원', '공덕동'],
  ['서울특별시 마포구 공덕동 105-3번지 일대', '마포구 공덕동'],
  ['서울 마포구 마포대로 92', '마포구'],
  ['서울 마포구 마포대로 92 (공덕동, 가람아파트) 101동', '마포구 공덕동'],
  ['경기 수원시 팔달구 매교동 209-14'.normalize('NFD'), '수원시 팔달구 매교동'],
])('the address %s leads to %s', (query, place) => {
  expect(explain({query})).toEqual({
    cause: 'address',
    remedy: {query: place},
    count: 1,
  });
});

test('with no projects at all, the data is the cause', () => {
  expect(explainEmpty(createCatalogue(), DEFAULT_FILTER).cause).toBe('no_data');
});

test('a remedy brings what it promises, and no match is called missing', () => {
  fc.assert(
    fc.property(any.datasets, any.filter, (datasets, filter) => {
      const catalogue = createCatalogue(...datasets);
      fc.pre(select(catalogue, filter).length === 0);
      const {cause, remedy, count} = explainEmpty(catalogue, filter);
      expect(select(catalogue, {...filter, ...remedy})).toHaveLength(count);
      if (!['search', 'address', 'no_data'].includes(cause)) return;
      for (const stages of [[], ['completed' as const]]) {
        const widest = {...DEFAULT_FILTER, stages, query: filter.query};
        expect(select(catalogue, widest)).toEqual([]);
      }
    }),
    {numRuns: 300},
  );
});

test.each<[Partial<Criteria>, string[]]>([
  [{query: '가평'}, ['가평군']],
  [{query: '재개발 가평군'.normalize('NFD')}, ['가평군']],
  [{query: 'Gapyeong-gun'}, ['가평군']],
  [{districts: ['여주시', '수원시', '중구']}, ['여주시']],
  // One of Seoul's works lies there, but no zone of the province's.
  [{query: '김포'}, ['김포시']],
  [{query: '수원'}, []],
  [{query: '남양주시청'}, []],
  [{districts: ['여주시'], datasets: ['seoul_renewal']}, []],
  [{districts: ['김포시'], datasets: ['seoul_construction']}, []],
])('%j asks for the uncovered %j', (change, names) => {
  const uncovered = uncoveredDistricts(catalogue, {
    ...DEFAULT_FILTER,
    ...change,
  });
  expect(uncovered.map(({name}) => name)).toEqual(names);
});

test('no city is called uncovered while the province has not loaded', () => {
  const criteria = {...DEFAULT_FILTER, query: '가평'};
  expect(uncoveredDistricts(createCatalogue([makeZone()]), criteria)).toEqual(
    [],
  );
});
