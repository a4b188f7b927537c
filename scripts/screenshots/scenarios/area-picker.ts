import { POSITIONS } from '../../../dev/stand-ins/location';
import type { Scenario } from '../scenario';

const screen = { name: 'AreaPicker' } as const;

export const scenarios: Scenario[] = [
  { name: 'suggestions', options: { screen } },
  {
    name: 'recent',
    options: { screen },
    async run({ app, page }) {
      for (const query of ['Keserwan', 'Achrafieh', 'Zahle']) {
        await page.getByRole('searchbox').fill(query);
        await page.getByRole('searchbox').press('Enter');
        await page.getByRole('searchbox').waitFor({ state: 'detached' });
        await app.openScreen(screen);
      }
    },
  },
  {
    name: 'results',
    options: { screen },
    run: ({ page, language }) =>
      page.getByRole('searchbox').fill(language === 'ar' ? 'جبيل' : 'Jbeil'),
  },
  {
    name: 'no-match',
    options: { screen },
    run: ({ page }) => page.getByRole('searchbox').fill('Marseille'),
  },
  { name: 'denied', options: { screen, permission: 'denied' } },
  { name: 'blocked', options: { screen, permission: 'blocked' } },
  { name: 'abroad', options: { screen, position: POSITIONS.paris } },
  {
    name: 'timeout',
    options: { screen },
    async run({ page, t }) {
      await page.evaluate(() => {
        window.preview.standIns.location.failure = 'timeout';
      });
      await page.getByRole('button', { name: t('area.useMyLocation') }).click();
    },
  },
];
