import type { Clock } from '../../src/platform/device';
import type {
  BackgroundRefreshService,
  LocalNotification,
  NotificationService,
} from '../../src/platform/notifications';
import { createEmitter } from './createEmitter';

export interface NotificationsStandIn extends NotificationService {
  /** `undetermined`: not asked yet; the simulated dialog then grants access. */
  permission: 'undetermined' | 'granted' | 'denied';
  pending: (LocalNotification & { fireAt: Date })[];
  displayed: LocalNotification[];
  /** Moves the pending notifications whose `fireAt` has passed to `displayed`. */
  deliverDue(): void;
  tap(churchId: string): void;
}

export function createNotifications(clock: Clock): NotificationsStandIn {
  const taps = createEmitter<string>();

  function removePending(id: string): void {
    service.pending = service.pending.filter(entry => entry.id !== id);
  }

  const service: NotificationsStandIn = {
    permission: 'undetermined',
    pending: [],
    displayed: [],
    async requestPermission() {
      if (service.permission === 'undetermined') {
        service.permission = 'granted';
      }
      return service.hasPermission();
    },
    hasPermission: async () => service.permission === 'granted',
    async schedule(notification, fireAt) {
      if (fireAt <= clock.getNow()) {
        throw new Error(`fireAt ${fireAt.toISOString()} is not in the future`);
      }
      removePending(notification.id);
      service.pending.push({ ...notification, fireAt });
    },
    async display(notification) {
      service.displayed.push(notification);
    },
    cancel: async id => removePending(id),
    getPendingIds: async () => service.pending.map(entry => entry.id),
    subscribeToTaps: taps.subscribe,
    tap: taps.emit,
    deliverDue() {
      const now = clock.getNow();
      const due = service.pending.filter(entry => entry.fireAt <= now);
      due.forEach(entry => removePending(entry.id));
      service.displayed.push(...due);
    },
  };
  return service;
}

export interface BackgroundRefreshStandIn extends BackgroundRefreshService {
  isStarted(): boolean;
  /** Runs the registered task once, as the system would. */
  runTask(): Promise<void>;
}

export function createBackgroundRefresh(): BackgroundRefreshStandIn {
  let registeredTask: (() => Promise<void>) | null = null;
  return {
    async start(task) {
      registeredTask = task;
    },
    async stop() {
      registeredTask = null;
    },
    isStarted: () => registeredTask !== null,
    runTask: async () => registeredTask?.(),
  };
}
