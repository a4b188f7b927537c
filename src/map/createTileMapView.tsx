import type { ComponentType } from 'react';
import type { MapViewProps } from '../platform/views';
import { TileMapView } from './TileMapView';

/** `tileBaseUrl` is the URL of assets/geodata/tiles, without a trailing slash. */
export function createTileMapView(
  tileBaseUrl: string,
): ComponentType<MapViewProps> {
  return function BundledTileMapView(props) {
    return <TileMapView {...props} tileBaseUrl={tileBaseUrl} />;
  };
}
