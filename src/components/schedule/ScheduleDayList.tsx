import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getBeirutDate } from '../../schedule/beirutTime';
import { isMidnightTonight, type Occurrence } from '../../schedule/occurrence';
import type { ScheduleDay } from '../../schedule/scheduleDays';
import { Banner, Group, Stack } from '../ui';
import { DayHeading } from './DayHeading';
import { OccurrenceRow } from './OccurrenceRow';

interface ScheduleDayListProps {
  days: ScheduleDay[];
  now: Date;
  /** Shown under the first "times may differ" notice. */
  feastContacts?: ReactNode;
  renderTrailing?(occurrence: Occurrence): ReactNode;
  onOccurrencePress?(occurrence: Occurrence): void;
}

/** The next service that takes place, if it is today or at midnight tonight. */
function findCurrentKey(days: ScheduleDay[], now: Date): string | null {
  const next = days
    .flatMap(day => day.occurrences)
    .find(occurrence => occurrence.status !== 'cancelled');
  const isCurrent =
    next && (next.date <= getBeirutDate(now) || isMidnightTonight(next, now));
  return isCurrent ? next.key : null;
}

export function ScheduleDayList({
  days,
  now,
  feastContacts,
  renderTrailing,
  onOccurrencePress,
}: ScheduleDayListProps): ReactNode {
  const { t } = useTranslation();
  const currentKey = findCurrentKey(days, now);
  const firstUncertainDay = days.find(day => day.mayDiffer);
  return (
    <Stack>
      {days.map(day => (
        <Stack key={day.date} gap="sm" testID={`schedule-day-${day.date}`}>
          <DayHeading date={day.date} feast={day.feast} now={now} />
          {day === firstUncertainDay ? (
            <>
              <Banner
                title={t('schedule.timesMayDiffer')}
                message={t('schedule.feastNotice')}
              />
              {feastContacts}
            </>
          ) : (
            day.mayDiffer && <Banner message={t('schedule.timesMayDiffer')} />
          )}
          {day.occurrences.length > 0 && (
            <Group>
              {day.occurrences.map(occurrence => (
                <OccurrenceRow
                  key={occurrence.key}
                  occurrence={occurrence}
                  now={now}
                  isCurrent={occurrence.key === currentKey}
                  trailing={renderTrailing?.(occurrence)}
                  onPress={onOccurrencePress}
                />
              ))}
            </Group>
          )}
        </Stack>
      ))}
    </Stack>
  );
}
