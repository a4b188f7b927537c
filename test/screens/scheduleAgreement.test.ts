import { addDays, EASTER_CALENDARS, type Schedule } from '@naqous/domain';
import fc from 'fast-check';
import { buildChurch } from '../../dev/fake-server/builders';
import type { Church, Denomination, Grouping } from '../../src/api/types';
import {
  getChurchEntry,
  indexById,
  type LocalCatalogue,
} from '../../src/catalogue/catalogue';
import { findNextMass } from '../../src/nearby/findNextMass';
import {
  listNearbyPrayers,
  rankChurches,
} from '../../src/nearby/nearbyChurches';
import { planNotifications } from '../../src/reminders/planNotifications';
import { createReminder } from '../../src/reminders/reminder';
import { situationArbitrary } from '../schedule/arbitraries';
import { createTestText } from '../schedule/createTestText';
import { MS_PER_MINUTE } from '../../src/schedule/beirutTime';
import { expandOccurrences } from '../../src/schedule/expandOccurrences';
import { findNextOccurrence } from '../../src/schedule/findNextOccurrence';
import { formatWeekText } from '../../src/schedule/formatWeekText';
import { toSchedule, type Occurrence } from '../../src/schedule/occurrence';
import { listWeekDays } from '../../src/schedule/scheduleDays';
import { listWindowDates } from '../../src/schedule/window';
import { searchChurches } from '../../src/search/searchChurches';
import {
  getTimeOfDay,
  NO_FILTERS,
  TIMES_OF_DAY,
} from '../../src/search/searchFilters';
import { getPreviewPage } from '../../src/screens/schedule-editor/preview/previewPage';

interface Situation {
  church: Church;
  denomination: Denomination;
  catalogue: LocalCatalogue;
  schedule: Schedule;
  now: Date;
  /** The result of `expandOccurrences`. */
  expected: Occurrence[];
  /** `expected` without the cancelled occurrences. */
  held: Occurrence[];
}

const text = createTestText();
const names = { nameEn: 'Name', nameAr: 'اسم', version: 1 };
const denominations = indexById<Denomination>(
  EASTER_CALENDARS.map(id => ({
    ...names,
    id,
    code: null,
    easterCalendar: id,
    christmas: { month: 12, day: 25 },
  })),
);
const groupings = indexById<Grouping>(
  EASTER_CALENDARS.map(id => ({
    ...names,
    id,
    denominationId: id,
    kind: 'diocese',
    isUnassigned: false,
  })),
);

function assertAlways(check: (situation: Situation) => void): void {
  fc.assert(
    fc.property(situationArbitrary, ({ church, now }) => {
      const churches = indexById([church]);
      const catalogue = { churches, groupings, denominations };
      const { denomination } = getChurchEntry(catalogue, church);
      const schedule = toSchedule(church, denomination);
      const expected = expandOccurrences(schedule, now);
      const held = expected.filter(({ status }) => status !== 'cancelled');
      check({ church, denomination, catalogue, schedule, now, expected, held });
    }),
    { seed: 20270111, numRuns: 200 },
  );
}

test('the order of rules, events and exceptions has no effect', () => {
  assertAlways(({ schedule, now, expected }) => {
    const reversed = {
      ...schedule,
      rules: [...schedule.rules].reverse(),
      events: [...schedule.events].reverse(),
      exceptions: [...schedule.exceptions].reverse(),
    };
    expect(expandOccurrences(reversed, now)).toEqual(expected);
  });
});

test('Home’s soonest prayers are the first five that are held', () => {
  assertAlways(({ catalogue, church, now, held }) => {
    const nearby = rankChurches(catalogue, [church], church, new Map());
    expect(
      listNearbyPrayers(nearby, now, []).map(({ occurrence }) => occurrence),
    ).toEqual(held.slice(0, 5));
  });
});

test('Home’s next mass is the first that has not started', () => {
  assertAlways(({ catalogue, church, now, held }) => {
    const nearby = rankChurches(catalogue, [church], church, new Map());
    expect(findNextMass(nearby, now)?.occurrence).toEqual(
      held.find(
        ({ eventType, startAt }) => eventType === 'mass' && startAt > now,
      ),
    );
  });
});

test('the next event of a Home or Favourites row is the first that is held', () => {
  assertAlways(({ schedule, now, held }) => {
    expect(findNextOccurrence(schedule, now)).toEqual(held[0] ?? null);
  });
});

test.each(TIMES_OF_DAY)(
  'Search finds the first Arabic %s mass of each day',
  timeOfDay => {
    assertAlways(({ catalogue, church, now, held }) => {
      for (const date of listWindowDates(now)) {
        const { results } = searchChurches({
          catalogue,
          orderedChurches: [church],
          query: '',
          now,
          limit: 1,
          filters: {
            ...NO_FILTERS,
            date,
            timeOfDay,
            eventTypes: ['mass'],
            serviceLanguage: 'arabic',
          },
        });
        expect(results[0]?.occurrence).toEqual(
          held.find(
            occurrence =>
              // The evening continues into the first hours of the next date.
              occurrence.date ===
                (occurrence.startTime < '04:00' ? addDays(date, 1) : date) &&
              occurrence.eventType === 'mass' &&
              occurrence.serviceLanguage === 'arabic' &&
              getTimeOfDay(occurrence.startTime) === timeOfDay,
          ),
        );
      }
    });
  },
);

test('a church that is closed all week stays searchable, with no next service', () => {
  const closure = {
    id: 'closure',
    churchId: 'church',
    startDate: '2027-08-01',
    endDate: '2027-08-31',
    noteEn: null,
    noteAr: null,
    version: 1,
  };
  const church = buildChurch({
    id: 'church',
    nameEn: 'Saint Elias',
    groupingId: 'western',
    rules: [{}],
    closures: [closure],
  });
  const { results } = searchChurches({
    catalogue: { churches: indexById([church]), groupings, denominations },
    orderedChurches: [church],
    query: 'elias',
    filters: NO_FILTERS,
    now: new Date('2027-08-09T09:00:00Z'),
    limit: 1,
  });
  expect(results).toMatchObject([{ entry: { church }, occurrence: null }]);
});

test('Church Detail lists every occurrence', () => {
  assertAlways(({ schedule, denomination, now, expected }) => {
    const days = listWeekDays(schedule, denomination, now);
    expect(days.flatMap(day => day.occurrences)).toEqual(expected);
  });
});

test('the editor’s preview lists every occurrence', () => {
  assertAlways(({ schedule, denomination, now, expected }) => {
    const { days } = getPreviewPage(schedule, denomination, null, now);
    expect(days.flatMap(day => day.occurrences)).toEqual(expected);
  });
});

test('a preview that starts tomorrow agrees on days 1 to 7', () => {
  assertAlways(({ schedule, denomination, now, expected }) => {
    const tomorrow = listWindowDates(now)[1];
    const { days } = getPreviewPage(schedule, denomination, tomorrow, now);
    expect(days.flatMap(day => day.occurrences)).toEqual(
      expected.filter(({ date }) => date >= tomorrow),
    );
  });
});

test('the shared text has each time, and marks the cancelled ones', () => {
  assertAlways(({ schedule, denomination, now, expected }) => {
    const message = formatWeekText(
      { churchName: '', town: '', mapUrl: '', schedule, denomination, now },
      text,
    );
    expect(message.match(/^• (Cancelled: )?\d\d:\d\d/gm) ?? []).toEqual(
      expected.map(({ status, startAt }) => {
        const prefix = status === 'cancelled' ? 'Cancelled: ' : '';
        return `• ${prefix}${text.formatTime(startAt)}`;
      }),
    );
  });
});

test('a reminder fires at the lead time before its occurrence', () => {
  const leadMs = 30 * MS_PER_MINUTE;
  assertAlways(({ church, catalogue, now, expected }) => {
    const upcoming = expected
      .filter(({ startAt }) => startAt.getTime() - leadMs > now.getTime())
      .slice(0, 20);
    const { pending } = planNotifications({
      reminders: upcoming.map(item => createReminder(church, item, 'once')),
      previousSlots: [],
      catalogue,
      syncedAt: now.getTime(),
      leadMin: 30,
      now,
      text,
    });
    expect(
      pending.map(({ fireAt, notification }) => [
        fireAt.getTime() + leadMs,
        notification.title.startsWith('Cancelled'),
      ]),
    ).toEqual(
      upcoming.map(({ startAt, status }) => [
        startAt.getTime(),
        status === 'cancelled',
      ]),
    );
  });
});
