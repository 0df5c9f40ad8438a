import {toPoint, type Xy} from './plane';
import {type Area, lotNumber, pnuOf} from './world';

type Outlined = {properties: Record<string, string>; outline: Xy[]};

/** The contents of `reference/`, by file name. */
export function referenceFiles(areas: Area[]): Record<string, string> {
  const towns = areas.flatMap(area => area.towns);
  return {
    'sigungu.geojson': featureCollection(
      areas.map(({code, sido, name, outline}) => ({
        properties: {code, sido, sigungu: name, city: name},
        outline,
      })),
    ),
    'legal-areas.geojson': featureCollection(
      towns.map(({code, district, name, outline}) => ({
        properties: {
          code,
          sido: district.sido,
          sigungu_code: code.slice(0, 5),
          sigungu: district.name,
          dong: name,
          level: name.endsWith('리') ? 'ri' : 'dong',
        },
        outline,
      })),
    ),
    'legal-codes.csv': csv(
      '법정동코드,시도명,시군구명,읍면동명,리명,순위,생성일자,삭제일자,과거법정동코드',
      towns.map(({code, district, name}) => {
        const [dong, ri] = name.split(' ');
        return [
          code,
          district.sido,
          district.name,
          dong,
          ri,
          1,
          '2000-01-01',
          '',
          '',
        ];
      }),
    ),
    'lot-points.csv': csv(
      'sido,sigungu,dong,mountain,main_no,sub_no,lat,lng',
      towns.flatMap(({district, name, lots}) =>
        lots.map(({main, sub, centre}) => {
          const {lat, lng} = toPoint(centre);
          return [district.sido, district.name, name, 0, main, sub, lat, lng];
        }),
      ),
    ),
  };
}

export function parcelFile(areas: Area[]): string {
  return featureCollection(
    areas
      .flatMap(area => area.towns)
      .flatMap(town =>
        town.lots.map(lot => ({
          properties: {
            pnu: pnuOf(town, lot),
            dong: town.name,
            jibun: lotNumber(lot),
          },
          outline: lot.outline,
        })),
      ),
  );
}

/** No made-up value holds a comma or a quote, so nothing needs escaping. */
function csv(header: string, rows: unknown[][]): string {
  return `${[header, ...rows.map(row => row.join(','))].join('\n')}\n`;
}

function featureCollection(items: Outlined[]): string {
  const features = items.map(({properties, outline}) => {
    const ring = [...outline, outline[0]!]
      .map(toPoint)
      .map(({lat, lng}) => [lng, lat]);
    return JSON.stringify({
      type: 'Feature',
      properties,
      geometry: {type: 'Polygon', coordinates: [ring]},
    });
  });
  return `{"type":"FeatureCollection","features":[\n${features.join(',\n')}\n]}\n`;
}
