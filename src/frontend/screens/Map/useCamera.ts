import {type RefObject, useEffect, useMemo, useRef, useState} from 'react';

import {type Point, REGION_BOUNDS, withinBounds} from '../../../domain/geo';
import type {MapHandle} from '../../components/MapCanvas/props';
import {useLatest} from '../../hooks/useLatest';
import {
  boundsOf,
  centerOn,
  fitBounds,
  type Insets,
  isClear,
  NEIGHBOURHOOD_ZOOM,
  SEOUL_BOUNDS,
  type Size,
} from '../../lib/map/camera';
import type {Camera, Viewport} from '../../lib/map/types';

/** How long the map must rest before the screen reacts to where it is. */
const SETTLE_MS = 120;

export type CameraControl = {
  onMove: (view: Viewport, byGesture: boolean) => void;
  zoom: () => number;
  goTo: (point: Point, zoom: number) => void;
  fit: (points: Point[]) => void;
  /** Moves only if none of the points is in clear view. */
  bringIntoView: (points: Point[]) => void;
  /** Pans, at the same zoom, only if the point is covered. */
  keepClear: (point: Point) => void;
};

type Options = {
  map: RefObject<MapHandle | null>;
  size: Size;
  insets: Insets;
  user: Point | null;
};

function around(user: Point | null): Camera | null {
  return user && withinBounds(user, REGION_BOUNDS)
    ? {center: user, zoom: NEIGHBOURHOOD_ZOOM}
    : null;
}

export function useCamera({map, size, insets, user}: Options): {
  initial: Camera;
  settled: Viewport | null;
  camera: CameraControl;
} {
  const [initial] = useState(
    () => around(user) ?? fitBounds(SEOUL_BOUNDS, size, {...insets, side: 0}),
  );
  const [settled, setSettled] = useState<Viewport | null>(null);
  const layout = useLatest({size, insets});
  // Where the camera is, or where it is heading.
  const aim = useRef(initial);
  const untouched = useRef(true);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const camera = useMemo((): CameraControl => {
    function move(to: Camera) {
      untouched.current = false;
      aim.current = to;
      map.current?.moveTo(to);
    }
    const clear = (point: Point) =>
      isClear(point, aim.current, layout.current.size, layout.current.insets);
    const goTo = (point: Point, zoom: number) =>
      move(centerOn(point, zoom, layout.current.insets));
    const fit = (points: Point[]) =>
      move(
        fitBounds(boundsOf(points), layout.current.size, layout.current.insets),
      );

    return {
      onMove: (view, byGesture) => {
        if (byGesture) {
          untouched.current = false;
          aim.current = view;
        }
        clearTimeout(timer.current);
        timer.current = setTimeout(() => {
          aim.current = view;
          setSettled(view);
        }, SETTLE_MS);
      },
      zoom: () => aim.current.zoom,
      goTo,
      fit,
      bringIntoView: points => {
        if (points.length > 0 && !points.some(clear)) fit(points);
      },
      keepClear: point => {
        untouched.current = false;
        if (!clear(point)) goTo(point, aim.current.zoom);
      },
    };
  }, [map, layout]);

  useEffect(() => () => clearTimeout(timer.current), []);

  // The first fix can come late. It counts only until the user does something.
  const mounted = settled !== null;
  useEffect(() => {
    const to = around(user);
    if (to && mounted && untouched.current) camera.goTo(to.center, to.zoom);
  }, [user, mounted, camera]);

  return {initial, settled, camera};
}
