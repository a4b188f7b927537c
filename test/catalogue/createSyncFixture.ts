import type { ChurchInput } from '../../dev/fake-server/builders';
import {
  createFakeServer,
  type FakeServer,
} from '../../dev/fake-server/createFakeServer';
import {
  createStandIns,
  type StandIns,
} from '../../dev/stand-ins/createStandIns';
import { createApiClient, type ApiClient } from '../../src/api/client';
import type { KeyValueStorage } from '../../src/platform/device';
import { useCatalogueStore } from '../../src/catalogue/catalogueStore';
import { loadCachedCatalogue } from '../../src/catalogue/loadCachedCatalogue';
import { getSession, resetSession } from '../../src/catalogue/syncSession';

interface SyncFixture {
  server: FakeServer;
  services: StandIns & { api: ApiClient };
}

export function createSyncFixture(
  churches: ChurchInput[] = [{ id: 'first' }, { id: 'second' }],
): SyncFixture {
  resetSession();
  const server = createFakeServer({ catalogue: { churches } });
  const api = createApiClient({
    baseUrl: 'http://fake-server.test',
    fetch: server.fetch,
  });
  return { server, services: { ...createStandIns(), api } };
}

/** Null when the store has no catalogue. */
export function listChurchIds(): string[] | null {
  const { catalogue } = useCatalogueStore.getState();
  return catalogue && Array.from(catalogue.churches.keys()).sort();
}

/** Forgets everything in memory, then reads the cache. */
export async function relaunch(storage: KeyValueStorage): Promise<void> {
  resetSession();
  await loadCachedCatalogue(storage, getSession());
}
