import type { MonthDay } from '../calendar/feasts.ts';
import type {
  EasterCalendar,
  EventType,
  ExceptionAction,
  OverrideLevel,
  ServiceLanguage,
} from '../catalogue/enums.ts';

export type SeasonBound = MonthDay | { easterOffsetDays: number };

/** A yearly range. Both bounds are inclusive, and it can wrap New Year. */
export interface Season {
  start: SeasonBound;
  end: SeasonBound;
}

/** A date matches when every condition that is present holds. */
export interface Recurrence {
  weekdays: readonly number[];
  validFrom?: string | null;
  validUntil?: string | null;
  /** The nth such weekday of the month: 1 to 5, or -1 for the last. */
  weeksOfMonth?: readonly number[] | null;
  dayOfMonth?: number | null;
  season?: Season | null;
}

/** The fields that rules and one-off events share. */
export interface ScheduleEntry {
  id: string;
  churchId: string;
  eventType: EventType;
  titleEn?: string | null;
  titleAr?: string | null;
  serviceLanguage?: ServiceLanguage | null;
  /** Beirut wall clock, `HH:mm`. */
  startTime: string;
  durationMin: number;
  overrideLevel?: OverrideLevel;
}

export interface ScheduleRule extends ScheduleEntry, Recurrence {
  noteEn?: string | null;
  noteAr?: string | null;
}

export interface ScheduleEvent extends ScheduleEntry {
  date: string;
  note?: string | null;
}

export interface ScheduleException {
  ruleId: string;
  date: string;
  action: ExceptionAction;
  newStartTime?: string | null;
  note?: string | null;
}

export interface ScheduleClosure {
  id: string;
  startDate: string;
  endDate: string;
  noteEn?: string | null;
  noteAr?: string | null;
}

/** The timetable of one church. */
export interface Schedule {
  rules: readonly ScheduleRule[];
  events: readonly ScheduleEvent[];
  exceptions: readonly ScheduleException[];
  closures?: readonly ScheduleClosure[];
  /** Defaults to `western`. */
  easterCalendar?: EasterCalendar;
}

export type OccurrenceStatus = 'scheduled' | 'moved' | 'cancelled';

/** A rule or event on one date, after overrides, exceptions and closures. */
export interface ResolvedEntry {
  entry: ScheduleRule | ScheduleEvent;
  date: string;
  /** The exception's `newStartTime` if there is one, else the entry's `startTime`. */
  startTime: string;
  status: OccurrenceStatus;
  exception: ScheduleException | undefined;
  closure: ScheduleClosure | undefined;
}
