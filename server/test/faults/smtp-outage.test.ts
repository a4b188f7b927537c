import { afterEach, beforeEach, it, vi } from 'vitest';
import { requestCode, verifyCode } from '../auth/sign-in-steps.js';
import { buildInvitationBody } from '../support/bodies.js';
import { insertStaffUser } from '../support/fixtures.js';
import { TestServer } from '../support/test-server.js';

let server: TestServer;

beforeEach(async () => {
  server = await new TestServer().start();
  await server.mailbox.stop();
});

afterEach(() => server.stop());

it('delivers the code once SMTP is back', async () => {
  const { email } = await insertStaffUser(server.db);
  await requestCode(server, email).expect(202);
  await vi.waitUntil(
    () => server.logLines.join().includes('SMTP delivery failed'),
    { timeout: 30_000 },
  );

  await server.mailbox.start();

  await verifyCode(server, email, await server.mailbox.takeCode(email)).expect(
    200,
  );
});

it('stores an invitation that cannot be mailed', async () => {
  const { api } = await server.signIn();

  await api.post('/admin/staff').send(buildInvitationBody()).expect(201);
});
