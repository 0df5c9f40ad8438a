import fc from 'fast-check';
import {expect, test} from 'vitest';

import {numberReader} from './numbers';

const readAll = cells => cells.map(numberReader(() => cells));

test.each([
  [
    ['1,260', '77755.000', '1651.00'],
    [1260, 77755, 1651],
  ],
  [['1,260'], [1260]],
  [
    ['163,000', '77755,000'],
    [163, 77755],
  ],
  [
    ['1.080', '2.343', '1.095', '2.000'],
    [1080, 2343, 1095, 2000],
  ],
  [['512.345'], [512.345]],
  [
    ['1,260세대', '45%', '１２㎡', '7.7755E+04'],
    [1260, 45, 12, 77755],
  ],
  [
    ['약 300', '1-2', '0x10', 'Infinity'],
    [null, null, null, null],
  ],
])('reads %j', (cells, numbers) => {
  expect(readAll(cells)).toEqual(numbers);
});

test("numbers in any one locale's style read back", () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(1e9).map(cents => cents / 100)),
      fc.constantFrom('ko', 'de', 'fr', 'de-CH'),
      (numbers, locale) => {
        const all = [0.5, ...numbers];
        expect(readAll(all.map(n => n.toLocaleString(locale)))).toEqual(all);
      },
    ),
  );
});
