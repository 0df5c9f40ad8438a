import {lettersOf} from './fold';
import {ANY_DIGIT, type Pattern, patternOf} from './pattern';

/**
 * Longer queries are cut here, and the search field takes no more. That is at
 * most 30 words, so a search can give each a bit of one integer.
 */
export const MAX_QUERY_LENGTH = 60;

/** A typed word. Folded text matches it by holding any of its spellings. */
export type Term = Pattern[];

/** Keyboards join these when two consonants are typed in a row. */
const PAIRS: Record<string, string> = {
  ㄳ: 'ㄱㅅ',
  ㄵ: 'ㄴㅈ',
  ㄶ: 'ㄴㅎ',
  ㄺ: 'ㄹㄱ',
  ㄻ: 'ㄹㅁ',
  ㄼ: 'ㄹㅂ',
  ㄽ: 'ㄹㅅ',
  ㄾ: 'ㄹㅌ',
  ㄿ: 'ㄹㅍ',
  ㅀ: 'ㄹㅎ',
  ㅄ: 'ㅂㅅ',
};

/** The final consonants, in Unicode's order. */
const FINALS = [...'ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ'];

function asFinal(letter: string): string {
  return String.fromCharCode(0x11a8 + FINALS.indexOf(letter));
}

/** What a word's last consonant can still turn into with the next key. */
const NEXT_KEY = new Map(
  FINALS.map((letter): [string, string[]] => {
    const [stays, moves] = PAIRS[letter] ?? '';
    const moved =
      stays && moves ? asFinal(stays) + lettersOf(moves) : lettersOf(letter);
    const grown = FINALS.filter(pair => PAIRS[pair]?.startsWith(letter));
    return [asFinal(letter), [moved, ...grown.map(asFinal)]];
  }),
);

const ORDINAL = lettersOf('제');
const ORDINAL_BEFORE_DIGIT = new RegExp(`${ORDINAL}(?=\\d)`, 'g');
const ORDINAL_BEING_TYPED = new RegExp(`(${ORDINAL}|${lettersOf('ㅈ')})$`);
const PROVINCES = new Set(
  ['서울', '서울시', '서울특별시', '경기', '경기도'].map(lettersOf),
);

/** 한남3 and 한남제3 are the same zone, as are 행신II-1 and 행신2-1. */
function numberings(word: string, followsAWord: boolean): string[] {
  return [
    word,
    word.replace(ORDINAL_BEFORE_DIGIT, ''),
    word.replace(/([\u1161-\u11c2])(?=\d)/, `$1${ORDINAL}`),
    word.replace(
      /(^|[\u1161-\u11c2])(i{1,3})(?![a-z])/,
      (all, before: string, ones: string) =>
        before !== '' || followsAWord ? before + ones.length : all,
    ),
  ];
}

function completions(word: string, followsAWord: boolean): string[] {
  const stem = word.slice(0, -1);
  const next = NEXT_KEY.get(word.slice(-1)) ?? [];
  const words = [word, ...next.map(ending => stem + ending)];
  // I may be on its way to II or III.
  if (/(^|[\u1161-\u11c2])ii?$/.test(word)) {
    words.push(
      ...['i', 'ii'].flatMap(more => numberings(word + more, followsAWord)),
    );
  }
  const numbered = words.flatMap(text => {
    const before = text.replace(ORDINAL_BEING_TYPED, '');
    return before !== text && (before !== '' || followsAWord)
      ? [before + ANY_DIGIT]
      : [];
  });
  return [...words, ...numbered];
}

export function parseTerms(query: string): Term[] {
  const typed = query.normalize('NFC').slice(0, MAX_QUERY_LENGTH);
  const words = typed
    .replace(/[ㄳ-ㅄ]/g, letter => PAIRS[letter] ?? letter)
    // The dots of a half-typed vowel on the Cheonjiin keypad.
    .replace(/[\u318d\u119e\u11a2]+$/, '')
    .split(/\s+/)
    .map(lettersOf)
    .filter(word => word !== '');
  const stillTyping = !/\s$/.test(typed);

  const terms = words.map((word, index) => {
    const forms = numberings(word, index > 0);
    const typing = stillTyping && index === words.length - 1;
    const spellings = typing
      ? forms.flatMap(form => completions(form, index > 0))
      : forms;
    return [...new Set(spellings)].map(letters => patternOf(letters, typing));
  });
  // A pasted address opens with its province, which no project is indexed by.
  return words.length > 1 && PROVINCES.has(words[0]!) ? terms.slice(1) : terms;
}
