import type { Page } from '@playwright/test';
import { callApi } from '../src/api/callApi';
import type { StaffChurch } from '../src/api/types';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  createAdmin,
  createChurch,
  findGrouping,
} from './support/staffActions';
import { launchSignedIn, pressButton } from './support/staffSession';
import type { Backend } from './support/startBackend';

const TOWN = 'Testville';

/** Selects the two draft churches of one town, and returns a function that reads them. */
async function selectTown(
  app: AppDriver,
  backend: Backend,
  page: Page,
): Promise<() => Promise<StaffChurch[]>> {
  await backend.runCli('seed');
  const admin = await createAdmin(backend);
  const { id: groupingId } = await findGrouping(backend, 'Sarba');
  await createChurch(admin, {
    groupingId,
    nameEn: 'Model Parish',
    rules: [{ startTime: '18:00' }],
  });
  const drafts = await Promise.all(
    ['Upper Chapel', 'Lower Chapel'].map(nameEn =>
      createChurch(admin, {
        groupingId,
        nameEn,
        town: TOWN,
        published: false,
        rules: [{ startTime: '09:00' }],
      }),
    ),
  );
  await launchSignedIn(app, admin, { name: 'BulkActions' });
  await pressButton(page, 'Town');
  await page.getByPlaceholder('Search', { exact: true }).fill(TOWN);
  await page.getByRole('radio', { name: TOWN }).click();
  await page.getByRole('checkbox', { name: 'Select all (2)' }).click();
  await pressButton(page, 'Choose an action');
  return () =>
    Promise.all(
      drafts.map(({ id }) =>
        callApi(() =>
          admin.api.GET('/staff/churches/{id}', { params: { path: { id } } }),
        ),
      ),
    );
}

async function confirmAction(page: Page, buttonName: string): Promise<void> {
  await pressButton(page, buttonName);
  await page.getByText('2 churches changed').waitFor();
}

test('the churches of a town are published', async ({ app, backend, page }) => {
  const readChurches = await selectTown(app, backend, page);
  await pressButton(page, 'Publish');

  await confirmAction(page, 'Publish now');

  expect(await readChurches()).toMatchObject([
    { published: true },
    { published: true },
  ]);
});

test('the churches of a town move to a grouping', async ({
  app,
  backend,
  page,
}) => {
  const readChurches = await selectTown(app, backend, page);
  const { id: groupingId } = await findGrouping(backend, 'Antelias');
  await pressButton(page, 'Move to a grouping');
  await pressButton(page, /^Grouping/);
  await page.getByRole('radio', { name: /Antelias/ }).click();

  await confirmAction(page, 'Move');

  expect(await readChurches()).toMatchObject([{ groupingId }, { groupingId }]);
});

test('a timetable replaces those of a town after a preview', async ({
  app,
  backend,
  page,
}) => {
  const readChurches = await selectTown(app, backend, page);
  await pressButton(page, 'Copy a timetable');
  await page.getByRole('radio', { name: 'Replace' }).click();
  await pressButton(page, /^Copy from/);
  await page.getByRole('radio', { name: /Model Parish/ }).click();
  await page.getByText('Churches that lose times (2)').waitFor();

  await confirmAction(page, 'Delete and replace');

  const rules = [{ startTime: '18:00' }];
  expect(await readChurches()).toMatchObject([{ rules }, { rules }]);
});
