import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { DatabaseService } from '../database/database.service.js';
import { insertRows } from '../database/queries.js';
import { speedCorrections } from './traffic.schema.js';
import type { SpeedCorrection } from './typical/fit-speed-corrections.js';
import type { Period } from './typical/time-slot.js';

@Injectable()
export class SpeedCorrectionsRepository {
  constructor(private readonly database: DatabaseService) {}

  async replaceCorrections(corrections: SpeedCorrection[]): Promise<void> {
    await this.database.runTransaction(async db => {
      // Serializes concurrent imports; readers are not blocked.
      await db.execute(sql`lock table ${speedCorrections} in exclusive mode`);
      await db.delete(speedCorrections);
      await insertRows(db, speedCorrections, corrections);
    });
  }

  /** Changes with each import, whose rows share one creation time. */
  async getVersion(): Promise<string> {
    const [row] = await this.database.db
      .select({ createdAt: speedCorrections.createdAt })
      .from(speedCorrections)
      .limit(1);
    return row?.createdAt.toISOString() ?? '';
  }

  async getFactorsByWayId(period: Period): Promise<Map<number, number>> {
    const rows = await this.database.db
      .select({
        wayId: speedCorrections.wayId,
        factor: speedCorrections.factor,
      })
      .from(speedCorrections)
      .where(eq(speedCorrections.period, period));
    return new Map(rows.map(({ wayId, factor }) => [wayId, factor]));
  }
}
