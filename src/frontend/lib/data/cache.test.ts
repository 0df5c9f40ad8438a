import '../../../../test/seed';

import fc from 'fast-check';

import {makeWork, makeZone} from '../../../../test/makeProject';
import {STAGES} from '../../../domain/stage';
import {createCache} from './cache';

const KEY = 'seoul_renewal';

/** Like MMKV, it keeps UTF-8. */
function cacheOf(projects) {
  const files = new Map();
  const store = {
    getString: key => files.get(key)?.toString(),
    set: (key, text) => files.set(key, Buffer.from(text)),
  };
  const cache = createCache(store);
  const loaded = {
    version: 'a',
    sample: false,
    fetchedAt: 1,
    count: projects.length,
    projects,
  };
  cache.write(KEY, loaded);
  return {cache, store, loaded};
}

// Few and alike, so that columns have repeats and shared openings.
const text = fc.oneof(
  fc.string({
    unit: fc.constantFrom('가', '😀', '😁', '"', '\n'),
    minLength: 1,
    maxLength: 3,
  }),
  fc.string({unit: 'binary', minLength: 1}),
);
const date = fc.constantFrom('2020-01-02', '2020-11-02', '1999-01-02');
const project = fc
  .record({
    id: text,
    name: text,
    address: fc.oneof(fc.constantFrom('', '가'), text),
    searchAddress: fc.option(fc.oneof(fc.constant('가'), text)),
    households: fc.option(fc.integer({min: 1, max: 3})),
    lat: fc.option(fc.double({min: 1, max: 90, noNaN: true})),
    endDate: fc.option(date),
    photoUrls: fc.subarray(['http://a/1', 'http://a/2']),
    milestones: fc.array(
      fc.record({
        stage: fc.constantFrom(...STAGES),
        text: fc.option(text),
        date,
      }),
      {maxLength: 3},
    ),
  })
  .map(makeZone);

test('any projects come back as they were written', () => {
  fc.assert(
    fc.property(fc.array(project), projects => {
      const {cache, loaded} = cacheOf(projects);
      expect(cache.read(KEY)).toEqual(loaded);
    }),
    {numRuns: 500},
  );
});

test('no field comes back as another', () => {
  const {cache, loaded} = cacheOf([
    makeWork({
      typeText: '도로공사',
      households: 2,
      existingHouseholds: 3,
      areaM2: 4.5,
      progressPct: 6,
      address: '공덕동10',
      operator: '시행자',
      contractor: '시공사',
    }),
  ]);
  expect(cache.read(KEY)).toEqual(loaded);
});

const milestones = [{stage: 'basic_plan', text: null, date: '2020-01-02'}];
const PROJECTS = [
  makeZone({name: '가', milestones}),
  makeZone({name: '나', households: 7, photoUrls: ['http://a/1']}),
  makeZone({name: '다', milestones, stage: 'completion'}),
];

test.each([
  ['a column is gone', ({rows}) => delete rows.lat],
  ['a value is gone', ({rows}) => rows.name.values.shift()],
  ['a shared value is gone', ({rows}) => rows.stage.values.pop()],
  ['a row has no number', ({rows}) => rows.households.numbers.pop()],
  ['the numbers are gone', ({rows}) => (rows.stage.numbers = null)],
  ['a number leads nowhere', ({rows}) => (rows.stage.numbers[1] = 9)],
  ['a milestone is gone', ({milestones}) => milestones.date.length--],
  ['a milestone has no owner', ({rows}) => (rows.milestones.numbers[0] = 1)],
  ['a photo has no owner', ({photoUrls}) => photoUrls.length++],
  ['a field is of another kind', ({rows}) => (rows.lat.values = ['1'])],
  ['it holds plain projects', (_, value) => (value.projects = PROJECTS)],
  ['its count is wrong', (_, value) => value.count++],
])('a copy is dropped if %s', (_, damage) => {
  const {cache, store, loaded} = cacheOf(PROJECTS);
  expect(cache.read(KEY)).toEqual(loaded);
  const stored = JSON.parse(store.getString(KEY));
  damage(stored.value.projects, stored.value);
  store.set(KEY, JSON.stringify(stored));
  expect(cache.read(KEY)).toBeUndefined();
});

test('what projects share is stored once', () => {
  const works = Array.from({length: 500}, (_, n) =>
    makeWork({name: `공사${n}`, sourceUrl: `https://example.org/works/${n}`}),
  );
  const stored = cacheOf(works).store.getString(KEY);
  expect(stored.length).toBeLessThan(JSON.stringify(works).length / 10);
});
