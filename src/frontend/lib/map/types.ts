import type {FeatureCollection} from 'geojson';
import type {LayerSpecification} from 'maplibre-gl';

import type {Bounds, Point} from '../../../domain/geo';

// What both maps draw is described once, in the words of the style spec.

type Drawn = Extract<
  LayerSpecification,
  {type: 'fill' | 'line' | 'circle' | 'symbol' | 'raster'}
>;

type Sourceless<Layer> = Layer extends unknown ? Omit<Layer, 'source'> : never;

export type Layer = Sourceless<Drawn>;

export type ShapeSource = {
  type: 'geojson';
  data: FeatureCollection;
  cluster?: boolean;
  clusterMaxZoom?: number;
  clusterRadius?: number;
  clusterProperties?: Record<string, unknown>;
};

export type TileSource = {
  type: 'raster';
  tiles: string[];
  tileSize: number;
  minzoom: number;
  maxzoom: number;
  attribution?: string;
};

/** A source with its layers, bottom first. Only its data may change. */
export type Overlay = {
  id: string;
  source: ShapeSource | TileSource;
  layers: Layer[];
};

/** `outline` needs no network. It stands in when Mapbox can't be had. */
export type Base = 'streets' | 'satellite' | 'outline';

export type Camera = {center: Point; zoom: number};

export type Viewport = Camera & {bounds: Bounds};
