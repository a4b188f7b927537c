import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/theme';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { announceOnIos } from './announceOnIos';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  /** A bold line above the message. */
  title?: string;
  tone?: Tone;
  icon?: IconGlyph;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon,
  action,
  style,
}: BannerProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  const isError = tone === 'danger';

  useEffect(() => {
    if (isError) {
      announceOnIos(message);
    }
  }, [isError, message]);

  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      style={[
        styles.banner,
        !isLargeText && styles.inline,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View style={styles.body}>
        <Icon
          glyph={icon ?? (isError ? CircleAlert : Info)}
          size="small"
          color={content}
        />
        <View style={styles.texts}>
          {title ? (
            <Text variant="caption" weight="semibold" color={content}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={content}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="caption" weight="semibold" color={content}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
