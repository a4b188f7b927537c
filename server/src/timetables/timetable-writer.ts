import { Injectable } from '@nestjs/common';
import type { Actor } from '../access/actor.js';
import {
  describeChurchChange,
  getChurchInScope,
} from '../churches/church-access.js';
import type { StaffChurch } from '../churches/churches.dto.js';
import { readStaffChurch } from '../churches/churches.repository.js';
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
  type VersionedTable,
} from '../database/records.js';
import type { ChurchRow } from '../database/schema/index.js';
import type {
  ChangeEntry,
  WriteTransaction,
} from '../database/write-transaction.js';
import { ApiError } from '../errors/api-error.js';
import type { EntryKind } from './entry-kinds.js';

type Entry<Table extends VersionedTable> = Table['$inferInsert'] & {
  id: string;
};

/** Runs inside the transaction, with the entry as it is about to be stored. */
type BeforeSave<Table extends VersionedTable> = (
  db: Database,
  entry: Entry<Table>,
) => Promise<void>;

/** Scope, version and idempotency checks common to every timetable write. */
@Injectable()
export class TimetableWriter {
  constructor(private readonly writer: CatalogueWriter) {}

  create<Table extends VersionedTable>(
    actor: Actor,
    kind: EntryKind<Table>,
    entry: Entry<Table>,
    beforeSave?: BeforeSave<Table>,
  ): Promise<StaffChurch> {
    return this.writer.writeAndRead(
      actor,
      readStaffChurch,
      async transaction => {
        const { db } = transaction;
        const stored = await findRecord(db, kind.table, entry.id);
        const churchId = await kind.getChurchId(db, stored ?? entry);
        const church = await getChurchInScope(db, actor, churchId);
        if (!stored) {
          await beforeSave?.(db, entry);
          await insertRecord(db, kind.table, entry);
          recordChange(transaction, church, kind, entry.id, 'create');
        } else if (!hasSameFields(stored, entry)) {
          assertVersion(stored, INITIAL_VERSION);
          if ((await kind.getChurchId(db, entry)) !== churchId) {
            throw new ApiError(
              'version_conflict',
              `Record ${entry.id} belongs to another church`,
            );
          }
          await beforeSave?.(db, entry);
          await updateRecord(db, kind.table, entry.id, entry);
          recordChange(transaction, church, kind, entry.id, 'update');
        }
        return churchId;
      },
    );
  }

  update<Table extends VersionedTable>(
    actor: Actor,
    kind: EntryKind<Table>,
    id: string,
    update: Partial<Table['$inferInsert']> & { version: number },
    beforeSave?: BeforeSave<Table>,
  ): Promise<StaffChurch> {
    return this.writer.writeAndRead(
      actor,
      readStaffChurch,
      async transaction => {
        const { db } = transaction;
        const { stored, church } = await getEntryInScope(db, actor, kind, id);
        const entry = { ...stored, ...update, version: stored.version };
        if (!hasSameFields(stored, entry)) {
          assertVersion(stored, update.version);
          await beforeSave?.(db, entry);
          await updateRecord(db, kind.table, id, update);
          recordChange(transaction, church, kind, id, 'update');
        }
        return church.id;
      },
    );
  }

  delete<Table extends VersionedTable>(
    actor: Actor,
    kind: EntryKind<Table>,
    id: string,
    version: number | undefined,
  ): Promise<StaffChurch> {
    return this.writer.writeAndRead(
      actor,
      readStaffChurch,
      async transaction => {
        const { db } = transaction;
        const { stored, church } = await getEntryInScope(db, actor, kind, id);
        assertVersion(stored, version);
        await deleteRecord(db, kind.table, id);
        recordChange(transaction, church, kind, id, 'delete');
        return church.id;
      },
    );
  }
}

async function getEntryInScope<Table extends VersionedTable>(
  db: Database,
  actor: Actor,
  kind: EntryKind<Table>,
  id: string,
) {
  const stored = await getRecord(db, kind.table, id);
  const churchId = await kind.getChurchId(db, stored);
  return { stored, church: await getChurchInScope(db, actor, churchId) };
}

function recordChange(
  transaction: WriteTransaction,
  church: ChurchRow,
  { recordType }: Pick<ChangeEntry, 'recordType'>,
  recordId: string,
  action: ChangeEntry['action'],
): void {
  transaction.markSchedulesChanged([church.id]);
  transaction.logChange({
    ...describeChurchChange(church, action),
    recordType,
    recordId,
  });
}
