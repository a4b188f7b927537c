import { expect, test } from './support/fixtures';
import {
  createAdmin,
  createChurch,
  findGrouping,
} from './support/staffActions';

test('the app downloads a church created on the real server', async ({
  app,
  backend,
  page,
}) => {
  await backend.runCli('seed');
  const admin = await createAdmin(backend);
  const grouping = await findGrouping(backend, 'Jounieh');
  const church = await createChurch(admin, {
    groupingId: grouping.id,
    nameEn: 'Saint Rafqa',
    rules: [{ weekdays: [7] }],
  });

  await app.launch({
    server: 'real',
    screen: { name: 'ChurchDetail', params: { churchId: church.id } },
  });

  await expect(
    page.getByRole('heading', { name: 'Saint Rafqa' }),
  ).toBeVisible();
});
