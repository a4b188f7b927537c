import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { navigationRef } from '../../../src/navigation/navigationRef';

const SERVICE = 'Mass, Sunday 13 June, 10:00';

function openChurch(startTime = '10:00', weekdays = [7]): Promise<RenderedApp> {
  return renderApp({
    uses24HourClock: true,
    catalogue: {
      churches: [
        {
          id: 'church',
          nameEn: 'Saint George',
          rules: [{ startTime, weekdays }],
        },
      ],
    },
    screen: { name: 'ChurchDetail', params: { churchId: 'church' } },
  });
}

async function chooseRepeat(name: RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(`Remind me: ${SERVICE}`));
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

test('permission is not requested before the first reminder', async () => {
  const { standIns } = await openChurch();
  await screen.findByLabelText(`Remind me: ${SERVICE}`);
  expect(standIns.notifications.permission).toBe('undetermined');
});

test('the bell schedules a notification', async () => {
  const { standIns } = await openChurch();
  await chooseRepeat(/Just once/);
  await waitFor(() => expect(standIns.notifications.pending).toHaveLength(1));
});

test('the bell stays set after a relaunch', async () => {
  const app = await openChurch();
  await chooseRepeat(/Every time/);
  await app.relaunch();
  await app.openScreen({
    name: 'ChurchDetail',
    params: { churchId: 'church' },
  });
  expect(
    await screen.findByLabelText(`Reminder set: ${SERVICE}`),
  ).toBeSelected();
});

test('a weekly reminder leaves the rule’s other days unset', async () => {
  await openChurch('10:00', [1, 7]);
  await chooseRepeat(/Every Sunday/);
  expect(screen.getAllByLabelText(/^Reminder set/)).toHaveLength(1);
});

test('a refused permission explains itself and sets no reminder', async () => {
  const { standIns } = await openChurch();
  standIns.notifications.permission = 'denied';
  await chooseRepeat(/Just once/);
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(standIns.notifications.pending).toEqual([]);
});

test('a one-time reminder is disabled within the lead time', async () => {
  await openChurch('17:30', [6]);
  fireEvent.press(await screen.findByLabelText(/Remind me: Mass, Saturday 12/));
  expect(screen.getByRole('radio', { name: /Just once/ })).toBeDisabled();
});

test('the Reminders screen removes a reminder', async () => {
  const app = await openChurch();
  await chooseRepeat(/Every time/);
  await app.openScreen({ name: 'Reminders' });
  fireEvent.press(
    await screen.findByLabelText(/Remove reminder: Saint George/),
  );
  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
  await waitFor(() => expect(app.standIns.notifications.pending).toEqual([]));
});

test('the Reminders screen warns when permission was withdrawn', async () => {
  const app = await openChurch();
  await chooseRepeat(/Every time/);
  app.standIns.notifications.permission = 'denied';
  await app.openScreen({ name: 'Reminders' });
  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test('a tap on a notification opens its church', async () => {
  const { standIns } = await renderApp();
  await act(async () => standIns.notifications.tap('saint-george-sarba'));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'ChurchDetail',
    params: { churchId: 'saint-george-sarba' },
  });
});

test('a tap that launches the app opens its church', async () => {
  await renderApp({
    beforeLaunch({ standIns }) {
      standIns.notifications.subscribeToTaps = listener => {
        listener('saint-george-sarba');
        return () => {};
      };
    },
  });
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()?.name).toBe('ChurchDetail'),
  );
});
