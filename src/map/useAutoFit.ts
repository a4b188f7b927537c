import type { Coordinates } from '@naqous/domain';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { Viewport } from './camera';

/**
 * Calls `fitFocus` when the values in `focus` change. Until the user touches
 * the map, a change of layout calls it too. Returns the touch handler.
 */
export function useAutoFit(
  focus: readonly Coordinates[],
  { width, height, topInset, bottomInset }: Viewport,
  fitFocus: () => void,
): () => void {
  // Sorted, because a list of the same churches in a new order is no change.
  const focusKey = focus
    .map(({ lat, lon }) => `${lat},${lon}`)
    .sort()
    .join(';');
  const fittedFocusKey = useRef(focusKey);
  const isTouched = useRef(false);
  const fitLatestFocus = useEffectEvent(fitFocus);

  useEffect(() => {
    if (!isTouched.current || focusKey !== fittedFocusKey.current) {
      fittedFocusKey.current = focusKey;
      fitLatestFocus();
    }
  }, [focusKey, width, height, topInset, bottomInset]);

  return useCallback(() => {
    isTouched.current = true;
  }, []);
}
