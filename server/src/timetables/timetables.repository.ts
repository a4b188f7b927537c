import type { EasterCalendar } from '@naqous/domain';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../database/database.service.js';
import { isAnyId } from '../database/queries.js';
import {
  churches,
  type ClosureRow,
  closures,
  denominations,
  type EventRow,
  events,
  type ExceptionRow,
  exceptions,
  groupings,
  type RuleRow,
  rules,
} from '../database/schema/index.js';
import { toIsoInstant } from '../time/beirut-time.js';

export interface Timetable {
  rules: RuleRow[];
  events: (EventRow & { startAt: string })[];
  exceptions: ExceptionRow[];
  closures: ClosureRow[];
}

/** Reads the timetables of all `owners` in four queries, in a stable order. */
export async function attachTimetables<Owner extends { id: string }>(
  db: Database,
  owners: Owner[],
): Promise<(Owner & Timetable)[]> {
  const results = owners.map((owner): Owner & Timetable => ({
    ...owner,
    rules: [],
    events: [],
    exceptions: [],
    closures: [],
  }));
  const resultsById = new Map(results.map(result => [result.id, result]));
  const ids = [...resultsById.keys()];
  if (ids.length === 0) {
    return [];
  }

  const ruleRows = await db
    .select()
    .from(rules)
    .where(isAnyId(rules.churchId, ids))
    .orderBy(rules.startTime, rules.id);
  for (const rule of ruleRows) {
    resultsById.get(rule.churchId)?.rules.push(rule);
  }

  const eventRows = await db
    .select()
    .from(events)
    .where(isAnyId(events.churchId, ids))
    .orderBy(events.date, events.startTime, events.id);
  for (const event of eventRows) {
    const startAt = toIsoInstant(event.date, event.startTime);
    resultsById.get(event.churchId)?.events.push({ ...event, startAt });
  }

  const exceptionRows = await db
    .select({ ...getTableColumns(exceptions), churchId: rules.churchId })
    .from(exceptions)
    .innerJoin(rules, eq(rules.id, exceptions.ruleId))
    .where(isAnyId(rules.churchId, ids))
    .orderBy(exceptions.date, exceptions.id);
  for (const { churchId, ...exception } of exceptionRows) {
    resultsById.get(churchId)?.exceptions.push(exception);
  }

  const closureRows = await db
    .select()
    .from(closures)
    .where(isAnyId(closures.churchId, ids))
    .orderBy(closures.startDate, closures.id);
  for (const closure of closureRows) {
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
