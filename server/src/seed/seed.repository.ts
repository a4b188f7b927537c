import { Injectable } from '@nestjs/common';
import type { Database } from '../database/database.service.js';
import { insertRows } from '../database/queries.js';
import { denominations, groupings } from '../database/schema/index.js';
import type { WriteTransaction } from '../database/write-transaction.js';

@Injectable()
export class SeedRepository {
  async insertDenominations(
    transaction: WriteTransaction,
    rows: (typeof denominations.$inferInsert)[],
  ): Promise<void> {
    if (rows.length > 0) {
      await insertRows(transaction.db, denominations, rows);
      transaction.markReferenceDataChanged();
    }
  }

  async insertGroupings(
    transaction: WriteTransaction,
    rows: (typeof groupings.$inferInsert)[],
  ): Promise<void> {
    if (rows.length > 0) {
      await insertRows(transaction.db, groupings, rows);
      transaction.markReferenceDataChanged();
    }
  }

  async getGroupingIdsBySourceKey(db: Database): Promise<Map<string, string>> {
    const rows = await db.select().from(groupings);
    return new Map(
      rows.flatMap(({ sourceKey, id }) => (sourceKey ? [[sourceKey, id]] : [])),
    );
  }
}
