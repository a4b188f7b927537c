import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createErrorReply } from '../../../dev/fake-server/routeTable';
import { SAINT_GEORGE } from '../../../dev/fake-server/staffFixtures';
import { buildStaffUser } from '../../../dev/fake-server/staffOptions';
import {
  fillField,
  pressControl,
  renderStaffScreen,
} from '../../support/staffScreens';

const UNAUTHENTICATED = createErrorReply(401, 'unauthenticated');

const SIGN_IN_ROUTES = {
  'POST /auth/request': { status: 202 },
  'POST /auth/verify': { body: { token: 'new-token' } },
};

async function saveWithExpiredToken() {
  const app = await renderStaffScreen(
    { name: 'ChurchForm', params: { churchId: SAINT_GEORGE.id } },
    {
      routes: {
        'PUT /churches/{id}': UNAUTHENTICATED,
        ...SIGN_IN_ROUTES,
      },
    },
  );
  await fillField('Name in English', 'Saint George the Martyr');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'You have been signed out' });
  return app;
}

async function signInAgain() {
  await pressControl('Send code');
  await fillField('6-digit code', '123456');
}

test('a revoked token leads to sign-in with an explanation', async () => {
  await renderStaffScreen(
    { name: 'Dashboard' },
    { routes: { 'GET /auth/me': UNAUTHENTICATED } },
  );

  expect(
    await screen.findByText(/expired or an admin ended it/),
  ).toBeOnTheScreen();
});

test('staff data is not shown after the session ends', async () => {
  await saveWithExpiredToken();

  expect(screen.queryByLabelText('Name in English')).toBeNull();
});

test('the discard question is outside any view with display none, which iOS does not mount', async () => {
  await saveWithExpiredToken();

  await pressControl('Back');

  const question = screen.getByText('Discard your changes?', {
    includeHiddenElements: true,
  });
  for (let view = question.parent; view; view = view.parent) {
    expect(StyleSheet.flatten(view.props.style)?.display).not.toBe('none');
  }
});

test('typed input survives signing in again', async () => {
  await saveWithExpiredToken();

  await signInAgain();

  expect(await screen.findByLabelText('Name in English')).toHaveDisplayValue(
    'Saint George the Martyr',
  );
  expect(screen.getByText(/this change is not saved yet/)).toBeOnTheScreen();
});

test('another account does not inherit the typed input', async () => {
  const app = await saveWithExpiredToken();
  app.fakeServer.routes['GET /auth/me'] = {
    body: buildStaffUser({ id: 'other-user' }),
  };

  await signInAgain();

  expect(await screen.findByLabelText('Name in English')).toHaveDisplayValue(
    'Saint George',
  );
});

test('an offline launch recovers when the connection returns', async () => {
  const app = await renderStaffScreen(
    { name: 'Dashboard' },
    { isConnected: false },
  );
  await screen.findByText('Staff pages need a connection.');

  await app.setConnected(true);

  expect(await screen.findByText('Saint Rafqa')).toBeOnTheScreen();
});

test('another account does not see the cached churches', async () => {
  const app = await renderStaffScreen(
    { name: 'Dashboard' },
    { routes: SIGN_IN_ROUTES },
  );
  await screen.findByText('Saint Rafqa');
  const { routes } = app.fakeServer;
  routes['GET /auth/me'] = UNAUTHENTICATED;
  await app.advanceMinutes(1);
  await screen.findByRole('heading', { name: 'You have been signed out' });
  routes['GET /auth/me'] = { body: buildStaffUser({ id: 'other-user' }) };
  routes['GET /staff/churches'] = createErrorReply(500, 'internal_error');

  await signInAgain();

  expect(await screen.findByText('This page did not load')).toBeOnTheScreen();
});
