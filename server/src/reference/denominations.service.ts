import { Injectable } from '@nestjs/common';
import type { Actor } from '../access/actor.js';
import { CatalogueWriter } from '../database/catalogue-writer.js';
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
import { denominations } from '../database/schema/index.js';
import type { WriteTransaction } from '../database/write-transaction.js';
import { ApiError } from '../errors/api-error.js';
import { recordReferenceChange } from './record-reference-change.js';
import type {
  Denomination,
  DenominationCreate,
  DenominationUpdate,
} from './reference.dto.js';
import { countGroupings, readDenomination } from './reference.repository.js';

@Injectable()
export class DenominationsService {
  constructor(private readonly writer: CatalogueWriter) {}

  createDenomination(
    admin: Actor,
    input: DenominationCreate,
  ): Promise<Denomination> {
    const { id, ...fields } = input;
    return this.writer.writeAndRead(
      admin,
      readDenomination,
      async transaction => {
        const { db } = transaction;
        if (await findRecord(db, denominations, id)) {
          await applyUpdate(transaction, id, {
            ...fields,
            version: INITIAL_VERSION,
          });
          return id;
        }
        await insertRecord(db, denominations, { id, ...toColumns(fields) });
        recordReferenceChange(transaction, 'create', 'denomination', input);
        return id;
      },
    );
  }

  updateDenomination(
    admin: Actor,
    id: string,
    update: DenominationUpdate,
  ): Promise<Denomination> {
    return this.writer.writeAndRead(
      admin,
      readDenomination,
      async transaction => {
        await applyUpdate(transaction, id, update);
        return id;
      },
    );
  }

  deleteDenomination(
    admin: Actor,
    id: string,
    version: number | undefined,
  ): Promise<void> {
    return this.writer.write(admin, async transaction => {
      const { db } = transaction;
      const stored = await getRecord(db, denominations, id);
      assertVersion(stored, version);
      if ((await countGroupings(db, id)) > 0) {
        throw new ApiError(
          'denomination_not_empty',
          `Denomination ${id} still has groupings`,
        );
      }
      await deleteRecord(db, denominations, id);
      recordReferenceChange(transaction, 'delete', 'denomination', stored);
    });
  }
}

async function applyUpdate(
  transaction: WriteTransaction,
  id: string,
  { version, ...input }: DenominationUpdate,
): Promise<void> {
  const { db } = transaction;
  const fields = toColumns(input);
  const stored = await getRecord(db, denominations, id);
  if (hasSameFields(stored, fields)) {
    return;
  }
  assertVersion(stored, version);
  await updateRecord(db, denominations, id, fields);
  recordReferenceChange(transaction, 'update', 'denomination', {
    id,
    ...fields,
  });
}

function toColumns({ christmas, ...fields }: Omit<DenominationCreate, 'id'>) {
  return {
    ...fields,
    christmasMonth: christmas.month,
    christmasDay: christmas.day,
  };
}
