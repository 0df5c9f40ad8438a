import fc from 'fast-check';
import {expect, test} from 'vitest';

import {DISTRICTS} from '../../../domain/districts';
import {cleanAddress} from './searchAddress';

test.for([
  ['양천구신정동912번지', '서울특별시 양천구 신정동 912'],
  ['종로구청운동3-55', '서울특별시 종로구 청운동 3-55'],
  ['서울 종로구 종로6가117', '서울특별시 종로구 종로6가 117'],
  ['서울 종로구 종로 33', '서울특별시 종로구 종로 33'],
  ['구로구 구로동 98 – 5', '서울특별시 구로구 구로동 98-5'],
  ['서초구 우면동12번지 4호', '서울특별시 서초구 우면동 12-4'],
  ['동대문구 서울시립대로 163', '서울특별시 동대문구 서울시립대로 163'],
  ['강북구 4.19로 8', '서울특별시 강북구 4.19로 8'],
  ['동작구 상도1동 5', '서울특별시 동작구 상도1동 5'],
  ['노원구 상계3,4동 5', '서울특별시 노원구 상계동 5'],
  ['광명시 철산2동 235', '경기도 광명시 철산동 235'],
  ['파주시 문산읍 당동리 산38-1, 산38-8', '경기도 파주시 문산읍 당동리 산38-1'],
  ['성남시수정구 남문로 69번길 11', '경기도 성남시 수정구 남문로69번길 11'],
  ['강원도 횡성군 우천면 두곡리 550번지', '강원도 횡성군 우천면 두곡리 550'],
  ['경기도 광명시 nan', null],
  ['서대문구 관내', null],
])('%s is searched for as %s', ([address, clean]) => {
  expect(cleanAddress(address)).toBe(clean);
});

test('spacing, endings and Unicode form never change an address', () => {
  const part = fc.integer({min: 1, max: 9999});
  fc.assert(
    fc.property(
      fc.constantFrom(...DISTRICTS),
      fc.constantFrom(
        '가람동',
        '가람동2가',
        '마루읍 바다리',
        '일원동',
        '산본동',
      ),
      fc.tuple(fc.constantFrom('', '산'), part, part),
      fc.constantFrom('', ' ', '  ', '\u3000', '\t'),
      fc.constantFrom('', '번지', '일원', '번지 일대', '외 3', ' (가람 주변)'),
      fc.constantFrom('NFC', 'NFD'),
      ({sido, name}, dong, [mountain, main, sub], gap, ending, form) => {
        const clean = `${sido} ${name} ${dong} ${mountain}${main}-${sub}`;
        const typed = (clean.replaceAll(' ', gap) + ending).normalize(form);
        expect(cleanAddress(typed)).toBe(clean);
      },
    ),
    {numRuns: 1000},
  );
});
