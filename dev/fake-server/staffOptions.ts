import type { StaffUser } from '../../src/api/types';
import type { RouteTable } from './routeTable';

const FAKE_TOKEN = 'fake-session-token';

export function buildStaffUser(input: Partial<StaffUser> = {}): StaffUser {
  return {
    id: 'signed-in-user',
    email: 'rita@naqous.test',
    role: 'admin',
    status: 'active',
    groupingIds: [],
    version: 1,
    ...input,
  };
}

interface StaffOptionsInput extends Partial<StaffUser> {
  routes?: RouteTable;
}

/** Launch options for a phone that is signed in to the fake server, as an admin by default. */
export function createStaffOptions({
  routes,
  ...user
}: StaffOptionsInput = {}): {
  keychainItems: { token: string };
  routes: RouteTable;
} {
  return {
    keychainItems: { token: FAKE_TOKEN },
    routes: { 'GET /auth/me': { body: buildStaffUser(user) }, ...routes },
  };
}
