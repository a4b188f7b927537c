import type { Coordinates } from '@naqous/domain';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { MapViewProps } from '../platform/views';
import { MAP_SIZES } from '../theme/map';
import { arrangePins } from './arrangePins';
import { convertWorldToScreen, type Viewport } from './camera';
import type { CameraStore } from './createCameraStore';
import { getPinButtonSize, PinButton } from './PinButton';
import { projectToWorld } from './projection';
import { ReferenceDot } from './ReferenceDot';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from './tileGrid';
import { TileLayer } from './TileLayer';

interface MapSceneProps extends Pick<
  MapViewProps,
  'pins' | 'referencePoint' | 'selectedPinId' | 'onPinPress'
> {
  tileUrl: string;
  cameraStore: CameraStore;
  viewport: Viewport;
}

/** Keeps the labels between 76% and 152% of their size. */
const LEVEL_SWITCH_OFFSET = 0.4;

/** The parent level fills in for tiles that are loading or omitted, and for the hairlines between tiles. */
function getTileZooms(cameraZoom: number): number[] {
  const zoom = Math.min(
    MAX_TILE_ZOOM,
    Math.floor(cameraZoom + LEVEL_SWITCH_OFFSET),
  );
  return zoom > MIN_TILE_ZOOM ? [zoom - 1, zoom] : [MIN_TILE_ZOOM];
}

/** The only component that renders on each camera movement. */
export function MapScene({
  tileUrl,
  cameraStore,
  viewport,
  pins,
  referencePoint,
  selectedPinId,
  onPinPress,
}: MapSceneProps): ReactElement {
  const camera = useStore(cameraStore);
  const arrangedPins = useMemo(() => arrangePins(pins), [pins]);

  function getPlacement(
    position: Coordinates,
    offsetX: number,
    offsetY: number,
  ): ViewStyle {
    const { x, y } = convertWorldToScreen(
      projectToWorld(position),
      camera,
      viewport,
    );
    return {
      transform: [{ translateX: x + offsetX }, { translateY: y + offsetY }],
    };
  }

  const dotOffset = -MAP_SIZES.referenceHalo / 2;
  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
        {getTileZooms(camera.zoom).map(zoom => (
          <TileLayer
            key={zoom}
            baseUrl={tileUrl}
            zoom={zoom}
            camera={camera}
            viewport={viewport}
          />
        ))}
      </View>
      {referencePoint && (
        <View
          style={[
            styles.marker,
            styles.untouchable,
            getPlacement(referencePoint, dotOffset, dotOffset),
          ]}
        >
          <ReferenceDot />
        </View>
      )}
      {arrangedPins.map(({ pin, offset }) => {
        const isSelected = pin.id === selectedPinId;
        const { width, height } = getPinButtonSize(isSelected);
        return (
          <View
            key={pin.id}
            style={[
              styles.marker,
              isSelected && styles.selected,
              !onPinPress && styles.untouchable,
              getPlacement(pin, offset.x - width / 2, offset.y - height),
            ]}
          >
            <PinButton pin={pin} isSelected={isSelected} onPress={onPinPress} />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 0, top: 0 },
  selected: { zIndex: 1 },
  untouchable: { pointerEvents: 'none' },
});
