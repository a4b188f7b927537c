import { gt, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/database.service.js';
import { churchRevisions } from '../database/schema/index.js';
import type { ChurchChange, Cursor } from './cursor.js';

type CatalogueHead = {
  revision: number;
  token: string;
  referenceRevision: number;
  /** False for a cursor from before a restore, or older than the history kept. */
  isCursorKnown: boolean;
};

/** Runs for every request, so it is plain SQL. pg reads a bigint as a string. */
export async function readHead(
  db: Database,
  cursor: Cursor | null,
): Promise<CatalogueHead> {
  const { rows } = await db.execute<CatalogueHead>(sql`
    select revision::float8, token, reference_revision::float8 as "referenceRevision",
      exists (select from revisions as known
        where known.revision = ${cursor?.revision ?? null}
          and known.token = ${cursor?.token ?? null}) as "isCursorKnown"
    from catalogue_state join revisions using (revision)`);
  return rows[0];
}

function isAfterCursor({ revision, lastChange }: Cursor): SQL {
  return lastChange
    ? sql`(${churchRevisions.revision}, ${churchRevisions.churchId}) > (${lastChange.revision}, ${lastChange.churchId})`
    : gt(churchRevisions.revision, revision);
}

/**
 * A church that changes between two pages moves to the end of this order, so
 * paging needs no snapshot that outlives a request.
 */
export function listChanges(
  db: Database,
  cursor: Cursor | null,
  limit: number,
): Promise<ChurchChange[]> {
  return db
    .select({
      revision: churchRevisions.revision,
      churchId: churchRevisions.churchId,
    })
    .from(churchRevisions)
    .where(cursor ? isAfterCursor(cursor) : undefined)
    .orderBy(churchRevisions.revision, churchRevisions.churchId)
    .limit(limit);
}
