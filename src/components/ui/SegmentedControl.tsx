import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: {
    value: Value;
    label: string;
    icon?: IconGlyph;
    isIconDirectional?: boolean;
  }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && (
              <Icon
                glyph={option.icon}
                isDirectional={option.isIconDirectional}
                size="small"
                color={color}
              />
            )}
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              isCentered
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.focusBorder,
    borderColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.surface },
  label: { flexShrink: 1 },
}));
