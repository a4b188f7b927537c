import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/test-server.js';

const PREVIEW_ORIGIN = 'http://localhost:5173';

describe('a request', () => {
  const server = setUpTestServer({
    environment: { CORS_ORIGINS: PREVIEW_ORIGIN },
  });

  it('to /health reports a missing road graph without failing', async () => {
    await server.visitor.get('/health').expect(200, {
      status: 'degraded',
      database: 'up',
      roadGraph: 'missing',
    });
  });

  it('to an unknown route gets 404', async () => {
    await server.visitor.post('/unknown').send({}).expect(404);
  });

  it('over the body limit gets 413', async () => {
    const response = await server.visitor
      .post('/reports')
      .send({ message: 'x'.repeat(300_000) });

    expect([response.status, response.body.code]).toEqual([
      413,
      'payload_too_large',
    ]);
  });

  it('to an upload route with no session is refused before its body is parsed', async () => {
    const response = await server.visitor
      .post('/staff/spreadsheets/import')
      .type('json')
      .send('{');

    expect(response.body.code).toBe('unauthenticated');
  });

  it('with broken JSON is quoted in neither the reply nor the log', async () => {
    const response = await server.visitor
      .post('/routes')
      .type('json')
      .send('{"origin":{"lat":33.987654,}')
      .expect(400);

    expect(response.text + server.logLines.join()).not.toContain('987654');
  });

  it('is logged by its route, without its query', async () => {
    await server.visitor.get('/places?q=Maghdouche');

    await expect
      .poll(() => server.logLines.join())
      .toContain('"route":"/places"');
    expect(server.logLines.join()).not.toContain('Maghdouche');
  });

  it('is never answered from an HTTP cache', async () => {
    await server.visitor.get('/catalogue').expect('cache-control', 'no-store');
  });

  it('gets security headers', async () => {
    await server.visitor
      .get('/health')
      .expect('x-content-type-options', 'nosniff');
  });

  it.each([
    [PREVIEW_ORIGIN, PREVIEW_ORIGIN],
    ['https://example.org', undefined],
  ])('from origin %s is allowed as %s', async (origin, expectedHeader) => {
    const response = await server.visitor
      .options('/rules/1')
      .set({ origin, 'access-control-request-method': 'PUT' });

    expect(response.headers['access-control-allow-origin']).toBe(
      expectedHeader,
    );
  });
});

describe.each([
  { trustedProxies: '', expectedStatus: 429 },
  { trustedProxies: '127.0.0.1', expectedStatus: 200 },
])(
  'the rate limit with TRUSTED_PROXIES="$trustedProxies"',
  ({ trustedProxies, expectedStatus }) => {
    const server = setUpTestServer({
      environment: {
        TRUSTED_PROXIES: trustedProxies,
        RATE_LIMIT_PER_MINUTE: '1',
      },
    });

    it(`answers ${expectedStatus} to a second forwarded address`, async () => {
      await server.visitor
        .get('/catalogue')
        .set('x-forwarded-for', '192.0.2.1')
        .expect(200);

      await server.visitor
        .get('/catalogue')
        .set('x-forwarded-for', '192.0.2.2')
        .expect(expectedStatus);
    });
  },
);
