import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { useAuthStore } from './authStore';
import { createAuthMiddleware } from './createAuthMiddleware';
import { endSession } from './session';

export function startAuth(
  services: Pick<Services, 'api' | 'keychain' | 'lifecycle'>,
): Unsubscribe {
  useAuthStore.setState(useAuthStore.getInitialState());
  const middleware = createAuthMiddleware(() => endSession(services));
  services.api.use(middleware);

  // The keychain is locked in a background launch before the phone's first unlock.
  let isTokenUnread = true;
  async function restoreToken(): Promise<void> {
    const token = await services.keychain.readToken().catch(() => undefined);
    if (isTokenUnread) {
      isTokenUnread = token === undefined;
      useAuthStore.setState({ isRestoring: false, token: token ?? null });
    }
  }
  // A sign-in replaces the stored token, so a late read must not apply.
  const unsubscribeFromAuth = useAuthStore.subscribe(({ token }) => {
    isTokenUnread &&= token === null;
  });
  const unsubscribeFromForeground = services.lifecycle.subscribeToForeground(
    () => isTokenUnread && restoreToken(),
  );
  void restoreToken();

  return () => {
    isTokenUnread = false;
    unsubscribeFromAuth();
    unsubscribeFromForeground();
    services.api.eject(middleware);
  };
}
