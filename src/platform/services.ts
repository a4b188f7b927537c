import type { Place } from '@naqous/domain';
import { createContext, useContext, type ComponentType } from 'react';
import type { ApiClient } from '../api/client';
import type {
  AppLifecycle,
  Clock,
  ConnectivityService,
  DeviceLocale,
  FilePicker,
  Keychain,
  KeyValueStorage,
  LinkService,
  LocationService,
  ShareService,
} from './device';
import type {
  BackgroundRefreshService,
  NotificationService,
} from './notifications';
import type { RoutingService } from './routing';
import type { DateTimePickerProps, MapViewProps } from './views';

/** Everything outside the app's own process. An entry point supplies it. */
export interface Services {
  api: ApiClient;
  appVersion: string;
  backgroundRefresh: BackgroundRefreshService;
  clock: Clock;
  connectivity: ConnectivityService;
  filePicker: FilePicker;
  keychain: Keychain;
  lifecycle: AppLifecycle;
  links: LinkService;
  locale: DeviceLocale;
  location: LocationService;
  notifications: NotificationService;
  /** The bundled gazetteer. */
  places: readonly Place[];
  routing: RoutingService;
  share: ShareService;
  storage: KeyValueStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
