import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createFakeCatalogue } from '../dev/fake-server/createFakeCatalogue';
import { callApi } from '../src/api/callApi';
import { expect, test } from './support/fixtures';
import { publishChurches } from './support/publishChurches';

/** Far ahead, because the server judges dates by its own clock. */
const SATURDAY_1800 = '2037-06-13T18:00:00+03:00';
const NEXT_SUNDAY = '2037-06-14';
const OPTIONS = { server: 'real', now: SATURDAY_1800 } as const;

const TWELVE_CHURCHES = createFakeCatalogue()
  .getChurches()
  .slice(0, 12)
  .map(({ nameEn, town, lat, lon }) => ({ nameEn, town, lat, lon }));
const SUNDAY_CHURCH = {
  nameEn: 'Saint Maron',
  nameAr: 'مار مارون',
  rules: [{ weekdays: [7], startTime: '10:00' }],
};

function openChurch(page: Page): Promise<void> {
  return page.getByTestId('church-row').click();
}

test('Acceptance check 1: the nearest ten have road figures, sorted by time', async ({
  app,
  backend,
  page,
}) => {
  await publishChurches(backend, TWELVE_CHURCHES);

  await app.launch(OPTIONS);

  const rows = page.getByTestId('church-row');
  await expect(rows).toHaveText(Array(10).fill(/\d+ min[\d.]+\skm$/));
  const minutes = (await rows.getByText(/^\d+ min$/).allTextContents()).map(
    text => parseInt(text, 10),
  );
  expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
});

test('Acceptance check 2: without routing, distances are labelled straight lines', async ({
  app,
  backend,
  page,
}) => {
  await publishChurches(backend, TWELVE_CHURCHES);
  await page.route('**/routes', route => route.abort());

  await app.launch(OPTIONS);

  await expect(page.getByText('Road times unavailable')).toBeVisible();
  await expect(page.getByTestId('church-row')).toHaveText(
    Array(10).fill(/≈\s[\d.]+\skm\(straight line\)$/),
  );
});

test('Acceptance check 3: on Saturday evening, a Sunday rule shows tomorrow', async ({
  app,
  backend,
  page,
}) => {
  await publishChurches(backend, [SUNDAY_CHURCH]);
  await app.launch(OPTIONS);

  await openChurch(page);

  await expect(page.getByRole('heading', { name: /^Tomorrow/ })).toBeVisible();
  await expect(
    page.getByRole('group', { name: /^Mass, 10:00\sam/ }),
  ).toHaveCount(1);
});

test('Acceptance check 4: a cancelled mass is struck through', async ({
  app,
  backend,
  page,
}) => {
  const { admin, churches } = await publishChurches(backend, [SUNDAY_CHURCH]);
  const ruleId = churches[0].rules[0].id;
  await callApi(() =>
    admin.api.POST('/exceptions', {
      body: { id: randomUUID(), ruleId, date: NEXT_SUNDAY, action: 'cancel' },
    }),
  );
  await app.launch(OPTIONS);

  await openChurch(page);

  await expect(
    page.getByRole('group', { name: /^Cancelled, Mass/ }).getByText('10:00'),
  ).toHaveCSS('text-decoration-line', 'line-through');
});

test('Acceptance check 5: Soonest keeps a mass for 15 minutes after its start', async ({
  app,
  backend,
  page,
}) => {
  await publishChurches(backend, [
    { nameEn: 'Saint Elias', rules: [{ weekdays: [6], startTime: '17:40' }] },
    { nameEn: 'Saint Rita', rules: [{ weekdays: [6], startTime: '17:50' }] },
    SUNDAY_CHURCH,
  ]);

  await app.launch(OPTIONS);

  await expect(page.getByTestId('prayer-card')).toHaveText([
    /Saint RitaStarted 10 min ago/,
    /Saint MaronTomorrow/,
    /Saint EliasNext Saturday/,
    /Saint RitaNext Saturday/,
  ]);
});

test('Acceptance check 10: Favourites works offline under "Last updated"', async ({
  app,
  backend,
  page,
}) => {
  await publishChurches(backend, [SUNDAY_CHURCH]);
  await app.launch(OPTIONS);
  await openChurch(page);
  await page
    .getByRole('button', { name: 'Add Saint Maron to favourites' })
    .click();

  await app.launch({ ...OPTIONS, isConnected: false });
  await page.getByRole('tab', { name: 'Favourites' }).click();

  await expect(
    page.getByRole('button', { name: /^Saint Maron.*tomorrow 10:00/ }),
  ).toBeVisible();
  await expect(page.getByText(/^Last updated today/).last()).toBeVisible();
});

test('Acceptance check 11: Arabic shows Church Detail right to left', async ({
  app,
  backend,
  page,
}) => {
  await publishChurches(backend, [SUNDAY_CHURCH]);
  await app.launch(OPTIONS);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('tab', { name: 'بالقرب' }).click();

  await openChurch(page);

  const arabicName = page.getByRole('heading', { name: 'مار مارون' });
  const englishName = page.getByText('Saint Maron');
  await expect(arabicName).toHaveCSS('direction', 'rtl');
  const [arabicBox, englishBox] = await Promise.all([
    arabicName.boundingBox(),
    englishName.boundingBox(),
  ]);
  expect(arabicBox?.x).toBeGreaterThan(englishBox?.x ?? Infinity);
});
