import {useEffect, useRef} from 'react';

import type {Criteria} from '../../../domain/filter';
import {type Point, REGION_BOUNDS, withinBounds} from '../../../domain/geo';
import type {Outlines} from '../../../domain/outlines';
import type {Markers} from '../../lib/map/markers';
import type {CameraControl} from './useCamera';

/** The places that a change of filter asks to see. */
function newlyWanted(
  before: Criteria,
  after: Criteria,
  markers: Markers,
  outlines?: Outlines,
): Point[] {
  const shown = [...markers.byKey.values()].flat();
  const districts = after.districts.filter(
    name => !before.districts.includes(name),
  );
  const datasets = after.datasets.filter(
    name => !before.datasets.includes(name),
  );

  if (districts.length > 0) {
    // An area-wide contract's point can be an office in another district.
    const inside = shown.filter(
      ({district, precision}) =>
        districts.includes(district) && precision !== 'area',
    );
    if (inside.length > 0) return inside;
    return (outlines?.features ?? [])
      .filter(({properties}) => districts.includes(properties.district))
      .flatMap(({geometry}) =>
        geometry.coordinates.flat(2).map(([lng, lat]) => ({lat, lng})),
      );
  }

  const wanted =
    datasets.length > 0
      ? shown.filter(({dataset}) => datasets.includes(dataset))
      : shown;
  // A few works lie far from Seoul, and would shrink the rest to a dot.
  const near = wanted.filter(point => withinBounds(point, REGION_BOUNDS));
  return near.length > 0 ? near : wanted;
}

/** Goes to what the user just asked for, if none of it is in view. */
export function useFollowFilter(
  camera: CameraControl,
  criteria: Criteria,
  markers: Markers,
  outlines?: Outlines,
): void {
  const previous = useRef(criteria);
  useEffect(() => {
    const before = previous.current;
    previous.current = criteria;
    const narrowed = (
      [
        'datasets',
        'types',
        'stages',
        'districts',
        'authorities',
        'query',
      ] as const
    ).some(field => before[field] !== criteria[field]);
    if (narrowed)
      camera.bringIntoView(newlyWanted(before, criteria, markers, outlines));
  }, [camera, criteria, markers, outlines]);
}
