import type { Church } from '../api/types';
import type { ChurchEntry } from '../catalogue/catalogue';
import { createOccurrenceFinder } from '../schedule/findNextOccurrence';
import { toSchedule, type Occurrence } from '../schedule/occurrence';
import { getTimeOfDay, type ServiceFilters } from './searchFilters';

type ScheduledService = Church['rules'][number] | Church['events'][number];

interface ServiceFinder {
  /** Rules out most churches without expanding their schedules. */
  mayHaveService(church: Church): boolean;
  findService(entry: ChurchEntry): Occurrence | null;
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

  const findOccurrence = createOccurrenceFinder(now, {
    date,
    eventTypes,
    serviceLanguage,
    matches: isInTimeOfDay,
  });

  return {
    mayHaveService: ({ rules, events, exceptions }) =>
      rules.some(isCandidate) ||
      events.some(isCandidate) ||
      // An exception can move a service into the time of day.
      exceptions.length > 0,
    findService: ({ church, denomination }) =>
      findOccurrence(toSchedule(church, denomination)),
  };
}
