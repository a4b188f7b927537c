import { buildChurch } from '../../dev/fake-server/builders';
import { createFakeServer } from '../../dev/fake-server/createFakeServer';
import { createApiClient } from '../../src/api/client';
import { createApiRoutingService } from '../../src/nearby/createApiRoutingService';

test('the request holds positions only, and in its body only', async () => {
  const server = createFakeServer();
  const routing = createApiRoutingService(
    createApiClient({
      baseUrl: 'http://fake-server.test',
      fetch: server.fetch,
    }),
  );
  const origin = { lat: 33.98, lon: 35.62 };
  await routing.route(origin, [buildChurch({ id: 'a', lat: 34, lon: 35.7 })]);
  const { path, query, body } = server.requests[0];
  expect({ path, query, body }).toEqual({
    path: '/routes',
    query: {},
    body: { origin, destinations: [{ lat: 34, lon: 35.7 }] },
  });
});
