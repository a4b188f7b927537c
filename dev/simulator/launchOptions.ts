import type { RootParams, TabParams } from '../../src/navigation/routes';
import type { Settings } from '../../src/settings/settings';
import type { FakeServerOptions } from '../fake-server/createFakeServer';
import type { StandInOptions } from '../stand-ins/createStandIns';

type StackTarget = {
  [Name in keyof RootParams]: { name: Name; params?: RootParams[Name] };
}[keyof RootParams];

export type ScreenTarget = StackTarget | { name: keyof TabParams };

/** The initial state of the app, in Jest and in the browser alike. */
export interface LaunchOptions extends StandInOptions, FakeServerOptions {
  /** Stored before launch, unless the storage already has settings. */
  settings?: Partial<Settings>;
  /** Opened on top of the tabs after launch. */
  screen?: ScreenTarget;
  /** `fake` (the default) is the fake RoutingService; `api` calls `POST /routes`. */
  routing?: 'fake' | 'api';
  /** Text size multiplier, such as 2 for 200%. */
  fontScale?: number;
}
