import {rankOf} from '../feeds/stages';
import {groupBy} from '../groupBy';
import type {KnownZone} from './registry';

export type Sighting = KnownZone & {label: string; lot: string};

type Rule = {
  /** Zones are candidates for each other when this is the same and not empty. */
  keyOf(zone: Sighting): string;
  accepts(old: Sighting, now: Sighting): boolean;
};

const differ = (a: string, b: string) => a !== '' && b !== '' && a !== b;
const agree = (a: string, b: string) => a !== '' && a === b;

/** A zone that was being built is not one that has only just begun. */
const startsOver = (old: Sighting, now: Sighting) =>
  rankOf(old.stage) >= rankOf('management_disposal') &&
  rankOf(now.stage) >= 0 &&
  rankOf(now.stage) <= rankOf('promotion_committee');

/** Strongest evidence first. A rule links two zones only if neither has a rival. */
const RULES: Rule[] = [
  {
    keyOf: zone => (zone.listed && zone.seenAs ? zone.seenAs + zone.since : ''),
    accepts: () => true,
  },
  {
    // A second witness guards against a provider that renumbers its rows.
    keyOf: zone => zone.code && `${zone.district}:${zone.code}`,
    accepts: (old, now) =>
      old.label === now.label ||
      agree(old.lot, now.lot) ||
      agree(old.since, now.since),
  },
  {
    keyOf: zone => `${zone.label}\n${zone.lot}`,
    accepts: (old, now) => old.listed || !startsOver(old, now),
  },
  {
    // Where names or addresses change hands, a zone's first date tells which.
    keyOf: zone => zone.since && `${zone.label}\n${zone.since}`,
    accepts: () => true,
  },
  {
    keyOf: zone =>
      zone.listed && zone.lot && zone.since ? `${zone.lot}\n${zone.since}` : '',
    accepts: (old, now) => !differ(old.code, now.code),
  },
  {
    // An amended address. A name that left and came back elsewhere was reused.
    keyOf: zone => zone.label,
    accepts: (old, now) =>
      differ(old.lot, now.lot)
        ? old.listed && !differ(old.code, now.code) && !startsOver(old, now)
        : old.listed || !startsOver(old, now),
  },
  {
    // A rename.
    keyOf: zone => (zone.listed ? zone.lot : ''),
    accepts: (old, now) => !differ(old.code, now.code) && !startsOver(old, now),
  },
];

/** For each zone seen now, the known zone that it is. */
export function linkZones(
  known: Sighting[],
  seen: Sighting[],
): Map<Sighting, Sighting> {
  const links = new Map<Sighting, Sighting>();
  const taken = new Set<Sighting>();
  for (const {keyOf, accepts} of RULES) {
    const olds = groupBy(
      known.filter(zone => !taken.has(zone)),
      keyOf,
    );
    const nows = groupBy(
      seen.filter(zone => !links.has(zone)),
      keyOf,
    );
    for (const [key, [now, rival]] of nows) {
      const all = olds.get(key) ?? [];
      const listed = all.filter(zone => zone.listed);
      const [old, oldRival] = listed.length > 0 ? listed : all;
      if (now && old && !rival && !oldRival && accepts(old, now)) {
        links.set(now, old);
        taken.add(old);
      }
    }
  }
  return links;
}
