import { getDistanceM, isInLebanonBounds } from '@naqous/domain';
import type { LocationResult } from '../platform/device';
import type { Services } from '../platform/services';
import { settingsStore, updateSettings } from '../settings/settingsStore';
import { useLocationStore, type LocationStatus } from './locationStore';

type LocationServices = Pick<Services, 'location'>;

/** A smaller move is GPS noise, which must not reorder the list. */
const MIN_MOVE_M = 30;

/** A read can take 15 s, and its result is discarded if a later one has started. */
let latestReadId = 0;

function storeResult(result: LocationResult): LocationStatus {
  const previous = useLocationStore.getState().position;
  if (result.status !== 'located') {
    const position = result.status === 'timeout' ? previous : null;
    useLocationStore.setState({ status: result.status, position });
  } else if (!isInLebanonBounds(result.position)) {
    useLocationStore.setState({ status: 'abroad', position: null });
  } else {
    const hasMoved =
      !previous || getDistanceM(previous, result.position) >= MIN_MOVE_M;
    const position = hasMoved ? result.position : previous;
    useLocationStore.setState({ status: 'located', position });
  }
  return useLocationStore.getState().status;
}

/** Reads the position without a dialog. */
export async function refreshLocation({
  location,
}: LocationServices): Promise<void> {
  const readId = ++latestReadId;
  const [result] = await Promise.all([
    location.getPosition(),
    settingsStore.flush(),
  ]);
  const { status } = useLocationStore.getState();
  // Only a request can tell `blocked` from `denied` on Android.
  const isStillBlocked = status === 'blocked' && result.status === 'denied';
  if (readId !== latestReadId || status === 'locating' || isStillBlocked) {
    return;
  }
  const { hasAnsweredLocationPrompt } = settingsStore.getValue();
  if (result.status === 'denied' && !hasAnsweredLocationPrompt) {
    useLocationStore.setState({ status: 'unprompted', position: null });
  } else {
    storeResult(result);
  }
}

/**
 * Shows the system dialog if necessary. The chosen area is cleared only when a
 * position in Lebanon can replace it, and not if the user picks one meanwhile.
 */
export async function switchToDeviceLocation({
  location,
}: LocationServices): Promise<LocationStatus> {
  updateSettings({ hasAnsweredLocationPrompt: true });
  latestReadId += 1;
  useLocationStore.setState({ status: 'locating' });
  const { areaOverride } = settingsStore.getValue();
  const status = storeResult(await location.requestPosition());
  const hasPickedArea = settingsStore.getValue().areaOverride !== areaOverride;
  if (status === 'located' && !hasPickedArea) {
    updateSettings({ areaOverride: null });
  }
  return status;
}

/** Answers the explanation without showing the system dialog. */
export function declineLocationPrompt(): void {
  updateSettings({ hasAnsweredLocationPrompt: true });
  useLocationStore.setState({ status: 'denied' });
}
