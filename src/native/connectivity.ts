import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../platform/device';

// By default NetInfo probes a Google host. The app's own requests show whether its server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityService = {
  // `isConnected` is null while unknown, which must not show the offline state.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
