import { countDaysBetween, type EasterCalendar } from '@naqous/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rule } from '../../../api/types';
import { TimeColumnLayout } from '../../../components/schedule/TimeColumnLayout';
import { Badge, Icon, Text, Touchable } from '../../../components/ui';
import { joinDetails } from '../../../i18n/localizedText';
import { getBeirutDate } from '../../../schedule/beirutTime';
import { capitalizeFirstLetter } from '../../../schedule/dateText';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { LAST_WINDOW_DAY } from '../../../schedule/window';
import { GUTTER, SPACING } from '../../../theme/tokens';
import { useNow } from '../../../time/nowStore';
import {
  describeRule,
  formatRecurrence,
  formatSeason,
  formatValidRange,
} from '../ruleWording';
import { useUpcomingDate } from '../useUpcomingDate';
import { WeekdayDots } from './WeekdayDots';

interface RuleRowProps {
  rule: Rule;
  calendar: EasterCalendar;
  /** Shows the weekdays as dots, in place of words. */
  isWeekly: boolean;
  onPress(): void;
}

export function RuleRow({
  rule,
  calendar,
  isWeekly,
  onPress,
}: RuleRowProps): ReactNode {
  const text = useScheduleText();
  const { t } = text;
  const now = useNow();
  const today = getBeirutDate(now);
  const nextDate = useUpcomingDate(rule, calendar);
  const recurrence = isWeekly
    ? joinDetails([
        rule.season && formatSeason(rule.season, text),
        formatValidRange(rule, text),
      ])
    : formatRecurrence(rule, text);
  const hasEnded = rule.validUntil !== null && rule.validUntil <= today;
  const warning =
    nextDate === null &&
    t(hasEnded ? 'scheduleEditor.ended' : 'scheduleEditor.neverOccurs');
  const distantDate =
    nextDate !== null &&
    countDaysBetween(today, nextDate) > LAST_WINDOW_DAY &&
    t('scheduleEditor.nextDate', {
      date: text.formatDistantDate(nextDate, now),
    });

  return (
    <Touchable
      aria-label={[describeRule(rule, text), warning, distantDate]
        .filter(Boolean)
        .join(' ')}
      onPress={onPress}
      style={styles.row}
    >
      <TimeColumnLayout
        isTopAligned
        time={<Text weight="semibold">{text.formatTime(rule.startTime)}</Text>}
      >
        <View style={styles.titleLine}>
          <Text style={styles.part}>{text.formatTitle(rule)}</Text>
          <Text variant="caption" color="textSecondary" style={styles.part}>
            {joinDetails([
              text.formatServiceLanguage(rule.serviceLanguage),
              text.formatDuration(rule.durationMin),
            ])}
          </Text>
        </View>
        {isWeekly && <WeekdayDots weekdays={rule.weekdays} />}
        {recurrence !== '' && (
          <Text variant="caption" color="textSecondary">
            {capitalizeFirstLetter(recurrence)}
          </Text>
        )}
        {distantDate && (
          <Text variant="caption" weight="medium" color="accent">
            {distantDate}
          </Text>
        )}
        {warning && (
          <View style={styles.warning}>
            <Badge label={warning} />
          </View>
        )}
      </TimeColumnLayout>
      <Icon glyph={ChevronRight} color="textSecondary" isDirectional />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  part: { flexShrink: 1 },
  warning: { alignItems: 'flex-start', paddingTop: SPACING.xs },
});
