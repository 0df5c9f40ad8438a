import {type LotNumber, splitPnu} from '../../lotNumber';
import {type ParcelPoint, readParcelPoints} from '../../parcels';
import {parseRegion} from '../address/parseRegion';
import {parseNumber} from '../address/parseSite';
import {SIGUNGU_BY_CODE} from '../address/sigungu';
import type {Area, Gazetteer} from '../places/gazetteer';
import {mergeInto} from './unnamed';

export async function readCadastre(
  file: string,
  gazetteer: Gazetteer,
): Promise<void> {
  // Neighbouring parcels share a dong, so each is looked up once.
  const areas = new Map<string, Area | undefined>();
  const add = (parcel: ParcelPoint) => {
    const {code = '', lot}: {code?: string; lot?: LotNumber} = parcel.pnu
      ? (splitPnu(parcel.pnu) ?? {})
      : {lot: parseNumber(parcel.label)?.number};
    if (lot === undefined) return;
    const dong = parcel.dong ?? '';
    const key = code || dong;
    if (!areas.has(key)) areas.set(key, areaOf(gazetteer, code, dong));
    areas.get(key)?.points.add(lot, parcel, true);
  };
  for await (const parcels of readParcelPoints(file)) parcels.forEach(add);
}

/** `dong` is empty, `후암동` or `경기도 김포시 양촌읍 유현리`. */
function areaOf(
  gazetteer: Gazetteer,
  code: string,
  dong: string,
): Area | undefined {
  const known = gazetteer.areasByCode.get(code);
  if (known?.name) return known;
  const {districts, gu = '', rest, outside} = parseRegion(dong);
  const sigungu =
    SIGUNGU_BY_CODE.get(code.slice(0, 5)) ??
    (districts[0] ? {district: districts[0], gu} : undefined);
  if (!sigungu || outside || (known && !rest)) return known;
  const area = gazetteer.ensureArea(sigungu, rest);
  // An earlier file gave this dong's lots without its name.
  if (known) mergeInto(gazetteer, known, area);
  if (code) gazetteer.areasByCode.set(code, area);
  return area;
}
