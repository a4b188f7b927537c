import type { RouteTable } from '../../dev/fake-server/routeTable';
import { STAFF_READ_ROUTES } from '../../dev/fake-server/staffFixtures';
import { createStaffOptions } from '../../dev/fake-server/staffOptions';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import type { ScreenTarget } from '../../dev/simulator/launchOptions';
import type { ScenarioContext } from './scenario';

/** Launch options that open `screen` as an admin of the fake server. */
export function createAdminOptions(
  screen: ScreenTarget,
  routes: RouteTable = {},
): PreviewOptions {
  return {
    ...createStaffOptions({ routes: { ...STAFF_READ_ROUTES, ...routes } }),
    screen,
  };
}

/** Presses the topmost button whose name contains `name`. */
export function pressButton(
  { page }: Pick<ScenarioContext, 'page'>,
  name: string | RegExp,
): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}
