import {
  createExpression,
  featureFilter,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';

import {CADASTRE, OUTLINES, PROJECTS, WORK} from '../../testing/backend';
import {cadastralOverlays, coveredBoxes} from './cadastral';
import {CLUSTER_LAYERS} from './clusterLayers';
import {MARKER_IMAGES} from './images';
import {toMarkers} from './markers';
import {namesOverlay} from './namesOverlay';
import {OUTLINE_STYLE, outlineOverlays} from './outlineOverlays';
import {projectsOverlay, selectionOverlay, userOverlay} from './overlays';

/** The images that a cluster draws, left to right. */
function imagesOf(prefix: string, sums: object): string[] {
  const feature = {type: 1, properties: {point_count: 2, ...sums}};
  const evaluate = (expression: unknown[]) =>
    createExpression(expression, 'layout').value.evaluate({zoom: 10}, feature);
  return CLUSTER_LAYERS.filter(
    ({id, filter}) =>
      id.startsWith(prefix) &&
      featureFilter(filter, 'filter').filter({zoom: 10}, feature),
  )
    .map(({layout}) => ({
      image: evaluate(layout['icon-image']),
      x: layout['icon-rotate'] ?? evaluate(layout['icon-offset'])[0],
    }))
    .sort((a, b) => a.x - b.x)
    .map(({image}) => image);
}

test('all sources and layers together pass the style-spec validator', () => {
  const markers = toMarkers(PROJECTS);
  const overlays = [
    ...outlineOverlays(OUTLINES, name => name),
    ...cadastralOverlays(
      CADASTRE,
      coveredBoxes(CADASTRE),
      'https://backend.invalid',
    ),
    userOverlay(WORK),
    selectionOverlay(WORK),
    projectsOverlay(markers),
    namesOverlay(markers),
  ];
  const style = {
    ...OUTLINE_STYLE,
    sources: Object.fromEntries(overlays.map(({id, source}) => [id, source])),
    layers: [
      ...OUTLINE_STYLE.layers,
      ...overlays.flatMap(({id, layers}) =>
        layers.map(layer => ({...layer, source: id})),
      ),
    ],
  };
  expect(validateStyleMin(style)).toEqual([]);
});

test("a cluster's digits spell its count", () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.integer({min: 2, max: 1100}),
        fc.integer({min: 2, max: 300_000}),
      ),
      n => {
        const images = imagesOf('cluster-count', {n});
        expect(images).toEqual([...String(n)].map(digit => `digit-${digit}`));
        expect(Object.keys(MARKER_IMAGES)).toEqual(
          expect.arrayContaining(images),
        );
      },
    ),
  );
});

test("a cluster's ring is shared out by what it holds", () => {
  expect(
    imagesOf('cluster-arc', {
      n: 40,
      early: 10,
      approved: 0,
      building: 0,
      works: 30,
      other: 0,
    }),
  ).toEqual([...Array(3).fill('arc-early'), ...Array(9).fill('arc-works')]);
});
