import { and, type Column, lt, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/database.service.js';
import {
  changeLog,
  reports,
  revisions,
  sessions,
  signInCodes,
  signInEvents,
} from '../database/schema/index.js';

const RETENTION_DAYS = {
  signInEvents: 1,
  resolvedReports: 90,
  /** A phone whose cursor is older downloads a snapshot. */
  revisions: 180,
  changeLog: 730,
};

function isOlderThan(column: Column, dayCount: number): SQL {
  return lt(column, sql`now() - make_interval(days => ${dayCount})`);
}

export async function deleteExpiredRows(db: Database): Promise<void> {
  await db.delete(sessions).where(isOlderThan(sessions.expiresAt, 0));
  await db.delete(signInCodes).where(isOlderThan(signInCodes.expiresAt, 0));
  await db
    .delete(signInEvents)
    .where(isOlderThan(signInEvents.createdAt, RETENTION_DAYS.signInEvents));
  await db
    .delete(reports)
    .where(isOlderThan(reports.resolvedAt, RETENTION_DAYS.resolvedReports));
  await db
    .delete(changeLog)
    .where(isOlderThan(changeLog.changedAt, RETENTION_DAYS.changeLog));
  await db
    .delete(revisions)
    .where(
      and(
        isOlderThan(revisions.createdAt, RETENTION_DAYS.revisions),
        lt(revisions.revision, sql`(select revision from catalogue_state)`),
      ),
    );
}
