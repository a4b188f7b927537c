import {
  addDays,
  findNextRuleDate,
  type EasterCalendar,
  type Recurrence,
} from '@naqous/domain';
import { useMemo } from 'react';
import { getBeirutDate, getBeirutTime } from '../../schedule/beirutTime';
import { useNow } from '../../time/nowStore';

/**
 * The rule's next date whose start has not passed, or null. It is memoized
 * because a rule that never occurs takes a search of several years.
 */
export function useUpcomingDate(
  rule: Recurrence & { startTime: string },
  calendar: EasterCalendar,
): string | null {
  const now = useNow();
  const today = getBeirutDate(now);
  const hasStartedToday = rule.startTime < getBeirutTime(now);
  const fromDate = hasStartedToday ? addDays(today, 1) : today;
  return useMemo(
    () =>
      rule.weekdays.length > 0
        ? findNextRuleDate(rule, fromDate, calendar)
        : null,
    [rule, fromDate, calendar],
  );
}
