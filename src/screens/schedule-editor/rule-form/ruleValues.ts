import {
  EASTER_OFFSET_DAYS,
  type EasterCalendar,
  type SeasonBound,
} from '@naqous/domain';
import type { Rule } from '../../../api/types';
import {
  toOptionalText,
  toServiceFields,
  toServiceValues,
  type ServiceValues,
} from '../forms/formValues';
import {
  ALL_WEEKDAYS,
  areBoundsEqual,
  getRulePreset,
  isFeastPreset,
  type RulePreset,
} from '../rulePresets';

/** The values that choosing a preset sets. */
interface PatternValues extends Pick<ServiceValues, 'overrideLevel'> {
  preset: RulePreset;
  weekdays: number[];
  weeksOfMonth: number[] | null;
  dayOfMonth: number | null;
  seasonStart: SeasonBound | null;
  /** Null in a feast preset means that the feast lasts one day. */
  seasonEnd: SeasonBound | null;
}

export interface RuleValues extends ServiceValues, PatternValues {
  validFrom: string;
  validUntil: string;
  noteEn: string;
  noteAr: string;
}

export type RuleFields = Omit<Rule, 'id' | 'churchId' | 'version'>;

/** False when a date decides the day and every weekday is allowed. */
export function needsWeekdays(values: PatternValues): boolean {
  const isDateDecisive =
    isFeastPreset(values.preset) || values.dayOfMonth !== null;
  return !isDateDecisive || values.weekdays.length < ALL_WEEKDAYS.length;
}

/** Keeps the chosen weekdays when both presets ask for them. */
export function getPresetValues(
  preset: RulePreset,
  current?: PatternValues,
): PatternValues {
  const weekly: PatternValues = {
    preset,
    weekdays: current && needsWeekdays(current) ? current.weekdays : [],
    weeksOfMonth: null,
    dayOfMonth: null,
    seasonStart: null,
    seasonEnd: null,
    overrideLevel: 'none',
  };
  switch (preset) {
    case 'weekly':
      return weekly;
    case 'season':
      return { ...weekly, overrideLevel: 'season' };
    case 'monthly':
      return { ...weekly, weeksOfMonth: [1] };
    case 'feast':
      return { ...weekly, weekdays: ALL_WEEKDAYS, overrideLevel: 'feast' };
    case 'holyWeek':
      return {
        ...weekly,
        weekdays: ALL_WEEKDAYS,
        overrideLevel: 'feast',
        seasonStart: { easterOffsetDays: EASTER_OFFSET_DAYS.palmSunday },
      };
  }
}

function toPatternValues(rule: Rule, calendar: EasterCalendar): PatternValues {
  const { season } = rule;
  const preset = getRulePreset(rule, calendar);
  const isOneDay =
    season && isFeastPreset(preset) && areBoundsEqual(season.start, season.end);
  return {
    preset,
    weekdays: rule.weekdays,
    weeksOfMonth: rule.weeksOfMonth,
    dayOfMonth: rule.dayOfMonth,
    seasonStart: season?.start ?? null,
    seasonEnd: isOneDay ? null : (season?.end ?? null),
    overrideLevel: rule.overrideLevel,
  };
}

/** `toRuleFields` reverses this exactly, whatever conditions the rule combines. */
export function toRuleValues(
  rule: Rule | undefined,
  calendar: EasterCalendar,
): RuleValues {
  return {
    ...toServiceValues(rule),
    ...(rule ? toPatternValues(rule, calendar) : getPresetValues('weekly')),
    validFrom: rule?.validFrom ?? '',
    validUntil: rule?.validUntil ?? '',
    noteEn: rule?.noteEn ?? '',
    noteAr: rule?.noteAr ?? '',
  };
}

export function toRuleFields(values: RuleValues): RuleFields {
  const { seasonStart: start, seasonEnd: end } = values;
  return {
    ...toServiceFields(values),
    serviceLanguage: values.serviceLanguage ?? 'arabic',
    weekdays: values.weekdays,
    weeksOfMonth: values.weeksOfMonth,
    dayOfMonth: values.dayOfMonth,
    season: start && { start, end: end ?? start },
    validFrom: values.validFrom || null,
    validUntil: values.validUntil || null,
    noteEn: toOptionalText(values.noteEn),
    noteAr: toOptionalText(values.noteAr),
  };
}

/** Whether enough is filled in to read the rule back. */
export function isRuleComplete(values: RuleValues): boolean {
  const { preset, seasonStart, seasonEnd } = values;
  return (
    values.startTime !== '' &&
    values.weekdays.length > 0 &&
    values.weeksOfMonth?.length !== 0 &&
    (!isFeastPreset(preset) || seasonStart !== null) &&
    (preset !== 'season' || (seasonStart !== null && seasonEnd !== null))
  );
}
