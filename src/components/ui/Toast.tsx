import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { createStyles } from '../../theme/createStyles';
import {
  DURATION_MS,
  FLOATING_SHADOW,
  GUTTER,
  RADIUS,
  SIZE,
  SPACING,
} from '../../theme/tokens';
import { announceOnIos } from './announceOnIos';
import { Text } from './Text';

const useToastStore = create<{ toast: { message: string } | null }>(() => ({
  toast: null,
}));

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Shows a short confirmation. An error that needs an answer belongs in a `Banner`. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function ToastHost(): ReactNode {
  const toast = useToastStore(state => state.toast);
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) {
      return;
    }
    announceOnIos(toast.message);
    const timer = setTimeout(hideToast, DURATION_MS.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      aria-live="polite"
      style={[
        styles.layer,
        { bottom: insets.bottom + SIZE.tabBar + SPACING.lg },
      ]}
    >
      {toast && (
        <View style={styles.toast}>
          <Text variant="caption" weight="medium" color="background" isCentered>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
}));
