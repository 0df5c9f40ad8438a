import {type Point, REGION_BOUNDS, withinBounds} from '../../../domain/geo';
import {numberReader} from '../../files/numbers';
import {readTable} from '../../files/table';
import {namingFile, readBytes} from '../../files/text';
import {toLotNumber} from '../../lotNumber';
import {type Sigungu, sigunguOfRow} from '../address/sigungu';
import type {Gazetteer} from '../places/gazetteer';
import type {PointTable} from '../points/pointTable';
import {eachRow, findRuns} from './runs';

type Layout = {
  /** The headings, in the order of the documented file. */
  columns: Record<Field, string[]>;
  tableOf(sigungu: Sigungu, name: string): PointTable;
};

const REQUIRED = ['sigungu', 'name', 'main', 'sub', 'lat', 'lng'] as const;
type Field = (typeof REQUIRED)[number] | 'sido' | 'mountain';

const PLACE = {sido: ['sido'], sigungu: ['sigungu']};
const POINT = {lat: ['lat'], lng: ['lng']};

export function readLotPoints(
  path: string,
  gazetteer: Gazetteer,
): Promise<void> {
  return readPoints(path, {
    columns: {
      ...PLACE,
      name: ['dong'],
      mountain: ['mountain'],
      main: ['main_no'],
      sub: ['sub_no'],
      ...POINT,
    },
    tableOf: (sigungu, name) => gazetteer.ensureArea(sigungu, name).points,
  });
}

export function readRoadPoints(
  path: string,
  gazetteer: Gazetteer,
): Promise<void> {
  return readPoints(path, {
    columns: {
      ...PLACE,
      name: ['road'],
      mountain: [],
      main: ['building_main'],
      sub: ['building_sub'],
      ...POINT,
    },
    tableOf: (sigungu, name) => gazetteer.ensureRoad(sigungu, name).points,
  });
}

async function readPoints(path: string, layout: Layout): Promise<void> {
  const headings = Object.values(layout.columns).flat();
  const bytes = await readBytes(path);
  const runs = findRuns(bytes, headings);
  if (!runs) return readAnyLayout(path, layout);
  for (const run of runs) {
    const cells = run.place.split(',');
    const owner = sigunguOfRow(cells[0]!, cells[1]!);
    const table = owner && layout.tableOf(owner, cells[2]!);
    table?.addLater(() => eachRow(bytes, run, addPoint.bind(null, table)));
  }
}

/** Public lists hold points at 0, 0 and lots numbered 0. Those are left out. */
function addPoint(
  table: PointTable,
  main: number,
  sub: number,
  mountain: boolean,
  point: Point,
): boolean {
  const number = toLotNumber(main, sub, mountain);
  if (!number || !withinBounds(point, REGION_BOUNDS)) return false;
  table.add(number, point);
  return true;
}

/** The file as a spreadsheet saved it, or with a fault to report. */
async function readAnyLayout(path: string, layout: Layout): Promise<void> {
  const {columns} = layout;
  const required: [Field, ...Field[]] = [...REQUIRED];
  if (columns.mountain.length > 0) required.push('mountain');
  const rows = await readTable(path, {columns, required});
  const readWhole = numberReader(() => rows.map(row => row.main));

  await namingFile(path, () => {
    let added = 0;
    for (const row of rows) {
      if (row.overflows) {
        throw new Error(`row ${row.line} has more cells than the header`);
      }
      const owner = sigunguOfRow(row.sido, row.sigungu);
      if (!owner || !row.name || !(row.lat || row.lng)) continue;
      const read = (field: Field, value: number | null) => {
        if (value !== null && Number.isFinite(value)) return value;
        throw new Error(
          `row ${row.line} has "${row[field].slice(0, 40)}" for ${columns[field][0]}`,
        );
      };
      // A degree has no thousands, so a comma can only be its decimal mark.
      const degrees = (field: Field) =>
        read(
          field,
          Number(row[field].normalize('NFKC').replace(',', '.') || NaN),
        );
      const isAdded = addPoint(
        layout.tableOf(owner, row.name),
        read('main', readWhole(row.main)),
        read('sub', readWhole(row.sub || '0')),
        read('mountain', readFlag(row.mountain)) === 1,
        {lat: degrees('lat'), lng: degrees('lng')},
      );
      if (isAdded) added++;
    }
    if (rows.length > 0 && added === 0) {
      throw new Error('no row has a WGS84 lat and lng in Seoul or Gyeonggi');
    }
  });
}

function readFlag(cell: string): number | null {
  const text = cell.normalize('NFKC');
  if (/^(?:1(?:[.,]0+)?|true|y|yes|산)$/i.test(text)) return 1;
  return /^(?:0(?:[.,]0+)?|false|n|no|일반|)$/i.test(text) ? 0 : null;
}
