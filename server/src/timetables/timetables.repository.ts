import type { EasterCalendar } from '@naqous/domain';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.service.js';
import { isAnyId } from '../database/queries.js';
import {
  churches,
  type ClosureRow,
  denominations,
  type EventRow,
  type ExceptionRow,
  exceptions,
  groupings,
  type RuleRow,
} from '../database/schema/index.js';
import { toIsoInstant } from '../time/beirut-time.js';

export interface Timetable {
  rules: RuleRow[];
  events: (EventRow & { startAt: string })[];
  exceptions: ExceptionRow[];
  closures: ClosureRow[];
}

type StoredEntries = {
  rules: RuleRow[];
  events: EventRow[];
  exceptions: (ExceptionRow & { churchId: string })[];
  closures: ClosureRow[];
};

/**
 * Every sync and every write reads this, so it is one statement that returns
 * JSON: Drizzle's row mapping took longer than the query.
 */
async function readEntries(
  db: Database,
  churchIds: string[],
): Promise<StoredEntries> {
  const isRequested = sql`church_id = any(${sql.param(churchIds)}::uuid[])`;
  const { rows } = await db.execute<StoredEntries>(sql`
    select
      (select coalesce(json_agg(entry order by "startTime", id), '[]') from (
        select id, church_id as "churchId", event_type as "eventType",
          title_en as "titleEn", title_ar as "titleAr", weekdays,
          left(start_time::text, 5) as "startTime", duration_min as "durationMin",
          service_language as "serviceLanguage", valid_from as "validFrom",
          valid_until as "validUntil", weeks_of_month as "weeksOfMonth",
          day_of_month as "dayOfMonth", season, note_en as "noteEn",
          note_ar as "noteAr", override_level as "overrideLevel", version
        from rules where ${isRequested}) as entry) as rules,
      (select coalesce(json_agg(entry order by date, "startTime", id), '[]') from (
        select id, church_id as "churchId", event_type as "eventType",
          title_en as "titleEn", title_ar as "titleAr",
          service_language as "serviceLanguage", date,
          left(start_time::text, 5) as "startTime", duration_min as "durationMin",
          note, override_level as "overrideLevel", version
        from events where ${isRequested}) as entry) as events,
      (select coalesce(json_agg(entry order by date, id), '[]') from (
        select exceptions.id, church_id as "churchId", rule_id as "ruleId", date, action,
          left(new_start_time::text, 5) as "newStartTime", note, exceptions.version
        from exceptions join rules on rules.id = rule_id
        where ${isRequested}) as entry) as exceptions,
      (select coalesce(json_agg(entry order by "startDate", id), '[]') from (
        select id, church_id as "churchId", start_date as "startDate",
          end_date as "endDate", note_en as "noteEn", note_ar as "noteAr", version
        from closures where ${isRequested}) as entry) as closures`);
  return rows[0];
}

/** Adds its timetable to each of `owners`, with the entries in a stable order. */
export async function attachTimetables<Owner extends { id: string }>(
  db: Database,
  owners: Owner[],
): Promise<(Owner & Timetable)[]> {
  if (owners.length === 0) {
    return [];
  }
  const results = owners.map((owner): Owner & Timetable => ({
    ...owner,
    rules: [],
    events: [],
    exceptions: [],
    closures: [],
  }));
  const resultsById = new Map(results.map(result => [result.id, result]));
  const entries = await readEntries(db, [...resultsById.keys()]);
  for (const rule of entries.rules) {
    resultsById.get(rule.churchId)?.rules.push(rule);
  }
  for (const event of entries.events) {
    const startAt = toIsoInstant(event.date, event.startTime);
    resultsById.get(event.churchId)?.events.push({ ...event, startAt });
  }
  for (const { churchId, ...exception } of entries.exceptions) {
    resultsById.get(churchId)?.exceptions.push(exception);
  }
  for (const closure of entries.closures) {
    resultsById.get(closure.churchId)?.closures.push(closure);
  }
  return results;
}

export async function getEasterCalendar(
  db: Database,
  churchId: string,
): Promise<EasterCalendar> {
  const [{ easterCalendar }] = await db
    .select({ easterCalendar: denominations.easterCalendar })
    .from(churches)
    .innerJoin(groupings, eq(groupings.id, churches.groupingId))
    .innerJoin(denominations, eq(denominations.id, groupings.denominationId))
    .where(eq(churches.id, churchId));
  return easterCalendar;
}

export function listExceptions(
  db: Database,
  ruleId: string,
): Promise<ExceptionRow[]> {
  return db
    .select()
    .from(exceptions)
    .where(eq(exceptions.ruleId, ruleId))
    .orderBy(exceptions.date);
}

export async function deleteExceptions(
  db: Database,
  ids: string[],
): Promise<void> {
  await db.delete(exceptions).where(isAnyId(exceptions.id, ids));
}
