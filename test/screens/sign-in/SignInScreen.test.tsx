import { screen } from '@testing-library/react-native';
import {
  createErrorReply,
  type RouteTable,
} from '../../../dev/fake-server/routeTable';
import { spyOnBackButton } from '../../support/androidBackButton';
import { renderApp } from '../../support/renderApp';
import {
  fillField,
  listRequests,
  pressControl,
  renderStaffScreen,
  waitForRequest,
} from '../../support/staffScreens';

function openSignIn(routes: RouteTable = {}) {
  return renderStaffScreen(
    { name: 'SignIn' },
    {
      keychainItems: {},
      routes: {
        'POST /auth/request': { status: 202 },
        'POST /auth/verify': { body: { token: 'new-token' } },
        ...routes,
      },
    },
  );
}

async function requestCode() {
  await fillField('E-mail address', ' rita@naqous.test ');
  await pressControl('Send code');
}

afterEach(() => jest.restoreAllMocks());

test('Settings leads to sign-in', async () => {
  await renderApp({ screen: { name: 'Settings' } });

  await pressControl('Staff sign-in');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('a malformed address is refused without a request', async () => {
  const app = await openSignIn();

  await fillField('E-mail address', 'rita');
  await pressControl('Send code');

  expect(
    await screen.findByText('Enter a valid e-mail address'),
  ).toBeOnTheScreen();
  expect(listRequests(app, 'POST /auth/request')).toEqual([]);
});

test('the sixth digit signs in and opens the dashboard', async () => {
  const app = await openSignIn();
  await requestCode();

  await fillField('6-digit code', '123456');

  expect(
    await screen.findByRole('heading', { name: 'Editor dashboard' }),
  ).toBeOnTheScreen();
  expect(await app.services.keychain.readToken()).toBe('new-token');
});

test('a code in Arabic-Indic digits is sent in Western digits', async () => {
  const app = await openSignIn({
    'POST /auth/verify': createErrorReply(400, 'invalid_code'),
  });
  await requestCode();

  await fillField('6-digit code', '١٢٣٤٥٦');

  expect((await waitForRequest(app, 'POST /auth/verify')).body).toEqual({
    email: 'rita@naqous.test',
    code: '123456',
  });
});

test('a wrong code is explained under its field', async () => {
  await openSignIn({
    'POST /auth/verify': createErrorReply(400, 'invalid_code'),
  });
  await requestCode();

  await fillField('6-digit code', '000000');

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
});

test('a countdown replaces the resend button after a request', async () => {
  await openSignIn();

  await requestCode();

  expect(
    await screen.findByText('You can ask for a new code in 1:00'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('a new code can be requested after a minute', async () => {
  const app = await openSignIn();
  await requestCode();
  await screen.findByLabelText('6-digit code');

  await app.advanceMinutes(1);
  await pressControl('Send a new code');

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
});

test('a code that arrived earlier needs no new request', async () => {
  const app = await openSignIn();
  await fillField('E-mail address', 'rita@naqous.test');

  await pressControl('I already have a code');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  expect(listRequests(app, 'POST /auth/request')).toEqual([]);
});

test('Android’s back button returns from the code to the address', async () => {
  await openSignIn();
  await screen.findByLabelText('E-mail address');
  const pressBack = spyOnBackButton();
  await requestCode();
  await screen.findByLabelText('6-digit code');

  await pressBack();

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
    'rita@naqous.test',
  );
});

test('a rate limit is explained', async () => {
  await openSignIn({
    'POST /auth/request': createErrorReply(429, 'rate_limited'),
  });

  await requestCode();

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
});

test('a repeated request within a minute goes on to the code that was sent', async () => {
  await openSignIn({
    'POST /auth/request': {
      status: 429,
      body: { code: 'rate_limited', message: '', retryAfterS: 45 },
    },
  });

  await requestCode();

  expect(
    await screen.findByText('You can ask for a new code in 0:45'),
  ).toBeOnTheScreen();
});

test('a request without a connection is explained', async () => {
  const app = await openSignIn();
  await app.setConnected(false);

  await requestCode();

  expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
});

test('Settings shows the signed-in account', async () => {
  await renderStaffScreen({ name: 'Settings' });

  expect(await screen.findByText(/rita@naqous\.test/)).toBeOnTheScreen();
});

test('signing out lasts after a relaunch', async () => {
  const app = await renderStaffScreen({ name: 'Settings' });
  await pressControl('Sign out');
  await pressControl('Sign out');
  await screen.findByRole('button', { name: 'Staff sign-in' });

  await app.relaunch();
  await app.openScreen({ name: 'Dashboard' });

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});
