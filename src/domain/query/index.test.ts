import fc from 'fast-check';
import {expect, test} from 'vitest';

import {createQuery} from '.';
import * as any from '../../../test/arbitraries';
import {makeWork, makeZone} from '../../../test/makeProject';
import {
  plainlyMatches,
  plainlyPasses,
  plainlySorted,
} from '../../../test/plainQuery';
import {DEFAULT_FILTER, type FilterState} from '../filter';
import type {Project} from '../project';
import {PHASES} from '../stage';
import {createCatalogue} from './catalogue';
import {revealing} from './revealing';
import {select} from './select';

function list(projects: Project[], change: Partial<FilterState>, from = null) {
  const query = createQuery(createCatalogue(projects));
  const filter = {...DEFAULT_FILTER, ...change};
  return query
    .sorted(query.matches(filter), filter.sort, from)
    .map(({name}) => name)
    .join(' ');
}

test('by stage: zones in order, ties by name, then works, then the unknown', () => {
  const projects = [
    makeZone({name: '가', stage: 'unknown'}),
    makeWork({name: '나', status: null}),
    makeWork({name: '다', status: 'completed'}),
    makeWork({name: '라', status: 'in_progress'}),
    makeWork({name: '마', status: 'planned'}),
    makeZone({name: '바', stage: 'liquidation'}),
    makeZone({name: '사10', stage: 'basic_plan'}),
    makeZone({name: '사3', stage: 'basic_plan'}),
  ];
  expect(list(projects, {stages: [...PHASES]})).toBe(
    '사3 사10 바 마 라 다 나 가',
  );
});

test('by households: the planned count, largest first, and none last', () => {
  const projects = [
    makeZone({name: '가', households: null, existingHouseholds: 9000}),
    makeZone({name: '나', households: 1}),
    makeZone({name: '다', households: 8792}),
  ];
  expect(list(projects, {sort: 'households'})).toBe('다 나 가');
});

test('by name: Korean order, with numbers by their value', () => {
  const names = ['하왕', '장위10', '115-10', '장위3', '가락', '115-9'];
  expect(
    list(
      names.map(name => makeZone({name})),
      {sort: 'name'},
    ),
  ).toBe('115-9 115-10 가락 장위3 장위10 하왕');
});

test('near me: nearest first and unplaced last, from anywhere on Earth', () => {
  const projects = [
    makeZone({name: '가', lat: null, lng: null}),
    makeZone({name: '나', lat: 37.51, lng: 127}),
    // More degrees away, but fewer metres.
    makeZone({name: '다', lat: 37.5, lng: 127.011}),
  ];
  const near = from => list(projects, {sort: 'distance'}, from);
  expect(near({lat: 37.5, lng: 127})).toBe('다 나 가');
  expect(near({lat: -37.5, lng: -52.989})).toBe('나 다 가');
  expect(near(null)).toBe('가 나 다');
});

const MIXED = [
  makeZone({name: '가'}),
  makeZone({name: '나', type: 'reconstruction', stage: 'completion'}),
  makeZone({name: '다', dataset: 'gyeonggi_renewal', district: '수원시'}),
  makeWork({name: '라'}),
  makeWork({name: '마', status: 'completed'}),
  makeWork({name: '바', status: null, orderingAuthority: null}),
];

test.each<[string, Partial<FilterState>, string]>([
  ['only finished works are hidden', {}, '가 나 다 라 바'],
  ['until they are picked', {stages: ['completed']}, '마'],
  ['OR within a facet', {types: ['reconstruction', '도로']}, '나 라 바'],
  ['AND across', {types: ['redevelopment'], districts: ['마포구']}, '가'],
  ['a missing field is no match', {authorities: ['마포구청']}, '라'],
  ['no dataset, no rows', {datasets: []}, ''],
  [
    'choices of a switched-off dataset rest',
    {
      datasets: ['seoul_renewal'],
      types: ['도로'],
      stages: ['planned'],
      districts: ['수원시'],
      authorities: ['마포구청'],
    },
    '가 나',
  ],
])('%s', (_, change, names) => {
  expect(list(MIXED, {...change, sort: 'name'})).toBe(names);
});

test("a Gyeonggi city filters Seoul's works only if some lie in it", () => {
  const projects = [...MIXED, makeWork({name: '사', district: '남양주시'})];
  const works = {
    datasets: ['seoul_construction' as const],
    sort: 'name' as const,
  };
  expect(list(projects, {...works, districts: ['남양주시']})).toBe('사');
  expect(list(projects, {...works, districts: ['수원시']})).toBe('라 바 사');
});

test('Map and List get the very same arrays while nothing changes', () => {
  const query = createQuery(createCatalogue(MIXED));
  const matches = query.matches(DEFAULT_FILTER);
  const sorted = query.sorted(matches, 'stage', null);
  expect(query.matches({...DEFAULT_FILTER})).toBe(matches);
  expect(query.sorted(matches, 'stage', {lat: 37, lng: 127})).toBe(sorted);
});

test('the query agrees with the plain one through any run of changes', () => {
  const change = fc.oneof(
    ...Object.entries({...any.FILTER_FIELDS, origin: fc.option(any.point)}).map(
      ([field, values]) => fc.record({[field]: values}),
    ),
    fc.record({query: any.query}),
    fc.constant(DEFAULT_FILTER),
  );
  let searchesThatFound = 0;
  fc.assert(
    fc.property(any.datasets, fc.array(change), (datasets, changes) => {
      const query = createQuery(createCatalogue(...datasets));
      let state = {...DEFAULT_FILTER, origin: null};
      for (const next of changes) {
        state = {...state, ...next};
        const {sort, origin} = state;
        const wanted = datasets
          .flat()
          .filter(project => plainlyPasses(project, state, datasets.flat()))
          .filter(project => plainlyMatches(project, state.query));
        expect(query.sorted(query.matches(state), sort, origin)).toEqual(
          plainlySorted(wanted, state, origin),
        );
        if (state.query && wanted.length > 0) searchesThatFound++;
      }
    }),
    {numRuns: 300},
  );
  expect(searchesThatFound).toBeGreaterThan(50);
});

test('search agrees with the plain one', () => {
  fc.assert(
    fc.property(any.datasets, fc.array(any.query), (datasets, queries) => {
      const catalogue = createCatalogue(...datasets);
      for (const query of queries) {
        const criteria = {...DEFAULT_FILTER, stages: [...PHASES], query};
        expect(
          select(catalogue, criteria).map(at => catalogue.projects[at]),
        ).toEqual(catalogue.projects.filter(one => plainlyMatches(one, query)));
      }
    }),
    {numRuns: 200},
  );
});

test('any project can be revealed, and one that shows changes no filter', () => {
  fc.assert(
    fc.property(any.datasets, any.filter, (datasets, filter) => {
      const catalogue = createCatalogue(...datasets);
      const shown = select(catalogue, filter);
      catalogue.projects.slice(0, 10).forEach((project, at) => {
        const change = revealing(catalogue, project, filter);
        expect(select(catalogue, {...filter, ...change})).toContain(at);
        expect(Object.keys(change).length === 0).toBe(shown.includes(at));
        expect(catalogue.byId().get(project.id)).toBe(project);
      });
    }),
  );
});
