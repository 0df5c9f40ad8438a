import type {GeoJSONSource, Map as LibreMap} from 'maplibre-gl';
import {
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useIntl} from 'react-intl';

import {useServices} from '../../contexts/ServicesContext';
import {useLatest} from '../../hooks/useLatest';
import {common} from '../../lib/commonMessages';
import {STREET_ZOOM} from '../../lib/map/camera';
import {PROJECTS, TAP_BOX} from '../../lib/map/overlays';
import type {Base, Overlay, Viewport} from '../../lib/map/types';
import {createMap} from './createMap.web';
import {drawOverlays} from './drawOverlays.web';
import {type MapCanvasProps, MOVE_MS} from './props';

const ATTRIBUTION =
  '<a href="https://www.mapbox.com/about/maps/" target="_blank">© Mapbox</a> <a href="https://www.openstreetmap.org/copyright" target="_blank">© OpenStreetMap</a>';

/** The same Mapbox styles as on phones, as pictures from the Static Tiles API. */
function mapboxTiles(base: Base, token: string | null): Overlay[] {
  if (base === 'outline' || token === null) return [];
  const style = base === 'streets' ? 'streets-v12' : 'satellite-streets-v12';
  const tiles = [
    `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/512/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(token)}`,
  ];
  const attribution =
    base === 'streets' ? ATTRIBUTION : `${ATTRIBUTION} © Maxar`;
  return [
    {
      id: base,
      source: {
        type: 'raster',
        tiles,
        tileSize: 512,
        minzoom: 0,
        maxzoom: 20,
        attribution,
      },
      layers: [{id: base, type: 'raster'}],
    },
  ];
}

function viewportOf(map: LibreMap): Viewport {
  const {lat, lng} = map.getCenter();
  return {
    center: {lat, lng},
    zoom: map.getZoom(),
    bounds: map.getBounds().toArray().flat() as Viewport['bounds'],
  };
}

export function MapCanvas({
  ref,
  base,
  ground,
  overlays,
  initialCamera,
  still = false,
  bottomInset = 0,
  onTap,
  onMove,
}: MapCanvasProps): ReactNode {
  const {mapboxToken} = useServices().config;
  const label = useIntl().formatMessage(common.map);
  const container = useRef<HTMLDivElement>(null);
  const drawn = useRef<Overlay[]>([]);
  const engine = useRef<LibreMap>(null);
  const [ready, setReady] = useState(false);
  const latest = useLatest({initialCamera, still, label, onTap, onMove});

  useEffect(() => {
    const element = container.current!;
    const {initialCamera: camera, still, label} = latest.current;
    const map = createMap(element, {
      camera,
      still,
      label,
      onReady: () => setReady(true),
    });
    engine.current = map;
    // Lets browser tests and benchmarks ask what was really drawn.
    Object.assign(element, {map});

    latest.current.onMove?.(viewportOf(map), false);
    map.on('move', event =>
      latest.current.onMove?.(viewportOf(map), Boolean(event.originalEvent)),
    );
    map.on('click', ({point: {x, y}, lngLat: {lat, lng}}) => {
      const reach = TAP_BOX / 2;
      const found = map.queryRenderedFeatures([
        [x - reach, y - reach],
        [x + reach, y + reach],
      ]);
      latest.current.onTap?.(
        found.filter(({source}) => source === PROJECTS),
        {lat, lng},
      );
    });
    return () => map.remove();
  }, [latest]);

  // The outlines stay under Mapbox's tiles, and show wherever those fail.
  const tiles = useMemo(
    () => mapboxTiles(base, mapboxToken),
    [base, mapboxToken],
  );
  useEffect(() => {
    if (!ready || !engine.current) return;
    const wanted = [...ground, ...tiles, ...overlays];
    drawOverlays(engine.current, drawn.current, wanted);
    drawn.current = wanted;
  }, [ready, ground, tiles, overlays]);

  useEffect(() => {
    const corner = container.current?.querySelector<HTMLElement>(
      '.maplibregl-ctrl-bottom-left',
    );
    corner?.style.setProperty('bottom', `${bottomInset}px`);
  }, [bottomInset]);

  useImperativeHandle(
    ref,
    () => ({
      moveTo: camera =>
        void engine.current?.easeTo({...camera, duration: MOVE_MS}),
      expansionZoom: async ({properties}) =>
        (await engine.current
          ?.getSource<GeoJSONSource>(PROJECTS)
          ?.getClusterExpansionZoom(properties?.cluster_id)) ?? STREET_ZOOM,
    }),
    [],
  );

  return (
    <div
      ref={container}
      data-testid={still ? 'inset-map' : 'map'}
      style={{position: 'absolute', inset: 0, zIndex: 0}}
    />
  );
}
