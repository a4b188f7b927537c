import {
  addDays,
  isOneOffEvent,
  type EasterCalendar,
  type EventType,
  type OccurrenceStatus,
  type ResolvedEntry,
  type Schedule,
  type ScheduleClosure,
  type ScheduleEvent,
  type ServiceLanguage,
} from '@naqous/domain';
import {
  getBeirutDate,
  getBeirutTime,
  MS_PER_MINUTE,
  toBeirutInstant,
} from './beirutTime';

/** An event that has an instant in place of `date` and `startTime`. */
type InstantEvent = Omit<ScheduleEvent, 'date' | 'startTime'> & {
  startAt: string;
};

export interface ScheduleInput extends Omit<Schedule, 'events'> {
  events: readonly (ScheduleEvent | InstantEvent)[];
}

export interface Occurrence {
  /** Unique, and unchanged when the occurrence is moved or cancelled. */
  key: string;
  churchId: string;
  ruleId: string | null;
  eventId: string | null;
  eventType: EventType;
  titleEn: string | null;
  titleAr: string | null;
  serviceLanguage: ServiceLanguage | null;
  date: string;
  /** As entered. Display `startAt`, which differs when the clocks skip this time. */
  startTime: string;
  durationMin: number;
  startAt: Date;
  endAt: Date;
  status: OccurrenceStatus;
  /** The rule's own time, when an exception has changed it. */
  originalStartTime: string | null;
  noteEn: string | null;
  noteAr: string | null;
  /** The exception's note. */
  changeNote: string | null;
  closure: ScheduleClosure | null;
}

/** The fields of an occurrence that its wording needs. */
export type TimedService = Pick<
  Occurrence,
  'eventType' | 'titleEn' | 'titleAr' | 'date' | 'startTime' | 'startAt'
>;

export const MIDNIGHT = '00:00';

export function toSchedule(
  church: Schedule,
  denomination: { easterCalendar: EasterCalendar } | undefined,
): Schedule {
  return {
    rules: church.rules,
    events: church.events,
    exceptions: church.exceptions,
    closures: church.closures,
    easterCalendar: denomination?.easterCalendar,
  };
}

function hasWallClockEvents(input: ScheduleInput): input is Schedule {
  return input.events.every(event => 'date' in event);
}

function toWallClockEvent(event: ScheduleEvent | InstantEvent): ScheduleEvent {
  if ('date' in event) {
    return event;
  }
  const startAt = new Date(event.startAt);
  return {
    ...event,
    date: getBeirutDate(startAt),
    startTime: getBeirutTime(startAt),
  };
}

export function normalizeSchedule(input: ScheduleInput): Schedule {
  return hasWallClockEvents(input)
    ? input
    : { ...input, events: input.events.map(toWallClockEvent) };
}

export function toOccurrence(resolved: ResolvedEntry): Occurrence {
  const { entry, date, startTime } = resolved;
  const startAt = toBeirutInstant(date, startTime);
  const isEvent = isOneOffEvent(entry);
  return {
    key: `${entry.id}:${date}`,
    churchId: entry.churchId,
    ruleId: isEvent ? null : entry.id,
    eventId: isEvent ? entry.id : null,
    eventType: entry.eventType,
    titleEn: entry.titleEn ?? null,
    titleAr: entry.titleAr ?? null,
    serviceLanguage: entry.serviceLanguage ?? null,
    date,
    startTime,
    durationMin: entry.durationMin,
    startAt,
    endAt: new Date(startAt.getTime() + entry.durationMin * MS_PER_MINUTE),
    status: resolved.status,
    originalStartTime: startTime === entry.startTime ? null : entry.startTime,
    noteEn: (isEvent ? entry.note : entry.noteEn) ?? null,
    noteAr: (isEvent ? entry.note : entry.noteAr) ?? null,
    changeNote: resolved.exception?.note ?? null,
    closure: resolved.closure ?? null,
  };
}

/** 00:00 on tomorrow's date, which people call "tonight". */
export function isMidnightTonight(
  occurrence: TimedService,
  now: Date,
): boolean {
  return (
    occurrence.startTime === MIDNIGHT &&
    occurrence.date === addDays(getBeirutDate(now), 1)
  );
}
