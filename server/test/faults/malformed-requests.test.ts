import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  insertRecords,
  type RecordIds,
  STAFF_ROUTES,
} from '../access/staff-routes.js';
import { buildReportBody } from '../support/bodies.js';
import {
  listOperations,
  type Operation,
  parseRoute,
} from '../support/openapi.js';
import { setUpTestServer } from '../support/test-server.js';

const FEED_TOKEN = 'feed-token-of-this-test';
const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 40 };
const POSITION = { lat: 33.98, lon: 35.63 };

const BOUNDARY_VALUES = [
  null,
  true,
  -1,
  0,
  1.5,
  2 ** 31,
  2 ** 53,
  1e308,
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  'x'.repeat(5000),
  '0000-00-00',
  '2027-02-30',
  randomUUID(),
  [],
  [null],
  ['\u0000'],
  [[]],
  {},
];

const PUBLIC_BODIES: Record<string, (ids: RecordIds) => object> = {
  'POST /auth/request': () => ({ email: `${randomUUID()}@example.org` }),
  'POST /auth/verify': () => ({ email: 'someone@example.org', code: '123456' }),
  'POST /reports': ids => buildReportBody(ids.church),
  'POST /routes': () => ({ origin: POSITION, destinations: [POSITION] }),
};

const server = setUpTestServer({
  environment: {
    TRAFFIC_FEED_TOKEN: FEED_TOKEN,
    RATE_LIMIT_PER_MINUTE: '0',
    REPORT_RATE_LIMIT_PER_HOUR: '10000',
  },
});

interface RequestParts {
  id?: string;
  query?: string;
  body?: string | Buffer;
  contentType?: string;
}

/** Returns a valid body, and a function that calls the route with full access. */
async function prepareRoute({ route, access }: Operation) {
  const ids = await insertRecords(server.db);
  const staffRoute = STAFF_ROUTES.find(candidate => candidate.route === route);
  const token = access === 'feed' ? FEED_TOKEN : (await server.signIn()).token;
  const buildBody = staffRoute?.buildBody ?? PUBLIC_BODIES[route];

  async function expectHandled({
    id,
    query = '',
    body,
    contentType = 'application/json',
  }: RequestParts): Promise<void> {
    const { method, path } = parseRoute(
      route,
      id ?? ids[staffRoute?.id ?? 'church'],
    );
    const response = await fetch(`${server.url}${path}?${query}`, {
      method,
      body,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body === undefined ? {} : { 'content-type': contentType }),
      },
    });
    const text = await response.text();
    const failure = `${response.status} ${text} for ${id ?? query} ${body?.slice(0, 300)}`;
    expect(response.status, failure).not.toBe(500);
    expect(
      response.ok || /^\{"code":"[a-z_]+","message"/.test(text),
      failure,
    ).toBe(true);
  }
  return { buildValidBody: () => ({ ...buildBody?.(ids) }), expectHandled };
}

const operations = listOperations();

describe.each(operations.filter(({ route }) => !route.startsWith('GET')))(
  '$route',
  operation => {
    it('handles bodies that are not JSON objects', async () => {
      const { expectHandled } = await prepareRoute(operation);
      const bodies = [
        '',
        '{',
        'null',
        '[]',
        '"text"',
        '\u0000',
        '{"__proto__":{}}',
        '['.repeat(5000) + ']'.repeat(5000),
        Buffer.from([0xff, 0xfe]),
      ];

      for (const body of bodies) {
        await expectHandled({ body });
        await expectHandled({ body, contentType: 'text/plain' });
        await expectHandled({ body, contentType: 'application/xml' });
      }
    });
  },
);

describe.each(operations.filter(({ bodyNames }) => bodyNames.length > 0))(
  '$route',
  operation => {
    it('handles a boundary value in each field', async () => {
      const { buildValidBody, expectHandled } = await prepareRoute(operation);

      for (const name of operation.bodyNames) {
        await Promise.all(
          BOUNDARY_VALUES.map(value =>
            expectHandled({
              body: JSON.stringify({ ...buildValidBody(), [name]: value }),
            }),
          ),
        );
      }
    });

    it('handles random values in random fields', async () => {
      const { buildValidBody, expectHandled } = await prepareRoute(operation);
      const values = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
      const overrides = fc.dictionary(
        fc.constantFrom(...operation.bodyNames),
        values,
        { minKeys: 1, maxKeys: 3 },
      );

      await fc.assert(
        fc.asyncProperty(overrides, fields =>
          expectHandled({
            body: JSON.stringify({ ...buildValidBody(), ...fields }),
          }),
        ),
        PROPERTY_OPTIONS,
      );
    });
  },
);

describe.each(operations.filter(({ queryNames }) => queryNames.length > 0))(
  '$route',
  operation => {
    it('handles malformed query values', async () => {
      const { expectHandled } = await prepareRoute(operation);

      for (const name of operation.queryNames) {
        for (const value of [
          '',
          '%00',
          'a%00b',
          '%ff',
          '%',
          '-1',
          '1e99',
          '9007199254740991',
          '9999-12-31',
          'a+'.repeat(2000),
          `1&${name}=2`,
        ]) {
          await expectHandled({ query: `${name}=${value}` });
        }
      }
    });
  },
);

describe.each(operations.filter(({ route }) => route.includes('{')))(
  '$route',
  operation => {
    it('handles malformed and unknown ids', async () => {
      const { buildValidBody, expectHandled } = await prepareRoute(operation);
      const body =
        operation.bodyNames.length > 0
          ? JSON.stringify(buildValidBody())
          : undefined;

      for (const id of ['1', '%00', '%ff', 'x'.repeat(500), randomUUID()]) {
        await expectHandled({ id, body });
      }
    });
  },
);
