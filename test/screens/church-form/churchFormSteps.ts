import { screen } from '@testing-library/react-native';
import type { RouteTable } from '../../../dev/fake-server/routeTable';
import { SAINT_GEORGE } from '../../../dev/fake-server/staffFixtures';
import type { LaunchOptions } from '../../../dev/simulator/launchOptions';
import { fillField, renderStaffScreen } from '../../support/staffScreens';

export const CREATE_ROUTE = 'POST /churches';
export const UPDATE_ROUTE = `PUT /churches/${SAINT_GEORGE.id}`;
export const DELETE_ROUTE = `DELETE /churches/${SAINT_GEORGE.id}`;

/** Opens a new church as the editor of one grouping, and types its name. */
export async function openNewChurch({
  routes,
  ...options
}: LaunchOptions = {}) {
  const app = await renderStaffScreen(
    { name: 'ChurchForm', params: {} },
    {
      ...options,
      user: { role: 'editor', groupingIds: ['sarba'] },
      routes: { [CREATE_ROUTE]: { body: SAINT_GEORGE }, ...routes },
    },
  );
  await fillField('Name in English', 'Saint Rafqa');
  return app;
}

export async function openSaintGeorge(routes: RouteTable = {}) {
  const app = await renderStaffScreen(
    { name: 'ChurchForm', params: { churchId: SAINT_GEORGE.id } },
    { routes: { [UPDATE_ROUTE]: { body: SAINT_GEORGE }, ...routes } },
  );
  await screen.findByLabelText('Name in English');
  return app;
}

export async function typePosition(lat: string, lon: string) {
  await fillField('Latitude', lat);
  await fillField('Longitude', lon);
}
