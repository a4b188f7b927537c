import type { ComponentType } from 'react';
import { createTileMapView } from '../../map/createTileMapView';
import { MapFrame } from '../../map/MapFrame';
import type { MapViewProps } from '../../platform/views';
import type { LaunchProps } from '../launchProps';
import { PlatformMap } from './PlatformMap';

/** Relative to the APK's assets. */
const ANDROID_TILE_DIRECTORY = 'geodata/tiles';

export function createMapView({
  tileDirectory,
  hasGoogleMapsKey,
}: LaunchProps): ComponentType<MapViewProps> {
  const TileMapView = createTileMapView(
    tileDirectory
      ? `file://${encodeURI(tileDirectory)}`
      : `asset:/${ANDROID_TILE_DIRECTORY}`,
  );
  if (!tileDirectory && !hasGoogleMapsKey) {
    return TileMapView;
  }
  return function NativeMapView(props) {
    // Picking a position needs more magnification than react-native-maps gives local tiles.
    const isPickingPosition = props.onMapPress && !props.onPinPress;
    if (isPickingPosition) {
      return <TileMapView {...props} />;
    }
    return (
      <MapFrame insets={props.insets} style={props.style}>
        {viewport => (
          <PlatformMap
            {...props}
            viewport={viewport}
            tileDirectory={tileDirectory ?? ANDROID_TILE_DIRECTORY}
          />
        )}
      </MapFrame>
    );
  };
}
