import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'overview', options: { screen: { name: 'Settings' } } },
  {
    name: 'language',
    options: { screen: { name: 'Settings' } },
    async run({ page, t }) {
      await page.getByRole('button', { name: t('settings.language') }).click();
    },
  },
  {
    name: 'default-types',
    options: {
      screen: { name: 'Settings' },
      settings: { defaultTypes: ['mass', 'rosary'] },
    },
    async run({ page, t }) {
      await page
        .getByRole('button', { name: t('settings.defaultTypes') })
        .click();
    },
  },
  {
    name: 'location-help',
    options: { screen: { name: 'LocationHelp' }, permission: 'blocked' },
  },
  { name: 'about', options: { screen: { name: 'About' } }, height: 1200 },
];
