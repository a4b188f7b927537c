/** At the default text size; a row multiplies them by `fontScale`. */
export const SCHEDULE_SIZE = {
  timeColumn12Hour: 76,
  timeColumn24Hour: 48,
  weekdayDot: 22,
} as const;
