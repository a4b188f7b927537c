import { buildChurch } from '../../dev/fake-server/builders';
import { createErrorReply } from '../../dev/fake-server/routeTable';
import { useConnectivityStore } from '../../src/connectivity/connectivityStore';
import { toBeirutInstant } from '../../src/schedule/beirutTime';
import { useCatalogueStore } from '../../src/catalogue/catalogueStore';
import { syncCatalogue } from '../../src/catalogue/syncCatalogue';
import {
  createSyncFixture,
  listChurchIds,
  relaunch,
} from './createSyncFixture';

/** Serves a snapshot in two pages; the second fails while `failsLastPage` is true. */
function createPagedFixture() {
  const fixture = createSyncFixture([{ id: 'first' }]);
  const paging = { failsLastPage: false };
  const snapshot = fixture.server.catalogue.getChanges(null);
  const lastPage = {
    cursor: 'end',
    isSnapshot: false,
    hasMore: false,
    churches: [buildChurch({ id: 'second' })],
    removedChurchIds: [],
  };
  fixture.server.routes['GET /catalogue'] = ({ query }) => {
    if (!query.since) {
      return { body: { ...snapshot, cursor: 'page-2', hasMore: true } };
    }
    return paging.failsLastPage ? { status: 502 } : { body: lastPage };
  };
  return { ...fixture, paging };
}

test('the first sync downloads every church', async () => {
  await syncCatalogue(createSyncFixture().services);
  expect(listChurchIds()).toEqual(['first', 'second']);
});

test('a later sync applies additions and removals', async () => {
  const { server, services } = createSyncFixture();
  await syncCatalogue(services);
  server.catalogue.putChurch({ id: 'third' });
  server.catalogue.removeChurch('first');
  await syncCatalogue(services);
  expect(listChurchIds()).toEqual(['second', 'third']);
});

test('a sync with no change keeps the identity of the catalogue', async () => {
  const { services } = createSyncFixture();
  await syncCatalogue(services);
  const { catalogue } = useCatalogueStore.getState();
  await syncCatalogue(services);
  expect(useCatalogueStore.getState().catalogue).toBe(catalogue);
});

test('a sync after a relaunch sends the cached cursor', async () => {
  const { server, services } = createSyncFixture();
  await syncCatalogue(services);
  await relaunch(services.storage);
  await syncCatalogue(services);
  expect(server.requests[1].query.since).toBe(
    server.catalogue.getChanges(null).cursor,
  );
});

test('a snapshot after a database restore replaces every church', async () => {
  const { services } = createSyncFixture();
  await syncCatalogue(services);
  const restored = createSyncFixture([{ id: 'restored' }]);
  await syncCatalogue({ ...services, api: restored.services.api });
  expect(listChurchIds()).toEqual(['restored']);
});

test('pages are followed until hasMore is false', async () => {
  await syncCatalogue(createPagedFixture().services);
  expect(listChurchIds()).toEqual(['first', 'second']);
});

test('an incomplete download is not shown', async () => {
  const { services, paging } = createPagedFixture();
  paging.failsLastPage = true;
  await syncCatalogue(services);
  expect(listChurchIds()).toBeNull();
});

test('an interrupted download resumes at the page that failed', async () => {
  const { server, services, paging } = createPagedFixture();
  paging.failsLastPage = true;
  await syncCatalogue(services);
  paging.failsLastPage = false;
  await syncCatalogue(services);
  expect(server.requests.map(({ query }) => query.since)).toEqual([
    undefined,
    'page-2',
    'page-2',
  ]);
});

test('simultaneous calls share one request', async () => {
  const { server, services } = createSyncFixture();
  await Promise.all([syncCatalogue(services), syncCatalogue(services)]);
  expect(server.requests).toHaveLength(1);
});

test('a call during a request includes a write made after that request', async () => {
  const { server, services } = createSyncFixture();
  let secondSync: Promise<boolean> | undefined;
  server.routes['GET /catalogue'] = () => {
    delete server.routes['GET /catalogue'];
    const body = server.catalogue.getChanges(null);
    server.catalogue.putChurch({ id: 'third' });
    secondSync = syncCatalogue(services);
    return { body };
  };
  await syncCatalogue(services);
  await secondSync;
  expect(listChurchIds()).toContain('third');
});

test('a failed sync reports the server as unreachable', async () => {
  const { server, services } = createSyncFixture();
  server.switches.isOffline = true;
  await syncCatalogue(services);
  expect(useConnectivityStore.getState().isServerReachable).toBe(false);
});

test('an error reply is recorded as a server failure', async () => {
  const { server, services } = createSyncFixture();
  server.routes['GET /catalogue'] = createErrorReply(500, 'internal_error');
  await syncCatalogue(services);
  expect(useCatalogueStore.getState().syncFailure).toBe('server');
});

test('a 200 reply that is not a page leaves the catalogue unchanged', async () => {
  const { server, services } = createSyncFixture();
  await syncCatalogue(services);
  server.routes['GET /catalogue'] = { body: { login: 'required' } };
  await syncCatalogue(services);
  expect(listChurchIds()).toEqual(['first', 'second']);
});

test('a church in an unknown grouping causes a new snapshot', async () => {
  const { server, services } = createSyncFixture();
  await syncCatalogue(services);
  server.catalogue.putChurch({ id: 'third', groupingId: 'unknown' });
  await syncCatalogue(services);
  await syncCatalogue(services);
  expect(server.requests[2].query.since).toBeUndefined();
});

test("the server's time zone rules apply after a relaunch", async () => {
  const { server, services } = createSyncFixture();
  const timeZoneRules = 'Asia/Beirut|EET|-20|0||';
  server.routes['GET /catalogue'] = {
    body: { ...server.catalogue.getChanges(null), timeZoneRules },
  };
  await syncCatalogue(services);
  await syncCatalogue(createSyncFixture().services);
  await relaunch(services.storage);
  expect(toBeirutInstant('2027-07-04', '10:00').toISOString()).toBe(
    '2027-07-04T08:00:00.000Z',
  );
});
