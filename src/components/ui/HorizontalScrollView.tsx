import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { GUTTER, SPACING } from '../../theme/tokens';

/** A line of cards or chips that starts at the reading edge. */
export function HorizontalScrollView(
  props: Pick<ScrollViewProps, 'style' | 'children'>,
): ReactNode {
  const { direction } = useTheme();
  return (
    <ScrollView
      // The native view keeps its offset when the direction changes, which would show the line's end.
      key={direction}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.line}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
