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

const REPORT_MESSAGE = 'The Sunday mass starts at 9:30';

test('a visitor’s report reaches the editor’s inbox and is resolved there', async ({
  app,
  backend,
  page,
}) => {
  const { admin, churches } = await publishChurches(backend, [{}]);
  const [{ id: churchId, groupingId }] = churches;
  await inviteEditor(admin, [groupingId]);
  await app.launch({
    server: 'real',
    screen: { name: 'Report', params: { churchId } },
  });
  await page.getByLabel('What should it be?').fill(REPORT_MESSAGE);
  await pressButton(page, 'Send report');
  await expect(page.getByText('Your report was sent')).toBeVisible();
  await launchSignedIn(app, await backend.signIn(EDITOR_EMAIL), {
    name: 'Dashboard',
  });
  await pressButton(page, 'Inbox, 1 open');
  await expect(page.getByText(REPORT_MESSAGE)).toBeVisible();

  await pressButton(page, 'Resolve');

  await expect(page.getByText('Nothing to fix')).toBeVisible();
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(page.getByText(REPORT_MESSAGE)).toBeVisible();
});

test('the dashboard lists the churches without Christmas times', async ({
  app,
  backend,
  page,
}) => {
  const { admin, churches } = await publishChurches(backend, [
    { nameEn: 'Saint Maron', rules: [{}] },
    { nameEn: 'Saint Rafqa', rules: [{}] },
  ]);
  const year = new Date().getFullYear();
  await callApi(() =>
    admin.api.POST('/events', {
      body: {
        id: randomUUID(),
        churchId: churches[0].id,
        eventType: 'mass',
        date: `${year}-12-25`,
        startTime: '10:00',
        durationMin: 60,
        overrideLevel: 'feast',
      },
    }),
  );
  await app.launch({
    server: 'real',
    now: `${year}-12-10T10:00:00+02:00`,
    keychainItems: { token: admin.token },
    screen: { name: 'Dashboard' },
  });

  await pressButton(page, 'Review');
  await pressButton(page, /^Christmas.*25 December/);

  await expect(page.getByRole('button', { name: /^Saint Maron/ })).toBeHidden();
  await expect(
    page.getByRole('button', { name: /^Saint Rafqa/ }),
  ).toBeVisible();
});
