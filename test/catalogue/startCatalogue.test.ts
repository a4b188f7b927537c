import { startConnectivity } from '../../src/connectivity/startConnectivity';
import type { Unsubscribe } from '../../src/platform/device';
import { startCatalogue } from '../../src/catalogue/startCatalogue';
import { createSyncFixture, listChurchIds } from './createSyncFixture';

let stopCatalogue: Unsubscribe;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));

afterEach(() => {
  stopCatalogue();
  jest.useRealTimers();
});

/** Starts the catalogue, then adds a church on the server. */
async function startFixture({ isOffline = false } = {}) {
  const { server, services } = createSyncFixture([]);
  server.switches.isOffline = isOffline;
  startConnectivity(services);
  stopCatalogue = startCatalogue(services);
  await jest.advanceTimersByTimeAsync(0);
  server.switches.isOffline = false;
  server.catalogue.putChurch({ id: 'added' });
  return services;
}

test('syncs at start', async () => {
  await startFixture();
  expect(listChurchIds()).toEqual([]);
});

test('syncs on return to the foreground', async () => {
  (await startFixture()).lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(0);
  expect(listChurchIds()).toEqual(['added']);
});

test('syncs when the connection returns', async () => {
  const { connectivity } = await startFixture();
  connectivity.setConnected(false);
  connectivity.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(listChurchIds()).toEqual(['added']);
});

test('syncs every five minutes', async () => {
  await startFixture();
  await jest.advanceTimersByTimeAsync(5 * 60_000 + 1);
  expect(listChurchIds()).toEqual(['added']);
});

test('retries within seconds of a failure', async () => {
  await startFixture({ isOffline: true });
  await jest.advanceTimersByTimeAsync(5_000);
  expect(listChurchIds()).toEqual(['added']);
});

test('does not sync after it is stopped', async () => {
  await startFixture();
  stopCatalogue();
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  expect(listChurchIds()).toEqual([]);
});
