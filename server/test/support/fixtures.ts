import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Actor } from '../../src/access/actor.js';
import type { Database } from '../../src/database/database.service.js';
import { insertRows } from '../../src/database/queries.js';
import {
  type ChurchRow,
  churches,
  type DenominationRow,
  denominations,
  type GroupingRow,
  groupings,
  type RuleRow,
  rules,
  staffGroupings,
  staffUsers,
} from '../../src/database/schema/index.js';

export type StaffUserOptions = Partial<
  Pick<Actor, 'email' | 'role' | 'status' | 'groupingIds'>
>;

export async function insertDenomination(
  db: Database,
  values: Partial<DenominationRow> = {},
): Promise<DenominationRow> {
  const [row] = await db
    .insert(denominations)
    .values({ nameEn: 'Maronite', nameAr: 'الموارنة', ...values })
    .returning();
  return row;
}

export async function insertGrouping(
  db: Database,
  values: Partial<GroupingRow> = {},
): Promise<GroupingRow> {
  const denominationId =
    values.denominationId ?? (await insertDenomination(db)).id;
  const [row] = await db
    .insert(groupings)
    .values({
      kind: 'diocese',
      nameEn: 'Saida',
      nameAr: 'أبرشية صيدا',
      ...values,
      denominationId,
    })
    .returning();
  return row;
}

/** Bypasses `CatalogueWriter`, so GET /catalogue does not list the church. */
export async function insertChurch(
  db: Database,
  values: Partial<ChurchRow> = {},
): Promise<ChurchRow> {
  const groupingId = values.groupingId ?? (await insertGrouping(db)).id;
  const [row] = await db
    .insert(churches)
    .values({
      nameEn: 'Saint Elias',
      town: 'Saida',
      lat: 33.56,
      lon: 35.37,
      published: true,
      ...values,
      groupingId,
    })
    .returning();
  return row;
}

export async function insertRule(
  db: Database,
  values: Partial<RuleRow> & { churchId: string },
): Promise<RuleRow> {
  const [row] = await db
    .insert(rules)
    .values({
      eventType: 'mass',
      weekdays: [7],
      startTime: '10:00',
      durationMin: 60,
      serviceLanguage: 'arabic',
      ...values,
    })
    .returning();
  return row;
}

/** Inserts an active admin, or an active editor when given `groupingIds`. */
export async function insertStaffUser(
  db: Database,
  { groupingIds, ...values }: StaffUserOptions = {},
): Promise<Actor> {
  const [row] = await db
    .insert(staffUsers)
    .values({
      email: `${randomUUID()}@example.org`,
      role: groupingIds ? 'editor' : 'admin',
      status: 'active',
      ...values,
    })
    .returning();
  await insertRows(
    db,
    staffGroupings,
    (groupingIds ?? []).map(groupingId => ({
      staffUserId: row.id,
      groupingId,
    })),
  );
  return { ...row, groupingIds: groupingIds ?? [] };
}

/** Returns every row of every table, to assert that a call wrote nothing. */
export async function dumpTables(
  db: Database,
): Promise<Record<string, unknown[]>> {
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const dump: Record<string, unknown[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await db.execute(
      sql`select * from ${sql.identifier(name)} as entry order by entry::text`,
    );
    dump[name] = rows;
  }
  return dump;
}
