import { callApi } from '../../src/api/callApi';
import { createApiClient } from '../../src/api/client';
import { fetchWithoutTimers } from '../../src/api/fetchWithoutTimers';

const BASE_URL = 'http://fake-server.test';
const POSITION = { lat: 33.98, lon: 35.62 };
const BODY = { origin: POSITION, destinations: [POSITION] };

/** Starts a request on a stand-in `XMLHttpRequest`, and resolves once it is sent. */
async function sendRequest() {
  const xhr = {
    status: 200,
    responseText: '{"routes":[null]}',
    onload: jest.fn(),
    onerror: jest.fn(),
    onabort: jest.fn(),
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: () => xhr.onabort(),
  };
  const sending = new Promise(resolve => xhr.send.mockImplementation(resolve));
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => xhr) });
  const api = createApiClient({ baseUrl: BASE_URL, fetch: fetchWithoutTimers });
  const reply = callApi(signal => api.POST('/routes', { body: BODY, signal }));
  await sending;
  return { xhr, reply };
}

// Timers fire only when a test advances them, as in an Android app in the background.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }),
);
afterEach(() => jest.useRealTimers());

test('sends the method, URL, headers and body', async () => {
  const { xhr } = await sendRequest();
  expect(
    [xhr.open, xhr.setRequestHeader, xhr.send].map(({ mock }) => mock.calls),
  ).toEqual([
    [['POST', `${BASE_URL}/routes`]],
    [['content-type', 'application/json']],
    [[JSON.stringify(BODY)]],
  ]);
});

test('resolves while timers are suspended', async () => {
  const { xhr, reply } = await sendRequest();
  xhr.onload();
  await expect(reply).resolves.toEqual({ routes: [null] });
});

test('keeps the error body of a refusal', async () => {
  const { xhr, reply } = await sendRequest();
  xhr.status = 404;
  xhr.responseText = '{"code":"not_found","message":"No such route"}';
  xhr.onload();
  await expect(reply).rejects.toMatchObject({ code: 'not_found' });
});

test('rejects a network failure while timers are suspended', async () => {
  const { xhr, reply } = await sendRequest();
  xhr.onerror();
  await expect(reply).rejects.toMatchObject({ code: 'unreachable' });
});

test('is aborted by the timeout', async () => {
  const { reply } = await sendRequest();
  jest.runAllTimers();
  await expect(reply).rejects.toThrow('timed out');
});
