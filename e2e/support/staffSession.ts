import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { ScreenTarget } from '../../dev/simulator/launchOptions';
import { callApi } from '../../src/api/callApi';
import type { StaffUser } from '../../src/api/types';
import type { AppDriver } from './AppDriver';
import type { Backend, StaffSession } from './startBackend';

export const EDITOR_EMAIL = 'rita@naqous.test';

export function inviteEditor(
  { api }: StaffSession,
  groupingIds: string[],
): Promise<StaffUser> {
  return callApi(() =>
    api.POST('/admin/staff', {
      body: {
        id: randomUUID(),
        email: EDITOR_EMAIL,
        role: 'editor',
        groupingIds,
      },
    }),
  );
}

/** Launches on the real server with the session's token in the keychain. */
export function launchSignedIn(
  app: AppDriver,
  { token }: StaffSession,
  screen: ScreenTarget,
): Promise<void> {
  return app.launch({ server: 'real', keychainItems: { token }, screen });
}

/** Completes the open sign-in screen with the code that arrives by SMTP. */
export async function signInByMail(
  page: Page,
  backend: Backend,
  email: string,
): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send code');
  await page
    .getByLabel('6-digit code')
    .fill(await backend.readSignInCode(email));
}

/** Presses the last match, which is the one in an open sheet or dialog. A string matches the whole name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
