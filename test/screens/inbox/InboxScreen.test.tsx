import { screen } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/fake-server/routeTable';
import { buildReport } from '../../../dev/fake-server/staffFixtures';
import { pressControl, renderStaffScreen } from '../../support/staffScreens';

const RESOLVE_ROUTE = 'POST /staff/reports/time-report/resolve';
const RESOLVED_REPORT = buildReport({ resolvedAt: '2027-06-12T11:00:00.000Z' });

function openInbox(report = buildReport()) {
  let storedReport = report;
  return renderStaffScreen(
    { name: 'Inbox' },
    {
      routes: {
        'GET /staff/reports': ({ query }) => {
          const status = storedReport.resolvedAt ? 'resolved' : 'open';
          return { body: query.status === status ? [storedReport] : [] };
        },
        [RESOLVE_ROUTE]: () => {
          storedReport = RESOLVED_REPORT;
          return { body: storedReport };
        },
      },
    },
  );
}

test('a report shows its church and message', async () => {
  await openInbox();

  expect(
    await screen.findByText(/The Sunday mass starts at 9:30 in summer/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Saint George · Sarba')).toBeOnTheScreen();
});

test.each([
  ['time', 'Fix times', 'Add a weekly time'],
  ['position', 'Fix position', 'Delete church'],
  ['contact', 'Fix contact', 'Delete church'],
] as const)(
  'a %s report leads to its fix',
  async (topic, action, expectedButton) => {
    await openInbox(buildReport({ topic }));

    await pressControl(action);

    expect(
      await screen.findByRole('button', { name: expectedButton }),
    ).toBeOnTheScreen();
  },
);

test('a resolved report leaves the open list', async () => {
  await openInbox();

  await pressControl('Resolve');

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
});

test('the resolved list says when', async () => {
  await openInbox(RESOLVED_REPORT);

  await pressControl('Resolved', 'radio');

  expect(await screen.findByText(/^Resolved today at 2:00/)).toBeOnTheScreen();
});

test('a failure to resolve is explained', async () => {
  const app = await openInbox();
  app.fakeServer.routes[RESOLVE_ROUTE] = createErrorReply(
    500,
    'internal_error',
  );

  await pressControl('Resolve');

  expect(await screen.findByText(/went wrong on the server/)).toBeOnTheScreen();
});

test('Resolve is disabled offline', async () => {
  const app = await openInbox();
  await screen.findByText('Saint George · Sarba');

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: 'Resolve' })).toBeDisabled();
});
