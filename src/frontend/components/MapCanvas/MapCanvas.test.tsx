import {screen} from '@testing-library/react-native';
import {NativeModules, PixelRatio, Platform, processColor} from 'react-native';

import {STYLE_TIMEOUT_MS} from '.';
import {makeWork} from '../../../../test/makeProject';
import {MARKER_IMAGES} from '../../lib/map/images';
import * as markers from '../../lib/map/markers';
import {projectsOverlay, TAP_BOX} from '../../lib/map/overlays';
import {
  install,
  launch,
  leaveAndReturn,
  openDetail,
  openTab,
  press,
  pressBack,
  rowNames,
  wait,
} from '../../testing/app';
import {
  backend,
  BACKEND_URL,
  PROJECTS,
  SEOUL_ZONE,
  WORK,
} from '../../testing/backend';
import * as map from '../../testing/map';

const STREETS = 'mapbox://styles/mapbox/streets-v12';
const SATELLITE = 'mapbox://styles/mapbox/satellite-streets-v12';
const SHARED = projectsOverlay(markers.toMarkers(PROJECTS));
const PROJECT_LAYERS = SHARED.layers.map(({id}) => id);
const OVER_THE_BASE = [
  'user-glow',
  'user',
  'selection',
  ...PROJECT_LAYERS,
  'name',
];

const style = () => map.mapView().props.styleURL;
const card = () => screen.queryByTestId('marker-card');

async function openMap() {
  await install();
  await map.loadMap();
}

async function chooseLayer(name: string) {
  await press('Map layers');
  await press(name, 'radio');
}

const tapMarker = project =>
  map.tapMap(
    project,
    map
      .featuresOf('projects')
      .filter(({properties}) => properties.key === markers.markerKey(project)),
  );

const unwrap = ({type, value}) =>
  type === 'array' ? value.map(unwrap) : value;

test('the native map gets the shared source, layers and images', async () => {
  await openMap();
  const {props} = map.source('projects');
  expect(props).toMatchObject({
    cluster: 1,
    clusterMaxZoomLevel: 15,
    clusterRadius: SHARED.source.clusterRadius,
    clusterProperties: SHARED.source.clusterProperties,
  });
  expect(map.featuresOf('projects')).toEqual(
    expect.arrayContaining(SHARED.source.data.features),
  );
  expect(props.hitbox.width).toBe(
    TAP_BOX * (Platform.OS === 'android' ? PixelRatio.get() : 1),
  );
  expect(Object.keys(map.images())).toEqual(Object.keys(MARKER_IMAGES));
  expect(map.watchLayerOrder()()).toEqual(OVER_THE_BASE);

  for (const {id, type, filter, layout, paint} of SHARED.layers) {
    const native = map.layers().find(layer => layer.props.id === id);
    expect(native.type.toLowerCase()).toBe(`rnmbx${type}layer`);
    expect(native.props).toMatchObject({sourceID: 'projects', filter});
    const received = Object.entries(native.props.reactStyle).map(
      ([name, {stylevalue}]) => [
        name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`),
        unwrap(stylevalue),
      ],
    );
    expect(received).toEqual(
      Object.entries({...layout, ...paint}).map(([name, value]) => [
        name,
        String(value).startsWith('#') ? processColor(value) : value,
      ]),
    );
  }
});

test('the map waits for its token, and telemetry goes off after it', async () => {
  const {setAccessToken, setTelemetryEnabled} = NativeModules.RNMBXModule;
  let tokenSet;
  setAccessToken.mockReturnValueOnce(
    new Promise(resolve => (tokenSet = resolve)),
  );
  await install();
  expect(setAccessToken.mock.calls).toEqual([['pk.test']]);
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.queryByTestId('map')).toBeNull();

  tokenSet();
  await wait();
  await map.loadMap();
  expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  expect(map.mapView().props).toMatchObject({
    attributionEnabled: true,
    logoEnabled: true,
    localizeLabels: {locale: 'en'},
  });
});

test('without a token, Mapbox is never touched and the list works', async () => {
  await install({mapboxToken: null});
  expect(screen.getByText('This build has no map')).toBeOnTheScreen();
  await press('Open the list');
  expect(rowNames()).toHaveLength(3);
  await openDetail(SEOUL_ZONE);
  expect(screen.queryByTestId('map', {includeHiddenElements: true})).toBeNull();
  expect(NativeModules.RNMBXModule.setAccessToken).not.toHaveBeenCalled();
});

describe('a tap', () => {
  test('on a cluster zooms to where it splits', async () => {
    await openMap();
    const {getClusterExpansionZoom} = NativeModules.RNMBXShapeSourceModule;
    getClusterExpansionZoom.mockResolvedValueOnce({data: 13});
    const cluster = markers.pointFeature(WORK, {
      cluster: true,
      cluster_id: 7,
      point_count: 42,
    });
    await map.tapMap(WORK, [cluster]);
    expect(JSON.parse(getClusterExpansionZoom.mock.calls[0][1])).toEqual(
      cluster,
    );
    expect(Math.floor(map.moves().at(-1).zoom)).toBe(13);
    expect(map.moves().at(-1).center.lng).toBeCloseTo(WORK.lng, 5);
  });

  test('on a marker opens its card, which Back or the bare map closes', async () => {
    await openMap();
    for (const close of [pressBack, () => map.tapMap(WORK, [])]) {
      await tapMarker(SEOUL_ZONE);
      expect(card()).toHaveTextContent(
        /가람1.*Association approval.*1,200 households/,
      );
      expect(map.featuresOf('selection')).toHaveLength(1);
      await close();
      expect(card()).toBeNull();
    }
  });

  test('on a shared point lists all its projects, and leads to Detail', async () => {
    backend.projects = [
      WORK,
      makeWork({...WORK, id: 'other', name: '라온 공사'}),
    ];
    await openMap();
    await tapMarker(WORK);
    expect(rowNames().sort()).toEqual([WORK.name, '라온 공사']);
    await press(/^라온 공사/);
    expect(screen.getByRole('heading', {name: '라온 공사'})).toBeOnTheScreen();
  });
});

test('panning and selecting build and send no GeoJSON of the projects', async () => {
  await openMap();
  const build = jest.spyOn(markers, 'toMarkers');
  const sent = map.source('projects').props;
  await map.dragTo(WORK, 12);
  await tapMarker(WORK);
  await map.dragTo(SEOUL_ZONE, 17);
  expect(build).not.toHaveBeenCalled();
  expect(map.source('projects').props).toBe(sent);

  await press('Gyeonggi renewal', 'checkbox');
  expect(build).toHaveBeenCalledTimes(1);
  expect(map.featuresOf('projects')).toHaveLength(2);
  build.mockRestore();
});

test('Satellite keeps the markers, selection and camera, and outlasts a restart', async () => {
  await openMap();
  await tapMarker(WORK);
  const [view, moves] = [map.mapView(), map.moves()];
  expect(style()).toBe(STREETS);
  await chooseLayer('Satellite');
  await map.report('DidFinishLoadingStyle');
  expect(style()).toBe(SATELLITE);
  expect(map.watchLayerOrder()()).toEqual(OVER_THE_BASE);
  expect(map.featuresOf('selection')).toHaveLength(1);
  expect(map.mapView() === view).toBe(true);
  expect(map.moves()).toEqual(moves);

  await launch();
  await map.loadMap();
  expect(style()).toBe(SATELLITE);
});

test('Cadastral goes over Standard and under the rest, after a restart too', async () => {
  const expected = ['coverage', 'parcels-p1', ...OVER_THE_BASE];
  await openMap();
  const order = map.watchLayerOrder();
  order();
  await chooseLayer('Cadastral');
  expect(style()).toBe(STREETS);
  expect(order()).toEqual(expected);
  expect(map.source('parcels-p1').props).toMatchObject({
    tileUrlTemplates: [`${BACKEND_URL}/tiles/p1/{z}/{x}/{y}.png`],
    tileSize: 512,
  });

  await launch();
  await map.loadMap();
  expect(map.watchLayerOrder()()).toEqual(expected);
  expect(screen.getByText(/Zoom in to see parcels/)).toBeOnTheScreen();
});

test.each([
  ['fails', () => map.report('MapLoadingError')],
  ['hangs', () => wait(STYLE_TIMEOUT_MS)],
])(
  'when the style %s, markers draw over outlines until the next sync',
  async (_, fail) => {
    await install();
    await map.layOutMap();
    await fail();
    await map.report('DidFinishLoadingStyle');
    expect(JSON.parse(style())).toMatchObject({version: 8, sources: {}});
    expect(map.watchLayerOrder()()).toEqual([
      'district',
      'district-line',
      'district-name',
      ...OVER_THE_BASE,
    ]);
    expect(map.featuresOf('districts')).toHaveLength(1);

    await leaveAndReturn();
    expect(style()).toBe(STREETS);
  },
);

test('a tile that fails leaves the map as it is', async () => {
  await openMap();
  await map.report('MapLoadingError');
  await wait(STYLE_TIMEOUT_MS);
  await openTab('Map');
  expect(style()).toBe(STREETS);
  expect(map.featuresOf('projects')).toHaveLength(3);
});
