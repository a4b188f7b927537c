import { useEffect } from 'react';
import { indexInBackground, type IncrementalIndex } from './indexInBackground';

export function useBackgroundIndexing(index: IncrementalIndex): void {
  useEffect(() => indexInBackground(index), [index]);
}
