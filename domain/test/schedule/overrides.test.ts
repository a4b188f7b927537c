import { buildEvent, buildRule, describeDay } from './builders.ts';

const SUMMER_SUNDAY = '2027-07-11';
const july = { start: { month: 7, day: 1 }, end: { month: 8, day: 31 } };
const early = buildRule({ id: 'early', startTime: '10:00' });
const late = buildRule({ id: 'late', startTime: '12:00' });
const rosary = buildRule({
  id: 'rosary',
  eventType: 'rosary',
  startTime: '17:00',
});
const summer = buildRule({
  id: 'summer',
  season: july,
  overrideLevel: 'season',
});
const feast = buildRule({
  id: 'feast',
  startTime: '19:00',
  season: { start: { month: 7, day: 11 }, end: { month: 7, day: 11 } },
  overrideLevel: 'feast',
});

function cancelOnSummerSunday(ruleId: string) {
  return { ruleId, date: SUMMER_SUNDAY, action: 'cancel' } as const;
}

describe('a season entry', () => {
  test('replaces the regular rules of its type', () => {
    expect(
      describeDay({ rules: [early, late, summer] }, SUMMER_SUNDAY),
    ).toEqual(['summer 10:00 scheduled']);
  });

  test('replaces nothing outside its season', () => {
    expect(describeDay({ rules: [early, late, summer] }, '2027-09-05')).toEqual(
      ['early 10:00 scheduled', 'late 12:00 scheduled'],
    );
  });

  test('replaces nothing on a weekday that it does not list', () => {
    const monday = buildRule({ id: 'monday', weekdays: [1] });
    expect(describeDay({ rules: [monday, summer] }, '2027-07-12')).toEqual([
      'monday 10:00 scheduled',
    ]);
  });

  test('leaves other event types alone', () => {
    expect(describeDay({ rules: [rosary, summer] }, SUMMER_SUNDAY)).toEqual([
      'summer 10:00 scheduled',
      'rosary 17:00 scheduled',
    ]);
  });

  test('does not revive the regular mass when it is cancelled', () => {
    const exceptions = [cancelOnSummerSunday('summer')];
    expect(
      describeDay({ rules: [late, summer], exceptions }, SUMMER_SUNDAY),
    ).toEqual(['summer 10:00 cancelled']);
  });
});

describe('a feast entry', () => {
  test('replaces regular and season rules of every type', () => {
    expect(
      describeDay({ rules: [late, rosary, summer, feast] }, SUMMER_SUNDAY),
    ).toEqual(['feast 19:00 scheduled']);
  });

  test('replaces rules when it is a one-off event', () => {
    const events = [
      buildEvent({ date: SUMMER_SUNDAY, overrideLevel: 'feast' }),
    ];
    expect(describeDay({ rules: [late], events }, SUMMER_SUNDAY)).toEqual([
      'event 11:00 scheduled',
    ]);
  });

  test('never replaces a one-off event', () => {
    const events = [buildEvent({ date: SUMMER_SUNDAY })];
    expect(describeDay({ rules: [feast], events }, SUMMER_SUNDAY)).toEqual([
      'event 11:00 scheduled',
      'feast 19:00 scheduled',
    ]);
  });

  test('does not revive the regular mass when it is cancelled', () => {
    const exceptions = [cancelOnSummerSunday('feast')];
    expect(
      describeDay({ rules: [late, feast], exceptions }, SUMMER_SUNDAY),
    ).toEqual(['feast 19:00 cancelled']);
  });

  test('does not hide another feast entry when it is cancelled', () => {
    const morning = { ...feast, id: 'morning', startTime: '09:00' };
    const exceptions = [cancelOnSummerSunday('feast')];
    expect(
      describeDay({ rules: [feast, morning], exceptions }, SUMMER_SUNDAY),
    ).toEqual(['morning 09:00 scheduled', 'feast 19:00 cancelled']);
  });

  test('replaces a regular mass that was moved', () => {
    const exceptions = [
      {
        ruleId: 'late',
        date: SUMMER_SUNDAY,
        action: 'move',
        newStartTime: '13:00',
      } as const,
    ];
    expect(
      describeDay({ rules: [late, feast], exceptions }, SUMMER_SUNDAY),
    ).toEqual(['feast 19:00 scheduled']);
  });
});

describe('a closure', () => {
  const closures = [
    { id: 'closure', startDate: '2027-08-01', endDate: '2027-08-29' },
  ];

  test.each([
    ['2027-07-25', 'scheduled'],
    ['2027-08-01', 'cancelled'],
    ['2027-08-29', 'cancelled'],
    ['2027-09-05', 'scheduled'],
  ])('from 1 to 29 August leaves %s %s', (date, status) => {
    expect(describeDay({ rules: [early], closures }, date)).toEqual([
      `early 10:00 ${status}`,
    ]);
  });

  test('cancels a one-off feast event', () => {
    const events = [buildEvent({ date: '2027-08-15', overrideLevel: 'feast' })];
    expect(describeDay({ events, closures }, '2027-08-15')).toEqual([
      'event 11:00 cancelled',
    ]);
  });

  test('cancels a moved occurrence', () => {
    const exceptions = [
      {
        ruleId: 'early',
        date: '2027-08-08',
        action: 'move',
        newStartTime: '11:00',
      } as const,
    ];
    expect(
      describeDay({ rules: [early], exceptions, closures }, '2027-08-08'),
    ).toEqual(['early 11:00 cancelled']);
  });
});

test('a move to the time that the rule now has is not a move', () => {
  const exceptions = [
    {
      ruleId: 'early',
      date: SUMMER_SUNDAY,
      action: 'move',
      newStartTime: '10:00',
    } as const,
  ];
  expect(describeDay({ rules: [early], exceptions }, SUMMER_SUNDAY)).toEqual([
    'early 10:00 scheduled',
  ]);
});
