import {expect, test} from 'vitest';

import {makeZone} from '../../test/makeProject';
import {localityOf} from './locality';

test.each([
  ['서울특별시', '서울특별시 강동구 천호동 10', '천호동'],
  ['서울특별시', '문래동3가76-1', '문래동3가'],
  ['서울특별시', '목2동523-45번지일대', '목2동'],
  ['서울특별시', '서울 중구 세종대로 125 가동', ''],
  ['경기도', '경기도 수원시 팔달구 고등동 산 3', '팔달구 고등동'],
  ['경기도', '경기도 남양주시 화도읍 마석우리 1', '화도읍 마석우리'],
  ['경기도', '경기도 구리시 경춘로 14(인창동 177)', '인창동'],
  ['', '', ''],
])('%s: "%s" lies in "%s"', (sido, address, locality) => {
  expect(localityOf(makeZone({sido, address, searchAddress: null}))).toBe(
    locality,
  );
});

test('the corrected address comes before the source’s', () => {
  expect(localityOf(makeZone({address: '아현동 1'}))).toBe('공덕동');
});
