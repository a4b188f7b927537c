import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { createStyles } from '../../../theme/createStyles';
import { SCHEDULE_SIZE } from '../../../theme/scheduleSizes';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { ALL_WEEKDAYS } from '../rulePresets';

/** Seven dots must fit in one line. */
const DOT_MAX_SCALE = 1.3;

/** Decorative: the row's label names the days. */
export function WeekdayDots({ weekdays }: { weekdays: number[] }): ReactNode {
  const text = useScheduleText();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.dots}>
      {ALL_WEEKDAYS.map(weekday => {
        const isListed = weekdays.includes(weekday);
        return (
          <View key={weekday} style={[styles.dot, isListed && styles.listed]}>
            <Text
              variant="micro"
              weight={isListed ? 'semibold' : 'regular'}
              color={isListed ? 'accent' : 'textSecondary'}
              maxScale={DOT_MAX_SCALE}
            >
              {text.formatWeekdayInitial(weekday)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  dots: { flexDirection: 'row', gap: SPACING.xxs, paddingVertical: SPACING.xs },
  dot: {
    flex: 1,
    maxWidth: SCHEDULE_SIZE.weekdayDot * Math.min(fontScale, DOT_MAX_SCALE),
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  listed: { backgroundColor: colors.accentBackground },
}));
