import * as v from 'valibot';
import {expect, test} from 'vitest';

import {makeWork, makeZone} from '../../test/makeProject';
import {TolerantManifestSchema, TolerantProjectsSchema} from './tolerant';

const milestone = {stage: 'basic_plan', text: null, date: '2020-01-02'};

test('what the app knows is read as it is', () => {
  const projects = [
    makeZone({milestones: [milestone]}),
    makeWork({lat: null, lng: null, precision: null}),
  ];
  expect(v.parse(TolerantProjectsSchema, projects)).toEqual(projects);
});

test("a newer backend's words become the most cautious known ones", () => {
  const milestones = [{...milestone, stage: 'new'}, milestone];
  expect(
    v.parse(TolerantProjectsSchema, [
      {...makeZone(), stage: 'new', precision: 'new', milestones, extra: 1},
      {...makeWork(), status: 'new'},
    ]),
  ).toEqual([
    makeZone({stage: 'unknown', precision: 'area', milestones: [milestone]}),
    makeWork({status: null}),
  ]);
});

test.each([
  {name: ''},
  {name: undefined},
  {stage: 3},
  {households: 0},
  {households: '12'},
  {lat: 127},
  {progressPct: 101},
  {endDate: '2026.01.02'},
  {updatedAt: '2026-03-31'},
  {updatedAt: '2026-03-31T00:00:00+09'},
  {sourceUrl: 'javascript:alert(1)'},
  {photoUrls: ['file:///a.jpg']},
  {milestones: null},
])('a project with %j is refused', fields => {
  const projects = [makeZone(), {...makeZone(), ...fields}];
  expect(v.is(TolerantProjectsSchema, projects)).toBe(false);
});

const entry = {dataset: 'seoul_renewal', version: 'a1', count: 2};

test('a manifest needs three fields, and may list datasets that are new', () => {
  expect(
    v.parse(TolerantManifestSchema, [{dataset: 'new'}, {...entry, extra: 1}]),
  ).toEqual([{...entry, sample: false, outlines: null}]);
});

test.each([
  ['<html>'],
  [[null]],
  [[{...entry, count: -1}]],
  [[{...entry, version: '../a?b'}]],
])('the manifest %j is refused', manifest => {
  expect(v.is(TolerantManifestSchema, manifest)).toBe(false);
});
