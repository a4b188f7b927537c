import type { Coordinates } from '@naqous/domain';
import { and, between, eq, or, type SQL, sql } from 'drizzle-orm';
import { type Actor, getScopeCondition } from '../access/actor.js';
import {
  churchIdentityColumns,
  churchStatusColumns,
  churchTimestampColumns,
  isPublicChurch,
} from '../churches/churches.repository.js';
import type { Database } from '../database/database.service.js';
import { churches, groupings } from '../database/schema/index.js';
import type { ChurchReference, ChurchSummary } from './dashboard.dto.js';

function hasCurrentRule(today: string): SQL<boolean> {
  return sql`exists (select from rules where rules.church_id = churches.id
    and (rules.valid_until is null or rules.valid_until >= ${today}))`;
}

export function listChurchSummaries(
  db: Database,
  actor: Actor,
  today: string,
): Promise<ChurchSummary[]> {
  return db
    .select({
      ...churchIdentityColumns,
      ...churchStatusColumns,
      ...churchTimestampColumns,
      hasTimes: sql<boolean>`${hasCurrentRule(today)} or exists (select from events
        where events.church_id = churches.id and events.date >= ${today})`,
      openReportCount: sql<number>`(select count(*)::int from reports
        where reports.church_id = churches.id and reports.resolved_at is null)`,
    })
    .from(churches)
    .where(getScopeCondition(actor, churches.groupingId))
    .orderBy(
      sql`coalesce(${churches.nameEn}, ${churches.nameAr})`,
      churches.id,
    );
}

/** Lists the churches around `center` that are public or in the actor's scope. */
export function listVisibleChurchesAround(
  db: Database,
  actor: Actor,
  center: Coordinates,
  marginDegrees: number,
): Promise<ChurchReference[]> {
  const isInScope = getScopeCondition(actor, churches.groupingId);
  return db
    .select(churchIdentityColumns)
    .from(churches)
    .where(
      and(
        between(
          churches.lat,
          center.lat - marginDegrees,
          center.lat + marginDegrees,
        ),
        between(
          churches.lon,
          center.lon - marginDegrees,
          center.lon + marginDegrees,
        ),
        isInScope && or(isInScope, isPublicChurch),
      ),
    );
}

/**
 * Lists the actor's public churches of one denomination that have a rule. One
 * without `hasDatedEntries` has only rules that repeat all year.
 */
export function listChurchesWithRules(
  db: Database,
  actor: Actor,
  denominationId: string,
  today: string,
): Promise<{ id: string; hasDatedEntries: boolean }[]> {
  const hasDatedEntries = sql<boolean>`churches.id in (
    select church_id from events where date >= ${today}
    union select church_id from closures where end_date >= ${today}
    union select church_id from rules
      where override_level <> 'none' or season is not null or valid_until >= ${today})`;
  return db
    .select({ id: churches.id, hasDatedEntries })
    .from(churches)
    .innerJoin(groupings, eq(groupings.id, churches.groupingId))
    .where(
      and(
        eq(groupings.denominationId, denominationId),
        getScopeCondition(actor, churches.groupingId),
        isPublicChurch,
        hasCurrentRule(today),
      ),
    )
    .orderBy(churches.id);
}
