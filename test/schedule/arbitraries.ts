import {
  addDays,
  EVENT_TYPES,
  getCalendarDay,
  OVERRIDE_LEVELS,
  SERVICE_LANGUAGES,
} from '@naqous/domain';
import fc from 'fast-check';
import { buildChurch } from '../../dev/fake-server/builders';
import type { Church, Rule } from '../../src/api/types';
import { toBeirutInstant } from '../../src/schedule/beirutTime';

/** Includes the hours that Beirut's clock changes skip and repeat. */
const timeArbitrary = fc.constantFrom(
  ...['00:00', '00:30', '01:15', '07:00', '10:00', '18:00', '23:30', '23:55'],
);
const eventTypeArbitrary = fc.constantFrom(...EVENT_TYPES.slice(0, 3));
const languageArbitrary = fc.constantFrom(...SERVICE_LANGUAGES.slice(0, 2));
const overrideArbitrary = fc.constantFrom('none', 'none', ...OVERRIDE_LEVELS);

function sometimes<Value>(
  arbitrary: fc.Arbitrary<Value>,
): fc.Arbitrary<Value | null> {
  return fc.oneof(
    { arbitrary: fc.constant(null), weight: 4 },
    { arbitrary, weight: 1 },
  );
}

function nearbyDateArbitrary(today: string): fc.Arbitrary<string> {
  return fc.integer({ min: -2, max: 9 }).map(offset => addDays(today, offset));
}

export function ruleInputArbitrary(today: string): fc.Arbitrary<Partial<Rule>> {
  const date = nearbyDateArbitrary(today);
  const bound = fc.oneof(
    date.map(getCalendarDay).map(({ month, day }) => ({ month, day })),
    fc
      .integer({ min: -9, max: 3 })
      .map(easterOffsetDays => ({ easterOffsetDays })),
  );
  return fc.record({
    eventType: eventTypeArbitrary,
    serviceLanguage: languageArbitrary,
    overrideLevel: overrideArbitrary,
    startTime: timeArbitrary,
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    validFrom: sometimes(date),
    validUntil: sometimes(date),
    weeksOfMonth: sometimes(fc.subarray([-1, 1, 2, 3, 4, 5], { minLength: 1 })),
    dayOfMonth: sometimes(date.map(value => getCalendarDay(value).day)),
    season: sometimes(fc.record({ start: bound, end: bound })),
  });
}

function churchArbitrary(today: string): fc.Arbitrary<Church> {
  const churchId = 'church';
  const date = nearbyDateArbitrary(today);
  const event = fc.record({
    date,
    startTime: timeArbitrary,
    eventType: eventTypeArbitrary,
    serviceLanguage: fc.option(languageArbitrary),
    overrideLevel: overrideArbitrary,
  });
  const exception = fc.record({
    ruleId: fc.integer({ min: 1, max: 3 }).map(n => `${churchId}-rule-${n}`),
    date,
    newStartTime: fc.option(timeArbitrary, { freq: 2 }),
  });
  return fc
    .record({
      groupingId: fc.constantFrom('western', 'julian'),
      rules: fc.array(ruleInputArbitrary(today), {
        minLength: 1,
        maxLength: 6,
      }),
      events: fc.array(event, { maxLength: 2 }),
      exceptions: fc.uniqueArray(exception, {
        maxLength: 8,
        selector: value => value.ruleId + value.date,
      }),
      closureStart: sometimes(date),
    })
    .map(({ groupingId, rules, events, exceptions, closureStart }) =>
      buildChurch({
        id: churchId,
        groupingId,
        rules,
        events: events.map((fields, index) => ({
          ...fields,
          id: `event-${index}`,
          churchId,
          startAt: toBeirutInstant(fields.date, fields.startTime).toISOString(),
          titleEn: null,
          titleAr: null,
          note: null,
          durationMin: 60,
          version: 1,
        })),
        exceptions: exceptions.map((fields, index) => ({
          ...fields,
          id: `exception-${index}`,
          action: fields.newStartTime ? 'move' : 'cancel',
          note: null,
          version: 1,
        })),
        closures: (closureStart ? [closureStart] : []).map(startDate => ({
          id: 'closure',
          churchId,
          startDate,
          endDate: addDays(startDate, 1),
          noteEn: null,
          noteAr: null,
          version: 1,
        })),
      }),
    );
}

/** A church and an instant, around both Easters, both clock changes and New Year. */
export const situationArbitrary = fc
  .tuple(
    fc.constantFrom('2027-03-22', '2027-04-26', '2027-10-25', '2027-12-24'),
    fc.integer({ min: 0, max: 7 }),
  )
  .map(([firstDate, offset]) => addDays(firstDate, offset))
  .chain(today =>
    fc.record({
      church: churchArbitrary(today),
      now: fc
        .constantFrom('00:05', '06:50', '10:15', '10:16', '23:40')
        .map(time => toBeirutInstant(today, time)),
    }),
  );
