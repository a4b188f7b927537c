import { screen } from '@testing-library/react-native';
import {
  buildChange,
  buildFoundRecord,
  SAINT_GEORGE,
} from '../../../dev/fake-server/staffFixtures';
import {
  fillField,
  pressControl,
  renderStaffScreen,
  waitForRequest,
} from '../../support/staffScreens';

const HIDDEN_ROUTE = `PUT /admin/churches/${SAINT_GEORGE.id}/hidden`;

async function searchRecords(records: unknown[]) {
  const app = await renderStaffScreen(
    { name: 'AdminRecords' },
    {
      routes: {
        'GET /admin/records': { body: records },
        [HIDDEN_ROUTE]: { body: SAINT_GEORGE },
        'DELETE /events/procession': { body: SAINT_GEORGE },
      },
    },
  );
  await fillField('Name or e-mail', 'george');
  return app;
}

test.each([
  ['Hide from visitors', false],
  ['Unhide', true],
])('"%s" inverts the hidden flag', async (action, hidden) => {
  const app = await searchRecords([buildFoundRecord({ hidden })]);
  await pressControl('Saint George');

  await pressControl(action);

  expect((await waitForRequest(app, HIDDEN_ROUTE)).body).toEqual({
    hidden: !hidden,
  });
});

test('an event is deleted after a confirmation that names it', async () => {
  await searchRecords([
    buildFoundRecord({
      recordType: 'event',
      id: 'procession',
      detailEn: 'Procession',
    }),
  ]);
  await pressControl('Saint George');
  await pressControl('Delete this event');
  await screen.findByText('Delete “Procession”?');

  await pressControl('Delete');

  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  await searchRecords([]);

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('a change says who did what and when', async () => {
  await renderStaffScreen({ name: 'AdminChanges' });

  expect(await screen.findByText('Edited · Regular time')).toBeOnTheScreen();
  expect(screen.getByText(/12:00.*elie@naqous\.test/)).toBeOnTheScreen();
});

test('older changes continue from the last one shown', async () => {
  const page = Array.from({ length: 50 }, (_, index) =>
    buildChange({ id: 60 - index }),
  );
  const app = await renderStaffScreen(
    { name: 'AdminChanges' },
    {
      routes: {
        'GET /admin/changes': ({ query }) => ({
          body: query.before ? [] : page,
        }),
      },
    },
  );

  await pressControl('Show older changes');

  expect(
    (await waitForRequest(app, 'GET /admin/changes', 1)).query.before,
  ).toBe('11');
});

test('an empty change log says so', async () => {
  await renderStaffScreen(
    { name: 'AdminChanges' },
    { routes: { 'GET /admin/changes': { body: [] } } },
  );

  expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
});
