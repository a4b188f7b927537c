import type { EventType } from '@naqous/domain';
import { expandOccurrences } from './expandOccurrences';
import type { Occurrence, ScheduleInput } from './occurrence';

const SOONEST_PRAYER_COUNT = 5;

/**
 * Equal starts keep the order of `schedules`, so pass the nearest first. An
 * empty `eventTypes` matches every type.
 */
export function listSoonestPrayers(
  schedules: readonly ScheduleInput[],
  now: Date,
  eventTypes: readonly EventType[] = [],
): Occurrence[] {
  return schedules
    .flatMap(schedule => expandOccurrences(schedule, now))
    .filter(
      ({ status, eventType }) =>
        status !== 'cancelled' &&
        (eventTypes.length === 0 || eventTypes.includes(eventType)),
    )
    .sort((a, b) => a.startAt.getTime() - b.startAt.getTime())
    .slice(0, SOONEST_PRAYER_COUNT);
}
