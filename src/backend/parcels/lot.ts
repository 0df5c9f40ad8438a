import {formatLot, splitPnu} from '../lotNumber';
import type {Lot} from './shape';

/** Upper-case attribute names: `LSMD_CONT_LDREG`'s, then `AL_D002`'s. */
const FIELDS = {
  pnu: ['PNU', 'A1'],
  dong: ['DONG', 'A3'],
  label: ['JIBUN', 'A4'],
};

/** Picks the attribute that holds each fact, out of those a file has. */
export function findLotFields<Field>(
  fields: Field[],
  nameOf: (field: Field) => string,
): Partial<Record<keyof Lot, Field>> {
  const find = (names: string[]) =>
    fields.find(field => names.includes(nameOf(field).toUpperCase()));
  return {
    pnu: find(FIELDS.pnu),
    dong: find(FIELDS.dong),
    label: find(FIELDS.label),
  };
}

/** `readLabel` is called only when the PNU does not spell the lot number. */
export function makeLot(
  pnuText: string,
  dong: string,
  readLabel: () => string,
): Lot {
  const pnu = /^\d{19}$/.test(pnuText) ? pnuText : null;
  return {
    pnu,
    dong: dong || null,
    label: (pnu && labelOfPnu(pnu)) || lotNumberIn(readLabel()),
  };
}

function labelOfPnu(pnu: string): string {
  // Other registers hold provisional block numbers, which read differently.
  const lot = splitPnu(pnu)?.lot;
  return lot ? formatLot(lot) : '';
}

/** Drops the land category that follows the number: `301-7 대`. */
function lotNumberIn(text: string): string {
  return (
    /^산?\d{1,4}(-\d{1,4})?(?![\d-])/.exec(text.replace(/\s/g, ''))?.[0] ?? ''
  );
}
