import type { KeyValueStorage } from '../platform/device';
import { useCatalogueStore } from './catalogueStore';
import { publishReplica } from './publishReplica';
import { readCache } from './readCache';
import { getSession, type SyncSession } from './syncSession';

/** Fills the store from the cache, unless it has a catalogue. Never rejects. */
export async function loadCachedCatalogue(
  storage: KeyValueStorage,
  session: SyncSession,
): Promise<void> {
  if (useCatalogueStore.getState().catalogue) {
    return;
  }
  const contents = await readCache(storage);
  if (contents && session === getSession()) {
    session.storedChunks = contents.chunks;
    publishReplica(session, contents.replica, contents.syncedAt);
  }
}
