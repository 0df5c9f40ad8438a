import fc from 'fast-check';
import {expect, test} from 'vitest';

import {makeZone} from '../../test/makeProject';
import {APP_ID, positionsOf, readLinks} from '../../test/readLinks';
import {isWebUrl, MAX_LINK_TEXT, PROVIDERS, siteLinks} from './links';
import type {Project} from './project';

test('each provider has its own forms, with Google last', () => {
  const project = makeZone({
    name: 'A 1',
    searchAddress: 'B 2',
    precision: 'nearby',
  });
  const links = PROVIDERS.flatMap(provider => {
    const {position, search} = siteLinks(project, provider, APP_ID);
    return [position.app, position.web, search.app, search.web];
  });
  expect(links).toEqual([
    'kakaomap://roadView?p=37.5453,126.9512',
    'https://map.kakao.com/link/roadview/37.5453,126.9512',
    'kakaomap://search?q=B%202',
    'https://map.kakao.com/link/search/B%202',
    'nmap://place?lat=37.5453&lng=126.9512&name=A%201&appname=org.example.app',
    'https://map.naver.com/?lng=126.9512&lat=37.5453&title=A%201',
    'nmap://search?query=B%202&appname=org.example.app',
    'https://map.naver.com/p/search/B%202',
    null,
    'https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=37.5453%2C126.9512',
    null,
    'https://www.google.com/maps/search/?api=1&query=B%202',
  ]);
});

test.each<[Partial<Project>, string]>([
  [{precision: 'exact'}, 'position'],
  [{precision: 'nearby'}, 'position search'],
  [{precision: 'nearby', searchAddress: null}, 'position'],
  [{precision: 'area'}, 'search'],
  [{precision: null}, 'search'],
  [{lat: null, lng: null, precision: null}, 'search'],
  [{lat: 0, lng: 0}, 'search'],
  [{lat: 37.5, lng: 132.01}, 'search'],
  [{precision: 'area', searchAddress: null}, ''],
  [{precision: 'area', searchAddress: '..'}, ''],
  [{precision: 'area', searchAddress: ' / '}, ''],
])('%j is opened by "%s"', (fields, kinds) => {
  for (const provider of PROVIDERS) {
    const links = siteLinks(makeZone(fields), provider, APP_ID);
    expect(
      Object.keys(links)
        .filter(kind => links[kind])
        .join(' '),
    ).toBe(kinds);
  }
});

const piece = fc.oneof(
  fc.constantFrom(..."#&%/,?+=\\' \n.·Ⅱ()가🏠", '%2F', '\ud83d', '\udc00'),
  fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
);
const hostile = fc
  .tuple(fc.string({unit: piece}), fc.constantFrom(1, 1, 5000))
  .map(([text, times]) => `가${text.repeat(times)}`.slice(0, 5000));

/** Cut to the limit, with each half of a surrogate pair made U+FFFD. */
const carried = (text: string) =>
  [...Buffer.from(text).toString()].slice(0, MAX_LINK_TEXT).join('');

test('no name or address can bend a link', () => {
  const lat = fc.double({min: 33, max: 39, noNaN: true});
  const lng = fc.double({min: 125, max: 130, noNaN: true});
  fc.assert(
    fc.property(hostile, hostile, lat, lng, (name, searchAddress, lat, lng) => {
      const fields = {name, searchAddress, lat, lng};
      const project = makeZone({...fields, precision: 'nearby'});
      expect(readLinks(project, 'position')).toEqual(
        positionsOf(project, carried(name)),
      );
      const text = carried(searchAddress);
      const inPath = text.replace(/[,/]/g, ' ');
      expect(readLinks(project, 'search').map(({text}) => text)).toEqual([
        text,
        inPath,
        text,
        inPath,
        text,
      ]);
    }),
    {numRuns: 500},
  );
});

test("the longest address fits Google's 2,048 characters", () => {
  const project = makeZone({searchAddress: '🏠'.repeat(5000), lat: null});
  const {search} = siteLinks(project, 'google', APP_ID);
  expect(search.web.length).toBeLessThanOrEqual(2048);
});

test('only http and https are web addresses', () => {
  expect(['http://a.kr', 'HTTPS://a.kr'].every(isWebUrl)).toBe(true);
  const others = ['javascript:1//https://', 'intent://a', 'file:///a', 'a.kr'];
  expect(others.filter(isWebUrl)).toEqual([]);
});
