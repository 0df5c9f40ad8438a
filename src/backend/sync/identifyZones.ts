import {hash} from 'node:crypto';

import type {Draft} from '../feeds/feed';
import {compareText} from '../feeds/text';
import {lotKey, nameKey} from './keys';
import {linkZones, type Sighting} from './linkZones';
import type {KnownZone} from './registry';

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

/** Gives each zone its key, in the order of `zones`, and the registry to keep. */
export function identifyZones(
  zones: Draft[],
  registry: KnownZone[],
): {keys: string[]; registry: KnownZone[]} {
  const seen = zones.map(zone => sight(describe(zone)));
  const links = linkZones(registry.map(sight), seen);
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
