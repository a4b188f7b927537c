import { eq } from 'drizzle-orm';
import type { Database } from '../database/database.service.js';
import { getRecord } from '../database/records.js';
import {
  churches,
  type DenominationRow,
  denominations,
  type GroupingRow,
  groupings,
} from '../database/schema/index.js';
import type { Denomination, Grouping } from './reference.dto.js';

function toDenomination(row: DenominationRow): Denomination {
  const { id, code, nameEn, nameAr, easterCalendar, version } = row;
  const christmas = { month: row.christmasMonth, day: row.christmasDay };
  return { id, code, nameEn, nameAr, easterCalendar, christmas, version };
}

function toGrouping(row: GroupingRow): Grouping {
  const { id, kind, nameEn, nameAr, denominationId, isUnassigned, version } =
    row;
  return { id, kind, nameEn, nameAr, denominationId, isUnassigned, version };
}

export async function readDenomination(
  db: Database,
  id: string,
): Promise<Denomination> {
  return toDenomination(await getRecord(db, denominations, id));
}

export async function readGrouping(
  db: Database,
  id: string,
): Promise<Grouping> {
  return toGrouping(await getRecord(db, groupings, id));
}

export async function listDenominations(db: Database): Promise<Denomination[]> {
  const rows = await db
    .select()
    .from(denominations)
    .orderBy(denominations.nameEn, denominations.id);
  return rows.map(toDenomination);
}

export async function listGroupings(db: Database): Promise<Grouping[]> {
  const rows = await db
    .select()
    .from(groupings)
    .orderBy(groupings.nameEn, groupings.id);
  return rows.map(toGrouping);
}

export function countGroupings(
  db: Database,
  denominationId: string,
): Promise<number> {
  return db.$count(groupings, eq(groupings.denominationId, denominationId));
}

export function countChurches(
  db: Database,
  groupingId: string,
): Promise<number> {
  return db.$count(churches, eq(churches.groupingId, groupingId));
}
