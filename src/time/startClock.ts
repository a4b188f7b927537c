import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { useNowStore } from './nowStore';

const MINUTE_MS = 60_000;

export function startClock({
  clock,
  lifecycle,
}: Pick<Services, 'clock' | 'lifecycle'>): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishNow(): void {
    const now = clock.getNow();
    useNowStore.setState({ now });
    clearTimeout(timer);
    timer = setTimeout(publishNow, MINUTE_MS - (now.getTime() % MINUTE_MS));
  }

  publishNow();
  const unsubscribe = lifecycle.subscribeToForeground(publishNow);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
