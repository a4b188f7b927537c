import { buildEvent, buildSchedule } from '../../domain/test/schedule/builders';
import { expandOccurrences } from '../../src/schedule/expandOccurrences';
import type { ScheduleInput } from '../../src/schedule/occurrence';
import scheduleCases from './schedule_cases.json';

test.each(scheduleCases)('$id: $description', scheduleCase => {
  const occurrences = expandOccurrences(
    scheduleCase as ScheduleInput,
    new Date(scheduleCase.now),
  );
  expect(
    occurrences.map(({ startAt, endAt, status }) => ({
      startAt: startAt.toISOString(),
      endAt: endAt.toISOString(),
      status,
    })),
  ).toEqual(scheduleCase.expected);
});

test('an event’s date and startTime take precedence over its startAt', () => {
  const event = {
    ...buildEvent({ date: '2027-01-17', startTime: '11:00' }),
    startAt: '2027-01-17T05:00:00.000Z',
  };
  const [occurrence] = expandOccurrences(
    buildSchedule({ events: [event] }),
    new Date('2027-01-16T12:00:00+02:00'),
  );
  expect(occurrence.startAt).toEqual(new Date('2027-01-17T11:00:00+02:00'));
});
