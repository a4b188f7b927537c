import { findClosure } from '@naqous/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useMemo, type ReactNode } from 'react';
import type { Church, Denomination } from '../../api/types';
import { getBeirutDate } from '../../schedule/beirutTime';
import { toSchedule, type Occurrence } from '../../schedule/occurrence';
import { listWeekDays } from '../../schedule/scheduleDays';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useNow } from '../../time/nowStore';
import { Banner, Stack } from '../ui';
import { ReminderBell } from './ReminderBell';
import { ScheduleDayList } from './ScheduleDayList';
import { SpecialServices } from './SpecialServices';
import { TimeZoneNotice } from './TimeZoneNotice';

interface ChurchScheduleProps {
  church: Church;
  denomination: Denomination;
  /** Offered with the "times may differ" notice. */
  feastContacts?: ReactNode;
}

/** A church's timetable for visitors: its week, then its special services. */
export function ChurchSchedule({
  church,
  denomination,
  feastContacts,
}: ChurchScheduleProps): ReactNode {
  const text = useScheduleText();
  const now = useNow();
  const schedule = useMemo(
    () => toSchedule(church, denomination),
    [church, denomination],
  );
  const days = listWeekDays(schedule, denomination, now);
  const closure = findClosure(schedule, getBeirutDate(now));

  function renderBell(occurrence: Occurrence): ReactNode {
    return occurrence.status === 'cancelled' ? null : (
      <ReminderBell church={church} occurrence={occurrence} />
    );
  }

  return (
    <Stack gap="xl">
      <Stack>
        <TimeZoneNotice />
        {closure && (
          <Banner
            icon={DoorClosed}
            title={text.formatClosure(closure)}
            message={text.t('schedule.closedUntil', {
              date: text.formatDistantDate(closure.endDate, now),
            })}
          />
        )}
        {days.every(day => day.occurrences.length === 0) && (
          <Banner
            tone="neutral"
            icon={CalendarOff}
            message={text.t('schedule.noServices')}
          />
        )}
        {days.length > 0 && (
          <ScheduleDayList
            days={days}
            now={now}
            feastContacts={feastContacts}
            renderTrailing={renderBell}
          />
        )}
      </Stack>
      <SpecialServices
        schedule={schedule}
        calendar={denomination}
        now={now}
        renderTrailing={renderBell}
      />
    </Stack>
  );
}
