import {expect, test} from 'vitest';

import {makeZone} from '../../test/makeProject';
import {monthsInStage, timelineOf} from './timeline';

const designated = {stage: 'zone_designation', text: null, date: '2010-05-01'};
const approved = {
  stage: 'association_approval',
  text: null,
  date: '2024-03-31',
};
const reviewed = {...approved, text: '건축심의', date: '2025-09-01'};

const states = fields => timelineOf(makeZone(fields)).map(({state}) => state);

test('an earlier step without a date is not claimed as passed', () => {
  const milestones = [designated, approved, reviewed];
  expect(states({milestones})).toEqual([
    ...['undated', 'dated', 'undated', 'current'],
    ...Array(6).fill('ahead'),
  ]);
  expect(
    timelineOf(makeZone({milestones})).map(step => step.milestones),
  ).toEqual([[], [designated], [], [approved, reviewed], ...Array(6).fill([])]);
});

test('an unknown stage has no current step and none ahead', () => {
  expect(states({stage: 'unknown', milestones: [designated]})).toEqual([
    ...['undated', 'dated'],
    ...Array(8).fill('undated'),
  ]);
});

test.each([
  [[designated, approved, reviewed], '2026-03-31', 24],
  [[approved], '2026-03-30', 23],
  [[approved], '2024-03-31', 0],
  [[approved], '2024-03-30', null],
  [[designated, reviewed], '2026-03-31', null],
])(
  'time in a stage runs from its own date to the data’s (%#)',
  (milestones, day, months) => {
    const updatedAt = `${day}T00:00:00+09:00`;
    expect(monthsInStage(makeZone({milestones, updatedAt}))).toBe(months);
  },
);
