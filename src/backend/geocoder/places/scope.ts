import {findDistrict} from '../../../domain/districts';
import type {Region} from '../address/parseRegion';

/** Where an address may lie. */
export type Scope = Pick<Region, 'sido' | 'districts' | 'gu'>;

/** The address, or the row that holds it, names its district. */
export const isNamed = ({districts}: Scope): boolean => districts.length > 0;

export function isWithin(scope: Scope, district: string): boolean {
  if (isNamed(scope)) return scope.districts.includes(district);
  return !scope.sido || findDistrict(district)?.sido === scope.sido;
}
