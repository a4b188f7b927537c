import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../theme/tokens';

interface ChipRowProps {
  /** Scrolls in one line that extends over the page's gutters, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({
  isScrollable = false,
  children,
}: ChipRowProps): ReactNode {
  if (!isScrollable) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  line: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
