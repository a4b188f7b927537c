import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { MapPin } from '../platform/views';
import { OPACITY, SIZE } from '../theme/tokens';
import { PinIcon } from './PinIcon';
import { getPinSize } from './pinShape';

interface PinButtonProps {
  pin: MapPin;
  isSelected: boolean;
  /** Without it the pin is an image, and touches pass through to the map. */
  onPress?(pinId: string): void;
}

export function getPinButtonSize(isSelected: boolean): {
  width: number;
  height: number;
} {
  const { width, height } = getPinSize(isSelected);
  return {
    width: Math.max(width, SIZE.touchTarget),
    height: Math.max(height, SIZE.touchTarget),
  };
}

export const PinButton = memo(function PinButtonView({
  pin,
  isSelected,
  onPress,
}: PinButtonProps) {
  const icon = (
    <PinIcon isApproximate={pin.isApproximate} isSelected={isSelected} />
  );
  const size = getPinButtonSize(isSelected);
  if (!onPress) {
    return (
      <View
        accessible
        role="img"
        aria-label={pin.accessibilityLabel}
        style={[styles.pin, size]}
      >
        {icon}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={pin.accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress(pin.id)}
      style={({ pressed }) => [styles.pin, size, pressed && styles.pressed]}
    >
      {icon}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  pin: { alignItems: 'center', justifyContent: 'flex-end' },
  pressed: { opacity: OPACITY.pressed },
});
