import { randomUUID } from 'node:crypto';
import { callApi } from '../src/api/callApi';
import { expect, test } from './support/fixtures';
import { publishChurches } from './support/publishChurches';
import {
  EDITOR_EMAIL,
  inviteEditor,
  launchSignedIn,
  pressButton,
} from './support/staffSession';
import type { Backend } from './support/startBackend';

/** One Maronite diocese, Jounieh, with one church. */
async function setUpAdmin(backend: Backend) {
  const { admin, churches } = await publishChurches(backend, [{}]);
  const readCatalogue = () => callApi(() => backend.api.GET('/catalogue'));
  return { admin, church: churches[0], readCatalogue };
}

test('a renamed grouping shows in the list at once', async ({
  app,
  backend,
  page,
}) => {
  const { admin } = await setUpAdmin(backend);
  await launchSignedIn(app, admin, { name: 'AdminGroupings' });
  await pressButton(page, /^Diocese of Jounieh/);
  await page.getByLabel('Name in English').fill('Keserwan');

  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: /^Diocese of Keserwan/ }),
  ).toBeVisible();
});

test('a grouping is deleted only once it has no churches', async ({
  app,
  backend,
  page,
}) => {
  const { admin, church, readCatalogue } = await setUpAdmin(backend);
  await launchSignedIn(app, admin, { name: 'AdminGroupings' });
  await pressButton(page, /^Diocese of Jounieh/);
  await pressButton(page, 'Delete grouping');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('alert')).toContainText('still has churches');
  await callApi(() =>
    admin.api.DELETE('/churches/{id}', { params: { path: { id: church.id } } }),
  );

  await pressButton(page, 'Delete');

  await expect(page.getByText('No groupings yet')).toBeVisible();
  expect((await readCatalogue()).groupings).toEqual([]);
});

test('a denomination’s calendars are edited', async ({
  app,
  backend,
  page,
}) => {
  const { admin } = await setUpAdmin(backend);
  await launchSignedIn(app, admin, { name: 'AdminDenominations' });
  await pressButton(page, /^Maronite/);
  await page.getByRole('radio', { name: 'Eastern (Julian)' }).click();
  await page.getByRole('radio', { name: '7 January' }).click();

  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Maronite/ })).toContainText(
    /Eastern Easter.*Christmas 7 Jan/,
  );
});

test('a denomination with groupings cannot be deleted', async ({
  app,
  backend,
  page,
}) => {
  const { admin, readCatalogue } = await setUpAdmin(backend);
  await launchSignedIn(app, admin, { name: 'AdminDenominations' });
  await pressButton(page, /^Maronite/);

  await pressButton(page, 'Delete denomination');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('alert')).toContainText('still has groupings');
  expect((await readCatalogue()).denominations).toHaveLength(1);
});

test('a denomination without groupings is deleted', async ({
  app,
  backend,
  page,
}) => {
  const { admin, readCatalogue } = await setUpAdmin(backend);
  await callApi(() =>
    admin.api.POST('/admin/denominations', {
      body: {
        id: randomUUID(),
        nameEn: 'Latin',
        nameAr: 'اللاتين',
        easterCalendar: 'western',
        christmas: { month: 12, day: 25 },
      },
    }),
  );
  await launchSignedIn(app, admin, { name: 'AdminDenominations' });
  await pressButton(page, /^Latin/);

  await pressButton(page, 'Delete denomination');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Latin', { exact: true })).toHaveCount(0);
  expect((await readCatalogue()).denominations).toMatchObject([
    { nameEn: 'Maronite' },
  ]);
});

test('a reinstated editor signs in to the same groupings', async ({
  app,
  backend,
  page,
}) => {
  const { admin, church } = await setUpAdmin(backend);
  const { id } = await inviteEditor(admin, [church.groupingId]);
  await launchSignedIn(app, admin, { name: 'AdminStaff' });
  await pressButton(page, /rita@/);
  await pressButton(page, 'Revoke access');
  await pressButton(page, 'Revoke');
  await expect(page.getByRole('heading', { name: 'Revoked' })).toBeVisible();

  await pressButton(page, /rita@/);
  await pressButton(page, 'Reinstate');

  await expect(page.getByText(/^Invitation sent/)).toBeVisible();
  const editor = await backend.signIn(EDITOR_EMAIL);
  expect(await callApi(() => editor.api.GET('/auth/me'))).toMatchObject({
    id,
    groupingIds: [church.groupingId],
  });
});

test('recent changes name an edit and its editor', async ({
  app,
  backend,
  page,
}) => {
  const { admin, church } = await setUpAdmin(backend);
  await inviteEditor(admin, [church.groupingId]);
  const editor = await backend.signIn(EDITOR_EMAIL);
  await callApi(() =>
    editor.api.PUT('/churches/{id}', {
      params: { path: { id: church.id } },
      body: { ...church, nameEn: 'Saint Rafqa' },
    }),
  );

  await launchSignedIn(app, admin, { name: 'AdminChanges' });

  await expect(
    page.getByRole('button', { name: /^Saint Rafqa/ }),
  ).toContainText(/Edited.*Church.*rita@naqous\.test/);
});
