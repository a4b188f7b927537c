import { callApi } from '../api/callApi';
import type { Services } from '../platform/services';
import { useAuthStore } from './authStore';

type SessionServices = Pick<Services, 'api' | 'keychain'>;

export async function signIn(
  { api, keychain }: SessionServices,
  body: { email: string; code: string },
): Promise<void> {
  const { token } = await callApi(signal =>
    api.POST('/auth/verify', { body, signal }),
  );
  // Without a keychain, the session still lasts until the app closes.
  await keychain.writeToken(token).catch(() => {});
  useAuthStore.setState({ isRestoring: false, token, hasSessionEnded: false });
}

/** The phone forgets the token even when the server cannot be told. */
export async function signOut({
  api,
  keychain,
}: SessionServices): Promise<void> {
  const headers = { Authorization: `Bearer ${useAuthStore.getState().token}` };
  useAuthStore.setState({ token: null, hasSessionEnded: false });
  await Promise.allSettled([
    keychain.deleteToken(),
    callApi(signal => api.POST('/auth/sign-out', { headers, signal })),
  ]);
}

/** Forgets a token that the server has refused. */
export function endSession({ keychain }: SessionServices): void {
  useAuthStore.setState({ token: null, hasSessionEnded: true });
  // A token left in the keychain is refused again after the next launch.
  keychain.deleteToken().catch(() => {});
}
