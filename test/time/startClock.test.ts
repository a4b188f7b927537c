import { useNowStore } from '../../src/time/nowStore';
import { startClock } from '../../src/time/startClock';

test('the time is renewed at the start of the next minute', () => {
  jest.useFakeTimers({ now: new Date('2027-01-17T08:00:45Z') });
  const stopClock = startClock({
    clock: { getNow: () => new Date() },
    lifecycle: { subscribeToForeground: () => () => {} },
  });

  jest.advanceTimersByTime(15_000);
  stopClock();

  expect(useNowStore.getState().now).toEqual(new Date('2027-01-17T08:01:00Z'));
});
