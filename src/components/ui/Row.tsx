import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { GUTTER, SIZE, SPACING } from '../../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  /** The current value, shown before the chevron. */
  value?: string;
  icon?: IconGlyph;
  /** Replaces the chevron. It must not contain another control. */
  trailing?: ReactNode;
  /** Marks an action rather than a link: a coloured title and no chevron. */
  tone?: 'accent' | 'danger';
  isDisabled?: boolean;
  onPress?(): void;
  /** Shown under the subtitle, such as badges. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  trailing,
  tone,
  isDisabled,
  onPress,
  children,
  ...accessibilityProps
}: RowProps): ReactNode {
  const { isLargeText } = useTheme();
  const hasChevron = onPress && !tone && trailing === undefined;
  const valueText = value ? (
    <Text color="textSecondary" style={!isLargeText && styles.inlineValue}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon && <Icon glyph={icon} color={tone ?? 'accent'} />}
      <View style={styles.texts}>
        <Text weight={tone ? 'semibold' : 'medium'} color={tone ?? 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
        {children}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && (
        <Icon glyph={ChevronRight} color="textSecondary" isDirectional />
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  inlineValue: { maxWidth: '45%' },
});
