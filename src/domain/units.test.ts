import {expect, test} from 'vitest';

import {formatDistance, toPyeong} from './units';

test.each([
  [0, '0 m'],
  [850.2, '850 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [1240, '1.2 km'],
  [99_960, '100.0 km'],
])('%d metres read %s', (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});

test('a pyeong is 3.3058 square metres', () => {
  expect([84, 400, 100_000].map(toPyeong)).toEqual([25, 121, 30_250]);
});
