import {expect, test} from 'vitest';

import {makeZone} from '../../test/makeProject';
import {dataDayOf} from './dataDate';

test.each([
  ['2026-03-31T00:00:00+09:00', '2026-03-31'],
  ['1970-01-01T00:00:00+09:00', null],
])('data updated at %s is from %s', (updatedAt, day) => {
  expect(dataDayOf(makeZone({updatedAt}))).toBe(day);
});
