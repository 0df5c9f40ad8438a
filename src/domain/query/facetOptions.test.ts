import fc from 'fast-check';
import {expect, test} from 'vitest';

import * as any from '../../../test/arbitraries';
import {makeWork, makeZone} from '../../../test/makeProject';
import {DEFAULT_FILTER, FACETS} from '../filter';
import {activeFacets} from './activeFacets';
import {createCatalogue} from './catalogue';
import {facetOptions} from './facetOptions';
import {select} from './select';

const catalogue = createCatalogue([
  makeZone({type: 'reconstruction', stage: 'completion'}),
  makeZone({dataset: 'gyeonggi_renewal', district: '수원시'}),
  makeWork({type: '하천', orderingAuthority: '중구청'}),
  makeWork({type: '건축', status: 'completed'}),
  makeWork({type: '', orderingAuthority: null}),
]);

const options = (facet, change = {}) =>
  facetOptions(catalogue, {...DEFAULT_FILTER, ...change}, facet).map(
    ({value, count}) => `${value} ${count}`,
  );

test('options are what the data has, in a fixed order and then by name', () => {
  expect(options('types')).toEqual([
    'redevelopment 1',
    'reconstruction 1',
    '건축 0',
    '하천 1',
  ]);
  expect(options('stages')).toEqual([
    'association_approval 1',
    'completion 1',
    'in_progress 2',
    'completed 1',
  ]);
  expect(options('authorities')).toEqual(['마포구청 0', '중구청 1']);
});

test('every district of the switched-on regions is offered, even with no rows', () => {
  expect(options('districts')).toHaveLength(56);
  expect(options('districts', {datasets: ['seoul_renewal']})).toHaveLength(25);
  const gyeonggi = options('districts', {datasets: ['gyeonggi_renewal']});
  expect(gyeonggi).toHaveLength(31);
  expect(gyeonggi).toEqual(expect.arrayContaining(['수원시 1', '가평군 0']));
});

test('with works alone, so are the Gyeonggi cities that hold some', () => {
  const catalogue = createCatalogue([
    makeZone({dataset: 'gyeonggi_renewal', district: '수원시'}),
    makeWork({district: '남양주시'}),
  ]);
  const works = {...DEFAULT_FILTER, datasets: ['seoul_construction' as const]};
  expect(facetOptions(catalogue, works, 'districts').slice(25)).toEqual([
    {value: '남양주시', count: 1},
  ]);
});

test('a switched-off dataset offers nothing', () => {
  const change = {datasets: ['seoul_renewal'], authorities: ['중구청']};
  expect(options('authorities', change)).toEqual([]);
  expect(options('types', change)).toEqual(['reconstruction 1']);
});

test('a count is what picking that option gives, and a choice can be unticked', () => {
  const facet = fc.constantFrom(...FACETS);
  fc.assert(
    fc.property(any.datasets, any.filter, facet, (datasets, filter, facet) => {
      const catalogue = createCatalogue(...datasets);
      const options = facetOptions(catalogue, filter, facet);
      for (const {value, count} of options) {
        expect(select(catalogue, {...filter, [facet]: [value]})).toHaveLength(
          count,
        );
      }
      const values = options.map(({value}) => value);
      expect(new Set(values).size).toBe(values.length);
      expect(values).toEqual(
        expect.arrayContaining(activeFacets(catalogue, filter)[facet]),
      );
    }),
  );
});
