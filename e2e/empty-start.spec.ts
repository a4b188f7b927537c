import type { Page } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createAdmin } from './support/staffActions';
import {
  EDITOR_EMAIL,
  launchSignedIn,
  pressButton,
  signInByMail,
} from './support/staffSession';

async function typeNames(page: Page, nameEn: string, nameAr: string) {
  await page.getByLabel('Name in English').fill(nameEn);
  await page.getByLabel('Name in Arabic').fill(nameAr);
}

async function addDenomination({ page }: AppDriver) {
  await pressButton(page, /^Denominations/);
  await pressButton(page, 'Add a denomination');
  await typeNames(page, 'Maronite', 'الموارنة');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Maronite/ })).toBeVisible();
  await pressButton(page, 'Back');
}

async function addGrouping({ page }: AppDriver) {
  await pressButton(page, /^Groupings/);
  await pressButton(page, 'Add a grouping');
  await typeNames(page, 'Jounieh', 'نيابة جونية');
  await pressButton(page, /^Denomination:/);
  await page.getByRole('radio', { name: 'Maronite' }).click();
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('button', { name: /^Diocese of Jounieh/ }),
  ).toBeVisible();
  await pressButton(page, 'Back');
}

async function sendInvitation({ page }: AppDriver) {
  await pressButton(page, 'Invite an editor');
  await page.getByLabel('E-mail address').fill(EDITOR_EMAIL);
  await pressButton(page, /^Groupings:/);
  await page.getByRole('checkbox', { name: 'Diocese of Jounieh' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Send invitation');
  await expect(page.getByText('Invitation sent')).toBeVisible();
}

async function signOut(app: AppDriver) {
  await app.openScreen({ name: 'Settings' });
  await pressButton(app.page, 'Sign out');
  await pressButton(app.page, 'Sign out');
}

async function addPublishedChurch({ page }: AppDriver) {
  await pressButton(page, 'Add church');
  await typeNames(page, 'Saint Rafqa', 'القديسة رفقا');
  await pressButton(page, 'Use my position');
  await expect(page.getByLabel('Town in English')).not.toHaveValue('');
  await expect(page.getByRole('switch', { name: 'Published' })).toBeChecked();
  await pressButton(page, 'Save');
}

async function addSundayMass(app: AppDriver) {
  const { page } = app;
  await pressButton(page, 'Add a weekly time');
  await page.getByRole('checkbox', { name: 'Sunday' }).check();
  await pressButton(page, /^Start time:/);
  await app.pickDateTime('10:00');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('button', { name: 'Times are still correct' }),
  ).toBeVisible();
}

test('Acceptance check 9: the first church of an empty database reaches a visitor’s Home', async ({
  app,
  backend,
  page,
}) => {
  await launchSignedIn(app, await createAdmin(backend), { name: 'Admin' });
  await addDenomination(app);
  await addGrouping(app);
  await sendInvitation(app);
  await signOut(app);
  await pressButton(page, 'Staff sign-in');
  await signInByMail(page, backend, EDITOR_EMAIL);
  await expect(
    page.getByText('No churches yet — add the first one.'),
  ).toBeVisible();

  await addPublishedChurch(app);
  await addSundayMass(app);

  // Without the editor's cache and token, the next launch is a new visitor's.
  await page.evaluate(() => {
    localStorage.clear();
    sessionStorage.clear();
  });
  await app.launch({ server: 'real' });
  await expect(page.getByTestId('church-row')).toHaveText(
    /Saint Rafqa.*Mass.*10:00/,
  );
});
