import type { Church } from '../api/types';
import type { KeyValueStorage } from '../platform/device';
import {
  CACHE_VERSION,
  CHUNK_KEY_PREFIX,
  MANIFEST_KEY,
  type Chunk,
  type Manifest,
} from './cacheFormat';
import type { CacheContents } from './readCache';

/** A UTF-16 unit takes at most 3 bytes in UTF-8, so a chunk stays under 500 kB. */
const MAX_CHUNK_LENGTH = 160_000;

function isChunkCurrent(
  chunk: Chunk,
  churches: ReadonlyMap<string, Church>,
): boolean {
  return chunk.churches.every(church => churches.get(church.id) === church);
}

/** Splits `churches` into the stored chunks to keep and the churches to write. */
function planWrite(
  churches: ReadonlyMap<string, Church>,
  storedChunks: readonly Chunk[],
): { keptChunks: Chunk[]; churchesToWrite: Church[] } {
  const currentChunks = storedChunks.filter(chunk =>
    isChunkCurrent(chunk, churches),
  );
  const currentCount = currentChunks.reduce(
    (count, chunk) => count + chunk.churches.length,
    0,
  );
  if (currentCount === churches.size) {
    return { keptChunks: currentChunks, churchesToWrite: [] };
  }
  // Small chunks are merged into the write, or every edit would add another.
  const keptChunks = currentChunks.filter(
    chunk => chunk.length >= MAX_CHUNK_LENGTH / 2,
  );
  const keptChurches = new Set(keptChunks.flatMap(chunk => chunk.churches));
  const churchesToWrite = Array.from(churches.values()).filter(
    church => !keptChurches.has(church),
  );
  return { keptChunks, churchesToWrite };
}

function* packChurches(
  churches: readonly Church[],
): Generator<{ churches: Church[]; text: string }> {
  let startIndex = 0;
  while (startIndex < churches.length) {
    const texts: string[] = [];
    let length = 1;
    for (let index = startIndex; index < churches.length; index++) {
      const text = JSON.stringify(churches[index]);
      length += text.length + 1;
      if (length > MAX_CHUNK_LENGTH && texts.length > 0) {
        break;
      }
      texts.push(text);
    }
    const endIndex = startIndex + texts.length;
    yield {
      churches: churches.slice(startIndex, endIndex),
      text: `[${texts.join(',')}]`,
    };
    startIndex = endIndex;
  }
}

async function listChunkKeys(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(CHUNK_KEY_PREFIX));
}

/** Removes every stored chunk that is not in `chunks`. */
export async function removeOtherChunks(
  storage: KeyValueStorage,
  chunks: readonly Chunk[],
): Promise<void> {
  const usedKeys = new Set(chunks.map(chunk => chunk.key));
  for (const key of await listChunkKeys(storage)) {
    if (!usedKeys.has(key)) {
      await storage.removeItem(key);
    }
  }
}

/**
 * Stores `replica`, given the `chunks` of the stored manifest, and resolves to
 * the chunks of the new one. Changed churches go under unused keys and the
 * manifest is written last, so an interrupted write leaves the old cache whole.
 */
export async function writeCache(
  storage: KeyValueStorage,
  { replica, syncedAt, chunks: storedChunks }: CacheContents,
): Promise<Chunk[]> {
  const { churches, groupings, denominations } = replica.catalogue;
  const { keptChunks, churchesToWrite } = planWrite(churches, storedChunks);
  const chunks = [...keptChunks];
  const usedKeys = new Set(await listChunkKeys(storage));
  let keyIndex = 0;
  for (const packed of packChurches(churchesToWrite)) {
    while (usedKeys.has(CHUNK_KEY_PREFIX + keyIndex)) {
      keyIndex++;
    }
    const key = CHUNK_KEY_PREFIX + keyIndex++;
    await storage.setItem(key, packed.text);
    chunks.push({ key, length: packed.text.length, churches: packed.churches });
  }
  const manifest: Manifest = {
    version: CACHE_VERSION,
    cursor: replica.cursor,
    syncedAt,
    timeZoneRules: replica.timeZoneRules,
    denominations: Array.from(denominations.values()),
    groupings: Array.from(groupings.values()),
    chunks: chunks.map(({ key, length }) => ({ key, length })),
  };
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  return chunks;
}
