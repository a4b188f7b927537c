import { EASTER_CALENDARS, GROUPING_KINDS } from '@naqous/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { creationColumns } from './columns.js';

export const easterCalendarEnum = pgEnum('easter_calendar', EASTER_CALENDARS);
export const groupingKindEnum = pgEnum('grouping_kind', GROUPING_KINDS);

export const denominations = pgTable(
  'denominations',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().unique(),
    nameEn: text().notNull(),
    nameAr: text().notNull(),
    easterCalendar: easterCalendarEnum().notNull().default('western'),
    christmasMonth: smallint().notNull().default(12),
    christmasDay: smallint().notNull().default(25),
    version: integer().notNull().default(1),
    ...creationColumns,
  },
  table => [
    check(
      'denominations_names',
      sql`${table.nameEn} <> '' and ${table.nameAr} <> ''`,
    ),
    check(
      'denominations_christmas',
      sql`${table.christmasMonth} between 1 and 12 and ${table.christmasDay} between 1 and 31`,
    ),
  ],
);

export const groupings = pgTable(
  'groupings',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: groupingKindEnum().notNull(),
    nameEn: text().notNull(),
    nameAr: text().notNull(),
    denominationId: uuid()
      .notNull()
      .references(() => denominations.id, { onDelete: 'restrict' }),
    isUnassigned: boolean().notNull().default(false),
    sourceKey: text().unique('groupings_source_key_unique'),
    version: integer().notNull().default(1),
    ...creationColumns,
  },
  table => [
    index('groupings_denomination').on(table.denominationId),
    uniqueIndex('groupings_one_unassigned')
      .on(table.denominationId)
      .where(sql`${table.isUnassigned}`),
    check(
      'groupings_names',
      sql`${table.nameEn} <> '' and ${table.nameAr} <> ''`,
    ),
  ],
);

export type DenominationRow = typeof denominations.$inferSelect;
export type GroupingRow = typeof groupings.$inferSelect;
