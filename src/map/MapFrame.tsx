import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MapViewProps } from '../platform/views';
import { createStyles } from '../theme/createStyles';
import { TILE_COLORS } from '../theme/map';
import type { Viewport } from './camera';

interface MapFrameProps extends Pick<MapViewProps, 'insets' | 'style'> {
  children(viewport: Viewport): ReactNode;
}

/** Measures the map. Until the first layout, `children` receives the size of the window. */
export function MapFrame({
  insets,
  style,
  children,
}: MapFrameProps): ReactElement {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<{ width: number; height: number } | null>(
    null,
  );
  const { width, height } = size ?? windowSize;
  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports an empty layout, which must not move the camera.
        if (layout.width > 0 && layout.height > 0) {
          setSize(layout);
        }
      }}
    >
      <View
        key={size ? 'measured' : 'estimated'}
        style={StyleSheet.absoluteFill}
      >
        {children({
          width,
          height,
          topInset: insets?.top ?? 0,
          bottomInset: insets?.bottom ?? 0,
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isDark }) => ({
  frame: {
    overflow: 'hidden',
    backgroundColor: TILE_COLORS[isDark ? 'dark' : 'light'].land,
  },
}));
