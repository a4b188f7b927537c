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

/**
 * Needs either the keychain or the server to drop the token. If neither does,
 * it rejects, because the next launch would be signed in again.
 */
export async function signOut({
  api,
  keychain,
}: SessionServices): Promise<void> {
  const headers = { Authorization: `Bearer ${useAuthStore.getState().token}` };
  const revokeToken = () =>
    callApi(signal => api.POST('/auth/sign-out', { headers, signal }));
  const isDeleted = await keychain.deleteToken().then(
    () => true,
    () => false,
  );
  if (!isDeleted) {
    await revokeToken();
  }
  useAuthStore.setState({ token: null, hasSessionEnded: false });
  if (isDeleted) {
    await revokeToken().catch(() => {});
  }
}

/** Forgets a token that the server has refused. */
export function endSession({ keychain }: SessionServices): void {
  useAuthStore.setState({ token: null, hasSessionEnded: true });
  // A token left in the keychain is refused again after the next launch.
  keychain.deleteToken().catch(() => {});
}
