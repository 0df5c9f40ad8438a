import fc from 'fast-check';
import * as v from 'valibot';
import {expect, test} from 'vitest';

import {arrayOfObjects} from './arrayOfObjects';

const entries = {
  size: v.nullable(v.pipe(v.number(), v.minValue(1))),
  word: v.pipe(v.string(), v.toUpperCase()),
  list: v.array(v.number()),
};

const mostly = (good, bad) =>
  fc.oneof(
    {weight: 25, arbitrary: fc.constantFrom(...good)},
    {weight: 1, arbitrary: fc.constantFrom(...bad)},
  );
const ABSENT = Symbol();
const row = fc
  .record({
    size: mostly([null, 1, 2], [0, '1', ABSENT]),
    word: mostly(['a', 'A', ''], [null, [], ABSENT]),
    list: mostly([[], [], [1], [1, 2]], ['', ['1'], {length: 0}, ABSENT]),
    extra: fc.constantFrom(ABSENT, 1),
  })
  .map(cells =>
    Object.fromEntries(
      Object.entries(cells).filter(([, cell]) => cell !== ABSENT),
    ),
  );
const rows = fc.array(
  fc.oneof(
    {weight: 40, arbitrary: row},
    {weight: 1, arbitrary: fc.constantFrom(null, 1, [])},
  ),
);

test('it accepts, refuses and gives what the plain schema does', () => {
  const seen = {true: 0, false: 0};
  fc.assert(
    fc.property(rows, input => {
      const before = JSON.stringify(input);
      const plain = v.safeParse(v.array(v.object(entries)), input);
      const {success, output} = v.safeParse(arrayOfObjects(entries), input);
      expect(success).toBe(plain.success);
      if (success) expect(output).toStrictEqual(plain.output);
      expect(JSON.stringify(input)).toBe(before);
      seen[success]++;
    }),
    {numRuns: 500},
  );
  expect(Math.min(seen.true, seen.false)).toBeGreaterThan(100);
});

test('a refusal names the field', () => {
  expect(() => v.parse(arrayOfObjects(entries), [{size: 1, list: []}])).toThrow(
    /^word: /,
  );
});
