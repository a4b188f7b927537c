import { addDays } from '@naqous/domain';
import { escapeLiteral } from 'pg';
import type { CatalogueTransaction } from './compiledServer';
import type { SampleChurch } from './sampleChurch';
import { createSampleContacts } from './sampleContacts';
import { createSampleRules } from './sampleRules';
import {
  createSampleEvents,
  createSampleExceptions,
  type SundayRule,
} from './sampleWeek';
import { TEST_LOGINS } from './testLogins';

/**
 * Returns the seeded and imported churches that meet `condition` and have not
 * had `step` yet. The ledger of source keys records the step, so a sample that
 * a developer deletes stays deleted.
 */
async function claimChurches(
  transaction: CatalogueTransaction,
  step: string,
  condition: string,
): Promise<SampleChurch[]> {
  const keyPrefix = `sample:${step}:`;
  const churches = await transaction.runQuery<SampleChurch>(`
    select churches.id, churches.source_key as "sourceKey",
      denominations.code as "denominationCode", groupings.kind as "groupingKind"
    from churches
    join groupings on groupings.id = churches.grouping_id
    join denominations on denominations.id = groupings.denomination_id
    where churches.source_key is not null and ${condition}
      and ${escapeLiteral(keyPrefix)} || churches.id not in (select source_key from church_sources)`);
  await transaction.insertRows(
    'churchSources',
    churches.map(({ id }) => ({ sourceKey: keyPrefix + id })),
  );
  return churches;
}

async function addTimetables(
  transaction: CatalogueTransaction,
): Promise<number> {
  const churches = await claimChurches(
    transaction,
    'timetable',
    'churches.id not in (select church_id from rules)',
  );
  const rules = churches.flatMap(createSampleRules);
  const churchIds = [...new Set(rules.map(({ churchId }) => churchId))];
  await transaction.insertRows('rules', rules);
  transaction.markSchedulesChanged(churchIds);
  return churchIds.length;
}

async function addContacts(transaction: CatalogueTransaction): Promise<void> {
  const churches = await claimChurches(
    transaction,
    'contacts',
    'coalesce(phone, whatsapp, email, website) is null',
  );
  const rows = churches.map(church => ({
    id: church.id,
    ...createSampleContacts(church),
  }));
  await transaction.runQuery(`
    update churches
    set (phone, whatsapp, email, website) = (sample.phone, sample.whatsapp, sample.email, sample.website)
    from json_to_recordset(${escapeLiteral(JSON.stringify(rows))})
      as sample(id uuid, phone text, whatsapp text, email text, website text)
    where churches.id = sample.id`);
  transaction.markChurchesChanged(churches.map(({ id }) => id));
}

/** Adds the events and exceptions of the week that ends on `sunday`. */
async function addWeek(
  transaction: CatalogueTransaction,
  sunday: string,
): Promise<void> {
  const churches = await claimChurches(
    transaction,
    sunday,
    'churches.id in (select church_id from rules)',
  );
  const firstSundayRules = await transaction.runQuery<
    SundayRule & { churchId: string }
  >(`
    select distinct on (church_id) id, church_id as "churchId", to_char(start_time, 'HH24:MI') as "startTime"
    from rules
    where event_type = 'mass' and weekdays = '{7}'
      and num_nonnulls(valid_from, valid_until, weeks_of_month, day_of_month, season) = 0
      and id not in (select rule_id from exceptions where date = ${escapeLiteral(sunday)})
    order by church_id, start_time`);
  const rulesByChurchId = new Map(
    firstSundayRules.map(rule => [rule.churchId, rule]),
  );
  const exceptions = churches.flatMap(church => {
    const rule = rulesByChurchId.get(church.id);
    return rule ? createSampleExceptions(church, sunday, rule) : [];
  });
  await transaction.insertRows(
    'events',
    churches.flatMap(church => createSampleEvents(church, sunday)),
  );
  await transaction.insertRows('exceptions', exceptions);
  transaction.markChurchesChanged(churches.map(({ id }) => id));
}

/** Leaves an existing login as it is, also when it was revoked or reassigned. */
async function addTestLogins(transaction: CatalogueTransaction): Promise<void> {
  for (const { email, role, scopeCondition } of TEST_LOGINS) {
    await transaction.runQuery(`
      with login as (
        insert into staff_users (email, role, status)
        values (${escapeLiteral(email)}, ${escapeLiteral(role)}, 'active')
        on conflict do nothing returning id)
      insert into staff_groupings (staff_user_id, grouping_id)
      select login.id, groupings.id from login, groupings
      join denominations on denominations.id = groupings.denomination_id
      where ${scopeCondition}`);
  }
}

/** Returns the number of churches that received a timetable. */
export async function loadSampleData(
  transaction: CatalogueTransaction,
): Promise<number> {
  const [{ sunday }] = await transaction.runQuery<{ sunday: string }>(
    "select (date_trunc('week', now() at time zone 'Asia/Beirut')::date + 6)::text as sunday",
  );
  await addTestLogins(transaction);
  await addContacts(transaction);
  const churchCount = await addTimetables(transaction);
  await addWeek(transaction, sunday);
  await addWeek(transaction, addDays(sunday, 7));
  return churchCount;
}
