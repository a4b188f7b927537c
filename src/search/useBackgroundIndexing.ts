import { useEffect } from 'react';

/** A few milliseconds of work on a phone. */
export const INDEX_BATCH_SIZE = 200;

interface IncrementalIndex {
  indexBatch(itemCount: number): boolean;
}

/** Fills `index` between frames, so that the first query finds it ready. */
export function useBackgroundIndexing(index: IncrementalIndex): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleBatch(): void {
      timer = setTimeout(() => {
        if (!index.indexBatch(INDEX_BATCH_SIZE)) {
          scheduleBatch();
        }
      }, 0);
    }
    scheduleBatch();
    return () => clearTimeout(timer);
  }, [index]);
}
