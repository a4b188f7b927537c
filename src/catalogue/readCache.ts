import type { Church } from '../api/types';
import type { KeyValueStorage } from '../platform/device';
import {
  MANIFEST_KEY,
  parseChunk,
  parseManifest,
  type Chunk,
  type Manifest,
} from './cacheFormat';
import { hasValidReferences, indexById } from './catalogue';
import type { Replica } from './replica';

export interface CacheContents {
  replica: Replica;
  syncedAt: number;
  chunks: Chunk[];
}

async function readContents(
  storage: KeyValueStorage,
  manifest: Manifest,
): Promise<CacheContents | null> {
  const chunks = await Promise.all(
    manifest.chunks.map(async ({ key, length }) => ({
      key,
      length,
      churches: parseChunk(await storage.getItem(key), length),
    })),
  );
  const churches = new Map<string, Church>();
  for (const chunk of chunks) {
    chunk.churches.forEach(church => churches.set(church.id, church));
  }
  const catalogue = {
    churches,
    groupings: indexById(manifest.groupings),
    denominations: indexById(manifest.denominations),
  };
  const { cursor, timeZoneRules, syncedAt } = manifest;
  return hasValidReferences(catalogue)
    ? { replica: { catalogue, cursor, timeZoneRules }, syncedAt, chunks }
    : null;
}

/** Resolves to null when the cache is absent, unreadable, outdated or corrupt. */
export async function readCache(
  storage: KeyValueStorage,
): Promise<CacheContents | null> {
  try {
    const text = await storage.getItem(MANIFEST_KEY);
    return text ? await readContents(storage, parseManifest(text)) : null;
  } catch {
    return null;
  }
}
