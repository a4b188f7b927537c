import { Platform } from 'react-native';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type { Unsubscribe } from '../platform/device';

type TapListener = (churchId: string) => void;

let activeListener: TapListener | null = null;
/** A tap that launches the app arrives before the app subscribes. */
let pendingChurchId: string | null = null;

function deliverPendingTap(): void {
  if (activeListener && pendingChurchId) {
    activeListener(pendingChurchId);
    pendingChurchId = null;
  }
}

function reportTap(notification: Notification | undefined): void {
  const churchId = notification?.data?.churchId;
  if (typeof churchId === 'string') {
    pendingChurchId = churchId;
    deliverPendingTap();
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}

/** Both platforms send a tap to the background handler unless the app is already active. */
export function registerNotificationTapHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export function subscribeToTaps(listener: TapListener): Unsubscribe {
  activeListener = listener;
  deliverPendingTap();
  // iOS reports the launching tap as an ordinary event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => reportTap(initial?.notification));
  }
  return () => {
    activeListener = null;
  };
}
