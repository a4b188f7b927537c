import type { Coordinates } from '@naqous/domain';
import type { DeviceLocale, Keychain } from '../../src/platform/device';
import {
  createFilePicker,
  createLinks,
  createShare,
  type FilePickerStandIn,
  type LinksStandIn,
  type ShareStandIn,
} from './handOffs';
import {
  createLocation,
  POSITIONS,
  type LocationPermission,
  type LocationStandIn,
} from './location';
import {
  createBackgroundRefresh,
  createNotifications,
  type BackgroundRefreshStandIn,
  type NotificationsStandIn,
} from './notifications';
import { createFakeRouting, type FakeRouting } from './routing';
import {
  createKeychain,
  createStorage,
  type StorageItems,
  type StorageStandIn,
} from './storage';
import {
  createClock,
  createConnectivity,
  createLifecycle,
  createLocale,
  type ClockStandIn,
  type ConnectivityStandIn,
  type LifecycleStandIn,
} from './system';

/** Saturday 12 June 2027, 17:20 in Beirut. The fake server's dated records follow it. */
export const SAMPLE_NOW = '2027-06-12T17:20:00+03:00';

export interface StandInOptions {
  /** An ISO instant, or null for the system clock. Defaults to `SAMPLE_NOW`. */
  now?: string | null;
  /** The device language, which the app adopts on first launch. */
  language?: 'en' | 'ar';
  timeZone?: string;
  uses24HourClock?: boolean;
  position?: Coordinates;
  permission?: LocationPermission;
  isConnected?: boolean;
  isRoutingFailing?: boolean;
  storageItems?: StorageItems;
  /** `{ token }` starts with a stored session token. */
  keychainItems?: StorageItems;
}

export interface StandIns {
  backgroundRefresh: BackgroundRefreshStandIn;
  clock: ClockStandIn;
  connectivity: ConnectivityStandIn;
  filePicker: FilePickerStandIn;
  keychain: Keychain;
  lifecycle: LifecycleStandIn;
  links: LinksStandIn;
  locale: DeviceLocale;
  location: LocationStandIn;
  notifications: NotificationsStandIn;
  routing: FakeRouting;
  share: ShareStandIn;
  storage: StorageStandIn;
}

/** Controllable replacements for the phone's device services. */
export function createStandIns({
  now = SAMPLE_NOW,
  language = 'en',
  timeZone = 'Asia/Beirut',
  uses24HourClock = false,
  position = POSITIONS.jounieh,
  permission = 'granted',
  isConnected = true,
  isRoutingFailing = false,
  storageItems,
  keychainItems,
}: StandInOptions = {}): StandIns {
  const clock = createClock(now);
  return {
    backgroundRefresh: createBackgroundRefresh(),
    clock,
    connectivity: createConnectivity(isConnected),
    filePicker: createFilePicker(),
    keychain: createKeychain(keychainItems),
    lifecycle: createLifecycle(),
    links: createLinks(),
    locale: createLocale({ language, timeZone, uses24HourClock }),
    location: createLocation(permission, position),
    notifications: createNotifications(clock),
    routing: createFakeRouting(isRoutingFailing),
    share: createShare(),
    storage: createStorage(storageItems),
  };
}
