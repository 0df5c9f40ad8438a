import fc from 'fast-check';
import {expect, test} from 'vitest';

import {dateReader, monthSpan} from './dates';

const readAll = cells => cells.map(dateReader(() => cells));

test.each([
  '2024-05-13',
  '20240513',
  '20240513.0',
  '20,240,513',
  '20240513093000',
  '2024. 5. 13.',
  '2024/5/13 오후 3:00',
  '2024년 5월 13일 월요일',
  '2024-05-13T00:00:00Z',
  '45425',
  '5/13/2024',
  '13.05.2024',
  'May 13, 2024',
  '２０２４-０５-１３',
])('reads %s', text => {
  expect(readAll([text])).toEqual(['2024-05-13']);
});

test.each(['2024-02-30', '20241301', '2024', '12', '01/02/2024', '24-05-13'])(
  'does not guess at %s',
  text => expect(readAll([text])).toEqual([null]),
);

test('a file in any one order reads back, given a date that shows the order', () => {
  const day = fc
    .date({
      min: new Date('1970-01-01'),
      max: new Date('2050-01-01'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString().slice(0, 10));
  fc.assert(
    fc.property(
      fc.array(day),
      fc.constantFrom(
        '$4/$3/$1$2',
        '$3/$4/$1$2',
        '$2.$3.$4',
        '$3/$4/$2',
        '$4-$3-$2',
      ),
      (days, style) => {
        const all = ['1998-12-25', ...days];
        const written = all.map(iso =>
          iso.replace(/(..)(..)-(..)-(..)/, style),
        );
        expect(readAll(written)).toEqual(all);
      },
    ),
  );
});

test('a month spans its first to its last day', () => {
  expect(monthSpan('202402')).toEqual(['2024-02-01', '2024-02-29']);
  expect(monthSpan('2023.4.')).toEqual(['2023-04-01', '2023-04-30']);
  expect(monthSpan('202413')).toBeNull();
});
