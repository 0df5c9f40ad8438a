import type {Feature} from 'geojson';
import type {Ref} from 'react';

import type {Point} from '../../../domain/geo';
import type {Base, Camera, Overlay, Viewport} from '../../lib/map/types';

export type MapHandle = {
  moveTo: (camera: Camera) => void;
  /** The zoom at which a cluster splits. */
  expansionZoom: (cluster: Feature) => Promise<number>;
};

export type MapCanvasProps = {
  ref?: Ref<MapHandle>;
  base: Base;
  /** District outlines, for wherever Mapbox draws nothing. */
  ground: Overlay[];
  /** Bottom first. */
  overlays: Overlay[];
  /** Read once. After that the camera moves only by gesture or by `moveTo`. */
  initialCamera: Camera;
  /** A picture that takes no gestures. */
  still?: boolean;
  /** How much of the bottom is covered. Attribution stays above it. */
  bottomInset?: number;
  onTap?: (features: Feature[], at: Point) => void;
  /** Called for every frame of a move. */
  onMove?: (view: Viewport, byGesture: boolean) => void;
  /** The Mapbox style is neither reachable nor cached. */
  onBaseFailed: () => void;
};

export const MOVE_MS = 450;
