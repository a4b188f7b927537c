import { getBuiltInPlaces, type Place } from '@naqous/domain';
import { version } from '../../package.json';
import { createApiClient } from '../../src/api/client';
import { createTileMapView } from '../../src/map/createTileMapView';
import { createApiRoutingService } from '../../src/nearby/createApiRoutingService';
import type { Services } from '../../src/platform/services';
import {
  createFakeServer,
  type FakeServer,
} from '../fake-server/createFakeServer';
import { createStandIns, type StandIns } from '../stand-ins/createStandIns';
import { DateTimePicker } from '../stand-ins/date-time-picker/DateTimePicker';
import type { LaunchOptions } from './launchOptions';

/** The `Services` of a simulated phone, and the controls behind them. */
export interface Simulator {
  services: Services;
  standIns: StandIns;
  fakeServer: FakeServer;
}

interface SimulatorEnvironment {
  /** Address of a real server; the in-process fake server answers without it. */
  apiUrl?: string;
  places?: Place[];
}

function storeInitialSettings(
  { storage, location }: StandIns,
  settings: LaunchOptions['settings'],
): void {
  const hasAnsweredLocationPrompt = location.permission !== 'undetermined';
  storage.items.settings ??= JSON.stringify({
    version: 1,
    value: { hasAnsweredLocationPrompt, ...settings },
  });
}

export function createSimulator(
  options: LaunchOptions = {},
  { apiUrl, places = getBuiltInPlaces() }: SimulatorEnvironment = {},
): Simulator {
  const standIns = createStandIns(options);
  const fakeServer = createFakeServer(options);
  storeInitialSettings(standIns, options.settings);

  const api = createApiClient({
    baseUrl: apiUrl ?? 'http://fake-server.test',
    async fetch(request) {
      if (!standIns.connectivity.isConnected()) {
        throw new TypeError('Network request failed');
      }
      return apiUrl ? fetch(request) : fakeServer.fetch(request);
    },
  });
  const services: Services = {
    ...standIns,
    api,
    appVersion: version,
    places,
    routing:
      options.routing === 'api'
        ? createApiRoutingService(api)
        : standIns.routing,
    DateTimePicker,
    MapView: createTileMapView('/geodata/tiles'),
  };
  return { services, standIns, fakeServer };
}
