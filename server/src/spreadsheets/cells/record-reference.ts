import type { VersionedRecord } from '../../database/records.js';

const VERSION_SEPARATOR = '/v';

/** The version shares the id's cell, so that deleting a column cannot turn off the stale-export check. */
export function formatRecordReference({
  id,
  version,
}: VersionedRecord): string {
  return `${id}${VERSION_SEPARATOR}${version}`;
}

/** A bare id gets a version that no record has. */
export function parseRecordReference(text: string): VersionedRecord {
  const [id, version = 0] = text.toLowerCase().split(VERSION_SEPARATOR);
  return { id, version: Number(version) };
}
