import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { creationColumns, WITH_TIME_ZONE } from './columns.js';
import { groupings } from './reference.schema.js';

export const staffRoleEnum = pgEnum('staff_role', ['editor', 'admin']);
export const staffStatusEnum = pgEnum('staff_status', [
  'invited',
  'active',
  'revoked',
]);
export const signInEventKindEnum = pgEnum('sign_in_event_kind', [
  'request',
  'failure',
]);

export const staffUsers = pgTable(
  'staff_users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    role: staffRoleEnum().notNull(),
    status: staffStatusEnum().notNull().default('invited'),
    version: integer().notNull().default(1),
    ...creationColumns,
  },
  table => [
    check('staff_users_email', sql`${table.email} = lower(${table.email})`),
  ],
);

export const staffGroupings = pgTable(
  'staff_groupings',
  {
    staffUserId: uuid()
      .notNull()
      .references(() => staffUsers.id, { onDelete: 'cascade' }),
    groupingId: uuid()
      .notNull()
      .references(() => groupings.id, { onDelete: 'cascade' }),
  },
  table => [primaryKey({ columns: [table.staffUserId, table.groupingId] })],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    staffUserId: uuid()
      .notNull()
      .references(() => staffUsers.id, { onDelete: 'cascade' }),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
    ...creationColumns,
  },
  table => [index('sessions_staff_user').on(table.staffUserId)],
);

/** Unknown addresses get a row too, so that they meet the same code path. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

/** The history from which the sign-in limits are counted. */
export const signInEvents = pgTable(
  'sign_in_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    ipHash: text().notNull(),
    kind: signInEventKindEnum().notNull(),
    ...creationColumns,
  },
  table => [index('sign_in_events_email').on(table.email, table.createdAt)],
);

export type StaffUserRow = typeof staffUsers.$inferSelect;
