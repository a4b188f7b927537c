import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STAFF_SIZES } from '../../theme/staffSizes';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

interface ColumnsProps {
  minWidth?: number;
  children: ReactNode;
}

/** Lays children side by side in equal widths, and wraps them when the text is large. */
export function Columns({
  minWidth = STAFF_SIZES.minColumnWidth,
  children,
}: ColumnsProps): ReactNode {
  const { fontScale } = useTheme();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View
            key={child.key}
            style={[styles.column, { flexBasis: minWidth * fontScale }]}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
