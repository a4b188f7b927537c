import type { Catalogue } from '../api/types';
import type { Chunk } from './cacheFormat';
import { useCatalogueStore } from './catalogueStore';
import type { Replica } from './replica';

/** The bookkeeping of sync and cache for one launch of the app. */
export interface SyncSession {
  replica: Replica | null;
  /** The chunks that the stored manifest lists. */
  storedChunks: Chunk[];
  /** Pages of an interrupted download, from which the next sync resumes. */
  pendingPages: Catalogue[];
  latestSync: Promise<boolean>;
  /** `latestSync` has not sent its request yet, so a new caller can share it. */
  isSyncQueued: boolean;
}

function createSession(): SyncSession {
  return {
    replica: null,
    storedChunks: [],
    pendingPages: [],
    latestSync: Promise.resolve(false),
    isSyncQueued: false,
  };
}

let currentSession = createSession();

export function getSession(): SyncSession {
  return currentSession;
}

/** Empties the store. Work in progress for the previous session is discarded. */
export function resetSession(): void {
  currentSession = createSession();
  useCatalogueStore.setState(useCatalogueStore.getInitialState());
}
