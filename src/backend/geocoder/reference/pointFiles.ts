import {REGION_BOUNDS, withinBounds} from '../../../domain/geo';
import {readTable} from '../../files/table';
import {toLotNumber} from '../address/lotNumber';
import type {Gazetteer} from '../places/gazetteer';
import type {PointTable} from '../points/pointTable';
import {districtOfRow} from './boundaries';

const COMMON = {
  sido: ['sido'],
  sigungu: ['sigungu'],
  lat: ['lat'],
  lng: ['lng'],
};
const required = ['sigungu', 'name', 'main', 'sub', 'lat', 'lng'] as const;

export async function readLotPoints(
  path: string,
  gazetteer: Gazetteer,
): Promise<void> {
  const columns = {
    ...COMMON,
    name: ['dong'],
    mountain: ['mountain'],
    main: ['main_no'],
    sub: ['sub_no'],
  };
  await readPoints(
    path,
    columns,
    (s, name) => gazetteer.ensureArea(s, name).points,
  );
}

export async function readRoadPoints(
  path: string,
  gazetteer: Gazetteer,
): Promise<void> {
  const columns = {
    ...COMMON,
    name: ['road'],
    mountain: [],
    main: ['building_main'],
    sub: ['building_sub'],
  };
  await readPoints(
    path,
    columns,
    (s, name) => gazetteer.ensureRoad(s, name).points,
  );
}

async function readPoints(
  path: string,
  columns: Record<(typeof required)[number] | 'sido' | 'mountain', string[]>,
  tableOf: (
    sigungu: {district: string; gu: string},
    name: string,
  ) => PointTable,
) {
  let last;
  let table;
  for (const row of await readTable(path, {columns, required})) {
    if (row.name !== last?.name || row.sigungu !== last.sigungu) {
      const sigungu = districtOfRow(row.sido, row.sigungu);
      table = sigungu && tableOf(sigungu, row.name);
      last = row;
    }
    const number = toLotNumber(+row.main, +row.sub, row.mountain === '1');
    const point = {lat: +row.lat, lng: +row.lng};
    if (number && withinBounds(point, REGION_BOUNDS)) table?.add(number, point);
  }
}
