import {expect, test} from 'vitest';

import {makeWork} from '../../test/makeProject';
import {scheduleOf} from './schedule';

const period = {startDate: '2028-02-01', endDate: '2028-03-01'};

// Korea's day turns at 15:00 UTC.
test.each([
  ['2028-01-31T14:59:59Z', {}, {state: 'starts', days: 1}],
  ['2028-01-31T15:00:00Z', {}, {state: 'ends', days: 29}],
  ['2028-03-01T14:59:59Z', {}, {state: 'ends', days: 0}],
  ['2028-03-01T15:00:00Z', {}, {state: 'end_passed'}],
  ['2028-02-29T00:00:00Z', {startDate: null}, {state: 'ends', days: 1}],
  ['2028-02-29T00:00:00Z', {endDate: null}, null],
  ['2029-01-01T00:00:00Z', {status: 'completed'}, null],
  ['2029-01-01T00:00:00Z', {status: null}, {state: 'end_passed'}],
])('at %s, a work with %j has the schedule %j', (now, fields, schedule) => {
  expect(scheduleOf(makeWork({...period, ...fields}), Date.parse(now))).toEqual(
    schedule,
  );
});
