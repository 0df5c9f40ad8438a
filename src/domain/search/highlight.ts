import {fold} from './fold';
import type {Term} from './terms';

export type Fragment = {text: string; matched: boolean};

/** Cuts text into the parts that a search matched and those between. */
export function highlight(text: string, terms: Term[]): Fragment[] {
  if (terms.length === 0) return [{text, matched: false}];

  const whole = fold(text);
  const matches = terms.flatMap(term => {
    for (const pattern of term) {
      const match = pattern.exec(whole);
      if (match)
        return {start: match.index, end: match.index + match[0].length};
    }
    return [];
  });
  if (matches.length === 0) return [{text, matched: false}];

  const fragments: Fragment[] = [];
  let end = 0;
  for (const character of text.normalize('NFC')) {
    const start = end;
    end += fold(character).length;
    const matched = matches.some(
      match => start < match.end && end > match.start,
    );
    const last = fragments[fragments.length - 1];
    if (last?.matched === matched) last.text += character;
    else fragments.push({text: character, matched});
  }
  return fragments;
}
