import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  real,
  timestamp,
} from 'drizzle-orm/pg-core';
import { creationColumns, WITH_TIME_ZONE } from '../database/schema/columns.js';
import { PERIODS } from './typical/time-slot.js';

export const trafficPeriodEnum = pgEnum('traffic_period', PERIODS);

// Roads are OpenStreetMap way ids, which outlive a rebuild of the road graph.

export const speedCorrections = pgTable(
  'speed_corrections',
  {
    period: trafficPeriodEnum().notNull(),
    wayId: bigint({ mode: 'number' }).notNull(),
    factor: real().notNull(),
    ...creationColumns,
  },
  table => [
    primaryKey({ columns: [table.period, table.wayId] }),
    check('speed_corrections_factor', sql`${table.factor} > 0`),
  ],
);

/** Recent speeds per road and direction. No column holds a position or vehicle. */
export const roadSpeeds = pgTable(
  'road_speeds',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    wayId: bigint({ mode: 'number' }).notNull(),
    isForward: boolean().notNull(),
    speedKmh: real().notNull(),
    observedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [
    index('road_speeds_observed_at').on(table.observedAt),
    check('road_speeds_speed', sql`${table.speedKmh} >= 0`),
  ],
);
