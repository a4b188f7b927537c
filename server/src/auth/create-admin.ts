import { randomUUID } from 'node:crypto';
import type { CatalogueWriter } from '../database/catalogue-writer.js';
import { insertRecord, updateRecord } from '../database/records.js';
import { staffUsers } from '../database/schema/index.js';
import { describeStaffChange } from '../staff/describe-staff-change.js';
import { findStaffUserByEmail } from '../staff/staff.repository.js';
import { clearSignInEvents } from './auth.repository.js';

const ACTIVE_ADMIN = { role: 'admin', status: 'active' } as const;

/** Makes `email` an active admin, whatever it was, and clears its sign-in limits. */
export function createAdmin(
  writer: CatalogueWriter,
  email: string,
): Promise<void> {
  return writer.write(null, async transaction => {
    const { db } = transaction;
    const existing = await findStaffUserByEmail(db, email);
    const id = existing?.id ?? randomUUID();
    if (existing) {
      await updateRecord(db, staffUsers, id, ACTIVE_ADMIN);
    } else {
      await insertRecord(db, staffUsers, { id, email, ...ACTIVE_ADMIN });
    }
    await clearSignInEvents(db, email);
    transaction.logChange(
      describeStaffChange({ id, email }, existing ? 'update' : 'create'),
    );
  });
}
