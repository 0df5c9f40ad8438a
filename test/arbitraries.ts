import fc from 'fast-check';

import {DATASETS} from '../src/domain/dataset';
import {findDistrict} from '../src/domain/districts';
import {SORTS} from '../src/domain/filter';
import {RENEWAL_TYPES} from '../src/domain/project';
import {PHASES, STAGES, STATUSES} from '../src/domain/stage';
import {keystrokes} from './keystrokes';
import {makeWork, makeZone} from './makeProject';

// Few and alike, so that random searches and filters often find something.
const PIECES =
  '은마 음악 한남 하나 홍제 제 광 고아 닭 달기 의 장위 1 3 10 -1 Ⅱ B ( . + 구역'.split(
    ' ',
  );
const DISTRICTS = ['마포구', '중구', '강북구', '수원시', '가평군'];
const LOCALITIES = [
  '공덕동',
  '미아동',
  '성수동1가',
  '팔달구 매교동',
  '청평면 하천리',
];
const CATEGORIES = ['도로', '건축'];
const AUTHORITIES = ['마포구청', '도시기반시설본부'];

const oneOf = <Value>(values: readonly Value[]) => fc.constantFrom(...values);
const orNull = <Value>(values: fc.Arbitrary<Value>) =>
  fc.option(values, {freq: 4});
const fewOf = <Value>(values: readonly Value[]) =>
  fc.oneof(
    {weight: 3, arbitrary: fc.constant<Value[]>([])},
    {weight: 1, arbitrary: fc.subarray([...values])},
  );

export const point = fc.record({
  lat: fc.integer({min: 3740, max: 3750}).map(n => n / 100),
  lng: fc.integer({min: 12690, max: 12700}).map(n => n / 100),
});

const address = fc
  .tuple(oneOf(LOCALITIES), oneOf([' 10', '7-1', '']))
  .map(parts => parts.join(''));

const project = fc
  .record({
    dataset: oneOf(DATASETS),
    name: fc
      .array(oneOf([...PIECES, ' ']), {minLength: 1, maxLength: 4})
      .map(pieces => pieces.join('')),
    district: oneOf([...DISTRICTS, '']),
    address: fc.oneof(address, fc.constant('')),
    searchAddress: orNull(address),
    at: orNull(point),
    zone: fc.record({
      type: oneOf(RENEWAL_TYPES),
      stage: oneOf(STAGES),
      households: orNull(fc.integer({min: 1, max: 5})),
    }),
    work: fc.record({
      type: oneOf([...CATEGORIES, '']),
      status: orNull(oneOf(STATUSES)),
      orderingAuthority: orNull(oneOf(AUTHORITIES)),
    }),
  })
  .map(({at, zone, work, ...rest}) => {
    const sido = findDistrict(rest.district)?.sido ?? '';
    const fields = {...rest, sido, ...(at ?? {lat: null, lng: null})};
    return rest.dataset === 'seoul_construction'
      ? makeWork({...fields, ...work})
      : makeZone({...fields, ...zone});
  });

/** The three datasets, in no order. */
export const datasets = fc
  .array(project, {maxLength: 60, size: 'max'})
  .map(projects => projects.map((one, at) => ({...one, id: String(at)})))
  .map(projects =>
    DATASETS.map(name => projects.filter(({dataset}) => dataset === name)),
  );

const word = fc.oneof(
  oneOf([...PIECES, ...DISTRICTS, '공덕동', '1가', '청평면']),
  oneOf([
    'ㅇㅁ',
    'ㅎㄴ3',
    '한ㄴ',
    'ㅇ마',
    'ㅁㅍㄱㄱㄷ',
    'MAPO',
    'jung-gu',
    'b',
  ]),
  oneOf([
    '구미',
    '마포구공덕동',
    '수원팔달구',
    '한남제3',
    '홍3',
    '제1',
    '서울',
  ]),
  fc.tuple(oneOf(PIECES), oneOf(PIECES)).map(pair => pair.join('')),
);

/** Up to three words, stopped at any key. */
export const query = fc
  .tuple(fc.array(word, {maxLength: 3}), fc.nat(6), fc.boolean())
  .map(([words, back, space]) => {
    const states = keystrokes(words.join(' ') + (space ? ' ' : ''));
    return states[Math.max(0, states.length - 1 - back)] ?? '';
  });

export const FILTER_FIELDS = {
  datasets: fc.oneof(fc.constant([...DATASETS]), fc.subarray([...DATASETS])),
  types: fewOf([...RENEWAL_TYPES, ...CATEGORIES]),
  stages: fewOf(PHASES),
  districts: fewOf(DISTRICTS),
  authorities: fewOf(AUTHORITIES),
  query,
  sort: oneOf(SORTS),
};

export const filter = fc.record(FILTER_FIELDS);
