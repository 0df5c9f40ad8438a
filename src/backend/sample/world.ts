import {type District, DISTRICTS, SEOUL} from '../../domain/districts';
import {CENTRES, OUTSIDE} from './centres';
import {distance, toXy, voronoiCell, type Xy} from './plane';
import {nth, type Random} from './random';
import {PLACES} from './words';

export type Area = District & {code: string; outline: Xy[]; towns: Town[]};

/** A made-up dong or ri. Its lots, and so its projects, lie around `centre`. */
export type Town = {
  district: District;
  code: string;
  /** `솔빛`. */
  place: string;
  /** `솔빛동`, or `솔빛읍 솔빛리` in a county. */
  name: string;
  outline: Xy[];
  centre: Xy;
  lots: TownLot[];
};

export type TownLot = {main: number; sub: number; centre: Xy; outline: Xy[]};

const FAR_M = 150_000;
const MAX_SPREAD_M = 5000;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const BLOCKS = {across: 2, down: 3};
const LOTS_PER_ROW = 4;
const LOT_M = {width: 17, depth: 21};
const STREET_M = 8;

/** The 56 districts, each with `townsIn(district)` towns, up to one per name. */
export function makeWorld(
  random: Random,
  townsIn: (district: District) => number,
): Area[] {
  const siteAt = ([lat, lng]: [number, number]) => toXy({lat, lng});
  const centres = DISTRICTS.map(({name}) => siteAt(CENTRES[name]!));
  const sites = [...centres, ...OUTSIDE.map(siteAt)];
  const everywhere: Xy[] = [
    [-FAR_M, -FAR_M],
    [FAR_M, -FAR_M],
    [FAR_M, FAR_M],
    [-FAR_M, FAR_M],
  ];

  return DISTRICTS.map((district, index) => {
    const centre = centres[index]!;
    const outline = voronoiCell(everywhere, centre, sites);
    const code = `${district.sido === SEOUL ? 11 : 41}${110 + index * 10}`;
    const room = Math.min(
      ...sites
        .filter(site => site !== centre)
        .map(site => distance(site, centre) / 2),
    );
    const count = Math.max(1, Math.min(townsIn(district), PLACES.length));
    const spots = spiral(
      centre,
      Math.min(room * 0.85, MAX_SPREAD_M),
      count,
      index,
    );
    const towns = spots.map((spot, order): Town => {
      const place = nth(PLACES, index * 5 + order);
      const rural = district.name.endsWith('군');
      return {
        district,
        code: code + (rural ? `${250 + order}21` : `${101 + order}00`),
        place,
        name: rural ? `${place}읍 ${place}리` : `${place}동`,
        outline: voronoiCell(outline, spot, spots),
        centre: spot,
        lots: layOutLots(random, spot),
      };
    });
    return {...district, code, outline, towns};
  });
}

/** Evenly spread points, the first of them at `centre`. */
function spiral(centre: Xy, radius: number, count: number, turn: number): Xy[] {
  return Array.from({length: count}, (_, order) => {
    const reach = radius * Math.sqrt(order / count);
    const angle = turn + order * GOLDEN_ANGLE;
    return [
      centre[0] + reach * Math.cos(angle),
      centre[1] + reach * Math.sin(angle),
    ];
  });
}

/** A few street blocks at an angle, each with two rows of uneven lots. */
function layOutLots(random: Random, centre: Xy): TownLot[] {
  const angle = random.between(-0.6, 0.6);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const at = (x: number, y: number): Xy => [
    centre[0] + x * cos - y * sin,
    centre[1] + x * sin + y * cos,
  ];
  const firstMain = random.int(1, 80) * 10;

  const lots: TownLot[] = [];
  for (let block = 0; block < BLOCKS.across * BLOCKS.down; block++) {
    const column = (block % BLOCKS.across) - BLOCKS.across / 2;
    const line = Math.floor(block / BLOCKS.across) - BLOCKS.down / 2;
    const west = column * (LOTS_PER_ROW * LOT_M.width + STREET_M);
    for (const row of [0, 1]) {
      const south = line * (2 * LOT_M.depth + STREET_M) + row * LOT_M.depth;
      const north = south + LOT_M.depth;
      for (let lot = 1, left = west; lot <= LOTS_PER_ROW; lot++) {
        const slack = lot < LOTS_PER_ROW ? random.between(-4, 4) : 0;
        const right = west + lot * LOT_M.width + slack;
        lots.push({
          main: firstMain + block,
          sub: row * LOTS_PER_ROW + lot,
          centre: at((left + right) / 2, (south + north) / 2),
          outline: [
            at(left, south),
            at(right, south),
            at(right, north),
            at(left, north),
          ],
        });
        left = right;
      }
    }
  }
  return lots;
}

export function lotNumber({main, sub}: Pick<TownLot, 'main' | 'sub'>): string {
  return `${main}-${sub}`;
}

export function pnuOf(town: Town, {main, sub}: TownLot): string {
  const digits = (part: number) => String(part).padStart(4, '0');
  return `${town.code}1${digits(main)}${digits(sub)}`;
}
