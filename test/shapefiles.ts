import {zipSync} from 'fflate';
import iconv from 'iconv-lite';

type TestParcel = {rings: number[][][]; fields: Record<string, string>};

function prjOf(
  name: string,
  datum: string,
  spheroid: string,
  northing: number,
  meridian: number,
) {
  return `PROJCS["${name}",GEOGCS["GCS_${datum}",DATUM["D_${datum}",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",200000.0],PARAMETER["False_Northing",${northing}],PARAMETER["Central_Meridian",${meridian}],PARAMETER["Scale_Factor",1.0],PARAMETER["Latitude_Of_Origin",38.0],UNIT["Meter",1.0]]`;
}

export const PRJ_5186 = prjOf(
  'Korea_2000_Korea_Central_Belt_2010',
  'Korea_2000',
  '"GRS_1980",6378137.0,298.257222101',
  600_000,
  127,
);
export const PRJ_5174 = prjOf(
  'Korean_1985_Modified_Korea_Central_Belt',
  'Korean_Datum_1985',
  '"Bessel_1841",6377397.155,299.1528128',
  500_000,
  127.0028902777778,
);

/** A clockwise square that starts at its south-west corner. */
export function square(x: number, y: number, side: number) {
  return [
    [x, y],
    [x, y + side],
    [x + side, y + side],
    [x + side, y],
    [x, y],
  ];
}

const FIELD_BYTES = 60;

/** The .shp, .dbf and .prj of a polygon shapefile, by file name. */
export function shapefileOf(
  stem: string,
  parcels: TestParcel[],
  {prj = PRJ_5186, encoding = 'cp949'} = {},
): Record<string, Buffer> {
  const records = parcels.map(({rings}, index) => {
    const record = Buffer.alloc(
      52 + rings.length * 4 + rings.flat().length * 16,
    );
    record.writeInt32BE(index + 1);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(rings.length > 0 ? 5 : 0, 8);
    record.writeInt32LE(rings.length, 44);
    let at = record.writeInt32LE(rings.flat().length, 48);
    rings.forEach(
      (_, part) =>
        (at = record.writeInt32LE(rings.slice(0, part).flat().length, at)),
    );
    for (const value of rings.flat(2)) at = record.writeDoubleLE(value, at);
    return record;
  });
  const shp = Buffer.concat([Buffer.alloc(100), ...records]);
  shp.writeInt32BE(9994);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(5, 32);

  const names = Object.keys(parcels[0]?.fields ?? {});
  const head = Buffer.alloc(33 + names.length * 32);
  head.writeUInt32LE(parcels.length, 4);
  head.writeUInt16LE(head.length, 8);
  head.writeUInt16LE(1 + names.length * FIELD_BYTES, 10);
  names.forEach((name, index) => {
    head.write(`${name.padEnd(11, '\0')}C`, 32 + index * 32);
    head[48 + index * 32] = FIELD_BYTES;
  });
  head[head.length - 1] = 0x0d;
  const rows = parcels.map(({fields}) => {
    const row = Buffer.alloc(1 + names.length * FIELD_BYTES, ' ');
    names.forEach((name, index) =>
      row.set(
        iconv.encode(fields[name] ?? '', encoding),
        1 + index * FIELD_BYTES,
      ),
    );
    return row;
  });
  return {
    [`${stem}.shp`]: shp,
    [`${stem}.dbf`]: Buffer.concat([head, ...rows]),
    [`${stem}.prj`]: Buffer.from(prj),
  };
}

export function zipOf(files: Record<string, Buffer>): Buffer {
  return Buffer.from(zipSync(files));
}
