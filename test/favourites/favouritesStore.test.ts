import { createStorage } from '../../dev/stand-ins/storage';
import type { KeyValueStorage, Unsubscribe } from '../../src/platform/device';
import {
  addFavourite,
  favouritesStore,
  removeFavourite,
} from '../../src/favourites/favouritesStore';
import { startFavourites } from '../../src/favourites/startFavourites';

const NOW = new Date('2027-06-12T14:20:00Z');
let stopFavourites: Unsubscribe | undefined;

afterEach(() => stopFavourites?.());

async function launch(storage: KeyValueStorage): Promise<string[]> {
  await favouritesStore.flush();
  stopFavourites?.();
  stopFavourites = startFavourites({ storage });
  await favouritesStore.flush();
  return favouritesStore.getValue().map(({ churchId }) => churchId);
}

test('starring a church twice stores it once', async () => {
  const storage = createStorage();
  await launch(storage);
  addFavourite('a', NOW);
  addFavourite('a', NOW);
  expect(await launch(storage)).toEqual(['a']);
});

test('a removal survives a relaunch', async () => {
  const storage = createStorage();
  await launch(storage);
  ['a', 'b'].forEach(churchId => addFavourite(churchId, NOW));
  removeFavourite('a');
  expect(await launch(storage)).toEqual(['b']);
});

test('three favourites survive a failed first read and a fourth star', async () => {
  const storage = createStorage();
  await launch(storage);
  ['a', 'b', 'c'].forEach(churchId => addFavourite(churchId, NOW));
  storage.failsReads = true;
  await launch(storage);
  addFavourite('d', NOW);
  await favouritesStore.flush();
  storage.failsReads = false;
  expect(await launch(storage)).toEqual(['a', 'b', 'c', 'd']);
});
