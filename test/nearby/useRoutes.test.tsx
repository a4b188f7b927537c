import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createSimulator } from '../../dev/simulator/createSimulator';
import { POSITIONS } from '../../dev/stand-ins/location';
import { ServicesContext } from '../../src/platform/services';
import { useNowStore } from '../../src/time/nowStore';
import { routeCache } from '../../src/nearby/routeCache';
import { useRoutes } from '../../src/nearby/useRoutes';

const CHURCH = { id: 'church', lat: 33.99, lon: 35.63 };
const INITIAL_PROPS = { origin: POSITIONS.jounieh, destinations: [CHURCH] };

/** Answers the first request and leaves every later one pending. */
async function renderRoutes() {
  const { services, standIns } = createSimulator();
  routeCache.start(services.storage);
  useNowStore.setState({ now: services.clock.getNow() });
  const hook = renderHook(
    ({ origin, destinations }: typeof INITIAL_PROPS) =>
      useRoutes(origin, destinations),
    {
      initialProps: INITIAL_PROPS,
      wrapper: ({ children }) => (
        <ServicesContext value={services}>{children}</ServicesContext>
      ),
    },
  );
  await waitFor(() => expect(hook.result.current.routes.size).toBe(1));
  services.routing.route = () => new Promise(() => {});

  function advanceMinutes(minuteCount: number): Promise<void> {
    standIns.clock.advanceMinutes(minuteCount);
    return act(async () =>
      useNowStore.setState({ now: services.clock.getNow() }),
    );
  }
  return { ...hook, advanceMinutes };
}

test('a route that has just expired stays until its replacement arrives', async () => {
  const { result, advanceMinutes } = await renderRoutes();
  await advanceMinutes(9);
  await advanceMinutes(1);
  expect(result.current.routes.size).toBe(1);
});

test('a route is not shown after an hour in the background', async () => {
  const { result, advanceMinutes } = await renderRoutes();
  await advanceMinutes(60);
  expect(result.current.routes.size).toBe(0);
});

test('a route is not shown for another origin', async () => {
  const { result, rerender } = await renderRoutes();
  rerender({ ...INITIAL_PROPS, origin: POSITIONS.zahle });
  expect(result.current.routes.size).toBe(0);
});

test('a route is not shown for a pin that has moved', async () => {
  const { result, rerender } = await renderRoutes();
  rerender({ ...INITIAL_PROPS, destinations: [{ ...CHURCH, lat: 34.1 }] });
  expect(result.current.routes.size).toBe(0);
});
