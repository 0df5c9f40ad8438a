import type {Feature, FeatureCollection, Point as PointGeometry} from 'geojson';

import type {Point} from '../../../domain/geo';
import {
  isPlaced,
  type PlacedProject,
  type Precision,
  type Project,
} from '../../../domain/project';
import {type Phase, phaseOf} from '../../../domain/stage';
import {type Group, GROUP_OF} from './groups';

/**
 * One marker for each point. `n` and the groups count the projects on it. Each
 * property is sent to the map for every marker, at every change of filter.
 */
type MarkerProperties = Partial<Record<Group, number>> & {
  key: string;
  n: number;
  phase: Phase;
  precision: Precision;
};

type Marker = Feature<PointGeometry, MarkerProperties>;

export type Markers = {
  data: FeatureCollection<PointGeometry, MarkerProperties>;
  byKey: Map<string, PlacedProject[]>;
};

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
export function leadOf(projects: PlacedProject[]): PlacedProject {
  return (
    projects.find(project => GROUP_OF[phaseOf(project)] !== 'other') ??
    projects[0]!
  );
}

function toMarker(projects: PlacedProject[]): Marker {
  const lead = leadOf(projects);
  const properties: MarkerProperties = {
    key: markerKey(lead),
    n: projects.length,
    phase: phaseOf(lead),
    precision: lead.precision ?? 'area',
  };
  for (const project of projects) {
    const group = GROUP_OF[phaseOf(project)];
    properties[group] = (properties[group] ?? 0) + 1;
  }
  return pointFeature(lead, properties);
}

/** Most projects have a point to themselves, whose marker no filter changes. */
const loneMarkers = new WeakMap<PlacedProject, Marker>();

function loneMarker(project: PlacedProject): Marker {
  let marker = loneMarkers.get(project);
  if (!marker) loneMarkers.set(project, (marker = toMarker([project])));
  return marker;
}

export function toMarkers(projects: Project[]): Markers {
  const byKey = new Map<string, PlacedProject[]>();
  for (const project of projects) {
    if (!isPlaced(project)) continue;
    const {key} = loneMarker(project).properties;
    const sharing = byKey.get(key);
    if (sharing) sharing.push(project);
    else byKey.set(key, [project]);
  }
  const features = Array.from(byKey.values(), sharing =>
    sharing.length === 1 ? loneMarker(sharing[0]!) : toMarker(sharing),
  );
  return {data: {type: 'FeatureCollection', features}, byKey};
}
