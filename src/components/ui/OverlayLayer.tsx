import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

export interface Layer {
  placement: 'bottom' | 'center';
  onClose(): void;
  children: ReactNode;
}

/** A sheet or dialog with the scrim behind it. */
export function OverlayLayer({
  placement,
  isCovered,
  onClose,
  children,
}: Layer & { isCovered: boolean }): ReactNode {
  const { colors, direction } = useTheme();
  const insets = useSafeAreaInsets();
  // A Modal is a separate native root, so it does not inherit the direction.
  const layerStyle: ViewStyle = {
    direction,
    backgroundColor: colors.scrim,
    paddingTop: insets.top + SPACING.xl,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles[placement], layerStyle]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
});
