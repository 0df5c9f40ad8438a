import {fold} from './fold';
import {fitsAt} from './pattern';
import type {Term} from './terms';

type Fragment = {text: string; matched: boolean};

/** Nearly every character. Folding each is a call to the platform on a phone. */
const FOLDS_TO_ONE = /[가-힣!-~]/;

function firstMatch(codes: number[], term: Term) {
  for (const pattern of term) {
    const start = codes.findIndex((_, spot) => fitsAt(codes, spot, pattern));
    if (start >= 0) return {start, end: start + pattern.length};
  }
  return null;
}

/** Cuts text into the parts that a search matched and those between. */
export function highlight(text: string, terms: Term[]): Fragment[] {
  if (terms.length === 0) return [{text, matched: false}];

  const codes = fold(text)
    .split('')
    .map(character => character.charCodeAt(0));
  const matches = terms.flatMap(term => firstMatch(codes, term) ?? []);
  if (matches.length === 0) return [{text, matched: false}];

  const fragments: Fragment[] = [];
  let end = 0;
  for (const character of text.normalize('NFC')) {
    const start = end;
    end += FOLDS_TO_ONE.test(character) ? 1 : fold(character).length;
    const matched = matches.some(
      match => start < match.end && end > match.start,
    );
    const last = fragments[fragments.length - 1];
    if (last?.matched === matched) last.text += character;
    else fragments.push({text: character, matched});
  }
  return fragments;
}
