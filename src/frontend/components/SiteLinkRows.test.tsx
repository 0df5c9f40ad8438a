import {fireEvent, screen} from '@testing-library/react-native';
import {Share} from 'react-native';

import {makeZone} from '../../../test/makeProject';
import {install, openDetail, openTab, press, wait} from '../testing/app';
import {backend} from '../testing/backend';
import {phone} from '../testing/phone';

const ADDRESS = '서울특별시 마포구 공덕동 10';
const QUERY = encodeURIComponent(ADDRESS);
const NAME = encodeURIComponent('가람1');
const PANO =
  'https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=37.5453%2C126.9512';
const GOOGLE_SEARCH = `https://www.google.com/maps/search/?api=1&query=${QUERY}`;

// The row, then its address with the app installed and with the app missing.
const AT_POSITION = [
  [
    'Kakao roadview',
    'kakaomap://roadView?p=37.5453,126.9512',
    'https://map.kakao.com/link/roadview/37.5453,126.9512',
  ],
  [
    'Naver Map',
    `nmap://place?lat=37.5453&lng=126.9512&name=${NAME}&appname=org.redevmap.app`,
    `https://map.naver.com/?lng=126.9512&lat=37.5453&title=${NAME}`,
  ],
  ['Google Street View', PANO, PANO],
];
const BY_ADDRESS = [
  [
    'Address search in Kakao Map',
    `kakaomap://search?q=${QUERY}`,
    `https://map.kakao.com/link/search/${QUERY}`,
  ],
  [
    'Address search in Naver Map',
    `nmap://search?query=${QUERY}&appname=org.redevmap.app`,
    `https://map.naver.com/p/search/${QUERY}`,
  ],
  ['Address search in Google Maps', GOOGLE_SEARCH, GOOGLE_SEARCH],
];
const UNPLACED = {lat: null, lng: null, precision: null};

async function openZone(fields = {}) {
  backend.projects = [makeZone(fields)];
  await install();
  await openDetail(backend.projects[0]);
}

const link = (label: string) =>
  screen.queryByRole('link', {name: new RegExp(`^${label}`)});

async function expectLinks(rows: string[][]) {
  for (const [label, app, web] of rows) {
    phone.opened = [];
    for (const schemes of [['https', 'kakaomap', 'nmap'], ['https']]) {
      phone.schemes = schemes;
      fireEvent.press(link(label));
      await wait(1000);
    }
    expect(phone.opened).toEqual([app, web]);
  }
}

test('check 12: each link opens its app, or the web without it, at the coordinates', async () => {
  await openZone();
  await expectLinks(AT_POSITION);
  expect(link('Address search')).toBeNull();
});

test('a nearby position is marked approximate, with an address search beside it', async () => {
  await openZone({precision: 'nearby'});
  expect(link('Kakao roadview')).toHaveTextContent(/Approximate position/);
  await expectLinks([...AT_POSITION, ...BY_ADDRESS]);
});

test.each([
  ['the centre of a dong', {precision: 'area'}],
  ['no position', UNPLACED],
])('%s gives only address searches', async (_, fields) => {
  await openZone(fields);
  expect(link('Kakao roadview')).toBeNull();
  await expectLinks(BY_ADDRESS);
});

test('with no address either, the rows are disabled and say why', async () => {
  await openZone({...UNPLACED, address: '', searchAddress: null});
  expect(screen.getByText(/no usable position or address/)).toBeOnTheScreen();
  for (const [label] of AT_POSITION) expect(link(label)).toBeDisabled();
});

test('a double tap opens once', async () => {
  await openZone();
  await press('Kakao roadview', 'link');
  await press('Kakao roadview', 'link');
  expect(phone.opened).toHaveLength(1);
});

test('from a list row, when app and web both fail, a toast offers the address', async () => {
  phone.schemes = [];
  await install();
  await openTab('List');
  await press('View on site: 가람1');
  await press('Kakao roadview', 'link');
  expect(screen.getByText(/Couldn't open the map app/)).toBeOnTheScreen();
  await press('Copy address');
  expect(phone.clipboard).toBe(ADDRESS);
});

test('Share gives the name, stage, address and a map link', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction'});
  await openZone();
  await press('Share');
  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    '가람1',
    'Association approval',
    ADDRESS,
    AT_POSITION[1][2],
  ]);
});
