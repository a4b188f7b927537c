import {
  EASTER_OFFSET_DAYS,
  isShortSeason,
  type EasterCalendar,
  type Recurrence,
  type SeasonBound,
} from '@naqous/domain';

export const RULE_PRESETS = [
  'weekly',
  'season',
  'monthly',
  'feast',
  'holyWeek',
] as const;
export type RulePreset = (typeof RULE_PRESETS)[number];

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function isFeastPreset(preset: RulePreset): boolean {
  return preset === 'feast' || preset === 'holyWeek';
}

export function isInHolyWeek(bound: SeasonBound): boolean {
  return (
    'easterOffsetDays' in bound &&
    bound.easterOffsetDays >= EASTER_OFFSET_DAYS.palmSunday &&
    bound.easterOffsetDays <= EASTER_OFFSET_DAYS.easterMonday
  );
}

export function areBoundsEqual(a: SeasonBound, b: SeasonBound): boolean {
  return 'month' in a
    ? 'month' in b && a.month === b.month && a.day === b.day
    : 'easterOffsetDays' in b && a.easterOffsetDays === b.easterOffsetDays;
}

/** The preset that best describes a stored rule. It is never stored itself. */
export function getRulePreset(
  { season, weeksOfMonth, dayOfMonth }: Recurrence,
  calendar: EasterCalendar,
): RulePreset {
  if (weeksOfMonth?.length || dayOfMonth) {
    return 'monthly';
  }
  if (!season) {
    return 'weekly';
  }
  if (!isShortSeason(season, calendar)) {
    return 'season';
  }
  return isInHolyWeek(season.start) && isInHolyWeek(season.end)
    ? 'holyWeek'
    : 'feast';
}
