import { fireEvent, screen } from '@testing-library/react-native';
import type { ChurchInput } from '../../../dev/fake-server/builders';
import {
  buildStaffChurch,
  CHURCH_ID as churchId,
  openEditor,
  pickValue,
  press,
  RULE_ID as ruleId,
  type EditorFixture,
} from './editorFixture';

const cancellation = {
  id: 'exception',
  ruleId,
  date: '2027-06-13',
  action: 'cancel',
  newStartTime: null,
  note: null,
  version: 3,
} as const;

function openTimes(fields?: Partial<ChurchInput>): Promise<EditorFixture> {
  return openEditor({ name: 'ScheduleEditor', params: { churchId } }, fields);
}

async function openPreview(
  fields?: Partial<ChurchInput>,
): Promise<EditorFixture> {
  const app = await openTimes(fields);
  await press('radio', 'Next 7 days');
  return app;
}

describe('the list of times', () => {
  test('marks a rule that never occurs', async () => {
    await openTimes({
      rules: [{ validFrom: '2028-02-07', validUntil: '2028-02-11' }],
    });
    expect(screen.getByText('Never occurs')).toBeOnTheScreen();
  });

  test('shows the next date of a rule outside the preview', async () => {
    await openTimes({ rules: [{ weekdays: [5], weeksOfMonth: [1] }] });
    expect(screen.getByText('Next: Friday 2 July')).toBeOnTheScreen();
  });

  test('confirms that the times are still correct', async () => {
    const app = await openTimes();
    await press('button', /Times are still correct/);
    await screen.findByText('Times confirmed');
    expect(app.listWrites()).toMatchObject([
      { path: `/churches/${churchId}/confirm-times` },
    ]);
  });

  test('restores a cancelled date', async () => {
    const app = await openTimes({ exceptions: [cancellation] });
    await press('button', /Sunday 13 June/);
    await press('button', 'Restore the usual time');
    await screen.findByText('The usual time is back');
    expect(app.listWrites()).toMatchObject([
      {
        method: 'DELETE',
        path: '/exceptions/exception',
        query: { version: '3' },
      },
    ]);
  });
});

describe('the preview', () => {
  test('shows the new rule after the previous one has ended', async () => {
    await openPreview({
      rules: [
        { startTime: '09:15', validUntil: '2027-05-31' },
        { startTime: '08:00', validFrom: '2027-06-01' },
      ],
    });
    expect(screen.getByText('08:00')).toBeOnTheScreen();
    expect(screen.queryByText('09:15')).toBeNull();
  });

  test('steps to the next week', async () => {
    await openPreview();
    await press('button', 'Next week');
    expect(screen.getByText('Sunday 20 June')).toBeOnTheScreen();
  });

  test('jumps to a chosen date', async () => {
    await openPreview();
    await pickValue(/12 Jun – 19 Jun/, '2027-12-20');
    expect(screen.getByText('Christmas')).toBeOnTheScreen();
  });

  test('shows a cancellation as soon as it is saved', async () => {
    const app = await openPreview();
    const reply = { body: buildStaffChurch({ exceptions: [cancellation] }) };
    app.fakeServer.routes['POST /exceptions'] = reply;
    app.fakeServer.routes['GET /staff/churches/{id}'] = reply;
    await press('button', /^Mass, 10:00/);
    await press('button', 'Cancel on this date');
    expect(
      await screen.findByLabelText('Cancelled, Mass, 10:00'),
    ).toBeOnTheScreen();
  });

  test('moves one date', async () => {
    const app = await openPreview();
    await press('button', /^Mass, 10:00/);
    await pickValue(/Move to another time/, '11:30');
    await press('button', 'Move to 11:30');
    await screen.findByText('Moved on this date');
    expect(app.listWrites()[0].body).toMatchObject({
      ruleId,
      date: '2027-06-13',
      action: 'move',
      newStartTime: '11:30',
    });
  });

  test('replaces the exception of a date that has one', async () => {
    const app = await openPreview({ exceptions: [cancellation] });
    await press('button', /^Cancelled, Mass/);
    await pickValue(/Move to another time/, '11:30');
    await press('button', 'Move to 11:30');
    await screen.findByText('Moved on this date');
    expect(app.listWrites()).toMatchObject([
      { method: 'PUT', path: '/exceptions/exception', body: { version: 3 } },
    ]);
  });

  test('keeps the typed reason after a refusal', async () => {
    const app = await openPreview();
    app.fakeServer.switches.isForbidden = true;
    await press('button', /^Mass, 10:00/);
    fireEvent.changeText(screen.getByLabelText(/^Reason/), 'Snow');
    await press('button', 'Cancel on this date');
    await screen.findByText('No permission for this grouping');
    expect(screen.getByDisplayValue('Snow')).toBeOnTheScreen();
  });

  test('closing keeps a typed reason until the editor discards it', async () => {
    await openPreview();
    await press('button', /^Mass, 10:00/);
    fireEvent.changeText(screen.getByLabelText(/^Reason/), 'Snow');
    await press('button', 'Close');
    await press('button', 'Keep editing');
    expect(screen.getByDisplayValue('Snow')).toBeOnTheScreen();
  });

  test('cannot cancel offline', async () => {
    const app = await openPreview();
    await press('button', /^Mass, 10:00/);
    await app.setConnected(false);
    expect(
      screen.getByRole('button', { name: 'Cancel on this date' }),
    ).toBeDisabled();
  });
});

describe('events and closures', () => {
  test('an event is saved as a Beirut date and time', async () => {
    const app = await openEditor({ name: 'EventForm', params: { churchId } });
    await pickValue(/^Date/, '2027-12-25');
    await pickValue(/^Start time/, '00:00');
    await press('button', 'Save');
    await screen.findByText('Saved');
    expect(app.listWrites()[0].body).toMatchObject({
      date: '2027-12-25',
      startTime: '00:00',
    });
  });

  test('an event at 00:00 names both days', async () => {
    await openEditor({ name: 'EventForm', params: { churchId } });
    await pickValue(/^Date/, '2027-12-25');
    await pickValue(/^Start time/, '00:00');
    expect(screen.getByText(/night of Friday to Saturday/)).toBeOnTheScreen();
  });

  test('a month’s closure is one record', async () => {
    const app = await openEditor({ name: 'ClosureForm', params: { churchId } });
    await pickValue(/^First closed day/, '2027-08-01');
    await pickValue(/^Last closed day/, '2027-08-31');
    await press('button', 'Save');
    await screen.findByText('Saved');
    expect(app.listWrites()).toMatchObject([
      {
        path: '/closures',
        body: { startDate: '2027-08-01', endDate: '2027-08-31' },
      },
    ]);
  });

  test('a closure cannot end before it starts', async () => {
    await openEditor({ name: 'ClosureForm', params: { churchId } });
    await pickValue(/^First closed day/, '2027-08-31');
    await pickValue(/^Last closed day/, '2027-08-01');
    await press('button', 'Save');
    expect(
      await screen.findByText('The end cannot be before the start'),
    ).toBeOnTheScreen();
  });
});
