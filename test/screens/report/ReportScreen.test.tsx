import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createErrorReply,
  type FakeReply,
} from '../../../dev/fake-server/routeTable';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { navigationRef } from '../../../src/navigation/navigationRef';

const CHURCH_ID = 'saint-george-sarba';
const MESSAGE = 'The church is on the upper road';

async function renderReport(reply: FakeReply = {}, message = MESSAGE) {
  const app = await renderApp({
    routes: { 'POST /reports': reply },
    screen: { name: 'Report', params: { churchId: CHURCH_ID } },
  });
  const field = await screen.findByLabelText('What should it be?');
  await act(async () => fireEvent.changeText(field, message));
  return app;
}

function pressControl(name: string, role = 'button'): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

function listReports({ fakeServer }: RenderedApp): unknown[] {
  return fakeServer.requests
    .filter(({ path }) => path === '/reports')
    .map(({ body }) => body);
}

test('sends the topic and message, and nothing about the visitor', async () => {
  const app = await renderReport();
  await pressControl('The position on the map', 'radio');
  await pressControl('Send report');
  expect(listReports(app)).toEqual([
    {
      id: expect.any(String),
      churchId: CHURCH_ID,
      topic: 'position',
      message: MESSAGE,
    },
  ]);
});

test('closes after sending', async () => {
  await renderReport();
  await pressControl('Send report');
  expect(navigationRef.getCurrentRoute()?.name).not.toBe('Report');
});

test('a blank message is refused', async () => {
  await renderReport({}, '  ');
  await pressControl('Send report');
  expect(screen.getByText(/^Write a few words/)).toBeOnTheScreen();
});

test('a failure keeps the message', async () => {
  await renderReport({ status: 502 });
  await pressControl('Send report');
  await screen.findByText(/^Your report was not sent/);
  expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
});

test('a retry repeats the id, so the server stores one report', async () => {
  const app = await renderReport({ status: 502 });
  await pressControl('Send report');
  await pressControl('Send report');
  const [first, second] = listReports(app);
  expect(second).toEqual(first);
});

test('the rate limit is explained', async () => {
  await renderReport(createErrorReply(429, 'rate_limited'));
  await pressControl('Send report');
  expect(await screen.findByText(/^Too many tries/)).toBeOnTheScreen();
});

test('sending is disabled offline', async () => {
  await (await renderReport()).setConnected(false);
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('going back asks before discarding the message', async () => {
  await renderReport();
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
