import moment from 'moment-timezone';

export const DAY_TYPES = ['weekday', 'saturday', 'sunday'] as const;
export type DayType = (typeof DAY_TYPES)[number];
export const HOURS_PER_DAY = 24;

/** An hour on Beirut's wall clock. */
export interface TimeSlot {
  dayType: DayType;
  hour: number;
}

/** Per-road corrections use these, since few roads have readings every hour. */
export const PERIODS = [
  'night',
  'weekday_morning',
  'weekday_midday',
  'weekday_afternoon',
  'evening',
  'weekend_daytime',
] as const;
export type Period = (typeof PERIODS)[number];

/** `date` is a calendar date as YYYY-MM-DD. */
export function getDayType(date: string): DayType {
  const dayOfWeek = new Date(date).getUTCDay();
  if (dayOfWeek === 0) return 'sunday';
  return dayOfWeek === 6 ? 'saturday' : 'weekday';
}

export function getTimeSlot(instant: Date): TimeSlot {
  const wallClock = moment.tz(instant, 'Asia/Beirut');
  return {
    dayType: getDayType(wallClock.format('YYYY-MM-DD')),
    hour: wallClock.hour(),
  };
}

export function getPeriod({ dayType, hour }: TimeSlot): Period {
  if (hour < 7 || hour >= 22) return 'night';
  if (hour >= 19) return 'evening';
  if (dayType !== 'weekday') return 'weekend_daytime';
  if (hour < 10) return 'weekday_morning';
  return hour < 15 ? 'weekday_midday' : 'weekday_afternoon';
}
