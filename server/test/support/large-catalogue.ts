import { randomUUID } from 'node:crypto';
import { EVENT_TYPES, SERVICE_LANGUAGES } from '@naqous/domain';
import { sql } from 'drizzle-orm';
import type { CatalogueWriter } from '../../src/database/catalogue-writer.js';
import { insertRows } from '../../src/database/queries.js';
import {
  churches,
  events,
  exceptions,
  rules,
} from '../../src/database/schema/index.js';
import { SUNDAY } from './bodies.js';
import { insertDenomination, insertGrouping } from './fixtures.js';

const GROUPING_COUNT = 30;
const RULES_PER_CHURCH = 6;
const WEEKDAY_SETS = [[7], [7], [6], [1, 2, 3, 4, 5], [3], [5]];
const LATIN_LETTERS = 'aaeeioubdhjklmnrstz';
const ARABIC_LETTERS = 'ااييوبتجحدرزسشعقكلمن';

/** A Lehmer generator: the same catalogue on every run, apart from its ids. */
function createRandom(): (limit: number) => number {
  let state = 1;
  return limit => (state = (state * 48_271) % 2_147_483_647) % limit;
}

/**
 * Publishes `churchCount` churches with six rules each; every tenth has an
 * event and an exception. Random words compress worse than real names do.
 */
export function insertLargeCatalogue(
  writer: CatalogueWriter,
  churchCount: number,
): Promise<{ id: string; groupingId: string }[]> {
  const random = createRandom();
  const createWord = (letters: string) =>
    Array.from({ length: 7 }, () => letters[random(letters.length)]).join('');

  return writer.write(null, async transaction => {
    const { db } = transaction;
    const denomination = await insertDenomination(db);
    const groupingIds: string[] = [];
    while (groupingIds.length < GROUPING_COUNT) {
      groupingIds.push(
        (await insertGrouping(db, { denominationId: denomination.id })).id,
      );
    }
    const churchRows = Array.from({ length: churchCount }, () => ({
      id: randomUUID(),
      groupingId: groupingIds[random(GROUPING_COUNT)],
      nameEn: `Saint ${createWord(LATIN_LETTERS)} Church`,
      nameAr: `كنيسة مار ${createWord(ARABIC_LETTERS)}`,
      town: createWord(LATIN_LETTERS),
      townAr: createWord(ARABIC_LETTERS),
      lat: (33_200_000 + random(1_400_000)) / 1e6,
      lon: (35_200_000 + random(1_200_000)) / 1e6,
      phone: `+9613${100_000 + random(900_000)}`,
      published: true,
    }));
    const ruleRows = churchRows.flatMap(church =>
      WEEKDAY_SETS.map(weekdays => ({
        id: randomUUID(),
        churchId: church.id,
        eventType: EVENT_TYPES[random(3)],
        weekdays,
        startTime: `${10 + random(10)}:${random(2) * 3}0`,
        durationMin: 30 + random(3) * 15,
        serviceLanguage: SERVICE_LANGUAGES[random(3)],
      })),
    );
    const sundayRules = ruleRows.filter(
      (_rule, index) => index % (10 * RULES_PER_CHURCH) === 0,
    );

    await insertRows(db, churches, churchRows);
    await insertRows(db, rules, ruleRows);
    await insertRows(
      db,
      exceptions,
      sundayRules.map(rule => ({
        ruleId: rule.id,
        date: SUNDAY,
        action: 'cancel' as const,
      })),
    );
    await insertRows(
      db,
      events,
      sundayRules.map(({ churchId, eventType }) => ({
        churchId,
        eventType,
        date: SUNDAY,
        startTime: '20:00',
        durationMin: 60,
      })),
    );
    await db.execute(sql`analyze`);
    transaction.markReferenceDataChanged();
    transaction.markSchedulesChanged(churchRows.map(church => church.id));
    return churchRows;
  });
}
