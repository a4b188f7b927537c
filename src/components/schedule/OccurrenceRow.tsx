import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isolateForeignText } from '../../i18n/isolateForeignText';
import { joinDetails, preventLineBreaks } from '../../i18n/localizedText';
import { capitalizeFirstLetter } from '../../schedule/dateText';
import type { Occurrence } from '../../schedule/occurrence';
import {
  formatNight,
  formatPreviousTime,
  listRemarks,
} from '../../schedule/occurrenceDetails';
import type { ScheduleText } from '../../schedule/scheduleText';
import { useScheduleText } from '../../schedule/useScheduleText';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { GUTTER, SIZE, SPACING } from '../../theme/tokens';
import { Badge, Icon, Text, Touchable } from '../ui';
import { TimeColumnLayout } from './TimeColumnLayout';

interface OccurrenceRowProps {
  occurrence: Occurrence;
  now: Date;
  /** Today's next service: tinted, with a countdown. */
  isCurrent: boolean;
  /** A control at the end of the row. */
  trailing?: ReactNode;
  onPress?(occurrence: Occurrence): void;
}

function formatDetails(
  { occurrence, now, isCurrent }: OccurrenceRowProps,
  text: ScheduleText,
): string {
  const { serviceLanguage, durationMin, status } = occurrence;
  if (status === 'cancelled') {
    return '';
  }
  return capitalizeFirstLetter(
    joinDetails([
      formatNight(occurrence, text),
      serviceLanguage && text.formatServiceLanguage(serviceLanguage),
      formatPreviousTime(occurrence, text) ?? text.formatDuration(durationMin),
      isCurrent &&
        preventLineBreaks(text.formatInlineRelativeStart(occurrence, now)),
    ]),
  );
}

export function OccurrenceRow(props: OccurrenceRowProps): ReactNode {
  const { occurrence, isCurrent, trailing, onPress } = props;
  const text = useScheduleText();
  const styles = useStyles();
  const { isLargeText } = useTheme();

  const { status } = occurrence;
  const isCancelled = status === 'cancelled';
  const time = text.formatTime(occurrence.startAt);
  const title = text.formatTitle(occurrence);
  const statusLabel =
    status === 'scheduled' ? null : text.t(`schedule.${status}`);
  const lines = [formatDetails(props, text), ...listRemarks(occurrence, text)];
  const spokenLabel = [statusLabel, title, time, ...lines]
    .filter(Boolean)
    .join(text.t('common.listSeparator'));

  const activeColor = isCurrent ? 'accent' : 'text';
  const color = isCancelled ? 'textSecondary' : activeColor;
  const badge = statusLabel && <Badge label={statusLabel} />;
  const isBadgeBesideTitle = Boolean(trailing || onPress) || isLargeText;
  const timeText = (
    <Text weight="semibold" color={color} isStruck={isCancelled}>
      {time}
    </Text>
  );
  const content = (
    <TimeColumnLayout time={timeText}>
      <View style={styles.titleLine}>
        <Text
          weight={isCurrent ? 'semibold' : 'regular'}
          color={color}
          isStruck={isCancelled}
          style={styles.title}
        >
          {title}
        </Text>
        {isBadgeBesideTitle && badge}
      </View>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="caption" color="textSecondary">
          {isolateForeignText(line, text.language)}
        </Text>
      ))}
    </TimeColumnLayout>
  );

  return (
    <View style={[styles.row, isCurrent && styles.current]}>
      {onPress ? (
        <Touchable
          aria-label={spokenLabel}
          onPress={() => onPress(occurrence)}
          style={styles.body}
        >
          {content}
          <Icon glyph={ChevronRight} color="textSecondary" isDirectional />
        </Touchable>
      ) : (
        <View
          accessible
          role="group"
          aria-label={spokenLabel}
          style={[styles.body, Boolean(trailing) && styles.beforeControl]}
        >
          {content}
          {!isBadgeBesideTitle && badge}
        </View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  current: { backgroundColor: colors.accentBackground },
  body: {
    flex: 1,
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: GUTTER,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  beforeControl: { paddingEnd: 0 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
}));
