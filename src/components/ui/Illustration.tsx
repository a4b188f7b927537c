import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { SIZE, SPACING } from '../../theme/tokens';
import { Icon, type IconGlyph } from './Icon';

const RIDGE_PATH = 'M0 112 L28 84 L44 96 L70 72 L100 98 L128 78 L168 112 Z';
const HILL_PATH = 'M6 114 Q46 96 86 104 T162 114 Z';
const CHURCH_PATH =
  'M122 113.5 V98 L131 92 L139 97 V88 L143 82 V79 H141 V77.6 H143 V75 H144.4 V77.6 H146.4 V79 H144.4 V82 L148.5 88 V113.5 Z';

/** The drawing of an empty state: an icon rising over a ridge with a village church. */
export function Illustration({ glyph }: { glyph: IconGlyph }): ReactNode {
  const { colors, direction } = useTheme();
  const { width, height } = SIZE.illustration;
  return (
    <View aria-hidden style={styles.drawing}>
      <View
        style={[
          StyleSheet.absoluteFill,
          direction === 'rtl' && styles.mirrored,
        ]}
      >
        <Svg width={width} height={height} viewBox="0 0 168 120">
          <Circle cx={84} cy={50} r={48} fill={colors.accentBackground} />
          <Path d={RIDGE_PATH} fill={colors.ridge} />
          <Path d={HILL_PATH} fill={colors.accent} />
          <Path d={CHURCH_PATH} fill={colors.accent} />
        </Svg>
      </View>
      <Icon glyph={glyph} size="hero" color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    ...SIZE.illustration,
    alignItems: 'center',
    paddingTop: SPACING.xl,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
