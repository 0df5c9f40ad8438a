// Plays Mapbox's native side. The library's JavaScript is the real one, so
// what is read here is what would cross to Kotlin or Swift.
import {act, fireEvent, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

import type {Point} from '../../domain/geo';
import {toPixel, toPoint} from '../lib/map/camera';
import type {Camera} from '../lib/map/types';
import {wait} from './app';

const MAP_SIZE = {width: 390, height: 700};

const hosts = (name: RegExp) =>
  screen.UNSAFE_root.findAll(
    ({type}) => typeof type === 'string' && name.test(type),
  );

export const mapView = () => hosts(/^RNMBXMapView$/)[0];
const sources = () => hosts(/^RNMBX\w+Source$/);
export const source = (id: string) =>
  sources().find(({props}) => props.id === id);
export const images = () => hosts(/^RNMBXImages$/)[0]?.props.images ?? {};
export const layers = () => hosts(/^RNMBX\w+Layer$/);
export const featuresOf = (id: string) =>
  JSON.parse(source(id)!.props.shape).features;

function send(target, event: string, nativeEvent: object) {
  act(() => target.props[event]({nativeEvent}));
  return wait();
}

export const report = (type: 'DidFinishLoadingStyle' | 'MapLoadingError') =>
  send(mapView(), 'onMapChange', {type, payload: {}});

function toCamera({centerCoordinate, zoom}): Camera {
  const [lng, lat] = JSON.parse(centerCoordinate).geometry.coordinates;
  return {center: {lat, lng}, zoom};
}

const initialCamera = () =>
  toCamera(hosts(/^RNMBXCamera$/)[0].props.defaultStop);

/** Where the app has sent the camera, oldest first. */
export const moves = (): Camera[] =>
  NativeModules.RNMBXCameraModule.updateCameraStop.mock.calls.map(([, stop]) =>
    toCamera(stop),
  );

function cornersOf({center, zoom}: Camera) {
  const {x, y} = toPixel(center, zoom);
  const [ne, sw] = [1, -1].map(side => {
    const {width, height} = MAP_SIZE;
    const at = {x: x + (side * width) / 2, y: y - (side * height) / 2};
    const {lng, lat} = toPoint(at, zoom);
    return [lng, lat];
  });
  return {ne, sw};
}

/** Gives the map a size, which the library waits for. */
export async function layOutMap(): Promise<void> {
  NativeModules.RNMBXMapViewModule.getVisibleBounds.mockImplementation(
    async () => ({visibleBounds: Object.values(cornersOf(initialCamera()))}),
  );
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: {layout: MAP_SIZE},
  });
  await wait();
}

/** As on iOS, no camera event tells of the opening view. */
export async function loadMap(): Promise<void> {
  await layOutMap();
  await report('DidFinishLoadingStyle');
}

export function dragTo(center: Point, zoom: number): Promise<void> {
  const bounds = cornersOf({center, zoom});
  return send(mapView(), 'onCameraChanged', {
    payload: {
      properties: {center: [center.lng, center.lat], zoom, bounds},
      gestures: {isGestureActive: true},
    },
  });
}

/** A tap, with the features that Mapbox finds around it. */
export function tapMap({lat, lng}: Point, features: object[]): Promise<void> {
  return features.length > 0
    ? send(source('projects'), 'onMapboxShapeSourcePress', {
        payload: {features, coordinates: {latitude: lat, longitude: lng}},
      })
    : send(mapView(), 'onPress', {
        payload: {geometry: {type: 'Point', coordinates: [lng, lat]}},
      });
}

/**
 * Follows the order of the drawn layers; call the result after each change.
 * On iOS a layer is never drawn if the one that it goes under comes later.
 */
export function watchLayerOrder(): () => string[] {
  let drawn = [];
  let before = [];
  return () => {
    const now = layers();
    drawn = drawn.filter(layer => now.includes(layer));
    for (const layer of now.filter(one => !before.includes(one))) {
      const {belowLayerID} = layer.props;
      const at = belowLayerID
        ? drawn.findIndex(({props}) => props.id === belowLayerID)
        : drawn.length;
      if (at >= 0) drawn.splice(at, 0, layer);
    }
    before = now;
    return drawn.map(({props}) => props.id);
  };
}
