import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { callApi } from '../src/api/callApi';
import type { Rule } from '../src/api/types';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  createAdmin,
  createChurch,
  findGrouping,
} from './support/staffActions';
import type { Backend } from './support/startBackend';

const EDITOR_EMAIL = 'sarba@naqous.test';
/** On a Saturday that stays in the future of the server’s own clock. */
const PHONE = {
  server: 'real',
  now: '2038-06-12T14:00:00Z',
  uses24HourClock: true,
} as const;

/** Opens the Schedule Editor of a new church as its diocese's editor. Returns the church's id. */
async function openAsEditor(
  app: AppDriver,
  backend: Backend,
  rules: Partial<Rule>[],
): Promise<string> {
  await backend.runCli('seed');
  const admin = await createAdmin(backend);
  const { id: groupingId } = await findGrouping(backend, 'Sarba');
  const { id: churchId } = await createChurch(admin, { groupingId, rules });
  await callApi(() =>
    admin.api.POST('/admin/staff', {
      body: {
        id: randomUUID(),
        email: EDITOR_EMAIL,
        role: 'editor',
        groupingIds: [groupingId],
      },
    }),
  );
  const { token } = await backend.signIn(EDITOR_EMAIL);
  await app.launch({ ...PHONE, keychainItems: { token } });
  await app.openScreen({ name: 'ScheduleEditor', params: { churchId } });
  return churchId;
}

/** Clears the phone first, so that nothing comes from the editor's cache. */
async function openAsVisitor(app: AppDriver, churchId: string): Promise<void> {
  await app.page.evaluate(() => {
    localStorage.clear();
    sessionStorage.clear();
  });
  await app.launch(PHONE);
  await app.openScreen({ name: 'ChurchDetail', params: { churchId } });
}

async function cancelSundayMass(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Next 7 days' }).click();
  await page.getByRole('button', { name: /^Mass, 10:00/ }).click();
  await page.getByLabel('Reason that visitors see').fill('Parish retreat');
  await page.getByRole('button', { name: 'Cancel on this date' }).click();
  await expect(page.getByRole('button', { name: /^Cancelled/ })).toBeVisible();
}

test('an editor cancels Sunday’s mass and a visitor sees it struck through', async ({
  app,
  backend,
  page,
}) => {
  const churchId = await openAsEditor(app, backend, [{}]);
  await cancelSundayMass(page);

  await openAsVisitor(app, churchId);
  const row = page.getByLabel('Cancelled, Mass, 10:00, Parish retreat');
  await expect(row.getByText('10:00')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
});

test('a Good Friday time reaches a visitor as a special service', async ({
  app,
  backend,
  page,
}) => {
  const churchId = await openAsEditor(app, backend, []);
  await page.getByRole('button', { name: 'Add a weekly time' }).click();
  await page.getByRole('radio', { name: 'Holy Week' }).click();
  await page.getByRole('button', { name: /^Feast day/ }).click();
  await page.getByRole('radio', { name: 'Good Friday' }).click();
  await page.getByRole('button', { name: /^Start time/ }).click();
  await app.pickDateTime('15:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByText('On Good Friday each year', { exact: true }),
  ).toBeVisible();

  await openAsVisitor(app, churchId);
  await expect(page.getByTestId('schedule-day-2039-04-08')).toContainText(
    '15:00',
  );
});

test('changing a rule’s weekday removes its cancellation after confirmation', async ({
  app,
  backend,
  page,
}) => {
  await openAsEditor(app, backend, [{}]);
  await cancelSundayMass(page);
  await page.getByRole('radio', { name: 'Times' }).click();
  await page.getByRole('button', { name: /^Mass at 10:00/ }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Remove and save' }).click();

  await expect(
    page.getByRole('button', { name: /every Monday\./ }),
  ).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Changes' })).toHaveCount(0);
});
