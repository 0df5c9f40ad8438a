import * as v from 'valibot';

import {compareNames} from '../../domain/compareNames';
import {DATASET_PAGES} from '../../domain/dataset';
import {findDistrict} from '../../domain/districts';
import {isWork, type Project, ProjectSchema} from '../../domain/project';
import type {Draft, Feed} from '../feeds/feed';
import {compareText} from '../feeds/text';
import type {Geocoder, Placement} from '../geocoder';
import {identifyWorks} from './identifyWorks';
import {identifyZones} from './identifyZones';
import {type Corrected, mergeWorks, mergeZones} from './merge';
import {placeWork, placeZone} from './place';
import type {Registry} from './registry';
import type {Entry} from './report';

/** Fields that vary sit together, so that the constant runs compress as one. */
function toProject(
  {dataset, pageOf}: Feed,
  key: string,
  draft: Draft & Omit<Placement, 'district'>,
  date: string,
): Project {
  return {
    id: `${dataset}:${key}`,
    name: draft.name,
    address: draft.address,
    searchAddress: draft.searchAddress,
    sido: findDistrict(draft.district)?.sido ?? '',
    district: draft.district,
    lat: draft.lat,
    lng: draft.lng,
    precision: draft.precision,
    type: draft.type,
    typeText: draft.typeText,
    stage: draft.stage,
    status: draft.status,
    stageText: draft.stageText,
    operator: draft.operator,
    orderingAuthority: draft.orderingAuthority,
    contractor: draft.contractor,
    milestones: draft.milestones,
    households: draft.households,
    existingHouseholds: draft.existingHouseholds,
    areaM2: draft.areaM2,
    startDate: draft.startDate,
    endDate: draft.endDate,
    progressPct: draft.progressPct,
    photoUrls: draft.photoUrls,
    dataset,
    updatedAt: `${date}T00:00:00+09:00`,
    sourceUrl: pageOf?.(key) ?? DATASET_PAGES[dataset],
  };
}

/** Merges, places and identifies a feed's rows. Gives the registry to keep with them. */
export function assemble(
  feed: Feed,
  rows: Corrected[],
  context: {geocoder: Geocoder; registry: Registry; date: string},
): {entries: Entry[]; remember(): void} {
  const {geocoder, registry, date} = context;
  const {dataset} = feed;
  const works = isWork(feed);
  const place = (zone: Draft) => placeZone(zone, geocoder, feed.sido);
  const merged = works
    ? mergeWorks(rows)
    : mergeZones(
        rows.map(row =>
          row.district ? row : {...row, district: place(row).district ?? ''},
        ),
      );
  const placed = merged.map(draft => {
    const placement = works ? placeWork(draft, geocoder) : place(draft);
    return Object.assign(draft, placement, {
      district: placement.district ?? '',
    });
  });

  const ids = works
    ? identifyWorks(placed, registry.paddedCodes[dataset] ?? [])
    : identifyZones(placed, registry.zones[dataset] ?? []);
  const entries = placed.map((draft, index) => {
    const project = toProject(feed, ids.keys[index]!, draft, date);
    v.assert(ProjectSchema, project);
    return {project, rows: draft.rows, corrected: draft.corrected};
  });
  entries.sort(
    ({project: a}, {project: b}) =>
      compareNames(a.name, b.name) || compareText(a.id, b.id),
  );
  return {
    entries,
    remember() {
      if ('registry' in ids) registry.zones[dataset] = ids.registry;
      else registry.paddedCodes[dataset] = ids.paddedCodes;
    },
  };
}
