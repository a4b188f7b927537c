import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'accentBackground', content: 'accent' },
  plain: { background: 'transparent', content: 'accent' },
  danger: { background: 'dangerBackground', content: 'danger' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconGlyph;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && !isLargeText && <Icon glyph={icon} color={content} />}
      <Text weight="semibold" color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
