import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  convertScreenToWorld,
  convertWorldToScreen,
  type Camera,
  type Viewport,
} from './camera';
import {
  getBounds,
  getTilePath,
  getTileRange,
  LEBANON_WORLD_BOUNDS,
  listTiles,
  TILE_SIZE,
  type Bounds,
} from './tileGrid';

interface TileLayerProps {
  /** URL of the directory that holds one subdirectory per zoom level. */
  baseUrl: string;
  zoom: number;
  camera: Camera;
  viewport: Viewport;
}

interface TileImagesProps extends Bounds {
  baseUrl: string;
  zoom: number;
  originX: number;
  originY: number;
}

/** Renders again only when the camera reaches another row or column of tiles. */
const TileImages = memo(function TileImagesView({
  baseUrl,
  zoom,
  originX,
  originY,
  ...range
}: TileImagesProps) {
  return listTiles(zoom, range).map(tile => (
    <Image
      key={getTilePath(tile)}
      source={{ uri: `${baseUrl}/${getTilePath(tile)}` }}
      fadeDuration={0}
      resizeMethod="scale"
      style={[
        styles.tile,
        {
          left: (tile.x - originX) * TILE_SIZE,
          top: (tile.y - originY) * TILE_SIZE,
        },
      ]}
    />
  ));
});

/** Draws the visible tiles of one zoom level. A camera movement changes only its transform. */
export function TileLayer({
  baseUrl,
  zoom,
  camera,
  viewport,
}: TileLayerProps): ReactElement {
  const visibleBounds = getBounds([
    convertScreenToWorld({ x: 0, y: 0 }, camera, viewport),
    convertScreenToWorld(
      { x: viewport.width, y: viewport.height },
      camera,
      viewport,
    ),
  ]);
  // Offsets from the world's own origin would exceed the precision of 32-bit layout values.
  const { minX: originX, minY: originY } = getTileRange(
    zoom,
    LEBANON_WORLD_BOUNDS,
  );
  const origin = convertWorldToScreen(
    { x: originX / 2 ** zoom, y: originY / 2 ** zoom },
    camera,
    viewport,
  );
  const transform = [
    { translateX: origin.x },
    { translateY: origin.y },
    { scale: 2 ** (camera.zoom - zoom) },
  ];
  return (
    <View style={[styles.layer, { transform }]}>
      <TileImages
        baseUrl={baseUrl}
        zoom={zoom}
        originX={originX}
        originY={originY}
        {...getTileRange(zoom, visibleBounds)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: TILE_SIZE,
    height: TILE_SIZE,
    transformOrigin: 'left top',
  },
  tile: {
    position: 'absolute',
    width: TILE_SIZE,
    height: TILE_SIZE,
  },
});
