import type { Database } from '../database/database.service.js';
import { getRecord, type VersionedTable } from '../database/records.js';
import {
  closures,
  events,
  exceptions,
  rules,
} from '../database/schema/index.js';
import type { ChangeEntry } from '../database/write-transaction.js';

/** What differs between the four kinds of record in a church's timetable. */
export interface EntryKind<Table extends VersionedTable> {
  recordType: ChangeEntry['recordType'];
  table: Table;
  getChurchId(db: Database, entry: Table['$inferInsert']): Promise<string>;
}

async function getOwnChurchId(
  _db: Database,
  entry: { churchId: string },
): Promise<string> {
  return entry.churchId;
}

export const RULE_KIND: EntryKind<typeof rules> = {
  recordType: 'rule',
  table: rules,
  getChurchId: getOwnChurchId,
};

export const EVENT_KIND: EntryKind<typeof events> = {
  recordType: 'event',
  table: events,
  getChurchId: getOwnChurchId,
};

export const CLOSURE_KIND: EntryKind<typeof closures> = {
  recordType: 'closure',
  table: closures,
  getChurchId: getOwnChurchId,
};

export const EXCEPTION_KIND: EntryKind<typeof exceptions> = {
  recordType: 'exception',
  table: exceptions,
  getChurchId: async (db, { ruleId }) =>
    (await getRecord(db, rules, ruleId)).churchId,
};
