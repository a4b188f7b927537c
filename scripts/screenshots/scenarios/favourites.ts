import type { PreviewOptions } from '../../../dev/preview/previewOptions';
import type { Scenario } from '../scenario';

const FAVOURITES = [
  'saint-george-sarba',
  'our-lady-of-lebanon',
  'our-lady-haret-sakher',
  'saint-michael-zouk',
].map(churchId => ({ churchId, addedAt: '2027-06-01T09:00:00.000Z' }));

const OPTIONS: PreviewOptions = {
  screen: { name: 'Favourites' },
  storageItems: {
    favourites: JSON.stringify({ version: 1, value: FAVOURITES }),
  },
};

export const scenarios: Scenario[] = [
  { name: 'list', options: OPTIONS },
  { name: 'empty', options: { screen: { name: 'Favourites' } } },
  {
    name: 'default-types',
    options: { ...OPTIONS, settings: { defaultTypes: ['rosary'] } },
  },
  {
    name: 'offline',
    options: OPTIONS,
    async run({ app, page }) {
      await page.getByTestId('church-row').last().waitFor();
      await app.setConnected(false);
    },
  },
  { name: 'loading', options: { ...OPTIONS, switches: { delayMs: 60_000 } } },
  { name: 'first-launch-offline', options: { ...OPTIONS, isConnected: false } },
];
