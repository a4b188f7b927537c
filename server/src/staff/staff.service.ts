import { Injectable } from '@nestjs/common';
import type { Actor } from '../access/actor.js';
import { CatalogueWriter } from '../database/catalogue-writer.js';
import {
  type Database,
  DatabaseService,
} from '../database/database.service.js';
import {
  assertVersion,
  findRecord,
  hasSameFields,
  insertRecord,
  updateRecord,
} from '../database/records.js';
import { staffUsers } from '../database/schema/index.js';
import { ApiError, createValidationError } from '../errors/api-error.js';
import { MailService } from '../mail/mail.service.js';
import { createInvitationMail } from '../mail/templates.js';
import { describeStaffChange } from './describe-staff-change.js';
import type { StaffInvitation, StaffUpdate, StaffUser } from './staff.dto.js';
import {
  countExistingGroupings,
  countOtherActiveAdmins,
  deleteSessions,
  findStaffUserByEmail,
  listStaffUsers,
  readStaffUser,
  replaceStaffGroupings,
} from './staff.repository.js';

@Injectable()
export class StaffService {
  constructor(
    private readonly database: DatabaseService,
    private readonly writer: CatalogueWriter,
    private readonly mail: MailService,
  ) {}

  listStaff(): Promise<StaffUser[]> {
    return listStaffUsers(this.database.db);
  }

  /** A revoked address is invited again under its existing id. */
  async inviteStaff(
    admin: Actor,
    invitation: StaffInvitation,
  ): Promise<StaffUser> {
    const { email, role, groupingIds } = invitation;
    const { user, isRetry } = await this.writer.write(
      admin,
      async transaction => {
        const { db } = transaction;
        const existing = await findStaffUserByEmail(db, email);
        if (existing && existing.status !== 'revoked') {
          assertIsRetry(existing, invitation);
          return { user: existing, isRetry: true };
        }
        const id = existing?.id ?? invitation.id;
        if (existing) {
          await updateRecord(db, staffUsers, id, { role, status: 'invited' });
        } else if (await findRecord(db, staffUsers, id)) {
          throw new ApiError(
            'version_conflict',
            `Staff user ${id} has another e-mail address`,
          );
        } else {
          await insertRecord(db, staffUsers, { id, email, role });
        }
        await assignGroupings(db, id, groupingIds);
        transaction.logChange(describeStaffChange({ id, email }, 'create'));
        return { user: await readStaffUser(db, id), isRetry: false };
      },
    );
    if (!isRetry) {
      this.mail.sendInBackground(email, createInvitationMail());
    }
    return user;
  }

  updateStaff(
    admin: Actor,
    id: string,
    { version, role, groupingIds }: StaffUpdate,
  ): Promise<StaffUser> {
    return this.writer.writeAndRead(admin, readStaffUser, async transaction => {
      const { db } = transaction;
      const user = await readStaffUser(db, id);
      if (hasSameFields(user, { role, groupingIds })) {
        return id;
      }
      assertVersion(user, version);
      if (role !== 'admin') {
        await assertNotLastAdmin(db, user);
      }
      await updateRecord(db, staffUsers, id, { role });
      await assignGroupings(db, id, groupingIds);
      transaction.logChange(describeStaffChange(user, 'update'));
      return id;
    });
  }

  revokeStaff(admin: Actor, id: string): Promise<StaffUser> {
    return this.writer.writeAndRead(admin, readStaffUser, async transaction => {
      const { db } = transaction;
      const user = await readStaffUser(db, id);
      if (user.status !== 'revoked') {
        await assertNotLastAdmin(db, user);
        await updateRecord(db, staffUsers, id, { status: 'revoked' });
        await deleteSessions(db, id);
        transaction.logChange(describeStaffChange(user, 'revoke'));
      }
      return id;
    });
  }
}

function assertIsRetry(
  existing: StaffUser,
  { id, role, groupingIds }: StaffInvitation,
): void {
  const isSameInvitation = existing.id === id || existing.status === 'invited';
  if (!isSameInvitation || !hasSameFields(existing, { role, groupingIds })) {
    throw new ApiError(
      'email_taken',
      'A staff user already has this e-mail address',
    );
  }
}

async function assignGroupings(
  db: Database,
  staffUserId: string,
  groupingIds: string[],
): Promise<void> {
  if ((await countExistingGroupings(db, groupingIds)) !== groupingIds.length) {
    throw createValidationError({ groupingIds: 'unknown_reference' });
  }
  await replaceStaffGroupings(db, staffUserId, groupingIds);
}

/** The writer's lock makes this count hold against concurrent requests. */
async function assertNotLastAdmin(
  db: Database,
  user: StaffUser,
): Promise<void> {
  const isActiveAdmin = user.role === 'admin' && user.status === 'active';
  if (isActiveAdmin && (await countOtherActiveAdmins(db, user.id)) === 0) {
    throw new ApiError(
      'last_admin',
      'The last active admin cannot be revoked or demoted',
    );
  }
}
