import { createStorage } from '../../dev/stand-ins/storage';
import { createPersistedStore } from '../../src/storage/createPersistedStore';
import { useStorageHealthStore } from '../../src/storage/storageHealthStore';

let stopStore = () => {};
afterEach(() => stopStore());

function serialize(value) {
  return JSON.stringify({ version: 1, value });
}

async function startStore(storage) {
  const store = createPersistedStore({
    key: 'list',
    initialValue: [],
    parse: stored => stored,
  });
  stopStore = store.start(storage);
  await store.flush();
  return store;
}

async function appendItem(store, item) {
  store.update(items => [...items, item]);
  await store.flush();
}

test('reads the stored value', async () => {
  const store = await startStore(createStorage({ list: serialize(['a']) }));

  expect(store.getValue()).toEqual(['a']);
});

test('saves an update', async () => {
  const storage = createStorage();

  await appendItem(await startStore(storage), 'a');

  expect(storage.items.list).toBe(serialize(['a']));
});

test('does not write while the stored value is unreadable', async () => {
  const storage = createStorage({ list: serialize(['a']) });
  storage.failsReads = true;

  await appendItem(await startStore(storage), 'b');

  expect(storage.items.list).toBe(serialize(['a']));
});

test('applies an update to the stored value once the read succeeds', async () => {
  const storage = createStorage({ list: serialize(['a']) });
  storage.failsReads = true;
  const store = await startStore(storage);
  storage.failsReads = false;

  await appendItem(store, 'b');

  expect(storage.items.list).toBe(serialize(['a', 'b']));
});

test('reports a failed write', async () => {
  const storage = createStorage();
  storage.failsWrites = true;

  await appendItem(await startStore(storage), 'a');

  expect(useStorageHealthStore.getState().unsavedKeys).toEqual(['list']);
});

test('retries a failed write by itself', async () => {
  jest.useFakeTimers();
  const storage = createStorage();
  storage.failsWrites = true;
  await appendItem(await startStore(storage), 'a');
  storage.failsWrites = false;

  await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();

  expect(storage.items.list).toBe(serialize(['a']));
});

test('keeps a copy of text that is not JSON', async () => {
  const storage = createStorage({ list: '{"version":1,"val' });

  await appendItem(await startStore(storage), 'a');

  expect(storage.items['list.corrupt']).toBe('{"version":1,"val');
});
