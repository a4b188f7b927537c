import type { Unsubscribe } from './device';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The church that a tap opens. */
  churchId: string;
  /** Localized name of the Android notification channel. */
  channelName: string;
}

export interface NotificationService {
  /** Shows the system dialog if necessary; resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces a pending notification with the same id. `fireAt` must be in the future. */
  schedule(notification: LocalNotification, fireAt: Date): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  getPendingIds(): Promise<string[]>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (churchId: string) => void): Unsubscribe;
}

export interface BackgroundRefreshService {
  /** Runs `task` periodically in the background, at times that the system chooses. */
  start(task: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}
