import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { type Database, DatabaseService } from './database.service.js';
import { insertRows, isAnyId } from './queries.js';
import {
  catalogueState,
  changeLog,
  churches,
  churchRevisions,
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
    return this.database.runQueuedTransaction(async db => {
      const [state] = await db.select().from(catalogueState).for('update');
      const transaction = new WriteTransaction(db);
      const key = await work(transaction);
      await publishRevision(transaction, state);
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

/**
 * One statement, since every round trip lengthens the lock. A church that has
 * never been public gets no row in `church_revisions`, so its id stays private.
 */
async function publishRevision(
  transaction: WriteTransaction,
  state: typeof catalogueState.$inferSelect,
): Promise<void> {
  const { db, changedChurchIds, hasReferenceDataChanged } = transaction;
  if (changedChurchIds.size === 0 && !hasReferenceDataChanged) {
    return;
  }
  const revision = state.revision + 1;
  const referenceRevision = hasReferenceDataChanged
    ? revision
    : state.referenceRevision;
  const isConfirmed = isAnyId(churches.id, transaction.confirmedChurchIds);
  await db.execute(sql`
    with new_revision as (
      insert into revisions (revision) values (${revision})
    ), new_state as (
      update catalogue_state
      set revision = ${revision}, reference_revision = ${referenceRevision}
    ), changed_churches as (
      update churches set updated_at = now(),
        times_confirmed_at = case when ${isConfirmed} then now() else times_confirmed_at end
      where ${isAnyId(churches.id, changedChurchIds)}
      returning id, published and not hidden as is_public
    )
    insert into church_revisions (church_id, revision)
    select church_id, ${revision}::bigint from (
      select id as church_id from changed_churches where is_public
      union
      select church_id from church_revisions
      where ${isAnyId(churchRevisions.churchId, changedChurchIds)}
    ) as ever_public
    on conflict (church_id) do update set revision = excluded.revision`);
}
