import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { MS_PER_MINUTE } from '../schedule/beirutTime';
import { useNowStore } from './nowStore';

export function startClock({
  clock,
  lifecycle,
}: Pick<Services, 'clock' | 'lifecycle'>): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishNow(): void {
    const now = clock.getNow();
    useNowStore.setState({ now });
    clearTimeout(timer);
    timer = setTimeout(
      publishNow,
      MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE),
    );
  }

  publishNow();
  const unsubscribe = lifecycle.subscribeToForeground(publishNow);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
