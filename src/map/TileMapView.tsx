import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../platform/views';
import { useTheme } from '../theme/theme';
import { DURATION_MS } from '../theme/tokens';
import {
  convertScreenToWorld,
  fitCamera,
  getVisibleCenter,
  panCamera,
  zoomCamera,
  type Viewport,
} from './camera';
import { createCameraStore } from './createCameraStore';
import { MapFrame } from './MapFrame';
import { MapControls } from './MapControls';
import { MapScene } from './MapScene';
import { unprojectFromWorld, type Point } from './projection';
import { MAX_TILE_ZOOM } from './tileGrid';
import { useAutoFit } from './useAutoFit';
import { useMapGestures } from './useMapGestures';

interface TileMapViewProps extends MapViewProps {
  /** URL of the directory that holds the `light` and `dark` tile sets. */
  tileBaseUrl: string;
}

const FLING_DURATION_MS = 600;

function MeasuredTileMap({
  tileBaseUrl,
  viewport,
  focus,
  isInteractive = true,
  onPinPress,
  onMapPress,
  pins,
  referencePoint,
  selectedPinId,
}: TileMapViewProps & { viewport: Viewport }): ReactElement {
  const { isDark, isMotionReduced } = useTheme();
  const [cameraStore] = useState(() =>
    createCameraStore(fitCamera(focus, viewport)),
  );
  const { getState: getCamera, moveTo, stopAnimation } = cameraStore;
  const transitionMs = isMotionReduced ? 0 : DURATION_MS.transition;
  useEffect(() => stopAnimation, [stopAnimation]);

  const markTouched = useAutoFit(focus, viewport, () => {
    // An editor who has zoomed in to move a pin keeps that zoom.
    const singleZoom = Math.max(MAX_TILE_ZOOM, getCamera().zoom);
    moveTo(
      fitCamera(focus, viewport, singleZoom),
      isInteractive ? transitionMs : 0,
    );
  });

  function zoomBy(zoomChange: number, pivot: Point, durationMs: number): void {
    markTouched();
    moveTo(zoomCamera(getCamera(), zoomChange, pivot, viewport), durationMs);
  }

  const gestureHandlers = useMapGestures({
    onTouch: () => {
      markTouched();
      stopAnimation();
    },
    onPan: offset => moveTo(panCamera(getCamera(), offset), 0),
    onPinch: (zoomChange, pivot) => zoomBy(zoomChange, pivot, 0),
    onDoubleTap: position => zoomBy(1, position, transitionMs),
    onFling: ({ x, y }) => {
      if (!isMotionReduced) {
        // A cubic ease-out starts at three times its mean speed.
        const travelMs = FLING_DURATION_MS / 3;
        moveTo(
          panCamera(getCamera(), { x: x * travelMs, y: y * travelMs }),
          FLING_DURATION_MS,
        );
      }
    },
    onTap: position =>
      onMapPress?.(
        unprojectFromWorld(
          convertScreenToWorld(position, getCamera(), viewport),
        ),
      ),
  });

  function handlePinPress(pinId: string): void {
    markTouched();
    onPinPress?.(pinId);
  }

  return (
    <>
      <View
        testID="map-surface"
        style={[styles.surface, LEFT_TO_RIGHT]}
        {...(isInteractive && gestureHandlers)}
      >
        <MapScene
          tileUrl={`${tileBaseUrl}/${isDark ? 'dark' : 'light'}`}
          cameraStore={cameraStore}
          viewport={viewport}
          pins={pins}
          referencePoint={referencePoint}
          selectedPinId={selectedPinId}
          onPinPress={onPinPress && handlePinPress}
        />
      </View>
      <MapControls
        viewport={viewport}
        onZoom={
          isInteractive
            ? zoomChange =>
                zoomBy(zoomChange, getVisibleCenter(viewport), transitionMs)
            : undefined
        }
      />
    </>
  );
}

/** A pan-and-zoom map of the bundled tiles that needs no map SDK. */
export function TileMapView(props: TileMapViewProps): ReactElement {
  return (
    <MapFrame insets={props.insets} style={props.style}>
      {viewport => <MeasuredTileMap {...props} viewport={viewport} />}
    </MapFrame>
  );
}

/** Geography is not mirrored in Arabic. */
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

const styles = StyleSheet.create({
  // The z-index keeps the selected pin below the controls.
  surface: { flex: 1, zIndex: 0 },
});
