import {beforeAll, beforeEach, expect, test} from 'vitest';

import {
  leaveOneLotOut,
  tryCheckPoints,
  tryRejection,
} from '../../../bench/geocodeAccuracy';
import {percentile} from '../../../bench/measure';
import {hasShared, NO_SHARED, OPEN_DATA} from '../../../test/shared';
import {formatLot} from '../lotNumber';
import {createGeocoder} from './index';
import {readReference} from './reference';

let gazetteer;
let geocoder;

beforeAll(async () => {
  if (!hasShared) return;
  gazetteer = await readReference(OPEN_DATA);
  geocoder = createGeocoder(gazetteer);
});
beforeEach(context => context.skip(!hasShared, NO_SHARED));

const errorAt = (trials, side, share) =>
  percentile(
    trials.map(trial => trial[side]),
    share,
  );
const within250 = trials =>
  trials.filter(({ours}) => ours <= 250).length / trials.length;

test('lots left out are placed 10% better than by the nearest number', () => {
  const trials = leaveOneLotOut(gazetteer);
  expect(trials.length).toBeGreaterThan(100_000);
  for (const share of [0.5, 0.9]) {
    expect(errorAt(trials, 'ours', share)).toBeLessThan(
      0.9 * errorAt(trials, 'plain', share),
    );
  }
});

test('the check points meet their targets', async () => {
  const trials = await tryCheckPoints(gazetteer, geocoder);
  expect(errorAt(trials, 'ours', 0.5)).toBeLessThanOrEqual(62);
  expect(errorAt(trials, 'ours', 0.9)).toBeLessThanOrEqual(190);
  expect(within250(trials)).toBeGreaterThanOrEqual(0.94);
  const exact = trials.filter(({precision}) => precision === 'exact');
  expect(within250(exact)).toBeGreaterThanOrEqual(0.98);
});

test('few true points are rejected, and most false ones', () => {
  const {tried, trueRejected, movedRejected} = tryRejection(gazetteer);
  expect(trueRejected / tried).toBeLessThan(0.01);
  expect(movedRejected / tried).toBeGreaterThan(0.8);
});

test('every dong is found by its address, and every parcel is exact', () => {
  const missed = [];
  for (const {district, town, name, points, shape} of gazetteer.areas) {
    const dong = `${district} ${town} ${name}`;
    if (
      shape &&
      !geocoder.place(`${dong} 1`).searchAddress?.endsWith(`${name} 1`)
    )
      missed.push(dong);
    if (shape && !geocoder.place(dong).precision) missed.push(dong);
    for (const {number, surveyed} of points) {
      const address = `${dong} ${formatLot(number)}`;
      if (surveyed && geocoder.place(address).precision !== 'exact')
        missed.push(address);
    }
  }
  expect(missed).toEqual([]);
});

test.for([
  ['관악구 보라매동728-57', '서울특별시 관악구 봉천동 728-57'],
  ['종로구 세종로동 168', '서울특별시 종로구 세종로 168'],
  ['성남시 중원구 중동 1500', '경기도 성남시 중원구 중앙동 1500'],
  ['용인시 양지면 양지리 383', '경기도 용인시 처인구 양지읍 양지리 383'],
  ['용인시 기흥읍 신갈리 60', '경기도 용인시 기흥구 신갈동 60'],
  ['화성시 오산동 967', '경기도 화성시 동탄구 여울동 967'],
  ['안양시 만안구 비산2동 419-30', '경기도 안양시 동안구 비산동 419-30'],
  ['안양시 박달1동 37', '경기도 안양시 만안구 박달동 37'],
])('%s is today %s', ([address, searchAddress]) => {
  expect(geocoder.place(address)).toMatchObject({
    searchAddress,
    lat: expect.any(Number),
  });
});
