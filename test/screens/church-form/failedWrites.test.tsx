import { screen } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/fake-server/routeTable';
import { SAINT_GEORGE } from '../../../dev/fake-server/staffFixtures';
import type { StaffChurch } from '../../../src/api/types';
import type { RenderedApp } from '../../support/renderApp';
import {
  fillField,
  listRequests,
  pressControl,
  waitForRequest,
} from '../../support/staffScreens';
import {
  CREATE_ROUTE,
  DELETE_ROUTE,
  openNewChurch,
  openSaintGeorge,
  typePosition,
  UPDATE_ROUTE,
} from './churchFormSteps';

const CONFLICT = createErrorReply(409, 'version_conflict');
const LOST_REPLY = { status: 504 };

function storeChanges(app: RenderedApp, changes: Partial<StaffChurch>) {
  app.fakeServer.routes['GET /staff/churches/{id}'] = {
    body: { ...SAINT_GEORGE, version: 2, ...changes },
  };
}

async function saveIntoConflict(
  storedChanges: Partial<StaffChurch>,
  [label, text] = ['Name in English', 'My name'],
) {
  const app = await openSaintGeorge({ [UPDATE_ROUTE]: CONFLICT });
  storeChanges(app, storedChanges);
  await fillField(label, text);
  await pressControl('Save');
  await screen.findByText(/Someone else changed this record/);
  return app;
}

async function saveAgain(app: RenderedApp) {
  await pressControl('Save');
  return (await waitForRequest(app, UPDATE_ROUTE, 1)).body;
}

test('saving again after a conflict sends the input with the newer version', async () => {
  const app = await saveIntoConflict({ nameEn: 'Their name' });

  expect(await saveAgain(app)).toMatchObject({ nameEn: 'My name', version: 2 });
});

test("saving again after a conflict keeps the other editor's fields", async () => {
  const app = await saveIntoConflict({ phone: '+9619000002' });

  expect(await saveAgain(app)).toMatchObject({
    nameEn: 'My name',
    phone: '+9619000002',
  });
});

test('a conflict never combines the coordinates of two positions', async () => {
  const app = await saveIntoConflict({ lat: 34.2, lon: 35.9 }, [
    'Latitude',
    '33.99',
  ]);

  expect(await saveAgain(app)).toMatchObject({
    lat: 33.99,
    lon: SAINT_GEORGE.lon,
  });
});

test('the newer record can be loaded after a conflict', async () => {
  await saveIntoConflict({ nameEn: 'Their name' });

  await pressControl('Load theirs');

  expect(await screen.findByDisplayValue('Their name')).toBeOnTheScreen();
});

test('a background refetch does not advance the version', async () => {
  const app = await openSaintGeorge();
  storeChanges(app, { nameEn: 'Their name' });
  await app.advanceMinutes(1);
  await screen.findByText('Their name');

  await pressControl('Save');

  expect((await waitForRequest(app, UPDATE_ROUTE)).body).toMatchObject({
    version: 1,
  });
});

test('a change made after the reported conflict is not overwritten', async () => {
  const app = await saveIntoConflict({ nameEn: 'Their name' });
  storeChanges(app, { nameEn: 'Their second name', version: 3 });
  await app.advanceMinutes(1);
  await screen.findByText('Their second name');

  expect(await saveAgain(app)).toMatchObject({ version: 2 });
});

test('a retry after a lost reply repeats the id', async () => {
  const app = await openNewChurch({ routes: { [CREATE_ROUTE]: LOST_REPLY } });
  await typePosition('33.98', '35.62');
  await pressControl('Save');
  await screen.findByText(/could not be reached/);

  await pressControl('Save');

  const retry = await waitForRequest(app, CREATE_ROUTE, 1);
  expect(retry.body).toEqual(listRequests(app, CREATE_ROUTE)[0].body);
});

test('a new church that an earlier attempt stored is saved as an update', async () => {
  const app = await openNewChurch({
    routes: {
      [CREATE_ROUTE]: LOST_REPLY,
      'PUT /churches/{id}': { body: SAINT_GEORGE },
    },
  });
  await typePosition('33.98', '35.62');
  await pressControl('Save');
  await screen.findByText(/could not be reached/);
  storeChanges(app, {});
  app.fakeServer.routes[CREATE_ROUTE] = CONFLICT;
  await pressControl('Save');
  await screen.findByText(/Someone else changed this record/);

  await pressControl('Save');

  expect(await screen.findByText(/Church saved/)).toBeOnTheScreen();
});

test('a lost reply refetches the data, since the write may have been stored', async () => {
  const app = await openSaintGeorge({ [UPDATE_ROUTE]: LOST_REPLY });
  storeChanges(app, { nameEn: 'Stored name' });

  await pressControl('Save');

  expect(await screen.findByText('Stored name')).toBeOnTheScreen();
});

test('deleting a church that is already deleted succeeds', async () => {
  await openSaintGeorge({ [DELETE_ROUTE]: createErrorReply(404, 'not_found') });

  await pressControl('Delete church');
  await pressControl('Delete');

  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
});
