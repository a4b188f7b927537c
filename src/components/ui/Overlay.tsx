import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

interface OverlayProps {
  isVisible: boolean;
  onClose(): void;
  placement: 'bottom' | 'center';
  children: ReactNode;
}

/** The dimmed modal layer under a sheet or dialog. */
export function Overlay({
  isVisible,
  onClose,
  placement,
  children,
}: OverlayProps): ReactNode {
  const { colors, direction, isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  if (!isVisible) {
    return null;
  }
  // A Modal is a separate native root, so it does not inherit the direction.
  const layerStyle: ViewStyle = {
    direction,
    backgroundColor: colors.scrim,
    paddingTop: insets.top + SPACING.xl,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles[placement], layerStyle]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
});
