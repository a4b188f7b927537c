import { POSITION_ACCURACIES } from '@naqous/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { creationColumns, WITH_TIME_ZONE } from './columns.js';
import { groupings } from './reference.schema.js';
import { staffUsers } from './staff.schema.js';

export const positionAccuracyEnum = pgEnum(
  'position_accuracy',
  POSITION_ACCURACIES,
);

export const churches = pgTable(
  'churches',
  {
    id: uuid().primaryKey().defaultRandom(),
    nameEn: text(),
    nameAr: text(),
    groupingId: uuid()
      .notNull()
      .references(() => groupings.id, { onDelete: 'restrict' }),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    positionAccuracy: positionAccuracyEnum().notNull().default('exact'),
    addressText: text().notNull().default(''),
    town: text().notNull().default(''),
    townAr: text(),
    phone: text(),
    whatsapp: text(),
    email: text(),
    website: text(),
    published: boolean().notNull().default(false),
    hidden: boolean().notNull().default(false),
    timesConfirmedAt: timestamp(WITH_TIME_ZONE),
    sourceKey: text().unique('churches_source_key_unique'),
    sourceUrl: text(),
    createdBy: uuid().references(() => staffUsers.id, { onDelete: 'set null' }),
    version: integer().notNull().default(1),
    updatedAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
    ...creationColumns,
  },
  table => [
    index('churches_grouping').on(table.groupingId),
    check(
      'churches_name',
      sql`coalesce(${table.nameEn}, '') <> '' or coalesce(${table.nameAr}, '') <> ''`,
    ),
    check(
      'churches_position',
      sql`${table.lat} between 33.0 and 34.8 and ${table.lon} between 35.0 and 36.7`,
    ),
    check('churches_phone', sql`${table.phone} ~ '^[+]961[0-9]{7,8}$'`),
    check('churches_whatsapp', sql`${table.whatsapp} ~ '^[+]961[0-9]{7,8}$'`),
    check('churches_website', sql`${table.website} ~* '^https?://'`),
  ],
);

/**
 * Every source key ever loaded. A row outlives its record, so that a seed or an
 * import never revives what staff have deleted.
 */
export const churchSources = pgTable('church_sources', {
  sourceKey: text().primaryKey(),
  ...creationColumns,
});

export type ChurchRow = typeof churches.$inferSelect;
