import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { creationColumns, WITH_TIME_ZONE } from './columns.js';

export const CHANGE_ACTIONS = [
  'create',
  'update',
  'delete',
  'hide',
  'unhide',
  'confirm',
  'resolve',
  'revoke',
  'import',
] as const;
export const RECORD_TYPES = [
  'church',
  'rule',
  'event',
  'exception',
  'closure',
  'grouping',
  'denomination',
  'staff',
  'report',
] as const;

/** A single row, whose lock serializes all writes. */
export const catalogueState = pgTable(
  'catalogue_state',
  {
    id: boolean().primaryKey().default(true),
    revision: bigint({ mode: 'number' }).notNull(),
    /** The last revision that changed a denomination or a grouping. */
    referenceRevision: bigint({ mode: 'number' }).notNull(),
  },
  table => [check('catalogue_state_single_row', sql`${table.id}`)],
);

/** The random token distinguishes a revision number reused after a restore. */
export const revisions = pgTable('revisions', {
  revision: bigint({ mode: 'number' }).primaryKey(),
  token: uuid().notNull().defaultRandom(),
  ...creationColumns,
});

/**
 * The last revision of each church that has ever been public. It has no foreign
 * key because the row becomes the tombstone of a deleted church.
 */
export const churchRevisions = pgTable(
  'church_revisions',
  {
    churchId: uuid().primaryKey(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  table => [index('church_revisions_order').on(table.revision, table.churchId)],
);

/** Names are copied in, so that an entry stays readable after a deletion. */
export const changeLog = pgTable(
  'change_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** `null` for the CLI. */
    actorEmail: text(),
    action: text({ enum: CHANGE_ACTIONS }).notNull(),
    recordType: text({ enum: RECORD_TYPES }).notNull(),
    recordId: uuid(),
    churchId: uuid(),
    nameEn: text(),
    nameAr: text(),
    changedAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
  },
  table => [index('change_log_record').on(table.recordId)],
);
