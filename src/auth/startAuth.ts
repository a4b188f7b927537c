import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { useAuthStore } from './authStore';
import { createAuthMiddleware } from './createAuthMiddleware';
import { endSession } from './session';

export function startAuth(
  services: Pick<Services, 'api' | 'keychain'>,
): Unsubscribe {
  useAuthStore.setState(useAuthStore.getInitialState());
  const middleware = createAuthMiddleware(() => endSession(services));
  services.api.use(middleware);

  let isStopped = false;
  void services.keychain
    .readToken()
    .catch(() => null)
    .then(token => {
      if (!isStopped && useAuthStore.getState().isRestoring) {
        useAuthStore.setState({ isRestoring: false, token });
      }
    });

  return () => {
    isStopped = true;
    services.api.eject(middleware);
  };
}
