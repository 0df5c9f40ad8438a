import * as v from 'valibot';
import {beforeAll, beforeEach, expect, test} from 'vitest';

import {keystrokes} from '../../test/keystrokes';
import {positionsOf, readLinks} from '../../test/readLinks';
import {hasShared, NO_SHARED} from '../../test/shared';
import {syncedDatasets} from '../../test/syncedDatasets';
import {findDistrict} from './districts';
import {DEFAULT_FILTER} from './filter';
import {localityOf} from './locality';
import {createQuery} from './query';
import {type Catalogue, createCatalogue} from './query/catalogue';
import {explainEmpty} from './query/explainEmpty';
import {searchPositions, select} from './query/select';
import {highlight} from './search/highlight';
import {parseTerms} from './search/terms';
import {PHASES} from './stage';
import {TolerantProjectsSchema} from './tolerant';

let catalogue: Catalogue;

beforeAll(async () => {
  if (hasShared) catalogue = createCatalogue(...(await syncedDatasets()));
});
beforeEach(context => context.skip(!hasShared, NO_SHARED));

function list(change) {
  const query = createQuery(catalogue);
  const filter = {...DEFAULT_FILTER, ...change};
  return query.sorted(query.matches(filter), filter.sort, null);
}

test('the app reads all 1,667 projects as they were published', () => {
  expect(catalogue.projects).toHaveLength(1667);
  expect(v.parse(TolerantProjectsSchema, catalogue.projects)).toEqual(
    catalogue.projects,
  );
});

test('상대원3 leads Gyeonggi by households', () => {
  const [first] = list({datasets: ['gyeonggi_renewal'], sort: 'households'});
  expect(first).toMatchObject({name: '상대원3', households: 8792});
});

test.each([
  ['한남 제3', /^한남3/],
  ['행신1-1', /^행신Ⅰ-1/],
  ['ㅇㅁ', /^은마/],
])('%s finds %s', (query, name) => {
  expect(list({query}).map(({name}) => name)).toContainEqual(
    expect.stringMatching(name),
  );
});

test("no key on the way to a project's name, district or dong loses it", () => {
  const wantedBy = new Map<string, number[]>();
  catalogue.projects.forEach(({name, district, searchAddress}, at) => {
    const dong = / (\S+[동리가])(?: 산? ?[\d-]+)?$/.exec(searchAddress)?.[1];
    const english = findDistrict(district)?.english ?? '';
    const texts = [name, district, english];
    if (dong) texts.push(dong, `${district} ${dong}`);
    for (const typed of texts.flatMap(keystrokes)) {
      if (!wantedBy.has(typed)) wantedBy.set(typed, []);
      wantedBy.get(typed).push(at);
    }
  });
  expect(wantedBy.size).toBeGreaterThan(30_000);
  const lost = [...wantedBy].filter(
    ([typed, wanted]) =>
      searchPositions(catalogue, wanted, typed).length < wanted.length,
  );
  expect(lost.map(([typed]) => typed)).toEqual([]);
});

test('a whole name is highlighted from end to end', () => {
  const partly = catalogue.projects.filter(
    ({name}) => highlight(name, parseTerms(name.replace(/ /g, ''))).length > 1,
  );
  expect(partly.map(({name}) => name)).toEqual([]);
});

test("pasting a zone's address finds its dong, or offers the way to it", () => {
  const lost = catalogue.projects.filter(({stage, searchAddress}, at) => {
    if (stage === null || searchAddress === null) return false;
    const criteria = {
      ...DEFAULT_FILTER,
      stages: [...PHASES],
      query: searchAddress,
    };
    const found = select(catalogue, criteria);
    // A lot's number may be in a neighbour's name: 별양동 7 finds 주공7단지.
    if (found.length > 0) {
      const dongs = found.map(one => localityOf(catalogue.projects[one]));
      return !dongs.includes(localityOf(catalogue.projects[at]));
    }
    const {cause, remedy} = explainEmpty(catalogue, criteria);
    return (
      cause !== 'address' ||
      !select(catalogue, {...criteria, ...remedy}).includes(at)
    );
  });
  expect(lost.map(({searchAddress}) => searchAddress)).toEqual([]);
});

test("every link reads back as its project's own position or address", () => {
  for (const project of catalogue.projects) {
    const {name, precision, searchAddress: text} = project;
    const pinned = precision === 'exact' || precision === 'nearby';
    expect(readLinks(project, 'position')).toEqual(
      pinned ? positionsOf(project, name) : [],
    );
    expect(readLinks(project, 'search')).toEqual(
      text && precision !== 'exact' ? Array(5).fill({text}) : [],
    );
    expect(text ?? '').not.toMatch(/(일원|일대|필지|번지)( |$)/);
  }
});
