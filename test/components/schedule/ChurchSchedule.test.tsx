import { fireEvent, screen, within } from '@testing-library/react-native';
import type { ChurchInput } from '../../../dev/fake-server/builders';
import type { LaunchOptions } from '../../../dev/simulator/launchOptions';
import { renderApp } from '../../support/renderApp';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const exception = {
  id: 'exception',
  ruleId: 'church-rule-1',
  date: '2027-06-13',
  newStartTime: null,
  note: null,
  version: 1,
};

async function openChurch(
  fields: Partial<ChurchInput>,
  options: LaunchOptions = {},
): Promise<void> {
  await renderApp({
    uses24HourClock: true,
    catalogue: { churches: [{ id: 'church', rules: [{}], ...fields }] },
    screen: { name: 'ChurchDetail', params: { churchId: 'church' } },
    ...options,
  });
}

async function findDay(date: string) {
  return within(await screen.findByTestId(`schedule-day-${date}`));
}

test('a cancelled mass is struck through', async () => {
  await openChurch({ exceptions: [{ ...exception, action: 'cancel' }] });
  expect((await findDay('2027-06-13')).getByText('10:00')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('a cancelled mass is spoken as cancelled, with its reason', async () => {
  await openChurch({
    exceptions: [{ ...exception, action: 'cancel', note: 'Snow' }],
  });
  expect(
    await screen.findByLabelText('Cancelled, Mass, 10:00, Snow'),
  ).toBeOnTheScreen();
});

test('a moved mass shows both times', async () => {
  await openChurch({
    exceptions: [{ ...exception, action: 'move', newStartTime: '11:00' }],
  });
  expect(
    await screen.findByLabelText('Moved, Mass, 11:00, Arabic · was 10:00'),
  ).toBeOnTheScreen();
});

test('today’s next mass counts down', async () => {
  await openChurch({ rules: [{ weekdays: [6], startTime: '18:00' }] });
  expect(await screen.findByText('Arabic · 1 h · in 40 min')).toBeOnTheScreen();
});

test('one closure cancels the whole week with its reason', async () => {
  const closure = {
    id: 'closure',
    churchId: 'church',
    startDate: '2027-08-01',
    endDate: '2027-08-31',
    noteEn: 'Restoration',
    noteAr: null,
    version: 1,
  };
  await openChurch(
    { rules: [{ weekdays: EVERY_DAY }], closures: [closure] },
    { now: '2027-08-09T03:00:00Z' },
  );
  expect(
    await screen.findAllByLabelText(
      'Cancelled, Mass, 10:00, Closed: Restoration',
    ),
  ).toHaveLength(8);
});

test.each([
  ['sarba', '2027-03-26', true],
  ['sarba', '2027-04-30', false],
  ['mount-lebanon', '2027-03-26', false],
  ['mount-lebanon', '2027-04-30', true],
])(
  'in grouping %s, "Times may differ" on %s is %s',
  async (groupingId, date, expected) => {
    await openChurch(
      { groupingId, rules: [{ weekdays: EVERY_DAY }] },
      { now: `${date}T03:00:00Z` },
    );
    const notice = (await findDay(date)).queryByText('Times may differ');
    expect(notice !== null).toBe(expected);
  },
);

test('a feast without any service still has the notice and the contacts', async () => {
  await openChurch({ phone: '+9619000001' }, { now: '2027-12-24T03:00:00Z' });
  const day = await findDay('2027-12-24');
  expect(day.getByText('Times may differ')).toBeOnTheScreen();
  expect(day.getByText('Call')).toBeOnTheScreen();
});

test('a feast with its own times is named without the notice', async () => {
  const christmas = { month: 12, day: 25 };
  const season = { start: christmas, end: christmas };
  await openChurch(
    { rules: [{ weekdays: EVERY_DAY, season, overrideLevel: 'feast' }] },
    { now: '2027-12-25T03:00:00Z' },
  );
  const day = await findDay('2027-12-25');
  expect(day.getByText('Christmas')).toBeOnTheScreen();
  expect(day.queryByText('Times may differ')).toBeNull();
});

test('a midnight mass that the clocks skip explains its time', async () => {
  await openChurch(
    { rules: [{ startTime: '00:00' }] },
    { now: '2027-03-27T16:00:00Z' },
  );
  expect(
    (await findDay('2027-03-28')).getByLabelText(
      /Mass, 01:00.*Clocks go forward/,
    ),
  ).toBeOnTheScreen();
});

test('a phone in Toronto is told that times are Lebanon’s', async () => {
  await openChurch({}, { timeZone: 'America/Toronto' });
  expect(
    await screen.findByText('All times are in Lebanon time'),
  ).toBeOnTheScreen();
});

test('a timetable that starts later has no services this week', async () => {
  await openChurch({ rules: [{ validFrom: '2027-09-01' }] });
  expect(
    await screen.findByText('No services in the next 7 days'),
  ).toBeOnTheScreen();
});

test('special services expand to all their dates', async () => {
  const season = { start: { month: 8, day: 7 }, end: { month: 8, day: 15 } };
  await openChurch({ rules: [{ weekdays: EVERY_DAY, season }] });
  fireEvent.press(await screen.findByText('Show all dates (9)'));
  expect(screen.getByText('Sunday 15 August')).toBeOnTheScreen();
});
