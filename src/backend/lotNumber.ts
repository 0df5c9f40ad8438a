/**
 * A lot or building number as one integer, in the order of a PNU's last nine
 * digits: 산 or not, then the main and the sub number.
 */
export type LotNumber = number;

const SUBS = 10_000;
const MOUNTAIN = 100_000_000;

const fits = (part: number, min: number) =>
  Number.isInteger(part) && part >= min && part < SUBS;

/** Undefined if no lot can have that number. */
export function toLotNumber(
  main: number,
  sub: number,
  mountain = false,
): LotNumber | undefined {
  if (!fits(main, 1) || !fits(sub, 0)) return undefined;
  return (mountain ? MOUNTAIN : 0) + main * SUBS + sub;
}

export const isMountain = (lot: LotNumber): boolean => lot >= MOUNTAIN;
export const subOf = (lot: LotNumber): number => lot % SUBS;
export const mainOf = (lot: LotNumber): number =>
  Math.floor((lot % MOUNTAIN) / SUBS);

export function formatLot(lot: LotNumber): string {
  const sub = subOf(lot);
  return `${isMountain(lot) ? '산' : ''}${mainOf(lot)}${sub ? `-${sub}` : ''}`;
}

/** The legal dong code and lot of a 19-digit parcel number. */
export function splitPnu(
  pnu: string,
): {code: string; lot: LotNumber} | undefined {
  if (!/^\d{10}[12]\d{8}$/.test(pnu)) return undefined;
  const lot = toLotNumber(+pnu.slice(11, 15), +pnu.slice(15), pnu[10] === '2');
  return lot === undefined ? undefined : {code: pnu.slice(0, 10), lot};
}
