import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeRequest, RouteTable } from '../../dev/fake-server/routeTable';
import { STAFF_READ_ROUTES } from '../../dev/fake-server/staffFixtures';
import { createStaffOptions } from '../../dev/fake-server/staffOptions';
import type {
  LaunchOptions,
  ScreenTarget,
} from '../../dev/simulator/launchOptions';
import type { StaffUser } from '../../src/api/types';
import { renderApp, type RenderedApp } from './renderApp';

interface StaffScreenOptions extends LaunchOptions {
  /** Defaults to an admin. */
  user?: Partial<StaffUser>;
  /** Added to the fixed replies of `STAFF_READ_ROUTES`. */
  routes?: RouteTable;
}

export function renderStaffScreen(
  target: ScreenTarget,
  { user, routes, ...options }: StaffScreenOptions = {},
): Promise<RenderedApp> {
  return renderApp({
    ...createStaffOptions({
      ...user,
      routes: { ...STAFF_READ_ROUTES, ...routes },
    }),
    ...options,
    screen: target,
  });
}

/** Presses the last match, which is the one in an open sheet or dialog. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' | 'switch' = 'button',
): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls[controls.length - 1]));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** `route` is a method and a concrete path, such as `PUT /churches/a`. */
export function listRequests(app: RenderedApp, route: string): FakeRequest[] {
  return app.fakeServer.requests.filter(
    ({ method, path }) => `${method} ${path}` === route,
  );
}

export async function waitForRequest(
  app: RenderedApp,
  route: string,
  index = 0,
): Promise<FakeRequest> {
  await waitFor(() =>
    expect(listRequests(app, route).length).toBeGreaterThan(index),
  );
  return listRequests(app, route)[index];
}
