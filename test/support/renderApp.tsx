import { act, render, screen, waitFor } from '@testing-library/react-native';
import {
  createSimulator,
  type Simulator,
} from '../../dev/simulator/createSimulator';
import type {
  LaunchOptions,
  ScreenTarget,
} from '../../dev/simulator/launchOptions';
import { openScreen } from '../../dev/simulator/openScreen';
import { AppRoot } from '../../src/AppRoot';
import { navigationRef } from '../../src/navigation/navigationRef';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

interface RenderAppOptions extends LaunchOptions {
  /** Runs before the first render, to set switches that have no option. */
  beforeLaunch?(simulator: Simulator): void;
}

export interface RenderedApp extends Simulator {
  openScreen(target: ScreenTarget): Promise<void>;
  /** Mounts the app again with the same storage, keychain and server. */
  relaunch(): Promise<void>;
  setConnected(isConnected: boolean): Promise<void>;
  /** Moves the clock, then returns to the foreground so that screens recompute. */
  advanceMinutes(minuteCount: number): Promise<void>;
}

/** Renders the whole app on stand-ins and the in-process fake server. */
export async function renderApp(
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  // Timers of lists, tabs and queries then fire only inside `waitFor` and
  // `findBy*`, which advance them in `act`. Node's `Response` needs the others.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  const simulator = createSimulator(options);
  const { clock, connectivity, lifecycle } = simulator.standIns;

  async function launch(): Promise<void> {
    render(
      <AppRoot
        services={simulator.services}
        initialMetrics={PHONE_METRICS}
        fontScale={options.fontScale ?? 1}
      />,
    );
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  }

  const app: RenderedApp = {
    ...simulator,
    openScreen: target => act(async () => openScreen(target)),
    async relaunch() {
      screen.unmount();
      await launch();
    },
    setConnected: isConnected =>
      act(async () => connectivity.setConnected(isConnected)),
    advanceMinutes: minuteCount =>
      act(async () => {
        clock.advanceMinutes(minuteCount);
        lifecycle.enterForeground();
      }),
  };

  options.beforeLaunch?.(simulator);
  await launch();
  if (options.screen) {
    await app.openScreen(options.screen);
  }
  return app;
}
