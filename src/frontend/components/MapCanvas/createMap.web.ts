import 'maplibre-gl/dist/maplibre-gl.css';

import {Asset} from 'expo-asset';
import {
  AttributionControl,
  Map as LibreMap,
  ScaleControl,
  setWorkerUrl,
} from 'maplibre-gl';

import {MAX_ZOOM, MIN_ZOOM} from '../../lib/map/camera';
import {IMAGE_SCALE} from '../../lib/map/groups';
import {MARKER_IMAGES} from '../../lib/map/images';
import {OUTLINE_STYLE} from '../../lib/map/outlineOverlays';
import type {Camera} from '../../lib/map/types';

let images: Promise<[string, HTMLImageElement][]> | undefined;

function loadImages() {
  return Promise.all(
    Object.entries(MARKER_IMAGES).map(
      async ([name, source]): Promise<[string, HTMLImageElement]> => {
        const image = new Image();
        image.src = Asset.fromModule(source).uri;
        await image.decode();
        return [name, image];
      },
    ),
  );
}

type Options = {
  camera: Camera;
  still: boolean;
  label: string;
  onReady: () => void;
};

export function createMap(
  container: HTMLElement,
  {camera, still, label, onReady}: Options,
): LibreMap {
  setWorkerUrl('/maplibre-gl-worker.mjs');
  const map = new LibreMap({
    container,
    style: OUTLINE_STYLE,
    center: camera.center,
    zoom: camera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    interactive: !still,
    dragRotate: false,
    touchPitch: false,
    attributionControl: false,
    fadeDuration: 0,
    // A test validates the layers, so each launch need not.
    validateStyle: false,
    locale: {'Map.Title': label},
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new AttributionControl({compact: false}), 'bottom-left');
  if (!still) map.addControl(new ScaleControl(), 'bottom-left');
  // A tile that fails leaves the outlines showing, which is all there is to do.
  map.on('error', event => {
    if (!('tile' in event)) console.error(event.error);
  });

  images ??= loadImages();
  void Promise.all([images, map.once('style.load')]).then(([loaded]) => {
    if (!container.contains(map.getCanvas())) return;
    for (const [name, image] of loaded)
      map.addImage(name, image, {pixelRatio: IMAGE_SCALE});
    onReady();
  });
  return map;
}
