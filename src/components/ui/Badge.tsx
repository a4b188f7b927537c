import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'warning' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="micro" weight="semibold" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.small,
  },
});
