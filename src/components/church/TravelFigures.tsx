import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDriveMinutes, type Travel } from '../../nearby/travel';
import {
  formatShortDuration,
  formatTravelDistance,
} from '../../nearby/travelText';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { Text } from '../ui';

interface TravelFiguresProps {
  travel: Travel;
  /** The figures lead to the church's town, not to its door. */
  isApproximate: boolean;
}

/** Drive time over road distance, or the straight line over its label. */
export function TravelFigures({
  travel,
  isApproximate,
}: TravelFiguresProps): ReactNode {
  const { t, formatDuration } = useScheduleText();
  const { isLargeText } = useTheme();
  const distance = formatTravelDistance(travel, t);
  const minutes = travel.route && getDriveMinutes(travel.route);
  const [figure, fullFigure, detail] =
    minutes === null
      ? [distance, distance, t('church.travel.straightLine')]
      : [formatShortDuration(minutes, t), formatDuration(minutes), distance];
  return (
    <View style={isLargeText ? styles.line : styles.column}>
      <Text weight="semibold" aria-label={fullFigure}>
        {isLargeText ? fullFigure : figure}
      </Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
      {isApproximate && (
        <Text variant="micro" weight="regular" color="textSecondary">
          {t('church.approximate.shortLabel')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.lg,
  },
});
