import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import { TestServer } from '../support/test-server.js';

it('shuts down although a client never finishes its request', async () => {
  const server = await new TestServer().start({
    environment: { SHUTDOWN_TIMEOUT_MS: '1' },
  });
  const upload = request(`${server.url}/reports`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'content-length': 100,
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  const uploadError = once(upload, 'error');

  await server.stop();

  expect(await uploadError).toMatchObject([{ code: 'ECONNRESET' }]);
});
