import { AppState, Linking } from 'react-native';
import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type {
  AppLifecycle,
  Clock,
  DeviceLocale,
  LinkService,
} from '../platform/device';

export const clock: Clock = { getNow: () => new Date() };

export const locale: DeviceLocale = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  getTimeZone,
  uses24HourClock,
};

export const lifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

export const links: LinkService = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
