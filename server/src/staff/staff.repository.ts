import { and, eq, ne } from 'drizzle-orm';
import { staffUserColumns } from '../access/staff-user-columns.js';
import type { Database } from '../database/database.service.js';
import { insertRows, isAnyId } from '../database/queries.js';
import {
  groupings,
  sessions,
  staffGroupings,
  staffUsers,
} from '../database/schema/index.js';
import { ApiError } from '../errors/api-error.js';
import type { StaffUser } from './staff.dto.js';

export function listStaffUsers(db: Database): Promise<StaffUser[]> {
  return db.select(staffUserColumns).from(staffUsers).orderBy(staffUsers.email);
}

export async function readStaffUser(
  db: Database,
  id: string,
): Promise<StaffUser> {
  const [user] = await db
    .select(staffUserColumns)
    .from(staffUsers)
    .where(eq(staffUsers.id, id));
  if (!user) {
    throw new ApiError('not_found', `No staff user has id ${id}`);
  }
  return user;
}

export async function findStaffUserByEmail(
  db: Database,
  email: string,
): Promise<StaffUser | undefined> {
  const [user] = await db
    .select(staffUserColumns)
    .from(staffUsers)
    .where(eq(staffUsers.email, email));
  return user;
}

/** Returns `undefined` for an unknown or revoked address. */
export async function activateStaffUser(
  db: Database,
  email: string,
): Promise<StaffUser | undefined> {
  const [user] = await db
    .update(staffUsers)
    .set({ status: 'active' })
    .where(and(eq(staffUsers.email, email), ne(staffUsers.status, 'revoked')))
    .returning(staffUserColumns);
  return user;
}

export function countOtherActiveAdmins(
  db: Database,
  id: string,
): Promise<number> {
  return db.$count(
    staffUsers,
    and(
      eq(staffUsers.role, 'admin'),
      eq(staffUsers.status, 'active'),
      ne(staffUsers.id, id),
    ),
  );
}

export function countExistingGroupings(
  db: Database,
  groupingIds: string[],
): Promise<number> {
  return db.$count(groupings, isAnyId(groupings.id, groupingIds));
}

export async function replaceStaffGroupings(
  db: Database,
  staffUserId: string,
  groupingIds: string[],
): Promise<void> {
  await db
    .delete(staffGroupings)
    .where(eq(staffGroupings.staffUserId, staffUserId));
  await insertRows(
    db,
    staffGroupings,
    groupingIds.map(groupingId => ({ staffUserId, groupingId })),
  );
}

export async function deleteSessions(
  db: Database,
  staffUserId: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.staffUserId, staffUserId));
}
