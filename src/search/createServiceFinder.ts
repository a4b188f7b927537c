import { addDays, listDates } from '@naqous/domain';
import type { Church, Exception } from '../api/types';
import type { ChurchEntry } from '../catalogue/catalogue';
import { createOccurrenceFinder } from '../schedule/findNextOccurrence';
import { toSchedule, type Occurrence } from '../schedule/occurrence';
import {
  getTimeOfDay,
  TIME_OF_DAY_STARTS,
  type ServiceFilters,
} from './searchFilters';

type ScheduledService = Church['rules'][number] | Church['events'][number];

interface ServiceFinder {
  /** Rules out most churches without expanding their schedules. */
  mayHaveService(church: Church): boolean;
  findService(entry: ChurchEntry): Occurrence | null;
}

/** A service at midnight belongs to the evening of the date before its own. */
function getEveningDate({ date, startTime }: Occurrence): string {
  return startTime < TIME_OF_DAY_STARTS.morning ? addDays(date, -1) : date;
}

/** Finds a church's next service that meets all of `filters`. */
export function createServiceFinder(
  filters: ServiceFilters,
  now: Date,
): ServiceFinder {
  const { date, eventTypes, serviceLanguage, timeOfDay } = filters;

  function isInTimeOfDay({ startTime }: { startTime: string }): boolean {
    return !timeOfDay || getTimeOfDay(startTime) === timeOfDay;
  }

  function isCandidate(service: ScheduledService): boolean {
    return (
      (!serviceLanguage || service.serviceLanguage === serviceLanguage) &&
      (eventTypes.length === 0 || eventTypes.includes(service.eventType)) &&
      isInTimeOfDay(service)
    );
  }

  function isMovedIntoTimeOfDay({ newStartTime }: Exception): boolean {
    return newStartTime !== null && getTimeOfDay(newStartTime) === timeOfDay;
  }

  const eveningDate = timeOfDay === 'evening' ? date : null;
  const findOccurrence = createOccurrenceFinder(now, {
    dates: date ? listDates(date, addDays(date, eveningDate ? 1 : 0)) : null,
    eventTypes,
    serviceLanguage,
    matches: occurrence =>
      isInTimeOfDay(occurrence) &&
      (!eveningDate || getEveningDate(occurrence) === eveningDate),
  });

  return {
    mayHaveService: ({ rules, events, exceptions }) =>
      rules.some(isCandidate) ||
      events.some(isCandidate) ||
      exceptions.some(isMovedIntoTimeOfDay),
    findService: ({ church, denomination }) =>
      findOccurrence(toSchedule(church, denomination)),
  };
}
