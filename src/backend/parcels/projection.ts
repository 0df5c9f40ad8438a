import proj4 from 'proj4';

import type {ToLngLat} from './shape';

const BESSEL_RADIUS_M = 6_377_397.155;

/** Korean 1985 to WGS84. Without it, old parcels land 360 m from the truth. */
const KOREAN_1985 =
  '+proj=longlat +ellps=bessel +towgs84=-115.80,474.99,674.11,1.16,-2.31,-1.63,6.43';

const CENTRAL_BELT = '+proj=tmerc +lat_0=38 +x_0=200000 +units=m';

/** The systems that a GeoJSON export of the cadastre names in its `crs`. */
export const EPSG: Record<string, string | undefined> = {
  5174: `${CENTRAL_BELT} +lon_0=127.0028902777778 +y_0=500000 +ellps=bessel`,
  5179: '+proj=tmerc +lat_0=38 +lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000 +ellps=GRS80 +units=m',
  5186: `${CENTRAL_BELT} +lon_0=127 +y_0=600000 +ellps=GRS80`,
};

/** Interpolating inside a cell this small is off by about a millimetre. */
const CELL_M = 200;
const MAX_CELLS = 20_000;

export const alreadyLngLat: ToLngLat = (x, y) => [x, y];

/** `definition` is the text of a `.prj` file, or a PROJ string. */
export function projectionOf(definition: string): ToLngLat {
  const source = parse(definition);
  if (Math.abs(source.a - BESSEL_RADIUS_M) < 1) {
    // A .prj names the old datum but rarely says how to shift it.
    source.datum = parse(KOREAN_1985).datum;
    Object.assign(source, {datumCode: 'korean_1985'});
  }
  const converter = proj4(source, proj4.WGS84);
  const exact: ToLngLat = (x, y) => converter.forward<[number, number]>([x, y]);
  return source.names.includes('longlat') ? exact : interpolated(exact);
}

function parse(definition: string) {
  try {
    return new proj4.Proj(definition.trim());
  } catch {
    throw new Error('its .prj is not a coordinate system that can be read');
  }
}

/** Projects only the corners of a grid, since parcels crowd each cell. */
function interpolated(exact: ToLngLat): ToLngLat {
  const cells = new Map<number, number[]>();
  return (x, y) => {
    const column = Math.floor(x / CELL_M);
    const row = Math.floor(y / CELL_M);
    const key = column * 65_536 + row;
    let corners = cells.get(key);
    if (!corners) {
      if (cells.size >= MAX_CELLS) cells.clear();
      corners = [0, 1, 2, 3].flatMap(corner =>
        exact((column + (corner & 1)) * CELL_M, (row + (corner >> 1)) * CELL_M),
      );
      cells.set(key, corners);
    }
    const east = x / CELL_M - column;
    const north = y / CELL_M - row;
    return [blend(corners, 0, east, north), blend(corners, 1, east, north)];
  };
}

function blend(corners: number[], axis: number, east: number, north: number) {
  const lower = corners[axis]! * (1 - east) + corners[axis + 2]! * east;
  const upper = corners[axis + 4]! * (1 - east) + corners[axis + 6]! * east;
  return lower * (1 - north) + upper * north;
}
