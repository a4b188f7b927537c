import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import { createLocationService } from './createLocationService';

const LOCATION_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

// Geolocation can neither check a permission without a dialog nor tell denied from blocked.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

export const location = createLocationService({
  checkPermissions: async () =>
    Object.values(await checkMultiple(LOCATION_PERMISSIONS)),
  requestPermissions: async () =>
    Object.values(await requestMultiple(LOCATION_PERMISSIONS)),
  getCurrentPosition: Geolocation.getCurrentPosition,
});
