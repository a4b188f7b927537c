import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import {
  DURATION_MS,
  GUTTER,
  OPACITY,
  RADIUS,
  SIZE,
  SPACING,
} from '../../theme/tokens';
import { Group } from './Group';

/** Pulsing rows that stand in for a list while it loads. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: DURATION_MS.pulse,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(
      Animated.sequence([fadeTo(OPACITY.disabled), fadeTo(1)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Group>
        {Array.from({ length: rowCount }, (_, index) => (
          <Animated.View key={index} style={[styles.row, { opacity }]}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={[styles.line, styles.detailLine]} />
          </Animated.View>
        ))}
      </Group>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: SPACING.sm, padding: GUTTER },
  line: {
    height: SIZE.skeletonLine,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceMuted,
  },
  titleLine: { width: '50%' },
  detailLine: { width: '80%' },
}));
