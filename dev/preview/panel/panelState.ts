import { SAMPLE_NOW } from '../../stand-ins/createStandIns';
import { POSITIONS, type LocationPermission } from '../../stand-ins/location';
import type { PreviewControls } from '../previewControls';
import type { PreviewOptions } from '../previewOptions';

export const CLOCKS = {
  system: null,
  'Saturday 17:20': SAMPLE_NOW,
  'Sunday 06:30': '2027-06-13T06:30:00+03:00',
  'Sunday 09:40': '2027-06-13T09:40:00+03:00',
  'Monday 22:30': '2027-06-14T22:30:00+03:00',
  'Christmas Eve': '2027-12-24T16:00:00+02:00',
};

export interface PanelState {
  position: keyof typeof POSITIONS;
  permission: LocationPermission;
  clock: keyof typeof CLOCKS;
  isConnected: boolean;
  width: '390' | '320';
  textSize: '100%' | '200%';
  server: 'real' | 'fake';
  routing: 'api' | 'fake' | 'failing';
  delayMs: '0' | '3000' | '10000';
  isServerOffline: boolean;
  isForbidden: boolean;
}

export const INITIAL_PANEL_STATE: PanelState = {
  position: 'jouniehCentre',
  permission: 'undetermined',
  clock: 'system',
  isConnected: true,
  width: '390',
  textSize: '100%',
  server: 'real',
  routing: 'api',
  delayMs: '0',
  isServerOffline: false,
  isForbidden: false,
};

/** The app reads these once, so changing one relaunches it. */
export const LAUNCH_ONLY_KEYS = ['textSize', 'server', 'routing'];

export function getPreviewOptions(state: PanelState) {
  return {
    position: POSITIONS[state.position],
    permission: state.permission,
    now: CLOCKS[state.clock],
    isConnected: state.isConnected,
    fontScale: state.textSize === '200%' ? 2 : 1,
    server: state.server,
    routing: state.routing === 'api' ? 'api' : 'fake',
    isRoutingFailing: state.routing === 'failing',
    switches: {
      delayMs: Number(state.delayMs),
      isOffline: state.isServerOffline,
      isForbidden: state.isForbidden,
    },
  } satisfies PreviewOptions;
}

/** Applies `state` to the running app, as if the user had left it and returned. */
export function applyPanelState(
  { standIns, fakeServer }: PreviewControls,
  state: PanelState,
): void {
  const options = getPreviewOptions(state);
  standIns.location.position = options.position;
  standIns.location.permission = options.permission;
  standIns.clock.setNow(options.now);
  fakeServer.switches = options.switches;
  standIns.connectivity.setConnected(options.isConnected);
  standIns.lifecycle.enterForeground();
}
