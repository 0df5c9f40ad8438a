import {
  Camera,
  Images,
  type MapState,
  MapView,
  type ShapeSource,
} from '@rnmapbox/maps';
import {
  type ComponentRef,
  type ReactNode,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {useLatest} from '../../hooks/useLatest';
import {MAX_ZOOM, MIN_ZOOM, STREET_ZOOM} from '../../lib/map/camera';
import {IMAGE_SCALE} from '../../lib/map/groups';
import {MARKER_IMAGES} from '../../lib/map/images';
import {OUTLINE_STYLE} from '../../lib/map/outlineOverlays';
import {PROJECTS} from '../../lib/map/overlays';
import type {
  Base,
  Camera as CameraPosition,
  Viewport,
} from '../../lib/map/types';
import {NativeOverlay} from './NativeOverlay';
import {type MapCanvasProps, MOVE_MS} from './props';
import {useMapboxReady} from './useMapboxReady';

/** The classic styles: `localizeLabels` does not work on the newer ones. */
const STYLES: Record<Base, {styleURL: string} | {styleJSON: string}> = {
  streets: {styleURL: 'mapbox://styles/mapbox/streets-v12'},
  satellite: {styleURL: 'mapbox://styles/mapbox/satellite-streets-v12'},
  outline: {
    styleJSON: JSON.stringify({
      ...OUTLINE_STYLE,
      glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    }),
  },
};

export const STYLE_TIMEOUT_MS = 8000;

const IMAGES = Object.fromEntries(
  Object.entries(MARKER_IMAGES).map(([name, image]) => [
    name,
    {image, scale: IMAGE_SCALE},
  ]),
);

function toStop({center, zoom}: CameraPosition) {
  return {centerCoordinate: [center.lng, center.lat], zoomLevel: zoom};
}

function toBounds({ne, sw}: MapState['properties']['bounds']) {
  return [...sw, ...ne] as Viewport['bounds'];
}

function toViewport({properties: {center, zoom, bounds}}: MapState): Viewport {
  const [lng = 0, lat = 0] = center;
  return {center: {lat, lng}, zoom, bounds: toBounds(bounds)};
}

export function MapCanvas(props: MapCanvasProps): ReactNode {
  return useMapboxReady() && <MapboxCanvas {...props} />;
}

function MapboxCanvas({
  ref,
  base,
  ground,
  overlays: ours,
  initialCamera,
  still,
  bottomInset = 0,
  ...handlers
}: MapCanvasProps) {
  const {locale} = useIntl();
  const view = useRef<MapView>(null);
  const camera = useRef<ComponentRef<typeof Camera>>(null);
  const projects = useRef<ShapeSource>(null);
  const latest = useLatest(handlers);
  const [opening] = useState(initialCamera);

  // Layers belong to a style, so they are mounted anew once each one has loaded.
  const [style, setStyle] = useState({base, loaded: false});
  if (style.base !== base) setStyle({base, loaded: false});
  const loaded = style.base === base && style.loaded;

  useEffect(() => {
    if (loaded || base === 'outline') return;
    const timer = setTimeout(
      () => latest.current.onBaseFailed(),
      STYLE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [base, loaded, latest]);

  useImperativeHandle(
    ref,
    () => ({
      moveTo: to =>
        camera.current?.setCamera({
          ...toStop(to),
          animationMode: 'easeTo',
          animationDuration: MOVE_MS,
        }),
      expansionZoom: async cluster =>
        (await projects.current?.getClusterExpansionZoom(cluster)) ??
        STREET_ZOOM,
    }),
    [],
  );

  const onPressProjects = useCallback<
    NonNullable<ShapeSource['props']['onPress']>
  >(
    ({features, coordinates}) =>
      latest.current.onTap?.(features, {
        lat: coordinates.latitude,
        lng: coordinates.longitude,
      }),
    [latest],
  );

  // iOS sends no camera event for the opening view.
  const reported = useRef(false);
  async function reportOpeningView() {
    const corners = await view.current?.getVisibleBounds().catch(() => null);
    if (!corners || reported.current) return;
    reported.current = true;
    const [ne, sw] = corners;
    latest.current.onMove?.({...opening, bounds: toBounds({ne, sw})}, false);
  }

  // Each goes under the one before it. On iOS, a layer that is mounted before
  // the one it goes under is never drawn.
  const topFirst = [...(base === 'outline' ? ground : []), ...ours].reverse();

  return (
    <MapView
      ref={view}
      {...STYLES[base]}
      testID="map"
      style={StyleSheet.absoluteFill}
      projection="mercator"
      localizeLabels={{locale}}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={!still}
      zoomEnabled={!still}
      // A surface would not scroll or fade with the screen around it.
      surfaceView={!still}
      scaleBarEnabled={!still}
      scaleBarPosition={{left: 12, bottom: bottomInset + 40}}
      logoPosition={{left: 8, bottom: bottomInset + 8}}
      attributionPosition={{left: 96, bottom: bottomInset + (still ? 0 : 4)}}
      onDidFinishLoadingStyle={() => {
        setStyle({base, loaded: true});
        void reportOpeningView();
      }}
      // Once the style is there, an error is a tile's, and the last view stays.
      onMapLoadingError={() =>
        !loaded && base !== 'outline' && handlers.onBaseFailed()
      }
      onCameraChanged={state => {
        reported.current = true;
        handlers.onMove?.(toViewport(state), state.gestures.isGestureActive);
      }}
      onPress={({
        geometry: {
          coordinates: [lng = 0, lat = 0],
        },
      }) => handlers.onTap?.([], {lat, lng})}>
      <Camera
        ref={camera}
        defaultSettings={toStop(opening)}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      {loaded && <Images images={IMAGES} />}
      {loaded &&
        topFirst.map((overlay, index) => (
          <NativeOverlay
            key={overlay.id}
            overlay={overlay}
            belowLayerID={topFirst[index - 1]?.layers[0]?.id}
            {...(overlay.id === PROJECTS && {
              sourceRef: projects,
              onPress: onPressProjects,
            })}
          />
        ))}
    </MapView>
  );
}
