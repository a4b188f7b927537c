import { callApi } from '../../../src/api/callApi';
import { createApiClient } from '../../../src/api/client';
import { createFakeServer, type FakeServer } from '../createFakeServer';

const BASE_URL = 'http://fake-server.test';

function fetchCatalogue(
  { fetch }: FakeServer,
  since?: string,
  timeoutMs = 1000,
) {
  const api = createApiClient({ baseUrl: BASE_URL, fetch });
  return callApi(
    signal => api.GET('/catalogue', { params: { query: { since } }, signal }),
    timeoutMs,
  );
}

test('a known cursor yields only the later changes', async () => {
  const server = createFakeServer();
  const { cursor } = await fetchCatalogue(server);
  server.catalogue.removeChurch('saint-george-sarba');

  expect(await fetchCatalogue(server, cursor)).toMatchObject({
    isSnapshot: false,
    churches: [],
    removedChurchIds: ['saint-george-sarba'],
  });
});

test('the offline switch makes the server unreachable', async () => {
  const server = createFakeServer({ switches: { isOffline: true } });

  await expect(fetchCatalogue(server)).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('a delay longer than the timeout aborts the request', async () => {
  const server = createFakeServer({ switches: { delayMs: 60_000 } });

  await expect(fetchCatalogue(server, undefined, 1)).rejects.toThrow(
    'timed out',
  );
});

test('the forbidden switch refuses a staff write', async () => {
  const server = createFakeServer({ switches: { isForbidden: true } });
  const request = new Request(`${BASE_URL}/churches/1`, { method: 'DELETE' });

  expect((await server.fetch(request)).status).toBe(403);
});
