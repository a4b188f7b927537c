import { useMemo } from 'react';
import { create } from 'zustand';
import {
  findChurchEntry,
  type ChurchEntry,
  type LocalCatalogue,
} from './catalogue';

export type SyncFailure = 'unreachable' | 'server';

interface CatalogueState {
  catalogue: LocalCatalogue | null;
  /** Epoch milliseconds of the last successful sync. */
  syncedAt: number | null;
  isSyncing: boolean;
  /** Why the latest sync failed; null after a success. */
  syncFailure: SyncFailure | null;
}

export const useCatalogueStore = create<CatalogueState>(() => ({
  catalogue: null,
  syncedAt: null,
  isSyncing: false,
  syncFailure: null,
}));

export function useChurchEntry(churchId: string): ChurchEntry | null {
  const catalogue = useCatalogueStore(state => state.catalogue);
  return useMemo(
    () => catalogue && findChurchEntry(catalogue, churchId),
    [catalogue, churchId],
  );
}
