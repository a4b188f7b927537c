import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { ICON_SIZE, LARGE_TEXT_ICON_SCALE } from '../../theme/tokens';

export type IconGlyph = LucideIcon;

export interface IconProps {
  glyph: IconGlyph;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
  /** A colour from outside the palette, such as the text colour of a sky. */
  tint?: string;
  isFilled?: boolean;
  /** Mirrors an arrow or chevron in right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon({
  glyph: Glyph,
  size = 'medium',
  color = 'text',
  tint,
  isFilled = false,
  isDirectional = false,
}: IconProps): ReactNode {
  const { colors, direction, isLargeText } = useTheme();
  const scale = isLargeText && size !== 'hero' ? LARGE_TEXT_ICON_SCALE : 1;
  const strokeColor = tint ?? colors[color];
  return (
    <View
      aria-hidden
      style={isDirectional && direction === 'rtl' && styles.mirrored}
    >
      <Glyph
        size={ICON_SIZE[size] * scale}
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
