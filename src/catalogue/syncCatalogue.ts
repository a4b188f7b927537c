import { ApiError } from '../api/ApiError';
import { setServerReachable } from '../connectivity/connectivityStore';
import type { KeyValueStorage } from '../platform/device';
import type { Services } from '../platform/services';
import { useCatalogueStore, type SyncFailure } from './catalogueStore';
import { downloadReplica } from './downloadReplica';
import { loadCachedCatalogue } from './loadCachedCatalogue';
import { publishReplica } from './publishReplica';
import type { Replica } from './replica';
import { getSession, type SyncSession } from './syncSession';
import { removeOtherChunks, writeCache } from './writeCache';

type SyncServices = Pick<Services, 'api' | 'clock' | 'storage'>;

/** A full or failing store keeps the previous cache; the next sync writes again. */
async function saveReplica(
  storage: KeyValueStorage,
  session: SyncSession,
  replica: Replica,
  syncedAt: number,
): Promise<void> {
  const chunks = session.storedChunks;
  session.storedChunks = await writeCache(storage, {
    replica,
    syncedAt,
    chunks,
  }).catch(() => chunks);
  await removeOtherChunks(storage, session.storedChunks).catch(() => {});
}

function publishOutcome(syncFailure: SyncFailure | null): void {
  setServerReachable(syncFailure === null);
  useCatalogueStore.setState({ isSyncing: false, syncFailure });
}

async function runSync(
  { api, clock, storage }: SyncServices,
  session: SyncSession,
): Promise<boolean> {
  useCatalogueStore.setState({ isSyncing: true });
  let replica: Replica;
  try {
    replica = await downloadReplica(api, session);
  } catch (error) {
    if (session === getSession()) {
      const isServerError = error instanceof ApiError && error.body !== null;
      publishOutcome(isServerError ? 'server' : 'unreachable');
    }
    return false;
  }
  if (session !== getSession()) {
    return false;
  }
  const syncedAt = clock.getNow().getTime();
  publishReplica(session, replica, syncedAt);
  publishOutcome(null);
  await saveReplica(storage, session, replica, syncedAt);
  return true;
}

/**
 * Brings the store and the cache up to date, and resolves to whether it could.
 * Syncs run one at a time, and the request always starts after this call, so
 * it includes every write that the server has already acknowledged.
 */
export function syncCatalogue(services: SyncServices): Promise<boolean> {
  const session = getSession();
  if (!session.isSyncQueued) {
    session.isSyncQueued = true;
    session.latestSync = session.latestSync.then(async () => {
      await loadCachedCatalogue(services.storage, session);
      session.isSyncQueued = false;
      return session === getSession() && runSync(services, session);
    });
  }
  return session.latestSync;
}
