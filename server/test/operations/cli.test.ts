import { expect, it } from 'vitest';
import { receiveCode, verifyCode } from '../auth/sign-in-steps.js';
import { findFreePort, runCli } from '../support/processes.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

it('creates an admin who can sign in', async () => {
  const email = 'first@example.org';
  await runCli(['create-admin', 'First@Example.org'], {
    DATABASE_URL: server.databaseUrl,
  });

  const response = await verifyCode(
    server,
    email,
    await receiveCode(server, email),
  );

  expect(response.body.user).toMatchObject({ email, role: 'admin' });
});

it('refuses an admin that is not an e-mail address', async () => {
  const result = await runCli(['create-admin', 'first'], {
    DATABASE_URL: server.databaseUrl,
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: '"first" is not an e-mail address\n',
  });
});

it('explains an unreachable database in one line', async () => {
  const result = await runCli(['migrate'], {
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/naqous`,
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(
      /^The database at DATABASE_URL is unavailable.*\n$/,
    ),
  });
});
