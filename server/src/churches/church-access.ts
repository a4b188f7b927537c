import { type Actor, assertGroupingAccess } from '../access/actor.js';
import type { Database } from '../database/database.service.js';
import { findRecord, getRecord } from '../database/records.js';
import {
  type ChurchRow,
  churches,
  groupings,
} from '../database/schema/index.js';
import type { ChangeEntry } from '../database/write-transaction.js';
import { createValidationError } from '../errors/api-error.js';

/** Scope comes from the stored church, never from the request. */
export async function getChurchInScope(
  db: Database,
  actor: Actor,
  churchId: string,
): Promise<ChurchRow> {
  const church = await getRecord(db, churches, churchId);
  assertGroupingAccess(actor, church.groupingId);
  return church;
}

/** Checks the grouping that a church is created in or moved to. */
export async function assertTargetGrouping(
  db: Database,
  actor: Actor,
  groupingId: string,
): Promise<void> {
  assertGroupingAccess(actor, groupingId);
  if (!(await findRecord(db, groupings, groupingId))) {
    throw createValidationError({ groupingId: 'unknown_reference' });
  }
}

export function describeChurchChange(
  {
    id,
    nameEn,
    nameAr,
  }: Pick<ChangeEntry, 'nameEn' | 'nameAr'> & { id: string },
  action: ChangeEntry['action'],
): ChangeEntry {
  return {
    action,
    recordType: 'church',
    recordId: id,
    churchId: id,
    nameEn,
    nameAr,
  };
}
