import { POSITIONS } from '../dev/stand-ins/location';
import { expect, test } from './support/fixtures';

test('Acceptance check 6: with location denied, the search key sets Zahle as the area', async ({
  app,
  page,
}) => {
  await app.launch({
    permission: 'denied',
    settings: { hasAnsweredLocationPrompt: false },
  });
  await page.getByRole('button', { name: 'Use my location' }).click();

  const field = page.getByRole('searchbox', { name: 'Town or district' });
  await expect(field).toBeFocused();
  await field.pressSequentially('Zahle');
  await field.press('Enter');

  await expect(page.getByText('Near: Zahle')).toBeVisible();
  await expect(page.getByTestId('church-row').first()).toContainText('Zahle');
  await expect
    .poll(() =>
      page.evaluate(() => window.preview.standIns.routing.calls.at(-1)?.origin),
    )
    .toMatchObject({
      lat: expect.closeTo(POSITIONS.zahle.lat, 2),
      lon: expect.closeTo(POSITIONS.zahle.lon, 2),
    });
});

test('Search renders a long list as it scrolls, past its first page', async ({
  app,
  page,
}) => {
  const churches = Array.from({ length: 130 }, (_, index) => ({
    id: `${index}`,
    nameEn: `Chapel ${index}`,
    lat: POSITIONS.jounieh.lat + index / 1000,
  }));
  await app.launch({ screen: { name: 'Search' }, catalogue: { churches } });
  await page.getByRole('searchbox').fill('chapel');
  await page.getByText('130 churches').hover();
  const lastRow = page.getByText('Chapel 129');
  await expect(lastRow).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(lastRow).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
