import {isTagElement, parse, TYPE} from '@formatjs/icu-messageformat-parser';
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';

import english from '../messages/en.json';
import korean from '../messages/ko.json';
import {tempDir} from './tempDir';

function argumentsOf(elements: ReturnType<typeof parse>): string[] {
  const names = elements.flatMap(element => {
    if (element.type === TYPE.literal || element.type === TYPE.pound) return [];
    const options = 'options' in element ? Object.values(element.options) : [];
    const inner = isTagElement(element)
      ? element.children
      : options.flatMap(({value}) => value);
    return [element.value, ...argumentsOf(inner)];
  });
  return [...new Set(names)].sort();
}

test('en.json is what `npm run messages` gives now', () => {
  const file = join(tempDir(), 'en.json');
  execFileSync('npm', ['run', '-s', 'messages', '--', '--out-file', file]);
  expect(english).toEqual(JSON.parse(readFileSync(file, 'utf8')));
});

test('ko.json has the same messages, with the same arguments', () => {
  const shapes = (messages: [string, string][]) =>
    Object.fromEntries(
      messages.map(([id, text]) => [id, argumentsOf(parse(text))]),
    );
  expect(shapes(Object.entries(korean))).toEqual(
    shapes(Object.entries(english).map(([id, {message}]) => [id, message])),
  );
});

test('no Korean message is blank', () => {
  expect(Object.keys(korean).filter(id => !korean[id].trim())).toEqual([]);
});
