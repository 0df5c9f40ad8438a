import fc from 'fast-check';
import iconv from 'iconv-lite';
import {expect, test} from 'vitest';

import {eachRow, findRuns} from './runs';

const HEADINGS = 'sido,sigungu,dong,mountain,main_no,sub_no,lat,lng'.split(',');

const degrees = whole =>
  fc
    .tuple(fc.nat(9_999_999), fc.nat(7))
    .map(([part, digits]) => (whole + part / 1e7).toFixed(digits));

const row = fc.tuple(
  fc.constantFrom('경기도,수원시 팔달구,매산로1가', '서울특별시,중구,정동'),
  fc.nat(1),
  fc.nat(9999),
  fc.nat(9999),
  degrees(37),
  degrees(127),
);

test('runs give every row as Number reads it', () => {
  fc.assert(
    fc.property(
      fc.array(row, {minLength: 5}),
      fc.constantFrom('\n', '\r\n'),
      fc.constantFrom('utf8', 'cp949'),
      (rows, lineEnd, encoding) => {
        const text = [HEADINGS, ...rows].join(lineEnd) + lineEnd;
        const bytes = iconv.encode(text, encoding, {
          addBOM: rows.length % 2 === 0,
        });
        const found = [];
        for (const run of findRuns(bytes, HEADINGS)) {
          eachRow(bytes, run, (main, sub, mountain, {lat, lng}) =>
            found.push([run.place, +mountain, main, sub, lat, lng]),
          );
        }
        expect(found).toEqual(
          rows.map(([place, ...rest]) => [place, ...rest.map(Number)]),
        );
      },
    ),
  );
});

test.for([
  '"경기도",수원시,매산로1가,0,1,0,37.1,127.1\n',
  '경기도,수원시,매산로1가,0,1,,37.1,127.1\n',
  '경기도,수원시,매산로1가,0,1,0,37.1,127.1',
])('%j is left to the general reader', line => {
  expect(
    findRuns(Buffer.from(`${HEADINGS}\n${line}`), HEADINGS),
  ).toBeUndefined();
});
