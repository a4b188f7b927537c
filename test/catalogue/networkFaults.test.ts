import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { API_TIMEOUT_MS } from '../../src/api/callApi';
import { createApiClient } from '../../src/api/client';
import { syncCatalogue } from '../../src/catalogue/syncCatalogue';
import {
  createSyncFixture,
  listChurchIds,
  relaunch,
} from './createSyncFixture';

type Fault = (response: ServerResponse, body: string) => void;

const JSON_HEADERS = { 'content-type': 'application/json' };
let httpServer: Server;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
});

afterEach(() => {
  httpServer.closeAllConnections();
  httpServer.close();
  jest.useRealTimers();
});

/** Caches two churches, then syncs a third through a loopback server with `fault`. */
async function syncWithFault(fault: Fault) {
  const { server, services } = createSyncFixture();
  await syncCatalogue(services);
  server.catalogue.putChurch({ id: 'third' });
  const body = JSON.stringify(server.catalogue.getChanges(null));
  httpServer.on('request', (_, response) => fault(response, body));
  const { port } = httpServer.address() as AddressInfo;
  const api = createApiClient({ baseUrl: `http://127.0.0.1:${port}` });
  return { services, isSynced: await syncCatalogue({ ...services, api }) };
}

function expireTimeout(): void {
  jest.advanceTimersByTime(API_TIMEOUT_MS);
}

describe.each<[string, Fault]>([
  ['no response within the timeout', expireTimeout],
  [
    'a body that stalls until the timeout',
    (response, body) =>
      response
        .writeHead(200, JSON_HEADERS)
        .write(body.slice(0, 100), () => setImmediate(expireTimeout)),
  ],
  [
    'a connection that closes during the body',
    (response, body) =>
      response
        .writeHead(200, JSON_HEADERS)
        .write(body.slice(0, 100), () => response.destroy()),
  ],
  [
    'a complete response with truncated JSON',
    (response, body) =>
      response.writeHead(200, JSON_HEADERS).end(body.slice(0, -20)),
  ],
  ['an empty body', response => response.writeHead(200, JSON_HEADERS).end()],
])('%s', (_, fault) => {
  test('fails the sync', async () => {
    expect((await syncWithFault(fault)).isSynced).toBe(false);
  });

  test('leaves the cache whole', async () => {
    await relaunch((await syncWithFault(fault)).services.storage);
    expect(listChurchIds()).toEqual(['first', 'second']);
  });

  test('does not affect the next sync', async () => {
    await syncCatalogue((await syncWithFault(fault)).services);
    expect(listChurchIds()).toContain('third');
  });
});
