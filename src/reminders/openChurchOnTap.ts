import { navigationRef } from '../navigation/navigationRef';
import type { Unsubscribe } from '../platform/device';
import type { NotificationService } from '../platform/notifications';

/** A tap that launches the app arrives before the navigator is ready, so it waits. */
export function openChurchOnTap(
  notifications: NotificationService,
): Unsubscribe {
  let tappedChurchId: string | null = null;

  function openTappedChurch(): void {
    if (tappedChurchId !== null && navigationRef.isReady()) {
      navigationRef.navigate('ChurchDetail', { churchId: tappedChurchId });
      tappedChurchId = null;
    }
  }

  const removeReadyListener = navigationRef.addListener(
    'ready',
    openTappedChurch,
  );
  const unsubscribe = notifications.subscribeToTaps(churchId => {
    tappedChurchId = churchId;
    openTappedChurch();
  });
  return () => {
    removeReadyListener();
    unsubscribe();
  };
}
