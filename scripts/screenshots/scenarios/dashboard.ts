import { createErrorReply } from '../../../dev/fake-server/routeTable';
import type { Scenario } from '../scenario';
import { createAdminOptions, pressButton } from '../staffSteps';

const screen = { name: 'Dashboard' } as const;
const options = createAdminOptions(screen);

export const scenarios: Scenario[] = [
  { name: 'admin', options },
  {
    name: 'editor',
    signedInAs: 'editor@naqous.test',
    options: { screen },
    run: ({ page, t }) =>
      page
        .getByRole('button', { name: t('staff.dashboard.addChurch') })
        .waitFor(),
  },
  {
    name: 'town-filter',
    options,
    run: ({ page, t }) =>
      page
        .getByRole('button', { name: t('staff.filter.town'), exact: true })
        .click(),
  },
  {
    name: 'no-matches',
    options,
    run: ({ page, t }) =>
      page.getByLabel(t('staff.filter.placeholder')).fill('xyzxyz'),
  },
  {
    name: 'feast-gaps',
    options,
    run: context => pressButton(context, context.t('staff.feasts.review')),
  },
  {
    name: 'empty',
    options: createAdminOptions(screen, {
      'GET /staff/churches': { body: [] },
      'GET /staff/feast-gaps': { body: [] },
    }),
  },
  { name: 'loading', options: { ...options, switches: { delayMs: 7_000 } } },
  {
    name: 'error',
    options: createAdminOptions(screen, {
      'GET /staff/churches': createErrorReply(500, 'internal_error'),
    }),
  },
  { name: 'offline-launch', options: { ...options, isConnected: false } },
  {
    name: 'offline',
    options,
    async run({ app, page, t }) {
      await page.getByLabel(t('staff.filter.placeholder')).waitFor();
      await app.setConnected(false);
    },
  },
];
