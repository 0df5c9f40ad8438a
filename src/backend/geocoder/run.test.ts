import iconv from 'iconv-lite';
import {spawnSync} from 'node:child_process';
import {expect, test} from 'vitest';

import {lotAt, makeReference} from '../../../test/geocoding';
import {CLI} from '../../../test/serverProcess';

const geocode = (dir, input) =>
  spawnSync(process.execPath, [...CLI, 'geocode', '--data', dir], {input});

test.for(['utf8', 'cp949'])('each line in %s gets one line out', encoding => {
  const lines = [
    '수원시 가람동 14',
    '',
    '가'.repeat(100_000),
    '"\\',
    '중구 가람동 18',
  ];
  const {status, stdout} = geocode(
    makeReference(),
    iconv.encode(lines.join('\r\n'), encoding),
  );
  const unplaced = {lat: null, lng: null, precision: null};
  expect(status).toBe(0);
  expect(
    String(stdout)
      .trimEnd()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual([
    {address: lines[0], ...lotAt(127, 14), precision: 'exact'},
    ...lines.slice(1, 4).map(address => ({address, ...unplaced})),
    {address: lines[4], ...lotAt(126.9, 18), precision: 'exact'},
  ]);
});

test('without reference data it fails with a plain message', () => {
  const {status, stdout, stderr} = geocode(makeReference({}), '가람동 14\n');
  expect([status, String(stdout)]).toEqual([1, '']);
  expect(String(stderr)).toMatch(/no reference data/);
});
