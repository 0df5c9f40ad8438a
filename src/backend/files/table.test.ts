import fc from 'fast-check';
import {zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {truncateSync} from 'node:fs';
import {expect, test} from 'vitest';
import writeWorkbook from 'write-excel-file/node';

import {csvOf, put} from '../../../test/syncing';
import {tempDir} from '../../../test/tempDir';
import {readTable} from './table';
import {MEGABYTE} from './text';

const SHAPE = {
  columns: {name: ['구역명', 'zone_nm'], homes: ['세대수']},
  required: ['name', 'homes'],
} as const;

async function read(content, shape = SHAPE) {
  const rows = await readTable(put(tempDir(), 'table', content), shape);
  return rows.map(({line, overflows, ...cells}) => cells);
}

const CLEAN = '구역명,세대수\n똠방각하1,120\n가람 2구역,30\n';

test.each([
  ['CP949', iconv.encode(CLEAN, 'cp949')],
  ['UTF-16', iconv.encode(CLEAN, 'utf16le', {addBOM: true})],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['decomposed Hangul', CLEAN.normalize('NFD')],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  [
    'tabs and old Mac line ends',
    CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r'),
  ],
  [
    'a title and empty rows',
    `현황, 2026\n\n${CLEAN.replaceAll('\n', '\n,\n')}`,
  ],
  ['a repeated header', CLEAN.replace('가람', '구역명,세대수\n가람')],
  ['other headings', CLEAN.replace('구역명,세대수', ' Zone NM ,세대수(호)')],
])('reads a table saved with %s', async (_, content) => {
  expect(await read(content)).toEqual([
    {name: '똠방각하1', homes: '120'},
    {name: '가람 2구역', homes: '30'},
  ]);
});

test('any cells survive a round trip', async () => {
  const cell = fc
    .string({unit: fc.constantFrom(...'가똠a1,;|"\t\n '), maxLength: 8})
    .map(text => `값${text}값`);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({name: cell, homes: cell}), {minLength: 1}),
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('utf8', 'cp949', 'utf16'),
      async (rows, delimiter, encoding) => {
        const table = rows.map(row => ({구역명: row.name, 세대수: row.homes}));
        expect(await read(csvOf(table, {delimiter, encoding}))).toEqual(rows);
      },
    ),
    {numRuns: 60},
  );
});

test('reads merged header rows from any sheet of a workbook', async () => {
  const day = date => ({value: new Date(date), format: 'yyyy-mm-dd'});
  const data = [
    ['구역명', '구역지정', null, '사업시행', null],
    [null, null, null, null, null],
    [null, '최초', '변경', '최초', '변경'],
    ['가람1', day('2001-02-03'), null, day('2011-12-13'), day('2020-01-01')],
  ];
  const book = await writeWorkbook([{data: [['안내']]}, {data}]).toBuffer();
  const columns = {
    name: ['구역명'],
    a: ['구역지정/최초'],
    b: ['사업시행/최초'],
  };
  expect(await read(book, {columns, required: ['name']})).toEqual([
    {name: '가람1', a: '2001-02-03', b: '2011-12-13'},
  ]);
});

test.each([
  ['구역명,호수\n가람1,3\n', 'no column named 세대수'],
  ['구역명,세대수,세대수\n가람1,3,4\n', 'two columns are named 세대수'],
  ['구역명,세대수\n"가람1,3\n가람2,4\n', 'a quote in row 2 is not closed'],
  ['구역명,세대수,비고\n가,1,\n나,2,\n다,3', 'cut off in the middle of row 4'],
])('names the file and the cause for %j', async (content, cause) => {
  await expect(read(content)).rejects.toThrow(new RegExp(`table: .*${cause}`));
});

test('refuses a file past the limit, packed or not', async () => {
  const path = put(tempDir(), 'big.csv', CLEAN);
  truncateSync(path, 300 * MEGABYTE);
  await expect(readTable(path, SHAPE)).rejects.toThrow('limit of 256 MB');
  const packed = zipSync(
    {'sheet.xml': new Uint8Array(101 * MEGABYTE)},
    {level: 1},
  );
  await expect(read(Buffer.from(packed))).rejects.toThrow(
    'unpacks to over 100 MB',
  );
});
