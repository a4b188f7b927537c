import { REPORT_TOPICS } from '@naqous/domain';
import {
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { churches } from './churches.schema.js';
import { creationColumns, WITH_TIME_ZONE } from './columns.js';

export const reportTopicEnum = pgEnum('report_topic', REPORT_TOPICS);

/** Visitor corrections. No column identifies or locates the visitor. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    churchId: uuid()
      .notNull()
      .references(() => churches.id, { onDelete: 'cascade' }),
    topic: reportTopicEnum().notNull(),
    message: text().notNull(),
    resolvedAt: timestamp(WITH_TIME_ZONE),
    ...creationColumns,
  },
  table => [index('reports_church').on(table.churchId, table.createdAt)],
);
