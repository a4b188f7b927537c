import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildChurch,
  type ChurchInput,
} from '../../../dev/fake-server/builders';
import type { FakeRequest } from '../../../dev/fake-server/routeTable';
import { createStaffOptions } from '../../../dev/fake-server/staffOptions';
import type { ScreenTarget } from '../../../dev/simulator/launchOptions';
import { pickDateTime } from '../../support/pickDateTime';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import type { StaffChurch } from '../../../src/api/types';

export const CHURCH_ID = 'church';
export const RULE_ID = 'church-rule-1';

export interface EditorFixture extends RenderedApp {
  /** The timetable writes that reached the server. */
  listWrites(): FakeRequest[];
}

export function buildStaffChurch(fields: Partial<ChurchInput>): StaffChurch {
  return {
    ...buildChurch({ id: CHURCH_ID, rules: [{}], ...fields }),
    published: true,
    hidden: false,
    version: 1,
    sourceUrl: null,
  };
}

/** Opens `target` on Saturday 12 June 2027. Every write succeeds and changes nothing. */
export async function openEditor(
  target: ScreenTarget,
  fields: Partial<ChurchInput> = {},
): Promise<EditorFixture> {
  const reply = { body: buildStaffChurch(fields) };
  const writeRoutes = ['rules', 'events', 'exceptions', 'closures'].flatMap(
    name => [`POST /${name}`, `PUT /${name}/{id}`, `DELETE /${name}/{id}`],
  );
  const patterns = [
    'GET /staff/churches/{id}',
    'POST /churches/{id}/confirm-times',
    ...writeRoutes,
  ];
  const routes = Object.fromEntries(patterns.map(pattern => [pattern, reply]));
  const app = await renderApp({
    ...createStaffOptions({ routes }),
    catalogue: { churches: [] },
    uses24HourClock: true,
    screen: target,
  });
  await screen.findByText('church, Jounieh');
  return {
    ...app,
    listWrites: () =>
      app.fakeServer.requests.filter(
        ({ method, path }) => method !== 'GET' && path !== '/routes',
      ),
  };
}

export async function press(
  role: 'button' | 'radio' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Opens the date or time field whose label matches, and picks `value`. */
export async function pickValue(label: RegExp, value: string): Promise<void> {
  await press('button', label);
  pickDateTime(value);
  await act(async () => {});
}
