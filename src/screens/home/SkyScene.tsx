import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import type { Sky } from '../../theme/sky';
import { useTheme } from '../../theme/theme';
import { SIZE, SPACING } from '../../theme/tokens';
import { VISITOR_SIZE } from '../../theme/visitorSizes';

const RIDGE_VIEW_BOX = '0 0 390 76';
const FAR_RIDGE =
  'M0 54 L40 42 L74 51 L122 28 L160 42 L212 18 L246 32 L290 4 L322 21 L352 11 L390 27 V76 H0Z';
const NEAR_RIDGE =
  'M0 66 C50 54 92 55 140 61 S232 46 290 47 S364 54 390 50 V76 H0Z';
const GROUND = 'M0 73 C80 69 150 73 226 70 S340 64 390 68 V77 H0Z';

const CHURCH_SIZE = { width: 60, height: 60 };
const CHURCH =
  'M2 60 V42 L20 32 L38 42 V22 H36.5 L45.2 12 V7 H42 V5 H45.2 V1 H47.2 V5 H50.4 V7 H47.2 V12 L56 22 H54.5 V60Z';
const WINDOWS =
  'M16.5 53 V47.5 a3.5 3.5 0 0 1 7 0 V53Z M43.4 33 V28.3 a2.8 2.8 0 0 1 5.6 0 V33Z';

/** Percentages of the sky's width and height, and a radius. */
const STARS = [
  [52, 34, 0.9],
  [61, 45, 0.7],
  [69, 31, 1.2],
  [77, 49, 0.8],
  [84, 37, 1],
  [92, 46, 1.3],
  [96, 31, 0.7],
];
const STAR_OPACITY = 0.7;

function Gradient({ sky }: { sky: Sky }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={sky.top} />
          <Stop offset={0.55} stopColor={sky.middle} />
          <Stop offset={0.9} stopColor={sky.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      {sky.hasStars &&
        STARS.map(([x, y, radius]) => (
          <Circle
            key={x}
            cx={`${x}%`}
            cy={`${y}%`}
            r={radius}
            fill={sky.text}
            opacity={STAR_OPACITY}
          />
        ))}
    </Svg>
  );
}

/** Fills its parent with `sky` over a ridge whose church is at the end of the line. */
export function SkyScene({ sky }: { sky: Sky }): ReactNode {
  const mirrorStyle = useTheme().direction === 'rtl' && styles.mirrored;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      <View style={[StyleSheet.absoluteFill, mirrorStyle]}>
        <Gradient sky={sky} />
      </View>
      <View style={[styles.ridge, mirrorStyle]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={RIDGE_VIEW_BOX}
          preserveAspectRatio="none"
        >
          <Path d={FAR_RIDGE} fill={sky.farRidge} />
          <Path d={NEAR_RIDGE} fill={sky.nearRidge} />
          <Path d={GROUND} fill={sky.ground} />
        </Svg>
      </View>
      <View style={[styles.church, mirrorStyle]}>
        <Svg {...CHURCH_SIZE}>
          <Path d={CHURCH} fill={sky.ground} />
          <Path d={WINDOWS} fill={sky.window} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { pointerEvents: 'none' },
  ridge: {
    position: 'absolute',
    start: 0,
    end: 0,
    // Overlapping the ground below hides a seam at fractional pixel sizes.
    bottom: -SIZE.border,
    height: VISITOR_SIZE.ridge.height,
  },
  church: { position: 'absolute', end: SPACING.xl, bottom: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
