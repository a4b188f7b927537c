import { hash } from 'node:crypto';
import { readPublicChurches } from '../churches/churches.repository.js';
import type { Database } from '../database/database.service.js';
import {
  listDenominations,
  listGroupings,
} from '../reference/reference.repository.js';
import { loadTimeZoneRules } from '../time/beirut-time.js';
import type { Catalogue } from './catalogue.dto.js';
import { listChanges, readHead } from './catalogue.repository.js';
import { type Cursor, encodeCursor } from './cursor.js';

const TIME_ZONE_RULES = loadTimeZoneRules();
const ZONE_DIGEST = hash('sha256', TIME_ZONE_RULES).slice(0, 8);

/**
 * The last page must be rebuilt after every write, so a paged download ends
 * with a small one: a page with more changes than this announces another.
 */
const MAX_LAST_PAGE_CHANGES = 50;

/** Reads the page after `requestedCursor`. `db` must be a snapshot transaction. */
export async function readPage(
  db: Database,
  requestedCursor: Cursor | null,
  pageSize: number,
): Promise<Catalogue> {
  const head = await readHead(db, requestedCursor);
  const cursor = head.isCursorKnown ? requestedCursor : null;
  const candidates = await listChanges(db, cursor, pageSize + 1);
  const changes = candidates.slice(0, pageSize);
  const isContinuation = Boolean(cursor?.lastChange);
  const hasMore =
    candidates.length > pageSize ||
    (isContinuation && changes.length > MAX_LAST_PAGE_CHANGES);
  const changedIds = changes.map(change => change.churchId);
  const churches = await readPublicChurches(db, changedIds);
  const publicIds = new Set(churches.map(church => church.id));

  const page: Catalogue = {
    cursor: encodeCursor({
      revision: head.revision,
      token: head.token,
      referenceRevision: head.referenceRevision,
      zoneDigest: ZONE_DIGEST,
      lastChange: hasMore ? changes[changes.length - 1] : null,
    }),
    isSnapshot: cursor === null,
    hasMore,
    churches,
    removedChurchIds: cursor ? changedIds.filter(id => !publicIds.has(id)) : [],
  };
  if (cursor?.referenceRevision !== head.referenceRevision) {
    page.denominations = await listDenominations(db);
    page.groupings = await listGroupings(db);
  }
  if (cursor?.zoneDigest !== ZONE_DIGEST) {
    page.timeZoneRules = TIME_ZONE_RULES;
  }
  return page;
}
