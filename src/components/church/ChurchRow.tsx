import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChurchEntry } from '../../catalogue/catalogue';
import { describeChurch, getName } from '../../catalogue/names';
import type { Travel } from '../../nearby/travel';
import { toSchedule, type Occurrence } from '../../schedule/occurrence';
import { findNextOccurrence } from '../../schedule/findNextOccurrence';
import { hasUpcomingSchedule } from '../../schedule/upcomingSchedule';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useTheme } from '../../theme/theme';
import { GUTTER, SPACING } from '../../theme/tokens';
import { Text, Touchable } from '../ui';
import { ApproximateNote, FeastWarning } from './ChurchNotes';
import { TravelFigures } from './TravelFigures';

interface ChurchRowProps {
  entry: ChurchEntry;
  /** The service to show; null shows why there is none. */
  occurrence: Occurrence | null;
  now: Date;
  travel?: Travel;
  /** A control of its own, beside the pressable area. */
  trailing?: ReactNode;
  onPress(): void;
}

function getNoServiceKey({ church, denomination }: ChurchEntry, now: Date) {
  const schedule = toSchedule(church, denomination);
  if (!hasUpcomingSchedule(schedule, now)) {
    return 'church.noTimes';
  }
  return findNextOccurrence(schedule, now)
    ? 'church.noMatchingService'
    : 'schedule.noServices';
}

export function ChurchRow({
  entry,
  occurrence,
  now,
  travel,
  trailing,
  onPress,
}: ChurchRowProps): ReactNode {
  const { t, language, formatOccurrence } = useScheduleText();
  const { isLargeText } = useTheme();
  const description = describeChurch(entry, language, t);
  const isApproximate = entry.church.positionAccuracy === 'approximate';
  return (
    <View style={styles.row}>
      <Touchable
        testID="church-row"
        onPress={() => onPress()}
        style={[styles.content, !isLargeText && styles.inline]}
      >
        <View style={styles.texts}>
          <Text weight="semibold">{getName(entry.church, language)}</Text>
          {description ? (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          ) : null}
          <Text
            variant="caption"
            weight="medium"
            color={occurrence ? 'accent' : 'textSecondary'}
          >
            {occurrence
              ? formatOccurrence(occurrence, now)
              : t(getNoServiceKey(entry, now))}
          </Text>
          {occurrence && <FeastWarning entry={entry} occurrence={occurrence} />}
          {isApproximate && !travel && <ApproximateNote />}
        </View>
        {travel && (
          <TravelFigures travel={travel} isApproximate={isApproximate} />
        )}
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1 },
  trailing: { marginStart: -SPACING.md, marginEnd: SPACING.xs },
});
