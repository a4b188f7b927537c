import { projectToWorld } from '../../src/map/projection';
import { MAX_TILE_ZOOM } from '../../src/map/tileGrid';
import {
  convertCameraToRegion,
  convertRegionToCamera,
} from '../../src/native/map/region';

const VIEWPORT = { width: 390, height: 800, topInset: 0, bottomInset: 0 };

function getZoomOfRegion(zoom: number): number {
  const camera = { ...projectToWorld({ lat: 33.98, lon: 35.62 }), zoom };
  return convertRegionToCamera(
    convertCameraToRegion(camera, VIEWPORT),
    VIEWPORT,
  ).zoom;
}

it('keeps the zoom of a camera', () => {
  expect(getZoomOfRegion(11.5)).toBeCloseTo(11.5);
});

it('limits a region to the last tile level', () => {
  expect(getZoomOfRegion(16)).toBeCloseTo(MAX_TILE_ZOOM);
});
