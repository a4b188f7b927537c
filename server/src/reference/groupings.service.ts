import { Injectable } from '@nestjs/common';
import type { Actor } from '../access/actor.js';
import { CatalogueWriter } from '../database/catalogue-writer.js';
import type { Database } from '../database/database.service.js';
import {
  assertVersion,
  deleteRecord,
  findRecord,
  getRecord,
  hasSameFields,
  INITIAL_VERSION,
  insertRecord,
  updateRecord,
} from '../database/records.js';
import { denominations, groupings } from '../database/schema/index.js';
import type { WriteTransaction } from '../database/write-transaction.js';
import { ApiError, createValidationError } from '../errors/api-error.js';
import { recordReferenceChange } from './record-reference-change.js';
import type {
  Grouping,
  GroupingCreate,
  GroupingUpdate,
} from './reference.dto.js';
import { countChurches, readGrouping } from './reference.repository.js';

@Injectable()
export class GroupingsService {
  constructor(private readonly writer: CatalogueWriter) {}

  createGrouping(admin: Actor, input: GroupingCreate): Promise<Grouping> {
    const { id, ...fields } = input;
    return this.writer.writeAndRead(admin, readGrouping, async transaction => {
      const { db } = transaction;
      if (await findRecord(db, groupings, id)) {
        await applyUpdate(transaction, id, {
          ...fields,
          version: INITIAL_VERSION,
        });
        return id;
      }
      await assertDenominationExists(db, fields.denominationId);
      await insertRecord(db, groupings, input);
      recordReferenceChange(transaction, 'create', 'grouping', input);
      return id;
    });
  }

  updateGrouping(
    admin: Actor,
    id: string,
    update: GroupingUpdate,
  ): Promise<Grouping> {
    return this.writer.writeAndRead(admin, readGrouping, async transaction => {
      await applyUpdate(transaction, id, update);
      return id;
    });
  }

  deleteGrouping(
    admin: Actor,
    id: string,
    version: number | undefined,
  ): Promise<void> {
    return this.writer.write(admin, async transaction => {
      const { db } = transaction;
      const stored = await getRecord(db, groupings, id);
      assertVersion(stored, version);
      if ((await countChurches(db, id)) > 0) {
        throw new ApiError(
          'grouping_not_empty',
          `Grouping ${id} still has churches`,
        );
      }
      await deleteRecord(db, groupings, id);
      recordReferenceChange(transaction, 'delete', 'grouping', stored);
    });
  }
}

async function applyUpdate(
  transaction: WriteTransaction,
  id: string,
  { version, ...fields }: GroupingUpdate,
): Promise<void> {
  const { db } = transaction;
  const stored = await getRecord(db, groupings, id);
  if (hasSameFields(stored, fields)) {
    return;
  }
  assertVersion(stored, version);
  await assertDenominationExists(db, fields.denominationId);
  if (stored.isUnassigned && fields.denominationId !== stored.denominationId) {
    throw createValidationError({ denominationId: 'invalid' });
  }
  await updateRecord(db, groupings, id, fields);
  recordReferenceChange(transaction, 'update', 'grouping', { id, ...fields });
}

async function assertDenominationExists(
  db: Database,
  id: string,
): Promise<void> {
  if (!(await findRecord(db, denominations, id))) {
    throw createValidationError({ denominationId: 'unknown_reference' });
  }
}
