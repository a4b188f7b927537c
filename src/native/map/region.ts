import type { Region } from 'react-native-maps';
import {
  convertScreenToWorld,
  type Camera,
  type Viewport,
} from '../../map/camera';
import { projectToWorld, unprojectFromWorld } from '../../map/projection';
import { MAX_TILE_ZOOM, TILE_SIZE } from '../../map/tileGrid';

/** Limits the zoom, because `LocalTile` draws nothing beyond the last tile level. */
export function convertCameraToRegion(
  camera: Camera,
  viewport: Viewport,
): Region {
  const limitedCamera = {
    ...camera,
    zoom: Math.min(camera.zoom, MAX_TILE_ZOOM),
  };
  const getPosition = (x: number, y: number) =>
    unprojectFromWorld(convertScreenToWorld({ x, y }, limitedCamera, viewport));
  const center = unprojectFromWorld(camera);
  const northWest = getPosition(0, 0);
  const southEast = getPosition(viewport.width, viewport.height);
  return {
    latitude: center.lat,
    longitude: center.lon,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lon - northWest.lon,
  };
}

export function convertRegionToCamera(
  region: Region,
  viewport: Viewport,
): Camera {
  const worldSize = (viewport.width * 360) / region.longitudeDelta;
  return {
    ...projectToWorld({ lat: region.latitude, lon: region.longitude }),
    zoom: Math.log2(worldSize / TILE_SIZE),
  };
}
