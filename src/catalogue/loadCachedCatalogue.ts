import type { KeyValueStorage } from '../platform/device';
import type { Services } from '../platform/services';
import { publishReplica } from './publishReplica';
import { readCache } from './readCache';
import { getSession, type SyncSession } from './syncSession';

async function loadIntoSession(
  storage: KeyValueStorage,
  session: SyncSession,
): Promise<void> {
  const contents = await readCache(storage);
  if (contents && session === getSession()) {
    session.storedChunks = contents.chunks;
    publishReplica(session, contents.replica, contents.syncedAt);
  }
}

/** Fills the store from the cache, once per launch. Never rejects. */
export function loadCachedCatalogue({
  storage,
}: Pick<Services, 'storage'>): Promise<void> {
  const session = getSession();
  session.cacheLoad ??= loadIntoSession(storage, session);
  return session.cacheLoad;
}
