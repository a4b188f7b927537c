import { Controller, Get, Module } from '@nestjs/common';
import { describe, expect, it } from 'vitest';
import { dumpTables } from '../support/fixtures.js';
import { listOperations, parseRoute } from '../support/openapi.js';
import { type ApiClient, setUpTestServer } from '../support/test-server.js';
import { BULK_ROUTES } from './bulk-routes.js';
import {
  insertRecords,
  type RecordIds,
  STAFF_ROUTES,
  type StaffRoute,
} from './staff-routes.js';

@Controller('undeclared')
class UndeclaredController {
  @Get()
  getSecret(): string {
    return 'secret';
  }
}

@Module({ controllers: [UndeclaredController] })
class UndeclaredModule {}

const ROUTES = [...STAFF_ROUTES, ...BULK_ROUTES];

const server = setUpTestServer({ imports: [UndeclaredModule] });

interface Caller {
  name: string;
  createClient(ids: RecordIds): Promise<ApiClient>;
  /** The refusal's status for each access level that this caller lacks. */
  refusals: Partial<Record<StaffRoute['access'], number>>;
}

const CALLERS: Caller[] = [
  {
    name: 'a visitor',
    createClient: async () => server.visitor,
    refusals: { staff: 401, grouping: 401, admin: 401 },
  },
  {
    name: 'a revoked editor',
    createClient: async ids =>
      (await server.signIn({ groupingIds: [ids.grouping], status: 'revoked' }))
        .api,
    refusals: { staff: 401, grouping: 401, admin: 401 },
  },
  {
    name: "another grouping's editor",
    createClient: async ids =>
      (await server.signIn({ groupingIds: [ids.emptyGrouping] })).api,
    refusals: { grouping: 403, admin: 403 },
  },
  {
    name: "the grouping's editor",
    createClient: async ids =>
      (await server.signIn({ groupingIds: [ids.grouping] })).api,
    refusals: { admin: 403 },
  },
  {
    name: 'an admin',
    createClient: async () => (await server.signIn()).api,
    refusals: {},
  },
];

function callRoute(
  api: ApiClient,
  { route, id, query = '', buildBody }: StaffRoute,
  ids: RecordIds,
) {
  const { method, path } = parseRoute(route, id && ids[id]);
  return api[method](path).query(query).send(buildBody?.(ids));
}

describe.each(ROUTES)('$route', route => {
  const refusedCallers = CALLERS.filter(
    caller => caller.refusals[route.access],
  );
  const acceptedCallers = CALLERS.filter(
    caller => !caller.refusals[route.access],
  );

  it.each(refusedCallers)('refuses $name and writes nothing', async caller => {
    const ids = await insertRecords(server.db);
    const api = await caller.createClient(ids);
    const tablesBefore = await dumpTables(server.db);

    const response = await callRoute(api, route, ids);

    expect(response.status).toBe(caller.refusals[route.access]);
    expect(await dumpTables(server.db)).toEqual(tablesBefore);
  });

  it.each(acceptedCallers)('accepts $name', async caller => {
    const ids = await insertRecords(server.db);

    const response = await callRoute(
      await caller.createClient(ids),
      route,
      ids,
    );

    expect(response.ok, response.text).toBe(true);
  });
});

it('has a table row for every staff and admin route of openapi.json', () => {
  const expectedRoutes = listOperations()
    .filter(({ access }) => access === 'staff' || access === 'admin')
    .map(({ route }) => route);

  expect(ROUTES.map(({ route }) => route).sort()).toEqual(
    expectedRoutes.sort(),
  );
});

it('declares an access rule on every route of openapi.json', () => {
  expect(listOperations().filter(({ access }) => !access)).toEqual([]);
});

it('refuses even an admin on a route with no access rule', async () => {
  const { api } = await server.signIn();

  const response = await api.get('/undeclared');

  expect(response.body.code).toBe('internal_error');
});
