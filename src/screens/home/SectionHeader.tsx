import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { GUTTER, SPACING } from '../../theme/tokens';

interface SectionHeaderProps {
  /** Follows the titles on their line, or under them with large text. */
  control: ReactNode;
  children: ReactNode;
}

export function SectionHeader({
  control,
  children,
}: SectionHeaderProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.header, !isLargeText && styles.inline]}>
      <View style={!isLargeText && styles.inlineTitles}>{children}</View>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  inlineTitles: { flexGrow: 1, flexBasis: '35%' },
});
