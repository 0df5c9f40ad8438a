import fc from 'fast-check';
import iconv from 'iconv-lite';
import {expect, test} from 'vitest';

import {decodeText} from './text';

const line = fc.oneof(
  fc.constantFrom(
    '천호동 12',
    '경기도 수원시 팔달구 인계동 산7',
    '구역면적(㎡)',
    '똠방리',
    '행신Ⅰ-1구역',
  ),
  fc.nat(600).map(count => '4139010100103010007\n'.repeat(count)),
);

test.for(['utf8', 'cp949', 'utf16le', 'utf16be'])(
  '%s is recognised, however late and sparse its Korean',
  encoding => {
    fc.assert(
      fc.property(fc.array(line, {minLength: 1}), lines => {
        const text = `0\n${lines.join('\n')}`;
        const addBOM = encoding.startsWith('utf16');
        expect(decodeText(iconv.encode(text, encoding, {addBOM}))).toBe(text);
      }),
    );
  },
);
