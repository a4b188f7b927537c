import { screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/fake-server/routeTable';
import { STAFF_READ_ROUTES } from '../../../dev/fake-server/staffFixtures';
import {
  fillField,
  listRequests,
  pressControl,
  renderStaffScreen,
  waitForRequest,
} from '../../support/staffScreens';

const DASHBOARD = { name: 'Dashboard' } as const;
const NO_CHURCHES = { 'GET /staff/churches': { body: [] } };

async function expectListedChurches(names: string[]) {
  await waitFor(() =>
    expect(
      screen
        .queryAllByLabelText(/^Edit details of/)
        .map(button => button.props.accessibilityLabel),
    ).toEqual(names.map(name => `Edit details of ${name}`)),
  );
}

test('churches are sorted by grouping, then by name', async () => {
  await renderStaffScreen(DASHBOARD);

  await expectListedChurches([
    'Saint Maron',
    'Saint Rafqa',
    'Saint Elias',
    'Saint George',
  ]);
  expect(
    screen.getByRole('heading', { name: 'Diocese of Saida · Maronite' }),
  ).toBeOnTheScreen();
});

test.each([
  ['Saint Rafqa', 'Draft'],
  ['Saint Rafqa', 'No times'],
  ['Saint Maron', 'Hidden'],
  ['Saint Elias', 'Approximate position'],
])('%s has the badge "%s"', async (name, badge) => {
  await renderStaffScreen(DASHBOARD);

  expect(
    await screen.findByRole('button', { name: new RegExp(`^${name}`) }),
  ).toHaveTextContent(new RegExp(badge));
});

test('the search box matches either script', async () => {
  await renderStaffScreen(DASHBOARD);

  await fillField('Church or town', 'رفقا');

  await expectListedChurches(['Saint Rafqa']);
});

test.each([
  ['Town', 'Sarba', 'Saint George'],
  ['District', 'Saida', 'Saint Elias'],
  ['Grouping', 'Diocese of Sarba', 'Saint George'],
  ['Status', 'Draft', 'Saint Rafqa'],
])('the %s filter keeps only its matches', async (chip, choice, name) => {
  await renderStaffScreen(DASHBOARD);

  await pressControl(chip);
  await pressControl(choice, 'radio');

  await expectListedChurches([name]);
});

test('a search without matches can be cleared', async () => {
  await renderStaffScreen(DASHBOARD);
  await fillField('Church or town', 'xyzxyz');

  await pressControl('Clear filters');

  expect(await screen.findByText('Saint Rafqa')).toBeOnTheScreen();
});

test('a row opens the Schedule Editor', async () => {
  await renderStaffScreen(DASHBOARD);

  await pressControl('Saint George');

  expect(
    await screen.findByRole('button', { name: 'Add a weekly time' }),
  ).toBeOnTheScreen();
});

test('the pencil opens the Church Form', async () => {
  await renderStaffScreen(DASHBOARD);

  await pressControl('Edit details of Saint George');

  expect(await screen.findByLabelText('Name in English')).toHaveDisplayValue(
    'Saint George',
  );
});

test('a feast gap lists the churches without special times', async () => {
  await renderStaffScreen(DASHBOARD);

  await pressControl('Review');
  await pressControl('Saints Peter and Paul');

  await expectListedChurches(['Saint Elias']);
});

test('the Inbox entry counts the open reports', async () => {
  await renderStaffScreen(DASHBOARD);

  expect(
    await screen.findByRole('button', { name: 'Inbox, 2 open' }),
  ).toBeOnTheScreen();
});

test('an editor has no Admin entry', async () => {
  await renderStaffScreen(DASHBOARD, {
    user: { role: 'editor', groupingIds: ['saida'] },
  });

  await screen.findByRole('button', { name: 'Bulk actions' });

  expect(screen.queryByRole('button', { name: 'Admin' })).toBeNull();
});

test('an empty list invites the first church', async () => {
  await renderStaffScreen(DASHBOARD, { routes: NO_CHURCHES });

  expect(
    await screen.findByText('No churches yet — add the first one.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add church' })).toBeEnabled();
});

test('an editor without groupings is told to ask an admin', async () => {
  await renderStaffScreen(DASHBOARD, {
    routes: NO_CHURCHES,
    user: { role: 'editor' },
  });

  expect(
    await screen.findByText(/ask an admin to assign you/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add church' })).toBeNull();
});

test('a skeleton shows while the list loads', async () => {
  await renderStaffScreen(DASHBOARD, { switches: { delayMs: 500 } });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByText('Saint Rafqa')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const app = await renderStaffScreen(DASHBOARD, {
    routes: { 'GET /staff/churches': createErrorReply(500, 'internal_error') },
  });
  await screen.findByText('This page did not load');
  Object.assign(app.fakeServer.routes, STAFF_READ_ROUTES);

  await pressControl('Retry');

  expect(await screen.findByText('Saint Rafqa')).toBeOnTheScreen();
});

test('the list stays visible offline, with "Connect to save"', async () => {
  const app = await renderStaffScreen(DASHBOARD);
  await screen.findByText('Saint Rafqa');

  await app.setConnected(false);

  expect(screen.getByText('Connect to save')).toBeOnTheScreen();
  expect(screen.getByText('Saint Rafqa')).toBeOnTheScreen();
});

test('Add church makes room for search results', async () => {
  await renderStaffScreen({ name: 'Dashboard' });

  await fillField('Church or town', 'Rafqa');

  expect(screen.queryByRole('button', { name: 'Add church' })).toBeNull();
});

test('opening the dashboard syncs the groupings that it lists churches under', async () => {
  const app = await renderStaffScreen({ name: 'Settings' });
  await screen.findByText(/rita@/);
  const syncCount = listRequests(app, 'GET /catalogue').length;

  await pressControl('Editor dashboard');

  expect(await waitForRequest(app, 'GET /catalogue', syncCount)).toBeDefined();
});
