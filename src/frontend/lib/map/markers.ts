import type {Feature, FeatureCollection, Point as PointGeometry} from 'geojson';

import type {Point} from '../../../domain/geo';
import {
  isPlaced,
  isWork,
  type PlacedProject,
  type Precision,
  type Project,
} from '../../../domain/project';
import {type Phase, phaseOf} from '../../../domain/stage';
import {type Group, GROUP_OF} from './groups';

/** One marker for each point. `n` and the groups count the projects on it. */
export type MarkerProperties = Partial<Record<Group, number>> & {
  key: string;
  n: number;
  name: string;
  phase: Phase;
  work: boolean;
  precision: Precision;
};

export type Markers = {
  data: FeatureCollection<PointGeometry, MarkerProperties>;
  byKey: Map<string, PlacedProject[]>;
};

const NAME_LENGTH = 20;

export function pointFeature<Properties extends object>(
  {lat, lng}: Point,
  properties: Properties,
): Feature<PointGeometry, Properties> {
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [lng, lat]},
    properties,
  };
}

export function markerKey({lat, lng}: Point): string {
  return `${lat},${lng}`;
}

/** A shared point looks like a project that is still under way, if it has one. */
function toMarker(
  key: string,
  projects: PlacedProject[],
): Feature<PointGeometry, MarkerProperties> {
  const lead =
    projects.find(project => GROUP_OF[phaseOf(project)] !== 'other') ??
    projects[0]!;
  const {name} = lead;
  const properties: MarkerProperties = {
    key,
    n: projects.length,
    name:
      name.length > NAME_LENGTH
        ? `${[...name].slice(0, NAME_LENGTH - 1).join('')}…`
        : name,
    phase: phaseOf(lead),
    work: isWork(lead),
    precision: lead.precision ?? 'area',
  };
  for (const project of projects) {
    const group = GROUP_OF[phaseOf(project)];
    properties[group] = (properties[group] ?? 0) + 1;
  }
  return pointFeature(lead, properties);
}

export function toMarkers(projects: Project[]): Markers {
  const byKey = new Map<string, PlacedProject[]>();
  for (const project of projects) {
    if (!isPlaced(project)) continue;
    const key = markerKey(project);
    const sharing = byKey.get(key);
    if (sharing) sharing.push(project);
    else byKey.set(key, [project]);
  }
  const features = Array.from(byKey, ([key, sharing]) =>
    toMarker(key, sharing),
  );
  return {data: {type: 'FeatureCollection', features}, byKey};
}
