import { decodeGazetteer } from '@naqous/domain';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { version as appVersion } from '../../package.json';
import { createApiClient } from '../api/client';
import { fetchWithoutTimers } from '../api/fetchWithoutTimers';
import { createApiRoutingService } from '../nearby/createApiRoutingService';
import type { Services } from '../platform/services';
import { getApiUrl } from './apiUrl';
import { backgroundRefresh } from './backgroundRefresh';
import { connectivity } from './connectivity';
import { filePicker } from './filePicker';
import { keychain } from './keychain';
import type { LaunchProps } from './launchProps';
import { location } from './location';
import { createMapView } from './map/createMapView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { notifications } from './notifications';
import { share } from './share';
import { clock, lifecycle, links, locale } from './system';

export function createNativeServices(launchProps: LaunchProps): Services {
  const api = createApiClient({
    baseUrl: getApiUrl(),
    fetch: fetchWithoutTimers,
  });
  return {
    api,
    appVersion,
    backgroundRefresh,
    clock,
    connectivity,
    filePicker,
    keychain,
    lifecycle,
    links,
    locale,
    location,
    notifications,
    // `require`, because the generated file is absent when a fresh clone is type-checked.
    places: decodeGazetteer(require('../../assets/geodata/gazetteer.json')),
    routing: createApiRoutingService(api),
    share,
    // A named database: Android caps the default one at 6 MB, less than a large catalogue.
    storage: createAsyncStorage('naqous'),
    DateTimePicker: NativeDateTimePicker,
    MapView: createMapView(launchProps),
  };
}
