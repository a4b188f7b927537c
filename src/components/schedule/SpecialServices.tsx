import type { ChurchCalendar, Schedule } from '@naqous/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getBeirutDate } from '../../schedule/beirutTime';
import type { Occurrence } from '../../schedule/occurrence';
import { groupByDay } from '../../schedule/scheduleDays';
import { listSpecialServices } from '../../schedule/upcomingSchedule';
import { Button, Stack, Text } from '../ui';
import { ScheduleDayList } from './ScheduleDayList';

const COLLAPSED_DAY_COUNT = 3;

interface SpecialServicesProps {
  schedule: Schedule;
  calendar: ChurchCalendar;
  now: Date;
  renderTrailing(occurrence: Occurrence): ReactNode;
}

/** One-off and feast services beyond the 7 days. */
export function SpecialServices({
  schedule,
  calendar,
  now,
  renderTrailing,
}: SpecialServicesProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const today = getBeirutDate(now);
  const days = useMemo(
    () =>
      groupByDay(listSpecialServices(schedule, today), [], schedule, calendar),
    [schedule, calendar, today],
  );
  if (days.length === 0) {
    return null;
  }
  const visibleDays = isExpanded ? days : days.slice(0, COLLAPSED_DAY_COUNT);
  return (
    <Stack gap="md">
      <Text role="heading" variant="subheading">
        {t('schedule.specialServices')}
      </Text>
      <ScheduleDayList
        days={visibleDays}
        now={now}
        renderTrailing={renderTrailing}
      />
      {visibleDays.length < days.length && (
        <Button
          variant="secondary"
          label={t('schedule.showAllDates', { total: days.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Stack>
  );
}
