import { buildChurch } from '../../dev/fake-server/builders';
import { expandOccurrences } from '../../src/schedule/expandOccurrences';
import {
  createReminder,
  type ReminderRepeat,
} from '../../src/reminders/reminder';
import { addReminder, reminderStore } from '../../src/reminders/reminderStore';
import { setUpReminder, type ReminderFixture } from './reminderFixture';

const rules = [{ weekdays: [1, 2, 3, 4, 5] }];

function listFirstDates({ standIns }: ReminderFixture): string[] {
  return standIns.notifications.pending
    .map(({ fireAt }) => fireAt.toISOString().slice(0, 10))
    .sort()
    .slice(0, 3);
}

describe('a Monday to Friday mass', () => {
  test.each<[ReminderRepeat, string[]]>([
    ['once', ['2027-06-14']],
    ['weekly', ['2027-06-14', '2027-06-21', '2027-06-28']],
    ['always', ['2027-06-14', '2027-06-15', '2027-06-16']],
  ])('with "%s" on Monday notifies on %j', async (repeat, expectedDates) => {
    const fixture = await setUpReminder(repeat, { rules });
    expect(listFirstDates(fixture)).toEqual(expectedDates);
  });

  test.each<[ReminderRepeat, ReminderRepeat, ReminderRepeat[]]>([
    ['weekly', 'weekly', ['weekly', 'weekly']],
    ['once', 'weekly', ['once', 'weekly']],
    ['weekly', 'always', ['always']],
    ['always', 'weekly', ['weekly']],
  ])(
    'with "%s" on Monday, then "%s" on Tuesday, keeps %j',
    async (mondayRepeat, tuesdayRepeat, expectedRepeats) => {
      const { services } = await setUpReminder(mondayRepeat, { rules });
      const church = buildChurch({ id: 'church', rules });
      const [, tuesday] = expandOccurrences(church, services.clock.getNow());
      addReminder(createReminder(church, tuesday, tuesdayRepeat));
      expect(
        reminderStore.getValue().reminders.map(({ repeat }) => repeat),
      ).toEqual(expectedRepeats);
    },
  );
});

describe('a repeating reminder continues on a new rule for the same time', () => {
  const expectedDates = ['2027-06-27', '2027-07-04', '2027-07-11'];

  test('after its rule is deleted', async () => {
    const fixture = await setUpReminder('always');
    await fixture.publish({ rules: [{ id: 'new' }] });
    fixture.setTime('2027-06-21', '12:00');
    await fixture.publish({ rules: [{ id: 'new' }] });
    expect(listFirstDates(fixture)).toEqual(expectedDates);
  });

  test('after its rule has ended', async () => {
    const fixture = await setUpReminder('always');
    const changes = {
      rules: [
        { validUntil: '2027-06-20' },
        { id: 'new', validFrom: '2027-06-21' },
      ],
    };
    await fixture.publish(changes);
    fixture.setTime('2027-06-21', '12:00');
    await fixture.publish(changes);
    expect(listFirstDates(fixture)).toEqual(expectedDates);
  });
});
