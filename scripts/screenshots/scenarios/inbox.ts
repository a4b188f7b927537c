import { buildReport } from '../../../dev/fake-server/staffFixtures';
import type { Scenario } from '../scenario';
import { createAdminOptions } from '../staffSteps';

const screen = { name: 'Inbox' } as const;

export const scenarios: Scenario[] = [
  { name: 'open', options: createAdminOptions(screen) },
  {
    name: 'resolved',
    options: createAdminOptions(screen, {
      'GET /staff/reports': {
        body: [buildReport({ resolvedAt: '2027-06-12T11:00:00.000Z' })],
      },
    }),
    run: ({ page, t }) =>
      page.getByRole('radio', { name: t('staff.inbox.resolved.tab') }).click(),
  },
  {
    name: 'empty',
    options: createAdminOptions(screen, { 'GET /staff/reports': { body: [] } }),
  },
];
