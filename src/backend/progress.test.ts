import {expect, test, vi} from 'vitest';

import {startProgress} from './progress';

function shown(isTTY, msPerItem) {
  let now = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
  const lines = [];
  const progress = startProgress('Tiles', 4000, {
    isTTY,
    write: text => lines.push(text),
  });
  for (let item = 0; item < 4000; item++) {
    now += msPerItem;
    progress.tick();
  }
  progress.done();
  clock.mockRestore();
  return lines;
}

test('a quick job prints nothing', () => {
  expect(shown(true, 0.01)).toEqual([]);
});

test('a log gets a plain line every few seconds', () => {
  expect(shown(false, 2)).toEqual([
    'Tiles: 1,500 of 4,000 (37%)\n',
    'Tiles: 3,000 of 4,000 (75%)\n',
  ]);
});

test('a terminal gets one line, which is wiped at the end', () => {
  const lines = shown(true, 2);
  expect(lines.join('')).not.toContain('\n');
  expect(lines.slice(-2)).toEqual([
    '\r\x1b[KTiles: 4,000 of 4,000 (100%)',
    '\r\x1b[K',
  ]);
});
