import {expect, it} from 'vitest';

import {hasShared, NO_SHARED, OPEN_DATA} from '../../../test/shared';
import {openPackage, openStandIn} from '../../../test/syncing';
import {SEOUL_DISTRICTS} from '../../domain/districts';
import {loadGeocoder} from '../geocoder';

const ZONES = '/k/json/TbSeoulRedevStatus';

async function open() {
  const {standIn, env} = await openStandIn({key: 'k'});
  const ask = (path, method = 'GET') => fetch(standIn.url + path, {method});
  const text = async path => (await ask(path)).text();
  const zones = async (range = '1/1000') =>
    JSON.parse(await text(`${ZONES}/${range}/`)).TbSeoulRedevStatus;
  return {standIn, env, ask, text, zones};
}

it('pages as each provider does, and counts the requests', async () => {
  const {standIn, text, zones} = await open();
  const {TbSeoulRedevStatus: seoul, GenrlimprvBizpropls: gyeonggi} =
    standIn.tables;
  expect(await zones('3/5')).toMatchObject({
    list_total_count: 18,
    row: seoul.slice(2, 5),
  });
  const rowsAt = async query =>
    JSON.parse(await text(`/GenrlimprvBizpropls?Type=json&${query}`))
      .GenrlimprvBizpropls[1].row;
  expect(await rowsAt('KEY=k&pIndex=2&pSize=4')).toEqual(gyeonggi.slice(4, 8));
  expect(await rowsAt('pSize=1000')).toHaveLength(5);
  expect([standIn.requests(), standIn.requests('TbSeoulRedevStatus')]).toEqual([
    3, 1,
  ]);
});

it.each([
  ['/wrong/json/TbSeoulRedevStatus/1/5/', '<CODE>INFO-100</CODE>'],
  [`${ZONES}/1/1001/`, '"ERROR-336"'],
  [`${ZONES}/900/999/`, '"INFO-200"'],
  ['/k/xml/pmisPjtList/1/2/', '<PROJECT_LIST><list_total_count>24<'],
  ['/k/xml/pmisPjtPhoto/1/9/no-such-work', 'INFO-200'],
  ['/GenrlimprvBizpropls?KEY=wrong&Type=json', '"ERROR-290"'],
  ['/%zz?Type=json', '"ERROR-310"'],
])('answers %s with %s in HTTP 200', async (path, expected) => {
  const response = await (await open()).ask(path);
  expect(response.status).toBe(200);
  expect(await response.text()).toContain(expected);
});

it('applies a fault to the requests in its scope alone', async () => {
  const {standIn, zones} = await open();
  standIn.fault({kind: 'block_page', service: 'pmisPjtList'});
  standIn.fault({kind: 'short_page', after: 1, times: 1});
  const lengths = [];
  for (let turn = 0; turn < 3; turn++) lengths.push((await zones()).row.length);
  expect(lengths).toEqual([18, 17, 18]);
});

it('takes faults and works over HTTP, and explains a wrong request', async () => {
  const {env, ask} = await open();
  const {sync, projects} = openPackage();
  const inMapo = () =>
    projects('seoul_construction').filter(
      ({district}) => district === '마포구',
    );
  await sync({env});
  const before = inMapo().length;

  await ask('/stand-in/works?district=Mapo&count=2', 'POST');
  await ask('/stand-in/faults?kind=cut_off&service=pmisPjtList', 'POST');
  expect((await sync({env})).ok).toBe(false);
  await ask('/stand-in/faults', 'DELETE');
  expect((await sync({env})).ok).toBe(true);
  expect(inMapo()).toHaveLength(before + 2);

  const refused = await ask('/stand-in/works?district=Suwon', 'POST');
  expect(refused.status).toBe(400);
  expect(await refused.text()).toContain("Seoul's 25 districts");
});

it('adds works inside the real district too', async context => {
  context.skip(!hasShared, NO_SHARED);
  const {standIn} = await open();
  const geocoder = await loadGeocoder(OPEN_DATA);
  for (const {name} of SEOUL_DISTRICTS) {
    standIn.addWorks(name, 1);
    const {LAT, LNG} = standIn.tables.pmisPjtList.at(-1);
    expect(geocoder.districtAt({lat: Number(LAT), lng: Number(LNG)})).toBe(
      name,
    );
  }
});
