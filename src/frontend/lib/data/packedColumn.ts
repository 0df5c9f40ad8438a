import * as v from 'valibot';

import {distinct} from '../../../domain/distinct';

// A list of values with its repeats left out: reading JSON is most of a launch.

const list = <Item>() => v.custom<Item[]>(Array.isArray);

const PackedSchema = v.object({
  length: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** What every value opens with. It is left out of `values`. */
  prefix: v.string(),
  values: list<unknown>(),
  /** Each cell's place in `values`. Null if those are one for all, or one each. */
  numbers: v.nullable(list<number>()),
});

type Packed = v.InferOutput<typeof PackedSchema>;

function sharedPrefix(values: unknown[]): string {
  let prefix = typeof values[0] === 'string' ? values[0] : '';
  for (let at = 1; at < values.length && prefix !== ''; at++) {
    const value = values[at];
    if (typeof value !== 'string') return '';
    while (!value.startsWith(prefix)) prefix = prefix.slice(0, -1);
  }
  // Half of a surrogate pair need not survive as UTF-8.
  return prefix.replace(/[\ud800-\udbff]$/, '');
}

export function packColumn(cells: unknown[]): Packed {
  const {length} = cells;
  const {values, numbers} = distinct(cells);
  const prefix = sharedPrefix(values);
  return {
    length,
    prefix,
    values: prefix
      ? values.map(value => (value as string).slice(prefix.length))
      : values,
    numbers: values.length === 1 || values.length === length ? null : numbers,
  };
}

/** Null if a number leads to no value. */
function unpackColumn({
  length,
  prefix,
  values,
  numbers,
}: Packed): unknown[] | null {
  const whole = prefix ? values.map(rest => prefix + rest) : values;
  if (!numbers)
    return whole.length === 1 ? new Array(length).fill(whole[0]) : whole;

  const cells: unknown[] = numbers.slice();
  for (let at = cells.length; at-- > 0;) {
    if ((cells[at] = whole[numbers[at]!]) === undefined) return null;
  }
  return cells;
}

/** Reads what `packColumn` gave. */
export const PackedColumnSchema = v.pipe(
  PackedSchema,
  v.transform(unpackColumn),
  list<unknown>(),
);
