import { type Actor, assertGroupingAccess } from '../access/actor.js';
import type { Database } from '../database/database.service.js';
import { getRecord } from '../database/records.js';
import { type ChurchRow, churches } from '../database/schema/index.js';
import type { ChangeEntry } from '../database/write-transaction.js';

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

export function describeChurchChange(
  { id, nameEn, nameAr }: Pick<ChurchRow, 'id' | 'nameEn' | 'nameAr'>,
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
