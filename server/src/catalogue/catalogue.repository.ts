import { eq, gt, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/database.service.js';
import {
  catalogueState,
  churchRevisions,
  revisions,
} from '../database/schema/index.js';
import type { ChurchChange, Cursor } from './cursor.js';

export interface CatalogueHead {
  revision: number;
  token: string;
  referenceRevision: number;
  /** False for a cursor from before a restore, or older than the history kept. */
  isCursorKnown: boolean;
}

export async function readHead(
  db: Database,
  cursor: Cursor | null,
): Promise<CatalogueHead> {
  const isCursorKnown: SQL<boolean> = cursor
    ? sql`exists (select from revisions as known
        where known.revision = ${cursor.revision} and known.token = ${cursor.token})`
    : sql`false`;
  const [head] = await db
    .select({
      revision: revisions.revision,
      token: revisions.token,
      referenceRevision: catalogueState.referenceRevision,
      isCursorKnown,
    })
    .from(catalogueState)
    .innerJoin(revisions, eq(revisions.revision, catalogueState.revision));
  return head;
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
