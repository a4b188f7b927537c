import { UNSPECIFIED_DENOMINATION_CODE } from '@naqous/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { describeChurchChange } from '../churches/church-access.js';
import type { Database } from '../database/database.service.js';
import { isAnyId } from '../database/queries.js';
import { INITIAL_VERSION } from '../database/records.js';
import { churches, denominations } from '../database/schema/index.js';
import type { WriteTransaction } from '../database/write-transaction.js';

@Injectable()
export class OsmImportRepository {
  async ensureUnspecifiedDenomination(
    transaction: WriteTransaction,
  ): Promise<string> {
    const code = UNSPECIFIED_DENOMINATION_CODE;
    const [existing] = await transaction.db
      .select()
      .from(denominations)
      .where(eq(denominations.code, code));
    if (existing) {
      return existing.id;
    }
    const [created] = await transaction.db
      .insert(denominations)
      .values({ code, nameEn: 'Not specified', nameAr: 'غير محدّدة' })
      .returning();
    transaction.markReferenceDataChanged();
    return created.id;
  }

  /** Returns the drafts among `sourceKeys` that no staff user has edited. */
  async listUneditedDraftIds(
    db: Database,
    sourceKeys: string[],
  ): Promise<string[]> {
    const rows = await db
      .select({ id: churches.id })
      .from(churches)
      .where(
        and(
          sql`${churches.sourceKey} = any(${sql.param(sourceKeys)})`,
          eq(churches.published, false),
          eq(churches.version, INITIAL_VERSION),
        ),
      );
    return rows.map(({ id }) => id);
  }

  async publishChurches(
    transaction: WriteTransaction,
    churchIds: string[],
  ): Promise<void> {
    const rows = await transaction.db
      .update(churches)
      .set({ published: true, version: sql`${churches.version} + 1` })
      .where(isAnyId(churches.id, churchIds))
      .returning();
    transaction.markChurchesChanged(churchIds);
    for (const church of rows) {
      transaction.logChange(describeChurchChange(church, 'update'));
    }
  }
}
