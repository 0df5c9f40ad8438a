import type {
  GeoJSONSource,
  LayerSpecification,
  Map as LibreMap,
} from 'maplibre-gl';

import type {Overlay} from '../../lib/map/types';

/** Takes the map from the overlays it has drawn to those wanted. */
export function drawOverlays(
  map: LibreMap,
  drawn: Overlay[],
  wanted: Overlay[],
): void {
  for (const {id, layers} of drawn) {
    if (wanted.some(overlay => overlay.id === id)) continue;
    layers.forEach(layer => map.removeLayer(layer.id));
    map.removeSource(id);
  }

  // From the top down, so that each new overlay has one to go under.
  let above: string | undefined;
  for (const {id, source, layers} of [...wanted].reverse()) {
    const before = drawn.find(overlay => overlay.id === id)?.source;
    if (!before) {
      map.addSource(id, source);
      layers.forEach(layer =>
        map.addLayer({...layer, source: id} as LayerSpecification, above),
      );
    } else if (source.type === 'geojson' && source !== before) {
      void map.getSource<GeoJSONSource>(id)?.setData(source.data);
    }
    above = layers[0]?.id;
  }
}
