import { and, eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { createAdmin } from '../../src/auth/create-admin.js';
import { CatalogueWriter } from '../../src/database/catalogue-writer.js';
import { signInEvents } from '../../src/database/schema/index.js';
import { type ApiClient, setUpTestServer } from '../support/test-server.js';
import {
  ageSignInEvents,
  getWrongCode,
  receiveCode,
  requestCode,
  TRUST_LOOPBACK,
  verifyCode,
} from './sign-in-steps.js';

const STRANGER_IPS = [
  '198.51.100.1',
  '198.51.100.2',
  '198.51.100.3',
  '198.51.100.4',
];
const server = setUpTestServer(TRUST_LOOPBACK);
let email: string;
let api: ApiClient;

beforeEach(async () => {
  const admin = await server.signIn();
  email = admin.actor.email;
  api = admin.api;
});

async function failFifteenTimes(ip: string): Promise<void> {
  for (let codeIndex = 0; codeIndex < 3; codeIndex++) {
    const wrongCode = getWrongCode(await receiveCode(server, email, ip));
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await verifyCode(server, email, wrongCode, ip).expect(400);
    }
    await ageSignInEvents(server, 61);
  }
}

async function failSixtyTimes(): Promise<void> {
  for (const ip of STRANGER_IPS) {
    await failFifteenTimes(ip);
  }
}

it('compares only 5 of 40 parallel guesses', async () => {
  const wrongCode = getWrongCode(await receiveCode(server, email));

  await Promise.all(
    Array.from({ length: 40 }, () => verifyCode(server, email, wrongCode)),
  );

  const comparisonCount = await server.db.$count(
    signInEvents,
    and(eq(signInEvents.email, email), eq(signInEvents.kind, 'failure')),
  );
  expect(comparisonCount).toBe(5);
});

it.each([
  { wrongCount: 4, expectedStatus: 200 },
  { wrongCount: 5, expectedStatus: 400 },
])(
  'answers $expectedStatus to the right code after $wrongCount wrong ones',
  async ({ wrongCount, expectedStatus }) => {
    const code = await receiveCode(server, email);
    await Promise.all(
      Array.from({ length: wrongCount }, () =>
        verifyCode(server, email, getWrongCode(code)),
      ),
    );

    await verifyCode(server, email, code).expect(expectedStatus);
  },
);

it('accepts one of several parallel requests for a code', async () => {
  const responses = await Promise.all(
    Array.from({ length: 8 }, () => requestCode(server, email)),
  );

  expect(responses.filter(({ status }) => status === 202)).toHaveLength(1);
});

it('tells how much of the 60 s between codes is left', async () => {
  await requestCode(server, email);
  await ageSignInEvents(server, 20);

  const response = await requestCode(server, email).expect(429);

  expect(response.body.retryAfterS).toBeLessThanOrEqual(40);
});

it('refuses a sixth code within an hour', async () => {
  for (let codeIndex = 0; codeIndex < 5; codeIndex++) {
    await receiveCode(server, email);
    await ageSignInEvents(server, 61);
  }

  await requestCode(server, email).expect(429);
});

it('refuses even the right code from an IP address with 15 failures', async () => {
  await failFifteenTimes(STRANGER_IPS[0]);
  const code = await receiveCode(server, email);

  await verifyCode(server, email, code, STRANGER_IPS[0]).expect(429);
});

it("lets the owner sign in after one stranger's 15 failures", async () => {
  await failFifteenTimes(STRANGER_IPS[0]);

  await verifyCode(server, email, await receiveCode(server, email)).expect(200);
});

it('counts the addresses of one IPv6 /64 network as one', async () => {
  await requestCode(server, email, '2001:db8::1').expect(202);

  await requestCode(server, email, '2001:db8::2').expect(429);
});

it('refuses every IP address after 60 failures in a day', async () => {
  await failSixtyTimes();

  await requestCode(server, email).expect(429);
});

it('lifts the failure limit after a day', async () => {
  await failFifteenTimes(STRANGER_IPS[0]);
  await ageSignInEvents(server, 86_400);

  await requestCode(server, email, STRANGER_IPS[0]).expect(202);
});

it('signs nobody out when a limit is reached', async () => {
  await failSixtyTimes();

  await api.get('/auth/me').expect(200);
});

it('clears the limits with create-admin', async () => {
  await failSixtyTimes();

  await createAdmin(server.app.get(CatalogueWriter), email);

  await requestCode(server, email).expect(202);
});
