import { callApi } from '../src/api/callApi';
import { expect, test } from './support/fixtures';
import {
  createAdmin,
  createChurch,
  findGrouping,
} from './support/staffActions';
import {
  EDITOR_EMAIL,
  inviteEditor,
  launchSignedIn,
  pressButton,
} from './support/staffSession';
import type { Backend } from './support/startBackend';

const NEW_CHURCH_FORM = { name: 'ChurchForm', params: {} } as const;

/** Seeds the database, and signs in an editor whose first grouping has a church with a Sunday mass. */
async function setUpEditor(backend: Backend, groupingNames: string[]) {
  await backend.runCli('seed');
  const admin = await createAdmin(backend);
  const groupings = await Promise.all(
    groupingNames.map(name => findGrouping(backend, name)),
  );
  const groupingIds = groupings.map(({ id }) => id);
  const user = await inviteEditor(admin, groupingIds);
  const church = await createChurch(admin, {
    groupingId: groupingIds[0],
    nameEn: 'Saint Barbara of the Pines',
    rules: [{ weekdays: [7], startTime: '10:00' }],
  });
  const editor = await backend.signIn(EDITOR_EMAIL);
  const readChurch = () =>
    admin.api.GET('/staff/churches/{id}', {
      params: { path: { id: church.id } },
    });
  const form = { name: 'ChurchForm', params: { churchId: church.id } } as const;
  return { admin, editor, user, groupingIds, church, readChurch, form };
}

test('Acceptance check 7: a Saida editor’s save of a Beirut church is refused', async ({
  app,
  backend,
  page,
}) => {
  const { admin, editor, user, groupingIds, church, readChurch, form } =
    await setUpEditor(backend, ['Beirut', 'Saida']);
  // A form opens only within scope, so Beirut is taken away after it has opened.
  await launchSignedIn(app, editor, form);
  await page.getByLabel('Name in English').fill('Renamed');
  const { version } = await callApi(() => editor.api.GET('/auth/me'));
  await callApi(() =>
    admin.api.PUT('/admin/staff/{id}', {
      params: { path: { id: user.id } },
      body: { version, role: 'editor', groupingIds: [groupingIds[1]] },
    }),
  );

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText(
    'No permission for this grouping',
  );
  await expect(page.getByLabel('Name in English')).toHaveValue('Renamed');
  expect((await readChurch()).data).toEqual(church);
});

test('a Saida editor cannot open a Beirut church', async ({
  app,
  backend,
  page,
}) => {
  const { admin, editor } = await setUpEditor(backend, ['Saida']);
  const beirut = await findGrouping(backend, 'Beirut');
  const church = await createChurch(admin, { groupingId: beirut.id });

  await launchSignedIn(app, editor, {
    name: 'ChurchForm',
    params: { churchId: church.id },
  });

  await expect(page.getByText('No permission for this grouping')).toBeVisible();
});

test('Acceptance check 8: a pin at latitude 40 is blocked', async ({
  app,
  backend,
  page,
}) => {
  const { editor } = await setUpEditor(backend, ['Saida']);
  const churchesBefore = await callApi(() => editor.api.GET('/staff/churches'));
  await launchSignedIn(app, editor, NEW_CHURCH_FORM);
  await page.getByLabel('Name in English').fill('Saint Rafqa');
  await page.getByLabel('Latitude').fill('40');
  await page.getByLabel('Longitude').fill('35.6');

  await pressButton(page, 'Save');

  await expect(page.getByText('Location must be in Lebanon')).toBeInViewport();
  expect(await callApi(() => editor.api.GET('/staff/churches'))).toEqual(
    churchesBefore,
  );
});

test('Acceptance check 12: a deleted church and its services leave Search', async ({
  app,
  backend,
  page,
}) => {
  const { editor, readChurch, form } = await setUpEditor(backend, ['Jounieh']);
  await launchSignedIn(app, editor, { name: 'Search' });
  await page.getByRole('searchbox').fill('Barbara Pines');
  const result = page.getByRole('button', {
    name: /Saint Barbara of the Pines/,
  });
  await expect(result).toContainText('Mass');
  await app.openScreen(form);

  await pressButton(page, 'Delete church');
  await pressButton(page, 'Delete');

  await expect(
    page.getByText('No churches match — try fewer filters'),
  ).toBeVisible();
  await expect(result).toHaveCount(0);
  expect((await readChurch()).response.status).toBe(404);
});

test('Sunday’s mass is cancelled in four taps from the dashboard', async ({
  app,
  backend,
  page,
}) => {
  const { editor, readChurch } = await setUpEditor(backend, ['Saida']);
  await launchSignedIn(app, editor, { name: 'Dashboard' });
  await page.getByRole('searchbox').fill('Barbara Pines');

  await pressButton(page, /^Saint Barbara of the Pines/);
  await page.getByRole('radio', { name: 'Next 7 days' }).click();
  await pressButton(page, /^Mass, 10:00/);
  await pressButton(page, 'Cancel on this date');

  await expect
    .poll(async () => (await readChurch()).data?.exceptions)
    .toMatchObject([{ action: 'cancel' }]);
});

test('a tap on the map makes a searched position exact', async ({
  app,
  backend,
  page,
}) => {
  const { editor, readChurch, form } = await setUpEditor(backend, ['Zahle']);
  await launchSignedIn(app, editor, form);
  await pressButton(page, 'Search an address');
  await page.getByRole('searchbox').fill('Zahle');
  await page
    .getByRole('button', { name: /^Zahle/ })
    .first()
    .click();
  await expect(page.getByText('Approximate position')).toBeVisible();

  await page.getByTestId('map-surface').click({ position: { x: 60, y: 180 } });
  await expect(page.getByText('Approximate position')).toBeHidden();
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await readChurch()).data)
    .toMatchObject({
      positionAccuracy: 'exact',
      lat: expect.closeTo(33.85, 1),
      lon: expect.closeTo(35.9, 1),
    });
});

test('a church of the same name at the same position is a possible duplicate', async ({
  app,
  backend,
  page,
}) => {
  const { editor, church } = await setUpEditor(backend, ['Jounieh']);
  await launchSignedIn(app, editor, NEW_CHURCH_FORM);

  await page
    .getByLabel('Name in English')
    .fill('St Barbara of the Pines Church');
  await page.getByLabel('Latitude').fill(`${church.lat}, ${church.lon}`);

  await expect(
    page.getByText('This church may already be listed'),
  ).toBeVisible();
});

test('saving again after a conflict stores both editors’ changes', async ({
  app,
  backend,
  page,
}) => {
  const { admin, editor, church, readChurch, form } = await setUpEditor(
    backend,
    ['Saida'],
  );
  await launchSignedIn(app, editor, form);
  await page.getByLabel('Name in English').fill('My name');
  await callApi(() =>
    admin.api.PUT('/churches/{id}', {
      params: { path: { id: church.id } },
      body: { ...church, addressText: 'Their street' },
    }),
  );
  await pressButton(page, 'Save');
  await expect(
    page.getByText('Someone else changed this record'),
  ).toBeVisible();

  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await readChurch()).data)
    .toMatchObject({ nameEn: 'My name', addressText: 'Their street' });
});

test('a revoked editor is signed out at the next save', async ({
  app,
  backend,
  page,
}) => {
  const { admin, editor, user, form } = await setUpEditor(backend, ['Saida']);
  await launchSignedIn(app, editor, form);
  await page.getByLabel('Name in English').fill('Renamed');
  await callApi(() =>
    admin.api.DELETE('/admin/staff/{id}', {
      params: { path: { id: user.id } },
    }),
  );

  await pressButton(page, 'Save');

  await expect(
    page.getByRole('heading', { name: 'You have been signed out' }),
  ).toBeVisible();
});

test('an admin hides a church from visitors', async ({
  app,
  backend,
  page,
}) => {
  const { admin } = await setUpEditor(backend, ['Jounieh']);
  await launchSignedIn(app, admin, { name: 'AdminRecords' });
  await page.getByRole('searchbox').fill('Barbara Pines');
  await pressButton(page, /^Saint Barbara of the Pines/);

  await pressButton(page, /^Hide from visitors/);

  await expect(page.getByText('Church hidden')).toBeVisible();
  await app.openScreen({ name: 'Search' });
  await page
    .getByRole('searchbox', { name: 'Church, saint, town or diocese' })
    .fill('Barbara Pines');
  await expect(
    page.getByText('No churches match — try fewer filters'),
  ).toBeVisible();
});
