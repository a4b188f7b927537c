import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { type Database, DatabaseService } from './database.service.js';
import { insertRows, isAnyId } from './queries.js';
import {
  catalogueState,
  changeLog,
  churches,
  churchRevisions,
  revisions,
} from './schema/index.js';
import { WriteTransaction } from './write-transaction.js';

/**
 * The only way to change staff-managed data. Writes hold one row lock from
 * their first statement to COMMIT, so revisions commit in order and what a
 * write has read stays true until it ends.
 */
@Injectable()
export class CatalogueWriter {
  constructor(private readonly database: DatabaseService) {}

  /** `author` is `null` for the CLI. Throwing from `work` rolls all back. */
  write<Result>(
    author: { email: string } | null,
    work: (transaction: WriteTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.writeAndRead(
      author,
      async (_db, result: Result) => result,
      work,
    );
  }

  /** Calls `read` just before COMMIT, when the churches' timestamps are set. */
  writeAndRead<Key, Result>(
    author: { email: string } | null,
    read: (db: Database, key: Key) => Promise<Result>,
    work: (transaction: WriteTransaction) => Promise<Key>,
  ): Promise<Result> {
    return this.database.runTransaction(async db => {
      const [state] = await db.select().from(catalogueState).for('update');
      const transaction = new WriteTransaction(db);
      const key = await work(transaction);
      await publishRevision(transaction, state.revision + 1);
      const actorEmail = author?.email ?? null;
      await insertRows(
        db,
        changeLog,
        transaction.changeEntries.map(entry => ({ ...entry, actorEmail })),
      );
      return read(db, key);
    });
  }
}

async function publishRevision(
  transaction: WriteTransaction,
  revision: number,
): Promise<void> {
  const { db, changedChurchIds, hasReferenceDataChanged } = transaction;
  if (changedChurchIds.size === 0 && !hasReferenceDataChanged) {
    return;
  }
  await db.insert(revisions).values({ revision });
  await db.update(catalogueState).set({
    revision,
    referenceRevision: hasReferenceDataChanged ? revision : undefined,
  });
  await stampChurches(transaction);
  await setChurchRevisions(db, changedChurchIds, revision);
}

async function stampChurches({
  db,
  changedChurchIds,
  confirmedChurchIds,
}: WriteTransaction): Promise<void> {
  const isConfirmed = isAnyId(churches.id, confirmedChurchIds);
  await db
    .update(churches)
    .set({
      updatedAt: sql`now()`,
      timesConfirmedAt: sql`case when ${isConfirmed} then now() else ${churches.timesConfirmedAt} end`,
    })
    .where(isAnyId(churches.id, changedChurchIds));
}

/** A church that has never been public gets no row, so its id stays private. */
async function setChurchRevisions(
  db: Database,
  churchIds: Set<string>,
  revision: number,
): Promise<void> {
  await db
    .update(churchRevisions)
    .set({ revision })
    .where(isAnyId(churchRevisions.churchId, churchIds));
  await db.execute(sql`
    insert into ${churchRevisions} (church_id, revision)
    select ${churches.id}, ${revision}::bigint from ${churches}
    where ${isAnyId(churches.id, churchIds)}
      and ${churches.published} and not ${churches.hidden}
    on conflict do nothing`);
}
