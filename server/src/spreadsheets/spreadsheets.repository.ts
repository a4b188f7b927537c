import { eq } from 'drizzle-orm';
import {
  type Actor,
  getScopeCondition,
  hasGroupingAccess,
} from '../access/actor.js';
import type { Database } from '../database/database.service.js';
import {
  type ChurchRow,
  churches,
  denominations,
  groupings,
} from '../database/schema/index.js';
import { GroupingDirectory } from './grouping-directory.js';

/** `actor` is `null` for the CLI, whose scope is every grouping. */
export async function readGroupingDirectory(
  db: Database,
  actor: Actor | null,
): Promise<GroupingDirectory> {
  const rows = await db
    .select({
      id: groupings.id,
      nameEn: groupings.nameEn,
      nameAr: groupings.nameAr,
      denominationNameEn: denominations.nameEn,
      denominationNameAr: denominations.nameAr,
      easterCalendar: denominations.easterCalendar,
    })
    .from(groupings)
    .innerJoin(denominations, eq(denominations.id, groupings.denominationId))
    .orderBy(denominations.nameEn, groupings.nameEn);
  return new GroupingDirectory(
    rows.map(row => ({
      ...row,
      isInScope: !actor || hasGroupingAccess(actor, row.id),
    })),
  );
}

/** Lists the churches in the scope of `actor`, or all for `null`. */
export function listChurches(
  db: Database,
  actor: Actor | null,
): Promise<ChurchRow[]> {
  return db
    .select()
    .from(churches)
    .where(actor ? getScopeCondition(actor, churches.groupingId) : undefined)
    .orderBy(churches.town, churches.nameEn, churches.nameAr, churches.id);
}
