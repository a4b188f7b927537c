import { LEBANON_BOUNDS, type Coordinates } from '@naqous/domain';
import {
  convertWorldToScreen,
  fitCamera,
  MAX_CAMERA_ZOOM,
  panCamera,
  zoomCamera,
  type Camera,
} from '../../src/map/camera';
import { projectToWorld, unprojectFromWorld } from '../../src/map/projection';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../src/map/tileGrid';

const JOUNIEH = { lat: 33.9808, lon: 35.6178 };
const ZAHLE = { lat: 33.8463, lon: 35.902 };
const SAIDA = { lat: 33.5606, lon: 35.3758 };
const VIEWPORT = { width: 390, height: 800, topInset: 100, bottomInset: 300 };

function getScreenPoint(position: Coordinates, camera: Camera) {
  return convertWorldToScreen(projectToWorld(position), camera, VIEWPORT);
}

describe('projection', () => {
  it('follows the slippy-map tile numbering', () => {
    const { x, y } = projectToWorld({ lat: 33.8938, lon: 35.5018 });
    expect([Math.floor(x * 2 ** 10), Math.floor(y * 2 ** 10)]).toEqual([
      612, 409,
    ]);
  });

  it('is reversible', () => {
    const { lat, lon } = unprojectFromWorld(projectToWorld(ZAHLE));
    expect(lat).toBeCloseTo(ZAHLE.lat, 9);
    expect(lon).toBeCloseTo(ZAHLE.lon, 9);
  });
});

describe('fitCamera', () => {
  it('shows every position between the insets', () => {
    const focus = [JOUNIEH, ZAHLE, SAIDA];
    const camera = fitCamera(focus, VIEWPORT);
    for (const { x, y } of focus.map(position =>
      getScreenPoint(position, camera),
    )) {
      expect(x).toBeGreaterThan(0);
      expect(x).toBeLessThan(390);
      expect(y).toBeGreaterThan(100);
      expect(y).toBeLessThan(500);
    }
  });

  it('shows coincident positions at the last tile level', () => {
    expect(fitCamera([ZAHLE, ZAHLE], VIEWPORT).zoom).toBe(MAX_TILE_ZOOM);
  });

  it('shows the whole country without a focus', () => {
    expect(fitCamera([], VIEWPORT).zoom).toBe(MIN_TILE_ZOOM);
  });

  it('has a finite zoom when the insets cover the viewport', () => {
    const { zoom } = fitCamera([JOUNIEH, ZAHLE], { ...VIEWPORT, height: 200 });
    expect(zoom).toBe(MIN_TILE_ZOOM);
  });
});

describe('zoomCamera', () => {
  const camera = fitCamera([JOUNIEH, ZAHLE], VIEWPORT);

  it('keeps the position under the pivot in place', () => {
    const pivot = getScreenPoint(ZAHLE, camera);
    const { x, y } = getScreenPoint(
      ZAHLE,
      zoomCamera(camera, 2.5, pivot, VIEWPORT),
    );
    expect(x).toBeCloseTo(pivot.x);
    expect(y).toBeCloseTo(pivot.y);
  });

  it('stops at the maximum zoom', () => {
    expect(zoomCamera(camera, 20, { x: 0, y: 0 }, VIEWPORT).zoom).toBe(
      MAX_CAMERA_ZOOM,
    );
  });
});

describe('panCamera', () => {
  it('stops at the bounds of Lebanon', () => {
    const camera = panCamera(fitCamera([JOUNIEH], VIEWPORT), { x: 1e6, y: 0 });
    expect(unprojectFromWorld(camera).lon).toBeCloseTo(LEBANON_BOUNDS.minLon);
  });
});
