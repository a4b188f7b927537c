import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../theme/tokens';
import { HorizontalScrollView } from './HorizontalScrollView';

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
    <HorizontalScrollView style={styles.scroller}>
      {children}
    </HorizontalScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
});
