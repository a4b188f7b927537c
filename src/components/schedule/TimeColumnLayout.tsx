import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services';
import { SCHEDULE_SIZE } from '../../theme/scheduleSizes';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

interface TimeColumnLayoutProps {
  time: ReactNode;
  /** Aligns the time with the first line, in place of the middle. */
  isTopAligned?: boolean;
  children: ReactNode;
}

/** Aligns a row's time with those of other rows. With large text, the time goes on top. */
export function TimeColumnLayout({
  time,
  isTopAligned = false,
  children,
}: TimeColumnLayoutProps): ReactNode {
  const { fontScale, isLargeText } = useTheme();
  const { locale } = useServices();
  if (isLargeText) {
    return (
      <View style={styles.fill}>
        {time}
        {children}
      </View>
    );
  }
  const columnWidth = locale.uses24HourClock()
    ? SCHEDULE_SIZE.timeColumn24Hour
    : SCHEDULE_SIZE.timeColumn12Hour;
  return (
    <View
      style={[styles.fill, styles.columns, !isTopAligned && styles.centered]}
    >
      <View style={{ minWidth: columnWidth * fontScale }}>{time}</View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', gap: SPACING.md },
  centered: { alignItems: 'center' },
});
