import { createErrorReply } from '../../../dev/fake-server/routeTable';
import type { Scenario, ScenarioContext } from '../scenario';
import { createAdminOptions, pressButton } from '../staffSteps';

const options: Scenario['options'] = {
  screen: { name: 'SignIn' },
  routes: {
    'POST /auth/request': { status: 202 },
    'POST /auth/verify': createErrorReply(400, 'invalid_code'),
  },
};

async function requestCode({ page, t }: ScenarioContext): Promise<void> {
  await page.getByLabel(t('auth.email')).fill('rita@naqous.test');
  await pressButton({ page }, t('auth.sendCode'));
}

export const scenarios: Scenario[] = [
  { name: 'email', options },
  {
    name: 'offline',
    options: { ...options, isConnected: false },
    run: requestCode,
  },
  { name: 'code', options, run: requestCode },
  {
    name: 'wrong-code',
    options,
    async run(context) {
      await requestCode(context);
      await context.page.getByLabel(context.t('auth.code')).fill('123456');
    },
  },
  {
    name: 'session-ended',
    options: createAdminOptions(
      { name: 'Dashboard' },
      { 'GET /auth/me': createErrorReply(401, 'unauthenticated') },
    ),
  },
  {
    name: 'account',
    options: createAdminOptions({ name: 'Settings' }),
    height: 1100,
  },
  {
    name: 'sign-out',
    options: createAdminOptions({ name: 'Settings' }),
    run: context => pressButton(context, context.t('auth.signOut.action')),
  },
];
