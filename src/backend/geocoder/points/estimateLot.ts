import type {Point} from '../../../domain/geo';
import {isMountain, type LotNumber} from '../address/lotNumber';
import type {PointTable} from './pointTable';

export type Fix = Point & {precision: 'exact' | 'nearby'};

export function estimateLot(
  lots: PointTable,
  number: LotNumber,
): Fix | undefined {
  const at = lots.search(number);
  const [best] = [lots.at(at), lots.at(at - 1)]
    .filter(lot => lot !== undefined)
    .filter(lot => isMountain(lot.number) === isMountain(number))
    .sort((a, b) => Math.abs(a.number - number) - Math.abs(b.number - number));
  return (
    best && {...best, precision: best.number === number ? 'exact' : 'nearby'}
  );
}
