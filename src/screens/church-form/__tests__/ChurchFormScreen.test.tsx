import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../../dev/fake-server/routeTable';
import { SAINT_GEORGE } from '../../../../dev/fake-server/staffFixtures';
import {
  fillField,
  listRequests,
  pressControl,
  renderStaffScreen,
  waitForRequest,
} from '../../../../test/staffScreens';
import {
  CREATE_ROUTE,
  openNewChurch,
  openSaintGeorge,
  typePosition,
  UPDATE_ROUTE,
} from './churchFormSteps';

const DELETE_ROUTE = `DELETE /churches/${SAINT_GEORGE.id}`;

async function saveIntoConflict() {
  const app = await openSaintGeorge({
    [UPDATE_ROUTE]: createErrorReply(409, 'version_conflict'),
  });
  app.fakeServer.routes['GET /staff/churches/{id}'] = {
    body: { ...SAINT_GEORGE, nameEn: 'Their name', version: 2 },
  };
  await fillField('Name in English', 'My name');
  await pressControl('Save');
  await screen.findByText(/Someone else changed this record/);
  return app;
}

test('a new church goes on to its schedule', async () => {
  await openNewChurch();
  await typePosition('33.98', '35.62');

  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: 'Add a weekly time' }),
  ).toBeOnTheScreen();
});

test('a church needs a name in one language', async () => {
  await openNewChurch();
  await fillField('Name in English', ' ');

  await pressControl('Save');

  expect(
    await screen.findByText('Enter a name in English or Arabic'),
  ).toBeOnTheScreen();
});

test('the denomination narrows the groupings', async () => {
  await renderStaffScreen({ name: 'ChurchForm', params: {} });

  await pressControl(/^Denomination:/);
  await pressControl('Latin', 'radio');
  await pressControl(/^Grouping:/);

  expect(screen.getByRole('radio', { name: 'Jesuits' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Diocese of Sarba' })).toBeNull();
});

test('saving unchanged sends the stored fields', async () => {
  const app = await openSaintGeorge();

  await pressControl('Save');

  expect(SAINT_GEORGE).toMatchObject(
    (await waitForRequest(app, UPDATE_ROUTE)).body as object,
  );
});

test('a double tap on Save sends one request', async () => {
  const app = await openSaintGeorge();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Saved');
  expect(listRequests(app, UPDATE_ROUTE)).toHaveLength(1);
});

test('a retry after a lost reply repeats the id', async () => {
  const app = await openNewChurch({
    routes: { [CREATE_ROUTE]: { status: 504 } },
  });
  await typePosition('33.98', '35.62');
  await pressControl('Save');
  await screen.findByText(/could not be reached/);

  await pressControl('Save');

  const retry = await waitForRequest(app, CREATE_ROUTE, 1);
  expect(retry.body).toEqual(listRequests(app, CREATE_ROUTE)[0].body);
});

test("a saved change shows on the editor's own Home", async () => {
  const app = await openSaintGeorge();
  app.fakeServer.catalogue.putChurch({
    id: SAINT_GEORGE.id,
    nameEn: 'Saint George the Martyr',
  });

  await pressControl('Save');

  expect(await screen.findAllByText('Saint George the Martyr')).not.toEqual([]);
});

test('a refused save keeps the input', async () => {
  const app = await openSaintGeorge();
  app.fakeServer.switches.isForbidden = true;
  await fillField('Name in English', 'My name');

  await pressControl('Save');

  expect(
    await screen.findByText('No permission for this grouping'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name in English')).toHaveDisplayValue(
    'My name',
  );
});

test("the server's reason shows under its field", async () => {
  await openSaintGeorge({
    [UPDATE_ROUTE]: {
      status: 400,
      body: {
        code: 'validation_failed',
        message: '',
        fields: { phone: 'invalid_phone' },
      },
    },
  });

  await pressControl('Save');

  expect(await screen.findByText(/Enter a Lebanese number/)).toBeOnTheScreen();
});

test('a website with another scheme is refused', async () => {
  await openSaintGeorge();
  await fillField('Website', 'ftp://parish.test');

  await pressControl('Save');

  expect(
    await screen.findByText(/starts with http or https/),
  ).toBeOnTheScreen();
});

test('saving again after a conflict sends the input with the newer version', async () => {
  const app = await saveIntoConflict();

  await pressControl('Save');

  expect((await waitForRequest(app, UPDATE_ROUTE, 1)).body).toMatchObject({
    nameEn: 'My name',
    version: 2,
  });
});

test('the newer record can be loaded after a conflict', async () => {
  await saveIntoConflict();

  await pressControl('Load theirs');

  expect(await screen.findByDisplayValue('Their name')).toBeOnTheScreen();
});

test('a background refetch does not advance the version', async () => {
  const app = await openSaintGeorge();
  app.fakeServer.routes['GET /staff/churches/{id}'] = {
    body: { ...SAINT_GEORGE, nameEn: 'Their name', version: 2 },
  };
  await app.advanceMinutes(1);
  await screen.findByText('Their name');

  await pressControl('Save');

  expect((await waitForRequest(app, UPDATE_ROUTE)).body).toMatchObject({
    version: 1,
  });
});

test('Save is disabled offline', async () => {
  const app = await openSaintGeorge();

  await app.setConnected(false);

  expect(screen.getByText('Connect to save')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('going back asks before discarding edits', async () => {
  await openNewChurch();

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a hidden church says that an admin hid it', async () => {
  await openSaintGeorge({
    'GET /staff/churches/{id}': { body: { ...SAINT_GEORGE, hidden: true } },
  });

  expect(screen.getByText('Hidden by an admin')).toBeOnTheScreen();
});

test('a deleted church cannot be opened', async () => {
  await renderStaffScreen(
    { name: 'ChurchForm', params: { churchId: 'deleted' } },
    {
      routes: {
        'GET /staff/churches/{id}': createErrorReply(404, 'not_found'),
      },
    },
  );

  expect(
    await screen.findByText('This record no longer exists.'),
  ).toBeOnTheScreen();
});

test('a cancelled deletion sends nothing', async () => {
  const app = await openSaintGeorge();

  await pressControl('Delete church');
  await pressControl('Cancel');

  expect(listRequests(app, DELETE_ROUTE)).toEqual([]);
});

test('a confirmed deletion closes the form', async () => {
  await openSaintGeorge({ [DELETE_ROUTE]: { status: 204 } });

  await pressControl('Delete church');
  await pressControl('Delete');

  await waitFor(() =>
    expect(screen.queryByLabelText('Name in English')).toBeNull(),
  );
});
