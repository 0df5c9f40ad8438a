import {
  CircleLayer,
  FillLayer,
  LineLayer,
  RasterLayer,
  RasterSource,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import {
  type ComponentProps,
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  useState,
} from 'react';
import {PixelRatio, Platform} from 'react-native';

import {TAP_BOX} from '../../lib/map/overlays';
import type {Layer, Overlay} from '../../lib/map/types';

const COMPONENTS = {
  fill: FillLayer,
  line: LineLayer,
  circle: CircleLayer,
  symbol: SymbolLayer,
  raster: RasterLayer,
};

// The library reads this as points on iOS, but as pixels on Android.
const side = Platform.OS === 'android' ? TAP_BOX * PixelRatio.get() : TAP_BOX;
const HITBOX = {width: side, height: side};

/** The library takes paint and layout as one object, with camel-case names. */
function toElement(
  layer: Layer,
  belowLayerID: string | undefined,
): ReactElement {
  const Component = COMPONENTS[layer.type] as typeof SymbolLayer;
  const style = Object.fromEntries(
    Object.entries({...layer.layout, ...layer.paint}).map(([name, value]) => [
      name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
  return (
    <Component
      key={layer.id}
      id={layer.id}
      filter={layer.filter as ComponentProps<typeof SymbolLayer>['filter']}
      minZoomLevel={layer.minzoom}
      maxZoomLevel={layer.maxzoom}
      belowLayerID={belowLayerID}
      style={style}
    />
  );
}

type Props = {
  overlay: Overlay;
  /** Read once: a change would take the layers off the map and put them back. */
  belowLayerID?: string;
  sourceRef?: Ref<ShapeSource>;
  onPress?: ComponentProps<typeof ShapeSource>['onPress'];
};

/** Memoised, because each render of a source serialises all of its data. */
export const NativeOverlay = memo(function NativeOverlay({
  overlay: {id, source, layers},
  belowLayerID,
  sourceRef,
  onPress,
}: Props): ReactNode {
  const [below] = useState(belowLayerID);
  const children = layers.map(layer => toElement(layer, below));

  return source.type === 'raster' ? (
    <RasterSource
      id={id}
      tileUrlTemplates={source.tiles}
      tileSize={source.tileSize}
      minZoomLevel={source.minzoom}
      maxZoomLevel={source.maxzoom}>
      {children}
    </RasterSource>
  ) : (
    <ShapeSource
      ref={sourceRef}
      id={id}
      shape={source.data}
      cluster={source.cluster}
      clusterMaxZoomLevel={source.clusterMaxZoom}
      clusterRadius={source.clusterRadius}
      clusterProperties={source.clusterProperties}
      hitbox={HITBOX}
      onPress={onPress}>
      {children}
    </ShapeSource>
  );
});
