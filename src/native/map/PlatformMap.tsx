import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  LocalTile,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import {
  clampCamera,
  fitCamera,
  getVisibleCenter,
  zoomCamera,
  type Camera,
  type Viewport,
} from '../../map/camera';
import { MapControls } from '../../map/MapControls';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_SIZE } from '../../map/tileGrid';
import { useAutoFit } from '../../map/useAutoFit';
import type { MapViewProps } from '../../platform/views';
import { useTheme } from '../../theme/theme';
import { DURATION_MS } from '../../theme/tokens';
import { PlatformMarkers } from './PlatformMarkers';
import { convertCameraToRegion, convertRegionToCamera } from './region';

interface PlatformMapProps extends MapViewProps {
  viewport: Viewport;
  /** An absolute path on iOS; a path in the APK's assets on Android. */
  tileDirectory: string;
}

/** Covers the rounding error of a region that lies exactly on the bounds. */
const WORLD_TOLERANCE = 1e-5;

/** Shows the bundled tiles in Apple's or Google's map view, in place of its own map. */
export function PlatformMap({
  viewport,
  tileDirectory,
  focus,
  isInteractive = true,
  onMapPress,
  ...markerProps
}: PlatformMapProps): ReactElement {
  const { isDark, isMotionReduced } = useTheme();
  const scheme = isDark ? 'dark' : 'light';
  const mapRef = useRef<MapView>(null);
  const [region, setRegion] = useState(() =>
    convertCameraToRegion(fitCamera(focus, viewport), viewport),
  );

  function moveTo(camera: Camera): void {
    const durationMs = isMotionReduced ? 1 : DURATION_MS.transition;
    mapRef.current?.animateToRegion(
      convertCameraToRegion(camera, viewport),
      durationMs,
    );
  }

  const markTouched = useAutoFit(focus, viewport, () =>
    moveTo(fitCamera(focus, viewport)),
  );

  // `setMapBoundaries` has no effect, so the camera returns after it leaves the tiles.
  function handleRegionChange(newRegion: Region): void {
    setRegion(newRegion);
    const camera = convertRegionToCamera(newRegion, viewport);
    const clampedCamera = clampCamera(camera);
    if (
      Math.hypot(camera.x - clampedCamera.x, camera.y - clampedCamera.y) >
      WORLD_TOLERANCE
    ) {
      moveTo(clampedCamera);
    }
  }

  function handlePress({
    nativeEvent: { action, coordinate },
  }: MapPressEvent): void {
    if (action !== 'marker-press') {
      onMapPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
    }
  }

  function zoomBy(zoomChange: number): void {
    const camera = convertRegionToCamera(region, viewport);
    const limitedChange = Math.min(zoomChange, MAX_TILE_ZOOM - camera.zoom);
    markTouched();
    moveTo(
      zoomCamera(camera, limitedChange, getVisibleCenter(viewport), viewport),
    );
  }

  return (
    <>
      <MapView
        // The tile overlay keeps its first path, so a change of scheme needs a new view.
        key={scheme}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        userInterfaceStyle={scheme}
        initialRegion={region}
        minZoomLevel={MIN_TILE_ZOOM}
        maxZoomLevel={MAX_TILE_ZOOM}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onTouchStart={markTouched}
        onRegionChangeComplete={handleRegionChange}
        onPress={handlePress}
      >
        <LocalTile
          pathTemplate={`${tileDirectory}/${scheme}/{z}/{x}/{y}.png`}
          tileSize={TILE_SIZE}
          {...(Platform.OS === 'android' && { useAssets: true })}
        />
        <PlatformMarkers {...markerProps} />
      </MapView>
      <MapControls
        viewport={viewport}
        onZoom={isInteractive ? zoomBy : undefined}
      />
    </>
  );
}
