import { toBeirutInstant } from '../../src/schedule/beirutTime';
import { updateSettings } from '../../src/settings/settingsStore';
import {
  reminderStore,
  removeReminder,
} from '../../src/reminders/reminderStore';
import { syncReminders } from '../../src/reminders/syncReminders';
import {
  buildException,
  setUpReminder,
  SUNDAY,
  type ReminderFixture,
} from './reminderFixture';

const july = { start: { month: 7, day: 1 }, end: { month: 7, day: 31 } };

function findPending({ standIns }: ReminderFixture, date: string) {
  return standIns.notifications.pending.find(({ id }) => id.endsWith(date));
}

function buildMove(newStartTime: string) {
  return { exceptions: [buildException({ action: 'move', newStartTime })] };
}

describe('a one-time reminder', () => {
  test('is scheduled at the lead time', async () => {
    const { standIns } = await setUpReminder('once');
    expect(standIns.notifications.pending).toMatchObject([
      {
        title: 'Mass · today 10:00',
        body: 'Saint George',
        churchId: 'church',
        fireAt: toBeirutInstant(SUNDAY, '09:30'),
      },
    ]);
  });

  test('follows a change of the lead time', async () => {
    const fixture = await setUpReminder('once');
    updateSettings({ reminderLeadMin: 120 });
    await syncReminders(fixture.services);
    expect(findPending(fixture, SUNDAY)?.fireAt).toEqual(
      toBeirutInstant(SUNDAY, '08:00'),
    );
  });

  test('follows a change of language', async () => {
    const fixture = await setUpReminder('once');
    updateSettings({ language: 'ar' });
    await syncReminders(fixture.services);
    expect(findPending(fixture, SUNDAY)?.title).toBe('قدّاس · اليوم 10:00');
  });

  test('moves with its mass', async () => {
    const fixture = await setUpReminder('once');
    await fixture.publish(buildMove('11:00'));
    expect(fixture.standIns.notifications.pending).toMatchObject([
      {
        title: 'New time: Mass · today 11:00',
        body: 'Saint George · was 10:00',
        fireAt: toBeirutInstant(SUNDAY, '10:30'),
      },
    ]);
  });

  test('says that its mass is cancelled, with the reason', async () => {
    const fixture = await setUpReminder('once');
    await fixture.publish({ exceptions: [buildException({ note: 'Snow' })] });
    expect(findPending(fixture, SUNDAY)).toMatchObject({
      title: 'Cancelled: Mass · today 10:00',
      body: 'Saint George\nSnow',
    });
  });

  test('says that its rule was deleted', async () => {
    const fixture = await setUpReminder('once');
    await fixture.publish({ rules: [] });
    expect(findPending(fixture, SUNDAY)?.title).toBe(
      'Not on the timetable: Mass · today 10:00',
    );
  });

  test('stays pending when the system has not delivered it on time', async () => {
    const fixture = await setUpReminder('once');
    fixture.standIns.clock.setNow(
      toBeirutInstant(SUNDAY, '09:35').toISOString(),
    );
    await fixture.publish();
    expect(fixture.standIns.notifications.pending).toHaveLength(1);
  });

  test('is removed after its mass has started', async () => {
    const fixture = await setUpReminder('once');
    fixture.setTime(SUNDAY, '10:01');
    await fixture.publish();
    expect(reminderStore.getValue().reminders).toEqual([]);
  });

  test('is cancelled when the user removes it', async () => {
    const { services, standIns } = await setUpReminder('once');
    removeReminder(reminderStore.getValue().reminders[0].id);
    await syncReminders(services);
    expect(standIns.notifications.pending).toEqual([]);
  });
});

describe('a late change', () => {
  function listDisplayedTitles({ standIns }: ReminderFixture): string[] {
    return standIns.notifications.displayed.map(({ title }) => title);
  }

  test('corrects a delivered reminder once', async () => {
    const fixture = await setUpReminder('once');
    fixture.setTime(SUNDAY, '09:40');
    await fixture.publish({ exceptions: [buildException({})] });
    await syncReminders(fixture.services);
    expect(listDisplayedTitles(fixture)).toEqual([
      'Mass · today 10:00',
      'Cancelled: Mass · today 10:00',
    ]);
  });

  test('notifies at once when the mass moves to within the lead time', async () => {
    const fixture = await setUpReminder('once');
    fixture.setTime(SUNDAY, '08:45');
    await fixture.publish(buildMove('09:00'));
    expect(listDisplayedTitles(fixture)).toEqual([
      'New time: Mass · today 09:00',
    ]);
  });

  test('is not assumed when nothing has changed', async () => {
    const fixture = await setUpReminder('once');
    fixture.setTime(SUNDAY, '09:40');
    await fixture.publish();
    expect(listDisplayedTitles(fixture)).toEqual(['Mass · today 10:00']);
  });
});

describe('a repeating reminder', () => {
  test('says when the times were last updated, from a day after the sync', async () => {
    const fixture = await setUpReminder('always');
    expect(findPending(fixture, '2027-06-20')?.body).toBe(
      'Saint George\nTimes last updated 12 June 2027.',
    );
  });

  test('warns on a feast that has no special times', async () => {
    const fixture = await setUpReminder('always');
    expect(findPending(fixture, '2027-08-15')?.body).toContain(
      'Assumption: times may differ.',
    );
  });

  test('follows a summer mass at the same time', async () => {
    const fixture = await setUpReminder('always', {
      rules: [{}, { season: july, overrideLevel: 'season' }],
    });
    expect(findPending(fixture, '2027-07-11')?.title).toBe(
      'Mass · today 10:00',
    );
  });

  test('does not announce a mass that summer hours replace', async () => {
    const fixture = await setUpReminder('always', {
      rules: [
        {},
        { startTime: '19:00', season: july, overrideLevel: 'season' },
      ],
    });
    expect(findPending(fixture, '2027-07-11')?.title).toBe(
      'Not on the timetable: Mass · today 10:00',
    );
  });

  test('notifies only once after its church is unpublished', async () => {
    const { fakeServer, standIns } = await setUpReminder('always');
    fakeServer.catalogue.removeChurch('church');
    await standIns.backgroundRefresh.runTask();
    expect(standIns.notifications.pending).toMatchObject([
      { title: 'Not on the timetable: Mass · today 10:00' },
    ]);
  });
});
