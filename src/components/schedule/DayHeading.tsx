import { countDaysBetween, type FeastCode } from '@naqous/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBeirutDate } from '../../schedule/beirutTime';
import { useScheduleText } from '../../schedule/useScheduleText';
import { SPACING } from '../../theme/tokens';
import { Badge, Text } from '../ui';

interface DayHeadingProps {
  date: string;
  feast: FeastCode | null;
  now: Date;
}

/** "Today · Sunday 17 January", or the date alone after tomorrow, with the feast's name. */
export function DayHeading({ date, feast, now }: DayHeadingProps): ReactNode {
  const text = useScheduleText();
  const isAdjacentDay =
    Math.abs(countDaysBetween(getBeirutDate(now), date)) <= 1;
  const dateText = text.formatDistantDate(date, now);
  return (
    <View accessible role="heading" style={styles.heading}>
      <Text weight="semibold" style={styles.part}>
        {isAdjacentDay ? text.formatDay(date, now) : dateText}
      </Text>
      {isAdjacentDay && (
        <Text variant="caption" color="textSecondary" style={styles.part}>
          {dateText}
        </Text>
      )}
      {feast && (
        <View style={styles.part}>
          <Badge tone="accent" label={text.formatFeast(feast)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  part: { flexShrink: 1 },
});
