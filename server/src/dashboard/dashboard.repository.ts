import type { Coordinates } from '@naqous/domain';
import { and, between, or, type SQL, sql } from 'drizzle-orm';
import { type Actor, getScopeCondition } from '../access/actor.js';
import {
  churchIdentityColumns,
  isPublicChurch,
} from '../churches/churches.repository.js';
import type { Database } from '../database/database.service.js';
import { selectInstant } from '../database/queries.js';
import { churches } from '../database/schema/index.js';
import type { ChurchReference, ChurchSummary } from './dashboard.dto.js';

function hasCurrentRule(today: string): SQL<boolean> {
  return sql`exists (select from rules where rules.church_id = churches.id
    and (rules.valid_until is null or rules.valid_until >= ${today}))`;
}

function isInScope(actor: Actor): SQL {
  return getScopeCondition(actor, churches.groupingId) ?? sql`true`;
}

/** Plain SQL: for an admin, Drizzle's row mapping took longer than the query. */
export async function listChurchSummaries(
  db: Database,
  actor: Actor,
  today: string,
): Promise<ChurchSummary[]> {
  const { rows } = await db.execute<ChurchSummary>(sql`
    select id, name_en as "nameEn", name_ar as "nameAr", grouping_id as "groupingId",
      lat, lon, position_accuracy as "positionAccuracy", town, town_ar as "townAr",
      published, hidden, version,
      ${selectInstant(churches.timesConfirmedAt)} as "timesConfirmedAt",
      ${selectInstant(churches.updatedAt)} as "updatedAt",
      ${hasCurrentRule(today)} or exists (select from events
        where events.church_id = churches.id and events.date >= ${today}) as "hasTimes",
      coalesce(open_reports.count, 0)::int as "openReportCount"
    from churches left join (
      select church_id, count(*) from reports where resolved_at is null group by church_id
    ) as open_reports on open_reports.church_id = churches.id
    where ${isInScope(actor)}
    order by coalesce(name_en, name_ar), id`);
  return rows;
}

/** Lists the churches around `center` that are public or in the actor's scope. */
export function listVisibleChurchesAround(
  db: Database,
  actor: Actor,
  center: Coordinates,
  marginDegrees: number,
): Promise<ChurchReference[]> {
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
        or(isInScope(actor), isPublicChurch),
      ),
    );
}

type ChurchWithRules = {
  id: string;
  denominationId: string;
  /** False when no entry can be a special time between the two dates. */
  hasDatedEntries: boolean;
};

/** Lists the actor's public churches that have a rule on or after `fromDate`. */
export async function listChurchesWithRules(
  db: Database,
  actor: Actor,
  fromDate: string,
  toDate: string,
): Promise<ChurchWithRules[]> {
  const { rows } = await db.execute<ChurchWithRules>(sql`
    select churches.id, denomination_id as "denominationId", churches.id in (
      select church_id from events where date between ${fromDate} and ${toDate}
      union
      select church_id from closures where end_date >= ${fromDate} and start_date <= ${toDate}
      union
      select church_id from rules where override_level = 'feast' or season is not null
        or (valid_until >= ${fromDate} and valid_from <= ${toDate})
    ) as "hasDatedEntries"
    from churches join groupings on groupings.id = grouping_id
    where ${isInScope(actor)} and ${isPublicChurch} and ${hasCurrentRule(fromDate)}
    order by churches.id`);
  return rows;
}
