import { callApi } from '../../src/api/callApi';
import { createApiClient } from '../../src/api/client';
import { createUuid } from '../../src/api/createUuid';

function getHealth(fetch) {
  const api = createApiClient({ baseUrl: 'http://localhost', fetch });
  return callApi(signal => api.GET('/health', { signal }));
}

afterEach(() => jest.useRealTimers());

test('returns the response data', async () => {
  const result = getHealth(async () => Response.json({ status: 'ok' }));

  await expect(result).resolves.toEqual({ status: 'ok' });
});

test("rejects with the server's error code", async () => {
  const result = getHealth(async () =>
    Response.json({ code: 'rate_limited', message: '' }, { status: 429 }),
  );

  await expect(result).rejects.toMatchObject({ code: 'rate_limited' });
});

test.each([200, 502])(
  'treats an HTML page with status %i as unreachable',
  async status => {
    const result = getHealth(async () => new Response('<html>', { status }));

    await expect(result).rejects.toMatchObject({ code: 'unreachable' });
  },
);

test('aborts a request after 8 seconds', async () => {
  jest.useFakeTimers();
  const result = getHealth(
    request =>
      new Promise((_resolve, reject) =>
        request.signal.addEventListener('abort', reject),
      ),
  ).catch(error => error);

  await jest.advanceTimersByTimeAsync(8_000);

  expect(await result).toMatchObject({
    code: 'unreachable',
    message: 'Request timed out after 8000 ms',
  });
});

test('createUuid returns a version 4 UUID', () => {
  expect(createUuid()).toMatch(
    /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
  );
});
