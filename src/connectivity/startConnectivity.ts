import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { useConnectivityStore } from './connectivityStore';

export function startConnectivity({
  connectivity,
}: Pick<Services, 'connectivity'>): Unsubscribe {
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  return connectivity.subscribe(isConnected =>
    useConnectivityStore.setState({ isConnected }),
  );
}
