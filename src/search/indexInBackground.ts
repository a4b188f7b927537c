import type { Unsubscribe } from '../platform/device';

/** A few milliseconds of work on a phone. */
export const INDEX_BATCH_SIZE = 200;

export interface IncrementalIndex {
  indexBatch(itemCount: number): boolean;
}

/** Fills `index` between frames, so that the first query finds it ready. */
export function indexInBackground(index: IncrementalIndex): Unsubscribe {
  let timer = setTimeout(indexNextBatch, 0);

  function indexNextBatch(): void {
    if (!index.indexBatch(INDEX_BATCH_SIZE)) {
      timer = setTimeout(indexNextBatch, 0);
    }
  }
  return () => clearTimeout(timer);
}
