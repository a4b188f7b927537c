/** Prefixes the key of every staff query. */
export const STAFF_QUERY_KEY = ['staff'] as const;

export function getChurchQueryKey(churchId: string): readonly unknown[] {
  return ['church', churchId];
}
