import { Injectable } from '@nestjs/common';
import { count, gt, gte, lte, sql, sum } from 'drizzle-orm';
import { DatabaseService } from '../database/database.service.js';
import { insertRows } from '../database/queries.js';
import type { LiveSpeed } from './compute-edge-costs.js';
import { roadSpeeds } from './traffic.schema.js';

export type NewRoadSpeed = typeof roadSpeeds.$inferInsert;

/** The median of three ignores one outlier. */
const MIN_READING_COUNT = 3;
/** Only the latest readings count, so that a new jam shows at once. */
const MAX_READING_COUNT = 5;

@Injectable()
export class RoadSpeedsRepository {
  constructor(private readonly database: DatabaseService) {}

  async insertSpeeds(speeds: NewRoadSpeed[]): Promise<void> {
    await insertRows(this.database.db, roadSpeeds, speeds);
  }

  async deleteExpiredSpeeds(expiryCutoff: Date): Promise<void> {
    await this.database.db
      .delete(roadSpeeds)
      .where(lte(roadSpeeds.observedAt, expiryCutoff));
  }

  /** Changes when a reading is added or expires. */
  async getVersion(expiryCutoff: Date): Promise<string> {
    const [{ rowCount, idSum }] = await this.database.db
      .select({ rowCount: count(), idSum: sum(roadSpeeds.id) })
      .from(roadSpeeds)
      .where(gt(roadSpeeds.observedAt, expiryCutoff));
    return `${rowCount}/${idSum}`;
  }

  /** Returns the median of the latest readings per road and direction. */
  listLiveSpeeds(expiryCutoff: Date): Promise<LiveSpeed[]> {
    const { db } = this.database;
    const { id, wayId, isForward, speedKmh, observedAt } = roadSpeeds;
    const recency = sql`row_number() over (
      partition by ${wayId}, ${isForward}
      order by ${observedAt} desc, ${id} desc)`.as('recency');
    const readings = db
      .select({ wayId, isForward, speedKmh, recency })
      .from(roadSpeeds)
      .where(gt(observedAt, expiryCutoff))
      .as('readings');
    return db
      .select({
        wayId: readings.wayId,
        isForward: readings.isForward,
        speedKmh: sql<number>`percentile_cont(0.5) within group (order by ${readings.speedKmh})`,
      })
      .from(readings)
      .where(lte(readings.recency, MAX_READING_COUNT))
      .groupBy(readings.wayId, readings.isForward)
      .having(gte(count(), MIN_READING_COUNT));
  }
}
