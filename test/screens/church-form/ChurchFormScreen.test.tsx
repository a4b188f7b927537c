import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/fake-server/routeTable';
import { SAINT_GEORGE } from '../../../dev/fake-server/staffFixtures';
import {
  fillField,
  listRequests,
  pressControl,
  renderStaffScreen,
  waitForRequest,
} from '../../support/staffScreens';
import {
  DELETE_ROUTE,
  openNewChurch,
  openSaintGeorge,
  typePosition,
  UPDATE_ROUTE,
} from './churchFormSteps';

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
