import {
  and,
  desc,
  eq,
  gt,
  isNotNull,
  isNull,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';
import { type Actor, getScopeCondition } from '../access/actor.js';
import { isPublicChurch } from '../churches/churches.repository.js';
import type { Database } from '../database/database.service.js';
import { selectInstant } from '../database/queries.js';
import { churches, reports } from '../database/schema/index.js';
import { ApiError } from '../errors/api-error.js';
import type { Report, ReportCreate, ReportsQuery } from './reports.dto.js';

const MAX_LISTED_REPORTS = 500;

function selectReports(
  db: Database,
  condition: SQL | undefined,
): Promise<Report[]> {
  const { nameEn, nameAr, town, townAr, groupingId } = churches;
  return db
    .select({
      id: reports.id,
      churchId: reports.churchId,
      church: { groupingId, nameEn, nameAr, town, townAr },
      topic: reports.topic,
      message: reports.message,
      createdAt: selectInstant<string>(reports.createdAt),
      resolvedAt: selectInstant<string | null>(reports.resolvedAt),
    })
    .from(reports)
    .innerJoin(churches, eq(churches.id, reports.churchId))
    .where(condition)
    .orderBy(desc(reports.createdAt), reports.id)
    .limit(MAX_LISTED_REPORTS);
}

export function listReports(
  db: Database,
  actor: Actor,
  status: ReportsQuery['status'],
): Promise<Report[]> {
  const hasStatus =
    status === 'open'
      ? isNull(reports.resolvedAt)
      : isNotNull(reports.resolvedAt);
  return selectReports(
    db,
    and(hasStatus, getScopeCondition(actor, churches.groupingId)),
  );
}

export async function readReport(db: Database, id: string): Promise<Report> {
  const [report] = await selectReports(db, eq(reports.id, id));
  if (!report) {
    throw new ApiError('not_found', `No report has id ${id}`);
  }
  return report;
}

/** Serializes the reports about one church. Returns false unless it is public. */
export async function lockPublicChurch(
  db: Database,
  churchId: string,
): Promise<boolean> {
  const rows = await db
    .select({ id: churches.id })
    .from(churches)
    .where(and(eq(churches.id, churchId), isPublicChurch))
    .for('no key update');
  return rows.length > 0;
}

export function countOtherReportsOfLastDay(
  db: Database,
  { id, churchId }: ReportCreate,
): Promise<number> {
  return db.$count(
    reports,
    and(
      eq(reports.churchId, churchId),
      ne(reports.id, id),
      gt(reports.createdAt, sql`now() - interval '1 day'`),
    ),
  );
}

export async function insertReport(
  db: Database,
  report: ReportCreate,
): Promise<void> {
  await db.insert(reports).values(report).onConflictDoNothing();
}

export async function markReportResolved(
  db: Database,
  id: string,
): Promise<void> {
  await db
    .update(reports)
    .set({ resolvedAt: sql`now()` })
    .where(eq(reports.id, id));
}
