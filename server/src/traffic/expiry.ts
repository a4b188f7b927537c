const READING_LIFETIME_MS = 15 * 60_000;

/** A live reading observed at or before the returned instant has expired. */
export function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - READING_LIFETIME_MS);
}
