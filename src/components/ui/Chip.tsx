import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** Defaults to a button. A radio or checkbox reports `isSelected` as checked. */
  role?: 'button' | 'radio' | 'checkbox';
  leadingIcon?: IconGlyph;
  trailingIcon?: IconGlyph;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  leadingIcon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-selected={role === 'button' ? isSelected : undefined}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && <Icon glyph={leadingIcon} size="small" color={color} />}
        <Text
          variant="caption"
          weight="medium"
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon glyph={trailingIcon} size="small" color={color} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
