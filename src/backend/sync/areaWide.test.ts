import {expect, test} from 'vitest';

import {districtNamedIn, isAreaWide} from './areaWide';

test.each([
  ['2024년 마포구 관내 상수도공사', '마포구'],
  ['중구관내 포장 보수공사', '중구'],
  ['강동구 상수도시설물 정비공사 (장기계속,단가계약)', '강동구'],
  ['송파-1 임대아파트 시설물 유지보수공사', '송파구'],
  ['도봉,노원구관내 보수공사', null],
  ['중구,용산구 관내 보수공사', null],
  ['강서수도사업소 관내 긴급누수복구공사', null],
  ['침수 집중구간 준설공사(연간단가)', null],
])('%s is area-wide, in %s', (name, district) => {
  expect(isAreaWide(name)).toBe(true);
  expect(districtNamedIn(name)).toBe(district);
});

test.each([
  '구립도서관내 승강기 설치공사',
  '육교 계단가설 공사',
  '상수관내부 갱생공사',
])('%s has a site', name => expect(isAreaWide(name)).toBe(false));
