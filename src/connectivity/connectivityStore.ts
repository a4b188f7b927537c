import { create } from 'zustand';

interface ConnectivityState {
  /** The phone has a network. */
  isConnected: boolean;
  /** The latest catalogue sync did not fail. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

export function setServerReachable(isServerReachable: boolean): void {
  useConnectivityStore.setState({ isServerReachable });
}

export function useIsOnline(): boolean {
  return useConnectivityStore(
    state => state.isConnected && state.isServerReachable,
  );
}
