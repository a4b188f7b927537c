import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getName } from '../../catalogue/names';
import { FeastWarning } from '../../components/church/ChurchNotes';
import { Text, Touchable, useJoinDetails } from '../../components/ui';
import type { NearbyPrayer } from '../../nearby/nearbyChurches';
import { formatTravelDistance } from '../../nearby/travelText';
import { getBeirutDate } from '../../schedule/beirutTime';
import { isMidnightTonight, MIDNIGHT } from '../../schedule/occurrence';
import type { ScheduleText } from '../../schedule/scheduleText';
import { useScheduleText } from '../../schedule/useScheduleText';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { VISITOR_SIZE } from '../../theme/visitorSizes';
import { useNow } from '../../time/nowStore';

function listDetails(
  { occurrence, travel }: NearbyPrayer,
  now: Date,
  text: ScheduleText,
): string[] {
  if (occurrence.startAt <= now) {
    return [text.formatRelativeStart(occurrence, now)];
  }
  if (occurrence.eventType === 'mass' && isMidnightTonight(occurrence, now)) {
    return [text.t('schedule.midnightMassTonight')];
  }
  if (occurrence.startTime === MIDNIGHT) {
    return [text.formatStart(occurrence, now)];
  }
  return [
    occurrence.date === getBeirutDate(now)
      ? text.formatRelativeStart(occurrence, now)
      : text.formatDay(occurrence.date, now),
    formatTravelDistance(travel, text.t),
  ];
}

export function PrayerCard({ prayer }: { prayer: NearbyPrayer }): ReactNode {
  const { entry, occurrence } = prayer;
  const text = useScheduleText();
  const navigation = useNavigation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const joinDetails = useJoinDetails();
  const now = useNow();
  const hasStarted = occurrence.startAt <= now;
  const timeColor = hasStarted ? 'accent' : 'text';
  const { digits, period } = text.formatTimeParts(occurrence.startAt);
  return (
    <Touchable
      testID="prayer-card"
      onPress={() =>
        navigation.navigate('ChurchDetail', { churchId: entry.church.id })
      }
      style={[styles.card, hasStarted && styles.started]}
    >
      <View style={styles.heading}>
        <Text variant="subheading" color={timeColor}>
          {digits}
        </Text>
        {period && (
          <Text variant="caption" weight="semibold" color={timeColor}>
            {period}
          </Text>
        )}
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.title}
        >
          {text.formatTitle(occurrence)}
        </Text>
      </View>
      <Text
        variant="caption"
        weight="medium"
        numberOfLines={isLargeText ? 2 : 1}
      >
        {getName(entry.church, text.language)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(listDetails(prayer, now, text))}
      </Text>
      <FeastWarning entry={entry} occurrence={occurrence} isCompact />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  card: {
    ...VISITOR_SIZE.prayerCard,
    ...(isLargeText && { maxWidth: VISITOR_SIZE.largeTextPrayerCardWidth }),
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  started: {
    borderColor: colors.accentBackground,
    backgroundColor: colors.accentBackground,
  },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  title: { flexShrink: 1, marginStart: SPACING.xs },
}));
