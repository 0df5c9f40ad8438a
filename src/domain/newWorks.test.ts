import {expect, test} from 'vitest';

import {makeWork} from '../../test/makeProject';
import {countNewWorks} from './newWorks';

test('only unseen, unfinished works in watched districts count', () => {
  const works = [
    makeWork({id: 'seen', name: 'renamed since'}),
    makeWork({id: 'a'}),
    makeWork({id: 'b', status: null}),
    makeWork({id: 'c', district: '중구', status: 'planned'}),
    makeWork({id: 'd', district: '용산구', status: 'completed'}),
    makeWork({id: 'e', district: '강남구'}),
  ];
  const watched = ['마포구', '중구', '용산구'];
  expect([...countNewWorks(works, new Set(['seen']), watched)]).toEqual([
    ['마포구', 2],
    ['중구', 1],
  ]);
});
