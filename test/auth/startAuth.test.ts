import { waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../dev/fake-server/routeTable';
import { createSimulator } from '../../dev/simulator/createSimulator';
import { useAuthStore } from '../../src/auth/authStore';
import { signIn, signOut } from '../../src/auth/session';
import { startAuth } from '../../src/auth/startAuth';

const CREDENTIALS = { email: 'rita@naqous.test', code: '123456' };
const UNAUTHENTICATED = createErrorReply(401, 'unauthenticated');

async function startSession(keychainOverrides = {}) {
  const { services, fakeServer, standIns } = createSimulator({
    keychainItems: { token: 'stored-token' },
    routes: { 'POST /auth/verify': { body: { token: 'new-token' } } },
  });
  Object.assign(services.keychain, keychainOverrides);
  startAuth(services);
  await waitFor(() => expect(useAuthStore.getState().isRestoring).toBe(false));
  return { services, fakeServer, standIns };
}

test('a staff route carries the stored token', async () => {
  const { services, fakeServer } = await startSession();

  await services.api.GET('/staff/churches');

  expect(fakeServer.requests[0].headers.authorization).toBe(
    'Bearer stored-token',
  );
});

test('visitor routes carry no token', async () => {
  const { services, fakeServer } = await startSession();

  await services.api.GET('/catalogue');
  await services.api.POST('/routes', {
    body: { origin: { lat: 34, lon: 35.6 }, destinations: [] },
  });
  await services.api.POST('/reports', {
    body: { id: 'report', churchId: 'church', topic: 'time', message: 'Late' },
  });

  expect(
    fakeServer.requests.map(({ headers }) => headers.authorization),
  ).toEqual([undefined, undefined, undefined]);
});

test('a 401 removes the token from memory and the keychain', async () => {
  const { services, fakeServer } = await startSession();
  fakeServer.routes['GET /auth/me'] = UNAUTHENTICATED;

  await services.api.GET('/auth/me');

  expect(useAuthStore.getState()).toMatchObject({
    token: null,
    hasSessionEnded: true,
  });
  expect(await services.keychain.readToken()).toBeNull();
});

test('a 403 keeps the session', async () => {
  const { services, fakeServer } = await startSession();
  fakeServer.routes['GET /auth/me'] = createErrorReply(403, 'admin_required');

  await services.api.GET('/auth/me');

  expect(useAuthStore.getState().token).toBe('stored-token');
});

test('a late 401 for an earlier token keeps the new session', async () => {
  const { services, fakeServer } = await startSession();
  fakeServer.routes['GET /auth/me'] = async () => {
    await signIn(services, CREDENTIALS);
    return UNAUTHENTICATED;
  };

  await services.api.GET('/auth/me');

  expect(useAuthStore.getState().token).toBe('new-token');
});

test('an unreadable keychain starts signed out', async () => {
  await startSession({ readToken: () => Promise.reject(new Error('Locked')) });

  expect(useAuthStore.getState().token).toBeNull();
});

test('an unreadable keychain is read again in the foreground', async () => {
  const readToken = jest
    .fn()
    .mockRejectedValueOnce(new Error('Locked'))
    .mockResolvedValue('stored-token');
  const { standIns } = await startSession({ readToken });

  standIns.lifecycle.enterForeground();

  await waitFor(() =>
    expect(useAuthStore.getState().token).toBe('stored-token'),
  );
});

test('signing out fails when neither the keychain nor the server drops the token', async () => {
  const { services, fakeServer } = await startSession({
    deleteToken: () => Promise.reject(new Error('Locked')),
  });
  fakeServer.switches.isOffline = true;

  await expect(signOut(services)).rejects.toThrow();

  expect(useAuthStore.getState().token).toBe('stored-token');
});

test('an unwritable keychain still signs in', async () => {
  const { services } = await startSession({
    writeToken: () => Promise.reject(new Error('Locked')),
  });

  await signIn(services, CREDENTIALS);

  expect(useAuthStore.getState().token).toBe('new-token');
});

test('signing out sends the token for the server to delete', async () => {
  const { services, fakeServer } = await startSession();

  await signOut(services);

  expect(fakeServer.requests).toMatchObject([
    {
      path: '/auth/sign-out',
      headers: { authorization: 'Bearer stored-token' },
    },
  ]);
});

test('signing out offline deletes the stored token', async () => {
  const { services, fakeServer } = await startSession();
  fakeServer.switches.isOffline = true;

  await signOut(services);

  expect(await services.keychain.readToken()).toBeNull();
});
