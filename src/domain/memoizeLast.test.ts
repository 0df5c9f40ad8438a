import {expect, test, vi} from 'vitest';

import {memoizeLast} from './memoizeLast';

test('it computes again only when an argument, or their number, changes', () => {
  const compute = vi.fn((...args: number[]) => args.join());
  const memoized = memoizeLast(compute);
  const calls = [[], [], [1], [1], [1, 2], [1, 3], [1]];
  expect(calls.map(args => memoized(...args))).toEqual(calls.map(String));
  expect(compute).toHaveBeenCalledTimes(5);
});
