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
import { churches } from '../database/schema/index.js';
import type { WriteTransaction } from '../database/write-transaction.js';
import {
  assertTargetGrouping,
  describeChurchChange,
  getChurchInScope,
} from './church-access.js';
import type {
  ChurchCreate,
  ChurchUpdate,
  StaffChurch,
} from './churches.dto.js';
import { readStaffChurch, setChurchHidden } from './churches.repository.js';

@Injectable()
export class ChurchesService {
  constructor(private readonly writer: CatalogueWriter) {}

  createChurch(actor: Actor, church: ChurchCreate): Promise<StaffChurch> {
    const { id, ...fields } = church;
    return this.writer.writeAndRead(
      actor,
      readStaffChurch,
      async transaction => {
        const { db } = transaction;
        if (await findRecord(db, churches, id)) {
          await applyUpdate(transaction, actor, id, {
            ...fields,
            version: INITIAL_VERSION,
          });
          return id;
        }
        await assertTargetGrouping(db, actor, church.groupingId);
        await insertRecord(db, churches, { ...church, createdBy: actor.id });
        transaction.markChurchesChanged([id]);
        transaction.logChange(describeChurchChange(church, 'create'));
        return id;
      },
    );
  }

  updateChurch(
    actor: Actor,
    id: string,
    update: ChurchUpdate,
  ): Promise<StaffChurch> {
    return this.writer.writeAndRead(
      actor,
      readStaffChurch,
      async transaction => {
        await applyUpdate(transaction, actor, id, update);
        return id;
      },
    );
  }

  deleteChurch(
    actor: Actor,
    id: string,
    version: number | undefined,
  ): Promise<void> {
    return this.writer.write(actor, async transaction => {
      const church = await getChurchInScope(transaction.db, actor, id);
      assertVersion(church, version);
      await deleteRecord(transaction.db, churches, id);
      transaction.markChurchesChanged([id]);
      transaction.logChange(describeChurchChange(church, 'delete'));
    });
  }

  confirmTimes(actor: Actor, id: string): Promise<StaffChurch> {
    return this.writer.writeAndRead(
      actor,
      readStaffChurch,
      async transaction => {
        const church = await getChurchInScope(transaction.db, actor, id);
        transaction.markSchedulesChanged([id]);
        transaction.logChange(describeChurchChange(church, 'confirm'));
        return id;
      },
    );
  }

  setHidden(admin: Actor, id: string, hidden: boolean): Promise<StaffChurch> {
    return this.writer.writeAndRead(
      admin,
      readStaffChurch,
      async transaction => {
        const church = await getRecord(transaction.db, churches, id);
        if (church.hidden !== hidden) {
          await setChurchHidden(transaction.db, id, hidden);
          transaction.markChurchesChanged([id]);
          transaction.logChange(
            describeChurchChange(church, hidden ? 'hide' : 'unhide'),
          );
        }
        return id;
      },
    );
  }
}

async function applyUpdate(
  transaction: WriteTransaction,
  actor: Actor,
  id: string,
  { version, ...input }: ChurchUpdate,
): Promise<void> {
  const { db } = transaction;
  const stored = await getChurchInScope(db, actor, id);
  await assertTargetGrouping(db, actor, input.groupingId);
  const hasMoved = input.lat !== stored.lat || input.lon !== stored.lon;
  const positionAccuracy =
    input.positionAccuracy ?? (hasMoved ? 'exact' : stored.positionAccuracy);
  const fields = { ...input, positionAccuracy };
  if (hasSameFields(stored, fields)) {
    return;
  }
  assertVersion(stored, version);
  await updateRecord(db, churches, id, fields);
  transaction.markChurchesChanged([id]);
  transaction.logChange(describeChurchChange({ id, ...fields }, 'update'));
}
