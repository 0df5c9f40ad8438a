import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {keystrokes} from '../../../test/keystrokes';
import {makeZone} from '../../../test/makeProject';
import {DISTRICTS} from '../districts';
import type {Project} from '../project';
import {indexProjects, searchProjects} from './projectIndex';
import {MAX_QUERY_LENGTH, parseTerms} from './terms';
import {filterTexts} from './textIndex';

function search(projects: Project[], query: string): string[] {
  const all = projects.map((_, at) => at);
  return searchProjects(indexProjects(projects), parseTerms(query), all).map(
    at => projects[at].name,
  );
}

const at = (name, district, address, searchAddress = null) =>
  makeZone({
    name,
    district,
    address,
    searchAddress,
    sido: district.endsWith('구') ? '서울특별시' : '경기도',
  });

const PROJECTS = [
  at('은마아파트', '강남구', '대치동316'),
  at('한남3구역', '용산구', '한남동686'),
  at('한남2구역', '용산구', '보광동272'),
  at('신길제2구역', '영등포구', '신길동190'),
  at('홍제3', '서대문구', '홍제동104-41'),
  at('행신Ⅰ-1구역', '고양시', '경기도 고양시 덕양구 행신동 173-1번지 일원'),
  at('행신 Ⅱ-1구역', '고양시', '경기도 고양시 덕양구 행신동 222'),
  at('115-1', '수원시', '장안구 정자동 530-6일원'),
  at('가람(B블럭)', '마포구', '공덕동105', '서울특별시 마포구 공덕동 105'),
  at('나래', '양천구', '목2동523-45', '서울특별시 양천구 목동 523-45'),
  at('다솜', '강북구', '미아동 7', '서울특별시 강북구 미아동 7'),
  at('라온', '중구', '서울 중구 을지로3가 5'),
  at('마루', '성남시', '경기도 성남시 산성대로 383번길 14(단대동 177)'),
];

describe.each([
  ['한남 제3', ['한남3구역']],
  ['한남제3구역', ['한남3구역']],
  ['3구역 한남', ['한남3구역']],
  ['신길2', ['신길제2구역']],
  ['홍제3', ['홍제3']],
  ['행신1-1', ['행신Ⅰ-1구역']],
  ['행신Ⅱ–1', ['행신 Ⅱ-1구역']],
  ['행신II-1', ['행신 Ⅱ-1구역']],
  ['행신 ii-1', ['행신 Ⅱ-1구역']],
  ['은마 아파트', ['은마아파트']],
  ['ㅇㅁ', ['은마아파트']],
  ['ㅇㅁㅇㅍㅌ', ['은마아파트']],
  ['은ㅁㅇ', ['은마아파트']],
  ['ㅎㄴ3', ['한남3구역']],
  ['１１５－１', ['115-1']],
  ['(b블', ['가람(B블럭)']],
  ['용산', ['한남3구역', '한남2구역']],
  ['보광동', ['한남2구역']],
  ['장안구', ['115-1']],
  ['목2동', ['나래']],
  ['목동', ['나래']],
  ['단대동', ['마루']],
  ['을지로 3가', ['라온']],
  ['마포구공덕동', ['가람(B블럭)']],
  ['수원장안구정자동', ['115-1']],
  ['mapo', ['가람(B블럭)']],
  ['Mapo-gu', ['가람(B블럭)']],
  ['MAPO GU', ['가람(B블럭)']],
  ['junggu', ['라온']],
  ['goyang-si 2-1', ['행신 Ⅱ-1구역']],
])('%s', (query, names) => {
  test(`finds ${names.join(' and ')}, in either Unicode form`, () => {
    expect(search(PROJECTS, query)).toEqual(names);
    expect(search(PROJECTS, ` ${query.normalize('NFD')} `)).toEqual(names);
  });

  test('keeps them at every key on the way', () => {
    for (const typed of keystrokes(query)) {
      expect(search(PROJECTS, typed), typed).toEqual(
        expect.arrayContaining(names),
      );
    }
  });
});

test.each([
  ['서울특별시 마포구 공덕동', ['가람(B블럭)']],
  ['서울 마포', ['가람(B블럭)']],
  ['경기도 수원시 장안구', ['115-1']],
  ['은마ㆍ', ['은마아파트']],
  ['ㅎㅅ', ['행신Ⅰ-1구역', '행신 Ⅱ-1구역']],
  ['ㄱㄹ(', ['가람(B블럭)']],
  // Not across the gap in 강북구 미아동, nor in a lot.
  ['구미', []],
  ['686', []],
  ['은ㅂㅇ', []],
  ['은마 용산', []],
  ['.*', []],
  ['[', []],
])('%s gives %j', (query, names) => {
  expect(search(PROJECTS, query)).toEqual(names);
});

test('initials that the keyboard joins into one letter are read apart', () => {
  expect(filterTexts(['가산1', '강동'], parseTerms('ㄳ'))).toEqual(['가산1']);
  expect(filterTexts(['방배삼호'], parseTerms('ㅂㅄㅎ'))).toEqual(['방배삼호']);
});

test('a space ends a word, whose last consonant then stays where it is', () => {
  const names = ['강남', '강나무'];
  expect(filterTexts(names, parseTerms('강남'))).toEqual(names);
  expect(filterTexts(names, parseTerms('강남 '))).toEqual(['강남']);
});

test('projects with one source address keep their own corrected dongs', () => {
  const projects = [
    at('가', '마포구', '', '서울특별시 마포구 공덕동 1'),
    at('나', '마포구', '', '서울특별시 마포구 아현동 1'),
  ];
  expect(search(projects, '아현')).toEqual(['나']);
  expect(search(projects, '공덕')).toEqual(['가']);
});

test('every district is found in Korean and in English', () => {
  const projects = DISTRICTS.map(({name}, n) => at(`#${n}`, name, ''));
  DISTRICTS.forEach(({name, english}, n) => {
    expect(search(projects, name)).toContain(`#${n}`);
    expect(search(projects, english)).toContain(`#${n}`);
  });
});

test('a line break in a name shifts no other result', () => {
  const names = ['가\n나', '', '다'];
  expect(filterTexts(names, parseTerms('다'))).toEqual(['다']);
  expect(filterTexts(names, parseTerms('가나'))).toEqual(['가\n나']);
});

test('a blank search keeps everything, and a long one is cut', () => {
  expect(search(PROJECTS, ' \u3000')).toHaveLength(PROJECTS.length);
  expect(parseTerms('가 '.repeat(50_000))).toHaveLength(MAX_QUERY_LENGTH / 2);
});

test('each of the most words that a search can hold counts', () => {
  const letters = [...'abcdefghjklmnopqrstuvwxyz01234'];
  const whole = letters.join('');
  const short = letters.map(letter => whole.replace(letter, ''));
  expect(letters).toHaveLength(MAX_QUERY_LENGTH / 2);
  expect(filterTexts([whole, ...short], parseTerms(letters.join(' ')))).toEqual(
    [whole],
  );
});

test('no word matches across two texts, or beyond the first and last', () => {
  const names = ['가나', '다라'];
  for (const query of ['나다', 'ㄴㄷ', 'ㅎㄱㄴ', 'ㄷㄹㅁ', '나\0다', '\0가']) {
    expect(filterTexts(names, parseTerms(query)), query).toEqual([]);
  }
});

test('any Hangul is found at every key on the way to it', () => {
  const syllable = fc
    .integer({min: 0xac00, max: 0xd7a3})
    .map(code => String.fromCharCode(code));
  const name = fc.string({unit: syllable, minLength: 1, maxLength: 4});
  fc.assert(
    fc.property(name, text => {
      for (const typed of keystrokes(text)) {
        expect(filterTexts([text], parseTerms(typed)), typed).toEqual([text]);
      }
    }),
    {numRuns: 1000},
  );
});

test('text in any script finds itself', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', maxLength: 12}), text => {
      // A typed ㄺ means ㄹ and ㄱ, so it doesn't find a lone ㄺ in a name.
      fc.pre(!/[ㄳㄵㄶㄺ-ㅀㅄ]/.test(text));
      expect(filterTexts([text], parseTerms(text))).toEqual([text]);
    }),
    {numRuns: 1000},
  );
});
