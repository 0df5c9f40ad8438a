import {createCanvas, loadImage} from '@napi-rs/canvas';
import type {JSHandle} from '@playwright/test';
import type {Map as LibreMap} from 'maplibre-gl';

import type {Point} from '../../src/domain/geo';
import type {App, Pixel} from './app';

export type Rgb = [number, number, number];

/** A marker or cluster that the map has drawn, and where on the page. */
export type Mark = Pixel &
  Point & {
    count: number;
    /** The digits that were drawn on it. */
    label: string;
    clusterId?: number;
    works: number;
  };

/** Reads from MapLibre itself, so it tells what was drawn, not what was asked. */
export class MapView {
  constructor(
    private readonly app: App,
    private readonly testId = 'map',
  ) {}

  /** The map, once it has stopped moving and has drawn all that it has. */
  async engine(): Promise<JSHandle<LibreMap>> {
    const handle = await this.app.page.waitForFunction(testId => {
      const map = document.querySelector<HTMLElement & {map?: LibreMap}>(
        `[data-testid=${testId}]`,
      )?.map;
      return map?.getLayer('cluster') && map.loaded() && !map.isMoving() && map;
    }, this.testId);
    return handle as JSHandle<LibreMap>;
  }

  async camera(): Promise<Point & {zoom: number}> {
    return (await this.engine()).evaluate(map => {
      const {lat, lng} = map.getCenter();
      return {lat, lng, zoom: map.getZoom()};
    });
  }

  /** Stands in for the user's pinching and dragging. */
  async jumpTo({lat, lng}: Point, zoom: number): Promise<void> {
    await (
      await this.engine()
    ).evaluate(
      async (map, camera) => {
        map.jumpTo(camera, {originalEvent: new Event('touchmove')});
        await map.once('idle');
      },
      {center: {lat, lng}, zoom},
    );
  }

  async pixelsOf(points: Point[]): Promise<Pixel[]> {
    return (await this.engine()).evaluate(
      (map, all) => {
        const {left, top} = map.getContainer().getBoundingClientRect();
        return all
          .map(point => map.project(point))
          .map(({x, y}) => ({x: x + left, y: y + top}));
      },
      points.map(({lat, lng}) => ({lat, lng})),
    );
  }

  async marks(): Promise<Mark[]> {
    return (await this.engine()).evaluate(map => {
      const {left, top} = map.getContainer().getBoundingClientRect();
      const marks = new Map<unknown, Mark>();
      const features = map
        .queryRenderedFeatures()
        .filter(({source}) => source === 'projects');
      for (const {properties, geometry, layer} of features) {
        const id = properties.cluster_id ?? properties.key;
        const [lng, lat] = (geometry as GeoJSON.Point).coordinates as [
          number,
          number,
        ];
        const {x, y} = map.project({lat, lng});
        const mark = marks.get(id) ?? {
          ...{lat, lng, x: x + left, y: y + top, label: ''},
          count: properties.n,
          clusterId: properties.cluster_id,
          works: properties.works ?? 0,
        };
        marks.set(id, mark);

        const place = /-count-(\d)$/.exec(layer.id)?.[1];
        if (!place || layer.type !== 'symbol') continue;
        const digits = [...mark.label.padStart(Number(place) + 1)].reverse();
        digits[Number(place)] = String(layer.layout?.['icon-image']).at(-1)!;
        mark.label = digits.reverse().join('');
      }
      return [...marks.values()];
    });
  }

  /** How many projects the markers and clusters in view stand for. */
  async total(): Promise<number> {
    return (await this.marks()).reduce((sum, {count}) => sum + count, 0);
  }

  /** Some property of each feature that a layer has drawn. */
  async drawn(layer: string, property = 'name'): Promise<unknown[]> {
    return (await this.engine()).evaluate(
      (map, [id, key]) =>
        map
          .queryRenderedFeatures({layers: [id!]})
          .map(({properties}) => properties[key!]),
      [layer, property],
    );
  }

  async tap(point: Point): Promise<void> {
    const [pixel] = await this.pixelsOf([point]);
    await this.app.page.touchscreen.tap(pixel!.x, pixel!.y);
  }

  async chooseLayer(name: string): Promise<void> {
    await this.app.button('Map layers').tap();
    await this.app.finishSheet(this.app.choice('radio', name));
  }

  /** Takes a screenshot, and gives a way to read its colours. */
  async picture(): Promise<(at: Pixel) => Rgb> {
    await this.engine();
    const image = await loadImage(await this.app.page.screenshot());
    const context = createCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    return ({x, y}) => {
      const [r, g, b] = context.getImageData(
        Math.floor(x),
        Math.floor(y),
        1,
        1,
      ).data;
      return [r!, g!, b!];
    };
  }

  /** The commonest colour along a line across the map. */
  async groundColour(): Promise<string> {
    const colourAt = await this.picture();
    const line = Array.from({length: 39}, (_, step) =>
      colourAt({x: step * 10, y: 600}).join(),
    );
    const share = (colour: string) => line.filter(c => c === colour).length;
    return line.reduce((a, b) => (share(b) > share(a) ? b : a));
  }
}
