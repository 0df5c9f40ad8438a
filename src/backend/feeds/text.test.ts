import fc from 'fast-check';
import {expect, test} from 'vitest';

import {tidy} from './text';

test.each([
  ['가람건설 (02-123-4567)', '가람건설'],
  ['조합 ☎ 031) 1234-5678', '조합'],
  ['현장 01012345678', '현장'],
  [' 가로주택\r\n 정비사업\u200B', '가로주택 정비사업'],
  ['-', ''],
  ['NaN', ''],
])('tidies %j', (cell, text) => expect(tidy(cell)).toBe(text));

test.each([
  '2024-05-13~2025-06-30',
  '권선동 1035-1036',
  '행신Ⅰ-1',
  '2024-2025년 02공구',
])('leaves %s alone', text => expect(tidy(text)).toBe(text));

test('any text becomes one trimmed line', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), cell => {
      expect(tidy(cell)).not.toMatch(/^\s|\s$|[\p{Cc}\p{Cf}]/u);
    }),
  );
});
