import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { sessions, signInCodes } from '../../src/database/schema/index.js';
import { dumpTables, insertStaffUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  ageSignInEvents,
  getWrongCode,
  receiveCode,
  requestCode,
  TRUST_LOOPBACK,
  verifyCode,
} from './sign-in-steps.js';

const DAY_MS = 86_400_000;
const server = setUpTestServer(TRUST_LOOPBACK);
let email: string;

beforeEach(async () => {
  ({ email } = await insertStaffUser(server.db, {
    groupingIds: [],
    status: 'invited',
  }));
});

async function signIn(): Promise<{
  token: string;
  expiresAt: string;
  code: string;
}> {
  const code = await receiveCode(server, email);
  const { body } = await verifyCode(server, email, code).expect(200);
  return { ...body, code };
}

describe('the code', () => {
  it('yields a token that identifies the user, who becomes active', async () => {
    const { token } = await signIn();

    const response = await server.visitor
      .get('/auth/me')
      .auth(token, { type: 'bearer' });

    expect(response.body).toMatchObject({
      email,
      role: 'editor',
      status: 'active',
    });
  });

  it('arrives in English and Arabic', async () => {
    await requestCode(server, email);

    const { text } = await server.mailbox.takeMail(email);

    expect(text).toMatch(/sign-in code: (\d{6})[^]*رمز الدخول إلى ناقوس: \1/);
  });

  it('is sent for an address typed in capitals with spaces around it', async () => {
    await requestCode(server, ` ${email.toUpperCase()} `);

    expect(await server.mailbox.takeCode(email)).toHaveLength(6);
  });

  it('is accepted in Arabic-Indic digits', async () => {
    const code = await receiveCode(server, email);
    const arabicCode = code.replace(
      /\d/g,
      digit => '٠١٢٣٤٥٦٧٨٩'[Number(digit)],
    );

    await verifyCode(server, email, arabicCode).expect(200);
  });

  it('works once', async () => {
    const { code } = await signIn();

    await verifyCode(server, email, code).expect(400);
  });

  it('is refused after it expires', async () => {
    const code = await receiveCode(server, email);
    await server.db
      .update(signInCodes)
      .set({ expiresAt: new Date(Date.now() - 1000) });

    await verifyCode(server, email, code).expect(400);
  });

  it('is cancelled by a newer code', async () => {
    const firstCode = await receiveCode(server, email);
    await ageSignInEvents(server, 61);
    await receiveCode(server, email);

    await verifyCode(server, email, firstCode).expect(400);
  });

  it('is neither stored nor logged in clear text', async () => {
    const code = await receiveCode(server, email);
    await verifyCode(server, email, getWrongCode(code));

    const storedCodes = await server.db.select().from(signInCodes);

    expect(JSON.stringify([storedCodes, server.logLines])).not.toMatch(
      new RegExp(`\\b${code}\\b`),
    );
  });
});

describe('uninvited and revoked addresses', () => {
  async function recordReplies(
    address: string,
    getCode: () => Promise<string>,
  ) {
    const request = await requestCode(server, address);
    const repeat = await requestCode(server, address);
    const verify = await verifyCode(server, address, await getCode());
    return [
      request.status,
      request.text,
      repeat.status,
      repeat.body.code,
      verify.status,
      verify.text,
    ];
  }

  it('get the replies that a wrong code gets', async () => {
    const revoked = await insertStaffUser(server.db, { status: 'revoked' });

    const expected = await recordReplies(email, async () =>
      getWrongCode(await server.mailbox.takeCode(email)),
    );

    expect(
      await recordReplies('stranger@example.org', async () => '123456'),
    ).toEqual(expected);
    expect(await recordReplies(revoked.email, async () => '123456')).toEqual(
      expected,
    );
  });

  it('get no mail', async () => {
    const revoked = await insertStaffUser(server.db, { status: 'revoked' });
    await requestCode(server, revoked.email);
    await requestCode(server, 'nobody@example.org');

    await receiveCode(server, email);

    expect(server.mailbox.mails).toEqual([]);
  });

  it('cannot use a code that was sent before the revocation', async () => {
    const editor = await insertStaffUser(server.db, { groupingIds: [] });
    const code = await receiveCode(server, editor.email);
    const { api } = await server.signIn();
    await api.delete(`/admin/staff/${editor.id}`).expect(200);

    await verifyCode(server, editor.email, code).expect(400);
  });
});

describe('the token', () => {
  it('is valid for 30 days', async () => {
    const { expiresAt } = await signIn();

    expect((Date.parse(expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(30, 0);
  });

  it('is neither stored nor logged in clear text', async () => {
    const { token } = await signIn();
    await server.visitor.get('/auth/me').auth(token, { type: 'bearer' });

    expect(
      JSON.stringify([await dumpTables(server.db), server.logLines]),
    ).not.toContain(token);
  });

  it('is refused after it expires', async () => {
    const { api, actor } = await server.signIn();
    await server.db
      .update(sessions)
      .set({ expiresAt: new Date(0) })
      .where(eq(sessions.staffUserId, actor.id));

    await api.get('/auth/me').expect(401);
  });

  it('is refused after sign-out', async () => {
    const { api } = await server.signIn();
    await api.post('/auth/sign-out').expect(204);

    await api.get('/auth/me').expect(401);
  });
});
