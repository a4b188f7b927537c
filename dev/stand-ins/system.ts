import type {
  AppLifecycle,
  Clock,
  ConnectivityService,
  DeviceLocale,
} from '../../src/platform/device';
import { createEmitter } from './createEmitter';

export interface ClockStandIn extends Clock {
  /** Freezes the clock at an ISO instant; null follows the system clock. */
  setNow(instant: string | null): void;
  advanceMinutes(minuteCount: number): void;
}

export function createClock(initialInstant: string | null): ClockStandIn {
  let frozenInstant = initialInstant;
  const getNow = () => new Date(frozenInstant ?? Date.now());
  return {
    getNow,
    setNow(instant) {
      frozenInstant = instant;
    },
    advanceMinutes(minuteCount) {
      const timeMs = getNow().getTime() + minuteCount * 60_000;
      frozenInstant = new Date(timeMs).toISOString();
    },
  };
}

export interface ConnectivityStandIn extends ConnectivityService {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createConnectivity(
  isInitiallyConnected: boolean,
): ConnectivityStandIn {
  const changes = createEmitter<boolean>();
  let isConnected = isInitiallyConnected;
  return {
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      changes.emit(value);
    },
    subscribe(listener) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
  };
}

export interface LifecycleStandIn extends AppLifecycle {
  enterForeground(): void;
}

export function createLifecycle(): LifecycleStandIn {
  const events = createEmitter();
  return {
    enterForeground: () => events.emit(),
    subscribeToForeground: events.subscribe,
  };
}

export function createLocale(settings: {
  language: string;
  timeZone: string;
  uses24HourClock: boolean;
}): DeviceLocale {
  return {
    getLanguageCodes: () => [settings.language],
    getTimeZone: () => settings.timeZone,
    uses24HourClock: () => settings.uses24HourClock,
  };
}
