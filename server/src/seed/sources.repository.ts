import { randomUUID } from 'node:crypto';
import { UNSPECIFIED_DENOMINATION_CODE } from '@naqous/domain';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { describeChurchChange } from '../churches/church-access.js';
import type { Database } from '../database/database.service.js';
import { insertRows } from '../database/queries.js';
import {
  churches,
  churchSources,
  denominations,
  groupings,
} from '../database/schema/index.js';
import type { WriteTransaction } from '../database/write-transaction.js';
import type { ComparableChurch } from './duplicate-matcher.js';

export type NewChurch = Omit<typeof churches.$inferInsert, 'id'>;

/** The reads and writes that the seed and the extract import share. */
@Injectable()
export class SourcesRepository {
  /** Includes the keys of records that staff have since deleted. */
  async getLoadedKeys(db: Database): Promise<Set<string>> {
    const rows = await db.select().from(churchSources);
    return new Set(rows.map(({ sourceKey }) => sourceKey));
  }

  async addLoadedKeys(
    db: Database,
    records: readonly { sourceKey: string }[],
  ): Promise<void> {
    await insertRows(
      db,
      churchSources,
      records.map(({ sourceKey }) => ({ sourceKey })),
    );
  }

  async getDenominationIdsByCode(db: Database): Promise<Map<string, string>> {
    const rows = await db.select().from(denominations);
    return new Map(rows.flatMap(({ code, id }) => (code ? [[code, id]] : [])));
  }

  listComparableChurches(db: Database): Promise<ComparableChurch[]> {
    const { sourceKey, nameEn, nameAr, lat, lon, positionAccuracy, town } =
      churches;
    const denominationCode = sql<
      string | null
    >`nullif(${denominations.code}, ${UNSPECIFIED_DENOMINATION_CODE})`;
    return db
      .select({
        sourceKey,
        nameEn,
        nameAr,
        lat,
        lon,
        positionAccuracy,
        town,
        denominationCode,
      })
      .from(churches)
      .innerJoin(groupings, eq(groupings.id, churches.groupingId))
      .innerJoin(denominations, eq(denominations.id, groupings.denominationId));
  }

  /** Returns the denomination's unassigned grouping, which it creates if absent. */
  async ensureUnassignedGrouping(
    transaction: WriteTransaction,
    denominationId: string,
  ): Promise<string> {
    const [existing] = await transaction.db
      .select()
      .from(groupings)
      .where(
        sql`${groupings.denominationId} = ${denominationId} and ${groupings.isUnassigned}`,
      );
    if (existing) {
      return existing.id;
    }
    const [created] = await transaction.db
      .insert(groupings)
      .values({
        denominationId,
        kind: 'other',
        isUnassigned: true,
        nameEn: 'Unassigned',
        nameAr: 'غير مصنّفة',
      })
      .returning();
    transaction.markReferenceDataChanged();
    return created.id;
  }

  async insertChurches(
    transaction: WriteTransaction,
    newChurches: readonly NewChurch[],
  ): Promise<void> {
    const rows = newChurches.map(church => ({ ...church, id: randomUUID() }));
    await insertRows(transaction.db, churches, rows);
    transaction.markChurchesChanged(rows.map(({ id }) => id));
    for (const church of rows) {
      transaction.logChange(describeChurchChange(church, 'import'));
    }
  }
}
