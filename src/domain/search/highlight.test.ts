import fc from 'fast-check';
import {expect, test} from 'vitest';

import {query} from '../../../test/arbitraries';
import {highlight} from './highlight';
import {parseTerms} from './terms';
import {filterTexts} from './textIndex';

test.each([
  ['은마아파트', '은마', '[은마]아파트'],
  ['은마아파트', 'ㅇㅁ', '[은마]아파트'],
  ['은마아파트', '은ㅁ', '[은마]아파트'],
  ['은마아파트', '은망', '[은마아]파트'],
  ['은마아파트', '파트 은', '[은]마아[파트]'],
  ['한남3구역', '한남 제3', '[한남3]구역'],
  ['신길제2구역', '신길2', '[신길제2]구역'],
  ['행신 Ⅱ-1구역', '행신2-1', '[행신 Ⅱ-1]구역'],
  ['가람 보도 공사', '보도', '가람 [보도] 공사'],
  ['Mapo 공덕동', 'mapo', '[Mapo] 공덕동'],
  ['🏠 Ⅻ ㈜가람', '가람', '🏠 Ⅻ ㈜[가람]'],
  ['가람'.normalize('NFD'), '람', '가[람]'],
  ['가람', '나래', '가람'],
  ['가람', '', '가람'],
])('%s, searched by "%s", reads %s', (text, typed, marked) => {
  expect(
    highlight(text, parseTerms(typed))
      .map(({text, matched}) => (matched ? `[${text}]` : text))
      .join(''),
  ).toBe(marked);
});

test('the text stays whole, and is marked just when a word is found in it', () => {
  const text = fc.oneof(query, fc.string({unit: 'grapheme'}));
  fc.assert(
    fc.property(text, query, (text, typed) => {
      const terms = parseTerms(typed);
      const fragments = highlight(text, terms);
      const whole = fragments.map(fragment => fragment.text).join('');
      expect(whole.normalize('NFC')).toBe(text.normalize('NFC'));
      expect(fragments.some(({matched}) => matched)).toBe(
        terms.some(term => filterTexts([text], [term]).length > 0),
      );
    }),
    {numRuns: 1000},
  );
});
