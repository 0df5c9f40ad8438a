import {expect, test, vi} from 'vitest';

import {makeZone} from '../../../test/makeProject';
import {compareNames} from '../compareNames';
import {mergeByName} from './mergeByName';

vi.mock('../compareNames', async original => ({
  compareNames: vi.fn(
    (await original<typeof import('../compareNames')>()).compareNames,
  ),
}));

test('ordered datasets take under three comparisons a project, and no sort', () => {
  const all = Array.from({length: 3000}, (_, n) => makeZone({name: `가${n}`}));
  const datasets = [0, 1, 2].map(own => all.filter((_, n) => n % 3 === own));
  const sort = vi.spyOn(Array.prototype, 'sort');
  const merged = mergeByName(datasets);
  const sorts = sort.mock.calls.length;
  sort.mockRestore();
  expect(merged).toEqual(all);
  expect(sorts).toBe(0);
  expect(vi.mocked(compareNames).mock.calls.length).toBeLessThan(9000);
});

test('a dataset in another order is sorted, and left as it was', () => {
  const dataset = ['다', '가'].map(name => makeZone({name}));
  const merged = mergeByName([dataset, [], [makeZone({name: '나'})]]);
  expect(merged.map(({name}) => name)).toEqual(['가', '나', '다']);
  expect(dataset[0].name).toBe('다');
});
