import type { Column, SQL } from 'drizzle-orm';
import { isAnyId } from '../database/queries.js';
import type { StaffUserRow } from '../database/schema/index.js';
import { ApiError } from '../errors/api-error.js';

/** The signed-in staff user, read from the database for each request. */
export interface Actor extends Omit<StaffUserRow, 'createdAt'> {
  groupingIds: string[];
}

export function hasGroupingAccess(actor: Actor, groupingId: string): boolean {
  return actor.role === 'admin' || actor.groupingIds.includes(groupingId);
}

export function assertGroupingAccess(actor: Actor, groupingId: string): void {
  if (!hasGroupingAccess(actor, groupingId)) {
    throw new ApiError('grouping_forbidden', 'No permission for this grouping');
  }
}

/** Returns the WHERE condition for the actor's groupings; none for an admin. */
export function getScopeCondition(
  actor: Actor,
  groupingIdColumn: Column,
): SQL | undefined {
  return actor.role === 'admin'
    ? undefined
    : isAnyId(groupingIdColumn, actor.groupingIds);
}
