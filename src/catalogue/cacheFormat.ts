import type { Church, Denomination, Grouping } from '../api/types';

/** Increment when the stored shape changes: the phone then downloads again. */
export const CACHE_VERSION = 1;
export const MANIFEST_KEY = 'catalogue/manifest';
export const CHUNK_KEY_PREFIX = 'catalogue/chunk/';

export interface Manifest {
  version: number;
  cursor: string;
  syncedAt: number;
  timeZoneRules: string | null;
  denominations: Denomination[];
  groupings: Grouping[];
  chunks: { key: string; length: number }[];
}

/** One stored value: a JSON array of churches, `length` UTF-16 units long. */
export interface Chunk {
  key: string;
  length: number;
  churches: readonly Church[];
}

function isManifest(value: Partial<Manifest> | null): value is Manifest {
  return (
    value?.version === CACHE_VERSION &&
    typeof value.cursor === 'string' &&
    typeof value.syncedAt === 'number' &&
    Array.isArray(value.denominations) &&
    Array.isArray(value.groupings) &&
    Array.isArray(value.chunks)
  );
}

/** Checks the outline only: validating every rule would delay the launch. */
function isChurch(value: Partial<Church> | null): value is Church {
  return (
    typeof value?.id === 'string' &&
    typeof value.lat === 'number' &&
    typeof value.lon === 'number' &&
    Array.isArray(value.rules) &&
    Array.isArray(value.events) &&
    Array.isArray(value.exceptions) &&
    Array.isArray(value.closures)
  );
}

/** Throws when `text` is not a manifest of the current version. */
export function parseManifest(text: string): Manifest {
  const value = JSON.parse(text);
  if (!isManifest(value)) {
    throw new Error(`manifest does not match cache version ${CACHE_VERSION}`);
  }
  return value;
}

/** Throws when `text` is missing, truncated or not an array of churches. */
export function parseChunk(
  text: string | null,
  expectedLength: number,
): Church[] {
  if (text?.length !== expectedLength) {
    throw new Error(`chunk length is ${text?.length}, not ${expectedLength}`);
  }
  const value = JSON.parse(text);
  if (!Array.isArray(value) || !value.every(isChurch)) {
    throw new Error('chunk is not an array of churches');
  }
  return value;
}
