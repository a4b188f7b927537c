import type { StorageItems } from '../../dev/stand-ins/storage';
import {
  CHUNK_KEY_PREFIX,
  MANIFEST_KEY,
} from '../../src/catalogue/cacheFormat';
import { syncCatalogue } from '../../src/catalogue/syncCatalogue';
import {
  createSyncFixture,
  listChurchIds,
  relaunch,
} from './createSyncFixture';

const FIRST_CHUNK_KEY = `${CHUNK_KEY_PREFIX}0`;
const MANY_CHURCHES = Array.from({ length: 600 }, (_, index) => ({
  id: `church-${index}`,
  nameAr: 'كنيسة '.repeat(100),
}));

async function createCachedFixture(churches?: typeof MANY_CHURCHES) {
  const fixture = createSyncFixture(churches);
  await syncCatalogue(fixture.services);
  return { ...fixture, storage: fixture.services.storage };
}

function listChunkKeys(items: StorageItems): string[] {
  return Object.keys(items).filter(key => key.startsWith(CHUNK_KEY_PREFIX));
}

test('a relaunch reads every church from the cache', async () => {
  const { storage } = await createCachedFixture(MANY_CHURCHES);
  await relaunch(storage);
  expect(listChurchIds()).toHaveLength(600);
});

test('every stored value is under 500 kB', async () => {
  const { storage } = await createCachedFixture(MANY_CHURCHES);
  const sizes = Object.values(storage.items).map(text =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(500_000);
});

test('an edit writes one chunk, then the manifest', async () => {
  const { server, services, storage } =
    await createCachedFixture(MANY_CHURCHES);
  const setItem = jest.spyOn(storage, 'setItem');
  server.catalogue.putChurch({ id: 'church-599', nameEn: 'Renamed' });
  await syncCatalogue(services);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    expect.stringContaining(CHUNK_KEY_PREFIX),
    MANIFEST_KEY,
  ]);
});

test('repeated additions do not multiply the chunks', async () => {
  const { server, services, storage } = await createCachedFixture();
  for (const id of ['third', 'fourth', 'fifth']) {
    server.catalogue.putChurch({ id });
    await syncCatalogue(services);
  }
  expect(listChunkKeys(storage.items)).toHaveLength(1);
});

test('a removed church stays removed after a relaunch', async () => {
  const { server, services, storage } = await createCachedFixture();
  server.catalogue.removeChurch('first');
  await syncCatalogue(services);
  await relaunch(storage);
  expect(listChurchIds()).toEqual(['second']);
});

describe.each<[string, (items: StorageItems) => unknown]>([
  ['a manifest that is not JSON', items => (items[MANIFEST_KEY] = '{"ver')],
  [
    'a manifest of another version',
    items =>
      (items[MANIFEST_KEY] = items[MANIFEST_KEY].replace(
        /"version":\d+/,
        '"version":0',
      )),
  ],
  ['a missing chunk', items => delete items[FIRST_CHUNK_KEY]],
  ['a truncated chunk', items => (items[FIRST_CHUNK_KEY] = '[]')],
  [
    'a church without rules',
    items =>
      (items[FIRST_CHUNK_KEY] = items[FIRST_CHUNK_KEY].replace(
        '"rules"',
        '"ruler"',
      )),
  ],
])('a cache with %s', (_, corruptItems) => {
  test('is not read', async () => {
    const { storage } = await createCachedFixture();
    corruptItems(storage.items);
    await relaunch(storage);
    expect(listChurchIds()).toBeNull();
  });

  test('is repaired by the next sync', async () => {
    const { services, storage } = await createCachedFixture();
    corruptItems(storage.items);
    await relaunch(storage);
    await syncCatalogue(services);
    await relaunch(storage);
    expect(listChurchIds()).toEqual(['first', 'second']);
  });
});

describe('a full store', () => {
  async function syncWithFullStore() {
    const fixture = await createCachedFixture();
    fixture.storage.failsWrites = true;
    fixture.server.catalogue.putChurch({ id: 'third' });
    await syncCatalogue(fixture.services);
    return fixture;
  }

  test('does not keep new data from the screens', async () => {
    await syncWithFullStore();
    expect(listChurchIds()).toContain('third');
  });

  test('keeps the previous cache', async () => {
    await relaunch((await syncWithFullStore()).storage);
    expect(listChurchIds()).toEqual(['first', 'second']);
  });

  test('receives the missed change once it has space', async () => {
    const { services, storage } = await syncWithFullStore();
    storage.failsWrites = false;
    await syncCatalogue(services);
    await relaunch(storage);
    expect(listChurchIds()).toContain('third');
  });
});

test('the app killed after any write of a sync reads the old or the new catalogue', async () => {
  const { server, services, storage } =
    await createCachedFixture(MANY_CHURCHES);
  const { setItem } = storage;
  const itemsAfterEachWrite: StorageItems[] = [];
  storage.setItem = async (key, value) => {
    await setItem(key, value);
    itemsAfterEachWrite.push({ ...storage.items });
  };
  ['church-0', 'church-300', 'church-599'].forEach(id =>
    server.catalogue.removeChurch(id),
  );
  await syncCatalogue(services);

  const churchCounts = new Set<number | undefined>();
  for (const items of itemsAfterEachWrite) {
    await relaunch({ ...storage, getItem: async key => items[key] ?? null });
    churchCounts.add(listChurchIds()?.length);
  }
  expect([...churchCounts]).toEqual([600, 597]);
});

test('chunks left by an interrupted write are removed by the next sync', async () => {
  const { services, storage } = await createCachedFixture();
  storage.items[`${CHUNK_KEY_PREFIX}7`] = '[{"id":';
  await syncCatalogue(services);
  expect(listChunkKeys(storage.items)).toEqual([FIRST_CHUNK_KEY]);
});

test('a cache that was unreadable at launch is read by an offline retry', async () => {
  const { server, services, storage } = await createCachedFixture();
  server.switches.isOffline = true;
  storage.failsReads = true;
  await relaunch(storage);
  storage.failsReads = false;
  await syncCatalogue(services);
  expect(listChurchIds()).toEqual(['first', 'second']);
});
