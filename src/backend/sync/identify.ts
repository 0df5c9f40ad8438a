import {hash} from 'node:crypto';

import type {Draft} from '../feeds/feed';
import {rankOf} from '../feeds/stages';
import {compareText} from '../feeds/text';
import {groupBy} from './groupBy';
import {lotKey, nameKey} from './keys';
import type {KnownZone} from './registry';

type Sighting = KnownZone & {label: string; lot: string};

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

function describe({
  code,
  district,
  name,
  address,
  stage,
  milestones,
}: Draft): KnownZone {
  const seenAs = hash('sha1', [code, district, name, address].join('\n')).slice(
    0,
    10,
  );
  const since = milestones[0]?.date ?? '';
  return {
    key: '',
    code,
    district,
    name,
    address,
    stage,
    since,
    seenAs,
    listed: true,
  };
}

function sight(zone: KnownZone): Sighting {
  return {...zone, label: nameKey(zone), lot: lotKey(zone)};
}

function link(known: Sighting[], seen: Sighting[]): Map<Sighting, Sighting> {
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

/** Gives each zone its key, in the order of `zones`, and the registry to keep. */
export function identifyZones(
  zones: Draft[],
  registry: KnownZone[],
): {keys: string[]; registry: KnownZone[]} {
  const seen = zones.map(zone => sight(describe(zone)));
  const links = link(registry.map(sight), seen);
  const used = new Set(registry.map(zone => zone.key));
  const inOrder = seen.toSorted((a, b) =>
    compareText(a.lot + a.code + a.name, b.lot + b.code + b.name),
  );
  for (const zone of inOrder) {
    const old = links.get(zone);
    if (old) {
      zone.key = old.key;
      // A download has no code, and a false address is dropped: remember both.
      zone.code ||= old.code;
      zone.address ||= old.address;
      continue;
    }
    const first = `${zone.district}:${zone.name.replace(/\s/g, '')}`;
    zone.key = first;
    for (let n = 2; used.has(zone.key); n++) zone.key = `${first}~${n}`;
    used.add(zone.key);
  }

  const keys = seen.map(zone => zone.key);
  const listed = new Set(keys);
  const gone = registry.filter(zone => !listed.has(zone.key));
  return {
    keys,
    registry: [
      ...seen.map(({label, lot, ...zone}) => zone),
      ...gone.map(zone => ({...zone, listed: false})),
    ].sort((a, b) => compareText(a.key, b.key)),
  };
}

/** A work's key is its code, with any zeros that a spreadsheet took off its front. */
export function identifyWorks(
  works: Draft[],
  paddedCodes: string[],
): {keys: string[]; paddedCodes: string[]} {
  const codes = works.map(work => work.code);
  const padded = codes.filter(code => /^0\d+$/.test(code));
  const originals = groupBy(padded.length === 0 ? paddedCodes : [], code =>
    code.replace(/^0+/, ''),
  );
  return {
    keys: codes.map(code => {
      const [original, rival] = originals.get(code) ?? [];
      return original && !rival ? original : code;
    }),
    paddedCodes: padded.length === 0 ? paddedCodes : padded.sort(),
  };
}
