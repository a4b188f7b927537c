/**
 * Compressed sparse rows: the items of key `k` are `items[offsets[k]]` up to,
 * but excluding, `items[offsets[k + 1]]`.
 */
export interface Adjacency {
  offsets: Int32Array;
  items: Int32Array;
}

/** Groups the indices of `keys` by their value, keeping them ascending. */
export function buildAdjacency(
  keyCount: number,
  keys: ArrayLike<number>,
): Adjacency {
  const offsets = new Int32Array(keyCount + 1);
  for (let index = 0; index < keys.length; index++) offsets[keys[index] + 1]++;
  for (let key = 0; key < keyCount; key++) offsets[key + 1] += offsets[key];

  const items = new Int32Array(keys.length);
  const nextSlots = offsets.slice();
  for (let index = 0; index < keys.length; index++) {
    items[nextSlots[keys[index]]++] = index;
  }
  return { offsets, items };
}
