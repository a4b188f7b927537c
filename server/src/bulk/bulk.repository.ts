import { sql } from 'drizzle-orm';
import { type Actor, assertGroupingAccess } from '../access/actor.js';
import type { Database } from '../database/database.service.js';
import { isAnyId } from '../database/queries.js';
import { type ChurchRow, churches, rules } from '../database/schema/index.js';
import { ApiError } from '../errors/api-error.js';

/** Refuses the whole selection if one church is missing or out of scope. */
export async function getChurchesInScope(
  db: Database,
  actor: Actor,
  ids: string[],
): Promise<ChurchRow[]> {
  const rows = await db
    .select()
    .from(churches)
    .where(isAnyId(churches.id, ids))
    .orderBy(churches.nameEn, churches.id);
  rows.forEach(church => assertGroupingAccess(actor, church.groupingId));
  const missingCount = new Set(ids).size - rows.length;
  if (missingCount > 0) {
    throw new ApiError(
      'not_found',
      `${missingCount} of churchIds match no church`,
    );
  }
  return rows;
}

export async function updateChurches(
  db: Database,
  ids: string[],
  fields: Partial<ChurchRow>,
): Promise<void> {
  await db
    .update(churches)
    .set({ ...fields, version: sql`${churches.version} + 1` })
    .where(isAnyId(churches.id, ids));
}

/** Their exceptions go with them, by cascade. */
export async function deleteRules(db: Database, ids: string[]): Promise<void> {
  await db.delete(rules).where(isAnyId(rules.id, ids));
}
