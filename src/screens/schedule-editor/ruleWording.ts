import {
  EASTER_OFFSET_DAYS,
  LAST_WEEK_OF_MONTH,
  MOVABLE_FEASTS,
  type Recurrence,
  type ScheduleRule,
  type Season,
  type SeasonBound,
} from '@naqous/domain';
import type { ScheduleText } from '../../schedule/scheduleText';
import { ALL_WEEKDAYS, areBoundsEqual } from './rulePresets';

export type DescribedRule = Omit<
  ScheduleRule,
  'id' | 'churchId' | 'durationMin'
>;

export const WEEKS_OF_MONTH = [
  { week: 1, key: 'first' },
  { week: 2, key: 'second' },
  { week: 3, key: 'third' },
  { week: 4, key: 'fourth' },
  { week: 5, key: 'fifth' },
  { week: LAST_WEEK_OF_MONTH, key: 'last' },
] as const;

/** "Monday, Tuesday and Friday". Hermes has no `Intl.ListFormat`. */
function formatList(items: string[], { t }: ScheduleText): string {
  if (items.length < 2) {
    return items.join('');
  }
  return t('scheduleEditor.sentence.list', {
    others: items.slice(0, -1).join(t('scheduleEditor.sentence.separator')),
    last: items[items.length - 1],
  });
}

function formatWeekdays(
  weekdays: readonly number[],
  text: ScheduleText,
): string {
  const names = ALL_WEEKDAYS.filter(day => weekdays.includes(day)).map(
    text.formatWeekday,
  );
  return formatList(names, text);
}

/** "1 July", "Good Friday" or "day 60 after Easter" */
export function formatBound(bound: SeasonBound, text: ScheduleText): string {
  if ('month' in bound) {
    return `${bound.day} ${text.formatMonth(bound.month)}`;
  }
  const offset = bound.easterOffsetDays;
  const feast = MOVABLE_FEASTS.find(
    code => EASTER_OFFSET_DAYS[code] === offset,
  );
  if (feast) {
    return text.formatFeast(feast);
  }
  return text.t(
    offset < 0
      ? 'scheduleEditor.sentence.beforeEaster'
      : 'scheduleEditor.sentence.afterEaster',
    { day: Math.abs(offset) },
  );
}

export function formatSeason(
  { start, end }: Season,
  text: ScheduleText,
): string {
  return areBoundsEqual(start, end)
    ? text.t('scheduleEditor.sentence.yearlyDay', {
        day: formatBound(start, text),
      })
    : text.t('scheduleEditor.sentence.yearlyRange', {
        start: formatBound(start, text),
        end: formatBound(end, text),
      });
}

export function formatValidRange(
  { validFrom, validUntil }: Recurrence,
  text: ScheduleText,
): string | null {
  const parts = [
    validFrom &&
      text.t('scheduleEditor.sentence.validFrom', {
        date: text.formatFullDate(validFrom),
      }),
    validUntil &&
      text.t('scheduleEditor.sentence.validUntil', {
        date: text.formatFullDate(validUntil),
      }),
  ];
  return parts.filter(Boolean).join(' ') || null;
}

/** The weekday and monthly conditions. Null when a one-day season says it all. */
function formatDays(rule: Recurrence, text: ScheduleText): string | null {
  const { t } = text;
  const { weeksOfMonth, dayOfMonth, season } = rule;
  const isDaily = rule.weekdays.length === ALL_WEEKDAYS.length;
  const weekdays = formatWeekdays(rule.weekdays, text);
  const weekNames = WEEKS_OF_MONTH.filter(({ week }) =>
    weeksOfMonth?.includes(week),
  ).map(({ key }) => t(`scheduleEditor.weeks.${key}`));

  const weekdayText =
    weekNames.length > 0
      ? t('scheduleEditor.sentence.weeksOfMonth', {
          weeks: formatList(weekNames, text),
          weekdays,
        })
      : t('scheduleEditor.sentence.weekdays', { weekdays });
  const hasWeekdayCondition = !isDaily || weekNames.length > 0;
  if (dayOfMonth) {
    const day = t('scheduleEditor.sentence.dayOfMonth', { day: dayOfMonth });
    return hasWeekdayCondition
      ? t('scheduleEditor.sentence.onlyIf', { day, weekdays: weekdayText })
      : day;
  }
  if (hasWeekdayCondition) {
    return weekdayText;
  }
  return season && areBoundsEqual(season.start, season.end)
    ? null
    : t('scheduleEditor.sentence.daily');
}

/** "every Sunday, from 1 July to 31 August each year" */
export function formatRecurrence(rule: Recurrence, text: ScheduleText): string {
  return [
    formatDays(rule, text),
    rule.season && formatSeason(rule.season, text),
    formatValidRange(rule, text),
  ]
    .filter(Boolean)
    .join(text.t('common.listSeparator'));
}

/** Reads the rule back, with what it replaces. */
export function describeRule(rule: DescribedRule, text: ScheduleText): string {
  const { overrideLevel = 'none' } = rule;
  const sentence = text.t('scheduleEditor.sentence.rule', {
    title: text.formatTitle(rule),
    time: text.formatTime(rule.startTime),
    recurrence: formatRecurrence(rule, text),
  });
  if (overrideLevel === 'none') {
    return sentence;
  }
  const effect = text.t(`scheduleEditor.sentence.replaces.${overrideLevel}`, {
    type: text.formatEventType(rule.eventType),
  });
  return `${sentence} ${effect}`;
}
