import type { EventType } from './enums.ts';

/** The duration that a form prefills and that an empty spreadsheet cell means. */
export const DEFAULT_DURATIONS_MIN: Record<EventType, number> = {
  mass: 60,
  rosary: 30,
  vespers: 45,
  adoration: 60,
  confession: 60,
  other: 60,
};
