import {
  EVENT_TYPES,
  EXCEPTION_ACTIONS,
  OVERRIDE_LEVELS,
  type Season,
  SERVICE_LANGUAGES,
} from '@naqous/domain';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { churches } from './churches.schema.js';
import { wallClockTime } from './columns.js';

export const eventTypeEnum = pgEnum('event_type', EVENT_TYPES);
export const serviceLanguageEnum = pgEnum(
  'service_language',
  SERVICE_LANGUAGES,
);
export const exceptionActionEnum = pgEnum(
  'exception_action',
  EXCEPTION_ACTIONS,
);
export const overrideLevelEnum = pgEnum('override_level', OVERRIDE_LEVELS);

export const rules = pgTable(
  'rules',
  {
    id: uuid().primaryKey().defaultRandom(),
    churchId: uuid()
      .notNull()
      .references(() => churches.id, { onDelete: 'cascade' }),
    eventType: eventTypeEnum().notNull(),
    titleEn: text(),
    titleAr: text(),
    weekdays: smallint().array().notNull(),
    startTime: wallClockTime().notNull(),
    durationMin: smallint().notNull(),
    serviceLanguage: serviceLanguageEnum().notNull(),
    validFrom: date(),
    validUntil: date(),
    weeksOfMonth: smallint().array(),
    dayOfMonth: smallint(),
    season: jsonb().$type<Season>(),
    noteEn: text(),
    noteAr: text(),
    overrideLevel: overrideLevelEnum().notNull().default('none'),
    version: integer().notNull().default(1),
  },
  table => [
    index('rules_church').on(table.churchId),
    check(
      'rules_weekdays',
      sql`cardinality(${table.weekdays}) > 0 and ${table.weekdays} <@ '{1,2,3,4,5,6,7}'`,
    ),
    check('rules_duration', sql`${table.durationMin} between 5 and 300`),
    check('rules_valid_range', sql`${table.validUntil} >= ${table.validFrom}`),
    check(
      'rules_weeks_of_month',
      sql`cardinality(${table.weeksOfMonth}) > 0 and ${table.weeksOfMonth} <@ '{-1,1,2,3,4,5}'`,
    ),
    check('rules_day_of_month', sql`${table.dayOfMonth} between 1 and 31`),
  ],
);

/** Holds the Beirut wall clock, which a change of clock law must not shift. */
export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    churchId: uuid()
      .notNull()
      .references(() => churches.id, { onDelete: 'cascade' }),
    eventType: eventTypeEnum().notNull(),
    titleEn: text(),
    titleAr: text(),
    serviceLanguage: serviceLanguageEnum(),
    date: date().notNull(),
    startTime: wallClockTime().notNull(),
    durationMin: smallint().notNull(),
    note: text(),
    overrideLevel: overrideLevelEnum().notNull().default('none'),
    version: integer().notNull().default(1),
  },
  table => [
    index('events_church').on(table.churchId),
    check('events_duration', sql`${table.durationMin} between 5 and 300`),
  ],
);

export const exceptions = pgTable(
  'exceptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ruleId: uuid()
      .notNull()
      .references(() => rules.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    action: exceptionActionEnum().notNull(),
    newStartTime: wallClockTime(),
    note: text(),
    version: integer().notNull().default(1),
  },
  table => [
    unique('exceptions_rule_date').on(table.ruleId, table.date),
    check(
      'exceptions_new_start_time',
      sql`(${table.action} = 'move') = (${table.newStartTime} is not null)`,
    ),
  ],
);

export const closures = pgTable(
  'closures',
  {
    id: uuid().primaryKey().defaultRandom(),
    churchId: uuid()
      .notNull()
      .references(() => churches.id, { onDelete: 'cascade' }),
    startDate: date().notNull(),
    endDate: date().notNull(),
    noteEn: text(),
    noteAr: text(),
    version: integer().notNull().default(1),
  },
  table => [
    index('closures_church').on(table.churchId),
    check('closures_range', sql`${table.endDate} >= ${table.startDate}`),
  ],
);

export type RuleRow = typeof rules.$inferSelect;
export type EventRow = typeof events.$inferSelect;
export type ExceptionRow = typeof exceptions.$inferSelect;
export type ClosureRow = typeof closures.$inferSelect;
