import { waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { renderApp } from '../../../test/support/renderApp';

test('the app downloads the catalogue at launch', async () => {
  const { fakeServer } = await renderApp();

  await waitFor(() => expect(fakeServer.requests[0]?.path).toBe('/catalogue'));
});

test('the screen option opens a tab', async () => {
  await renderApp({ screen: { name: 'Settings' } });

  expect(navigationRef.getCurrentRoute()?.name).toBe('Settings');
});

test('a disconnected phone cannot reach the server', async () => {
  const { services } = await renderApp({ isConnected: false });

  await expect(services.api.GET('/catalogue')).rejects.toThrow(TypeError);
});
