import fc from 'fast-check';
import {expect, test} from 'vitest';

import {draft} from '../feeds/feed';
import {identifyWorks} from './identifyWorks';
import {identifyZones} from './identifyZones';
import {mergeZones} from './merge';
import {parseRegistry} from './registry';

function zone(name, lot, {since, ...fields} = {}) {
  const milestones = since
    ? [{stage: 'zone_designation', text: null, date: since}]
    : [];
  const address = lot ? `미아동 ${lot}` : '';
  return draft({
    name,
    address,
    district: '강북구',
    stage: 'zone_designation',
    milestones,
    ...fields,
  });
}

/** The keys of the last of several syncs, without their district. */
function keysAfter(...syncs) {
  let state = {registry: []};
  for (const zones of syncs) state = identifyZones(zones, state.registry);
  return state.keys.map(key => key.replace('강북구:', ''));
}

const A = zone('미아3', 439);
const DATED = {since: '2010-03-18'};

test.each([
  ['respaced', [[A], [zone('미아 ３', '439번지일대')]], ['미아3']],
  [
    'renamed twice',
    [[A], [zone('미아3(재촉)', 439)], [zone('새미아', 439)]],
    ['미아3'],
  ],
  ['given another address', [[A], [zone('미아3', 7)]], ['미아3']],
  ['away for one sync', [[A], [], [A]], ['미아3']],
  [
    'renamed after a sync with a false address',
    [[A], [zone('미아3')], [zone('새미아', 439)]],
    ['미아3'],
  ],
  [
    'given a code, then renamed and moved',
    [
      [A],
      [zone('미아3', 439, {code: '9', ...DATED})],
      [zone('새미아', 7, {code: '9', ...DATED})],
    ],
    ['미아3'],
  ],
  [
    'swapping names with another',
    [
      [zone('가', 1, DATED), zone('나', 2, {since: '2020-01-01'})],
      [zone('나', 1, DATED), zone('가', 2, {since: '2020-01-01'})],
    ],
    ['가', '나'],
  ],
])('a zone keeps its id when %s', (_, syncs, keys) => {
  expect(keysAfter(...syncs)).toEqual(keys);
});

test.each([
  [
    'one of two rivals',
    [[A], [zone('가', 439), zone('나', 439)]],
    ['가', '나'],
  ],
  [
    'the heir of two zones',
    [[A, zone('미아4', 439)], [zone('통합', 439)]],
    ['통합'],
  ],
  [
    'a zone in the same dong',
    [[zone('가', '일대')], [zone('나', '일대')]],
    ['나'],
  ],
  [
    'a new zone on a finished site',
    [[{...A, stage: 'construction_start'}], [zone('가', 439)]],
    ['가'],
  ],
  ['a later zone of the same name', [[A], [], [zone('미아3', 7)]], ['미아3~2']],
  [
    'a zone that takes its old name',
    [[A], [zone('가', 439)], [zone('가', 439), zone('미아3', 7)]],
    ['미아3', '미아3~2'],
  ],
  [
    'a zone that takes its code',
    [[{...A, code: '9'}], [zone('가', 7, {code: '9'})]],
    ['가'],
  ],
  [
    'a zone with another code',
    [[{...A, code: '9'}], [zone('가', 439, {code: '8'})]],
    ['가'],
  ],
])('an id does not pass to %s', (_, syncs, keys) => {
  expect(keysAfter(...syncs)).toEqual(keys);
});

test('ids are unique, repeatable and independent of row order', () => {
  const row = fc
    .tuple(
      fc.constantFrom('가', '나', '가 ', '다'),
      fc.nat(3),
      fc.constantFrom('', '1', '2'),
      fc.constantFrom('', DATED.since),
    )
    .map(([name, lot, code, since]) => ({
      ...zone(name, lot, {code, since}),
      corrected: false,
    }));
  const run = (syncs, order) => {
    let registry = [];
    for (const rows of syncs) {
      const zones = mergeZones(order(rows));
      const first = identifyZones(zones, registry);
      expect(new Set(first.keys).size).toBe(zones.length);
      expect(identifyZones(zones, first.registry).keys).toEqual(first.keys);
      expect(first.registry.length).toBeGreaterThanOrEqual(registry.length);
      registry = first.registry;
    }
    return registry;
  };
  fc.assert(
    fc.property(
      fc.array(fc.array(row, {maxLength: 6}), {maxLength: 4}),
      syncs => {
        expect(run(syncs, rows => rows.toReversed())).toEqual(
          run(syncs, rows => [...rows]),
        );
      },
    ),
    {numRuns: 500},
  );
});

test('a work keeps the zeros that a spreadsheet strips from its code', () => {
  const works = (...codes) => codes.map(code => draft({code}));
  const {paddedCodes} = identifyWorks(works('055', '71'), []);
  expect(identifyWorks(works('55', '71'), paddedCodes).keys).toEqual([
    '055',
    '71',
  ]);
  expect(identifyWorks(works('55', '055'), paddedCodes).keys).toEqual([
    '55',
    '055',
  ]);
});

test('the first stored format opens whole, and a later one is refused', () => {
  const known = {
    key: '강북구:미아3',
    code: '9',
    district: '강북구',
    name: '새미아',
    address: '미아동 439',
    stage: 'completion',
    since: '',
    seenAs: '0a1b2c3d4e',
    listed: false,
  };
  const stored = {
    format: 1,
    zones: {seoul_renewal: [known]},
    paddedCodes: {seoul_construction: ['055']},
  };
  expect(parseRegistry(stored)).toEqual(stored);
  expect(() => parseRegistry({...stored, format: 2})).toThrow('Upgrade');
});
