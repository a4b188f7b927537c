import { buildChurch } from '../../dev/fake-server/builders';
import { expandOccurrences } from '../../src/schedule/expandOccurrences';
import { createReminder } from '../../src/reminders/reminder';
import {
  addReminder,
  reminderStore,
  removeReminder,
} from '../../src/reminders/reminderStore';
import { runBackgroundRefresh } from '../../src/reminders/runBackgroundRefresh';
import { syncReminders } from '../../src/reminders/syncReminders';
import { buildException, setUpReminder } from './reminderFixture';

const IOS_PENDING_LIMIT = 64;
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

test('background refresh starts with the first reminder', async () => {
  const { standIns } = await setUpReminder('always');
  expect(standIns.backgroundRefresh.isStarted()).toBe(true);
});

test('background refresh stops with the last reminder', async () => {
  const { standIns } = await setUpReminder('always');
  removeReminder(reminderStore.getValue().reminders[0].id);
  expect(standIns.backgroundRefresh.isStarted()).toBe(false);
});

test('a refresh from a cold start applies a cancellation', async () => {
  const { services, standIns, fakeServer, stopApp } =
    await setUpReminder('once');
  stopApp();
  fakeServer.catalogue.putChurch({
    id: 'church',
    rules: [{}],
    exceptions: [buildException({})],
  });
  await runBackgroundRefresh(services);
  expect(standIns.notifications.pending).toMatchObject([
    { title: 'Cancelled: Mass · today 10:00' },
  ]);
});

test('an offline refresh tops up a repeating reminder from the cache', async () => {
  const fixture = await setUpReminder('always');
  const { notifications } = fixture.standIns;
  const initialCount = notifications.pending.length;
  fixture.stopApp();
  fixture.setTime('2027-07-14', '12:00');
  fixture.fakeServer.switches.isOffline = true;
  await runBackgroundRefresh(fixture.services);
  expect(notifications.pending).toHaveLength(initialCount);
});

test('unreadable storage leaves the pending notifications alone', async () => {
  const { services, standIns, stopApp } = await setUpReminder('once');
  stopApp();
  standIns.storage.failsReads = true;
  await runBackgroundRefresh(services);
  expect(standIns.notifications.pending).toHaveLength(1);
});

test('many reminders keep the soonest notifications within the iOS limit', async () => {
  const rules = ['07:00', '12:00', '18:00'].map(startTime => ({
    weekdays: EVERY_DAY,
    startTime,
  }));
  const { services, standIns } = await setUpReminder('always', { rules });
  const church = buildChurch({ id: 'church', rules });
  for (const occurrence of expandOccurrences(church, services.clock.getNow())) {
    addReminder(createReminder(church, occurrence, 'always'));
  }
  await syncReminders(services);

  const pendingIds = await standIns.notifications.getPendingIds();
  const soonestIds = reminderStore
    .getValue()
    .slots.slice(0, pendingIds.length)
    .map(({ id }) => id);
  expect(pendingIds.length).toBeLessThanOrEqual(IOS_PENDING_LIMIT);
  expect(pendingIds.sort()).toEqual(soonestIds.sort());
});

test('a cache that missed a cancellation does not bring the mass back', async () => {
  const fixture = await setUpReminder('once');
  const { storage, notifications } = fixture.standIns;
  const oldItems = { ...storage.items };
  fixture.setTime('2027-06-12', '18:00');
  await fixture.publish({ exceptions: [buildException({})] });
  fixture.stopApp();
  // As if the store had room for the reminders but not for the catalogue.
  Object.assign(storage.items, oldItems, {
    reminders: storage.items.reminders,
  });
  fixture.fakeServer.switches.isOffline = true;
  await runBackgroundRefresh(fixture.services);
  expect(notifications.pending).toMatchObject([
    { title: 'Cancelled: Mass · today 10:00' },
  ]);
});
