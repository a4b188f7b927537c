import type { EventType, ServiceLanguage } from '@naqous/domain';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export const TIME_OF_DAY_STARTS: Record<TimeOfDay, string> = {
  morning: '04:00',
  afternoon: '12:00',
  evening: '17:00',
};

/** Conditions that one and the same service must meet. */
export interface ServiceFilters {
  date: string | null;
  /** Empty means every type. */
  eventTypes: readonly EventType[];
  timeOfDay: TimeOfDay | null;
  serviceLanguage: ServiceLanguage | null;
}

export interface SearchFilters extends ServiceFilters {
  denominationId: string | null;
  groupingId: string | null;
}

export const NO_SERVICE_FILTERS: ServiceFilters = {
  date: null,
  eventTypes: [],
  timeOfDay: null,
  serviceLanguage: null,
};

export const NO_FILTERS: SearchFilters = {
  ...NO_SERVICE_FILTERS,
  denominationId: null,
  groupingId: null,
};

export function hasServiceFilters(filters: ServiceFilters): boolean {
  const { date, eventTypes, timeOfDay, serviceLanguage } = filters;
  return Boolean(date || timeOfDay || serviceLanguage) || eventTypes.length > 0;
}

export function hasFilters(filters: SearchFilters): boolean {
  return (
    hasServiceFilters(filters) ||
    Boolean(filters.denominationId || filters.groupingId)
  );
}

/** The evening runs past midnight, so that it includes a midnight mass. */
export function getTimeOfDay(time: string): TimeOfDay {
  if (time < TIME_OF_DAY_STARTS.morning || time >= TIME_OF_DAY_STARTS.evening) {
    return 'evening';
  }
  return time < TIME_OF_DAY_STARTS.afternoon ? 'morning' : 'afternoon';
}
