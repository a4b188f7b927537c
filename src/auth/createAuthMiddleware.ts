import type { Middleware } from 'openapi-fetch';
import { useAuthStore } from './authStore';

const STAFF_PATH_PATTERN =
  /^\/(staff|admin|churches|rules|events|exceptions|closures|auth\/me)(\/|$)/;

function getAuthorization(): string | null {
  const { token } = useAuthStore.getState();
  return token === null ? null : `Bearer ${token}`;
}

/**
 * Adds the token to staff routes only, so that an editor's position and reports
 * stay anonymous. A late 401 for an earlier token does not call `onTokenRefused`.
 */
export function createAuthMiddleware(onTokenRefused: () => void): Middleware {
  return {
    onRequest({ request, schemaPath }) {
      const authorization = getAuthorization();
      if (authorization && STAFF_PATH_PATTERN.test(schemaPath)) {
        request.headers.set('Authorization', authorization);
      }
    },
    onResponse({ request, response }) {
      const authorization = getAuthorization();
      if (
        response.status === 401 &&
        authorization !== null &&
        request.headers.get('Authorization') === authorization
      ) {
        onTokenRefused();
      }
    },
  };
}
