import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/fake-server/routeTable';
import { POSITIONS } from '../../../dev/stand-ins/location';
import { renderApp } from '../../support/renderApp';
import { navigationRef } from '../../../src/navigation/navigationRef';

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function waitForRoute(name: string): Promise<void> {
  return waitFor(() =>
    expect(navigationRef.getCurrentRoute()?.name).toBe(name),
  );
}

describe('the location prompt', () => {
  test('precedes the system dialog', async () => {
    const app = await renderApp({ permission: 'undetermined' });
    await screen.findByText('Pick an area instead');
    expect(app.standIns.location.requestCount).toBe(0);
  });

  test('leads to the nearest churches when access is granted', async () => {
    await renderApp({ permission: 'undetermined' });
    await screen.findByText('Pick an area instead');
    await pressButton('Use my location');
    expect(await screen.findByText(/^Near: /)).toBeOnTheScreen();
  });

  test('leads to Area Picker when access is denied', async () => {
    const app = await renderApp({ permission: 'undetermined' });
    await screen.findByText('Pick an area instead');
    app.standIns.location.permission = 'denied';
    await pressButton('Use my location');
    await waitForRoute('AreaPicker');
  });

  test('is not shown again after "Pick an area instead"', async () => {
    const app = await renderApp({ permission: 'undetermined' });
    await pressButton('Pick an area instead');
    await waitForRoute('AreaPicker');
    await app.relaunch();
    expect(await screen.findByText('All churches, A to Z')).toBeOnTheScreen();
  });
});

describe('without a reference point', () => {
  test('churches are listed alphabetically', async () => {
    await renderApp({
      permission: 'denied',
      catalogue: { churches: [{ id: 'Zita' }, { id: 'Élie' }, { id: 'anne' }] },
    });
    const names = await screen.findAllByText(/^(Zita|Élie|anne)$/);
    expect(names.map(name => name.props.children)).toEqual([
      'anne',
      'Élie',
      'Zita',
    ]);
  });

  test('a blocked permission links to the system settings', async () => {
    const app = await renderApp({ permission: 'blocked' });
    const openAppSettings = jest.spyOn(app.standIns.links, 'openAppSettings');
    await pressButton('Settings');
    expect(openAppSettings).toHaveBeenCalled();
  });

  test('a timeout can be retried', async () => {
    const app = await renderApp({
      beforeLaunch: ({ standIns }) => (standIns.location.failure = 'timeout'),
    });
    await screen.findByText('Finding your location took too long.');
    app.standIns.location.failure = null;
    await pressButton('Retry');
    expect(await screen.findByText(/^Near: /)).toBeOnTheScreen();
  });
});

describe('with a chosen area', () => {
  const settings = {
    areaOverride: { name: 'Zahle', nameAr: 'زحلة', ...POSITIONS.zahle },
  };

  test('"Use my location" returns to the device position', async () => {
    await renderApp({ settings, position: POSITIONS.saida });
    await screen.findByText('Near: Zahle');
    await pressButton('Use my location');
    expect(await screen.findByText('Near: Saida')).toBeOnTheScreen();
  });

  test('a failed "Use my location" says why', async () => {
    await renderApp({ settings, position: POSITIONS.paris });
    await screen.findByText('Nearest churches');
    await pressButton('Use my location');
    expect(await screen.findByText(/outside Lebanon/)).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  async function renderOffline() {
    const app = await renderApp();
    await screen.findByText(/^Typical traffic/);
    await app.setConnected(false);
    return app;
  }

  test('a relaunch shows the cache under "Last updated"', async () => {
    await (await renderOffline()).relaunch();
    expect(
      await screen.findByText('Last updated today at 5:20 pm'),
    ).toBeOnTheScreen();
  });

  test('road figures are hidden', async () => {
    await renderOffline();
    expect(screen.getAllByText('(straight line)')).toHaveLength(10);
  });

  test('road figures return with the connection', async () => {
    await (await renderOffline()).setConnected(true);
    expect(await screen.findByText(/^Typical traffic/)).toBeOnTheScreen();
  });

  test('a first launch asks to connect once', async () => {
    await renderApp({ isConnected: false });
    expect(
      await screen.findByText('Connect once to get started'),
    ).toBeOnTheScreen();
  });
});

test('a failed first download can be retried', async () => {
  const app = await renderApp({
    routes: { 'GET /catalogue': createErrorReply(500, 'internal_error') },
  });
  await screen.findByText('The churches could not be loaded');
  delete app.fakeServer.routes['GET /catalogue'];
  await pressButton('Retry');
  expect(await screen.findByText('Nearest churches')).toBeOnTheScreen();
});

test('a skeleton shows during the first download', async () => {
  await renderApp({ switches: { delayMs: 60_000 } });
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('an empty catalogue has its own state', async () => {
  await renderApp({ catalogue: { churches: [] } });
  expect(await screen.findByText('No churches yet')).toBeOnTheScreen();
});
