import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Actor } from '../../src/access/actor.js';
import { staffUsers } from '../../src/database/schema/index.js';
import { buildInvitationBody } from '../support/bodies.js';
import { TestEditor } from '../support/editor.js';
import { insertGrouping, insertStaffUser } from '../support/fixtures.js';
import { type ApiClient, setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
let api: ApiClient;
let actor: Actor;

beforeEach(async () => {
  await server.db.delete(staffUsers);
  ({ api, actor } = await server.signIn());
});

describe('an invitation', () => {
  it('creates an invited editor with groupings', async () => {
    const invitation = buildInvitationBody({
      groupingIds: [(await insertGrouping(server.db)).id],
    });

    await api.post('/admin/staff').send(invitation).expect(201);

    expect((await api.get('/admin/staff')).body).toContainEqual({
      ...invitation,
      status: 'invited',
      version: 1,
    });
  });

  it('is mailed in English and Arabic', async () => {
    const invitation = buildInvitationBody();
    await api.post('/admin/staff').send(invitation);

    const { text } = await server.mailbox.takeMail(invitation.email);

    expect(text).toMatch(/You are invited[^]*ناقوس/);
  });

  it('can be retried', async () => {
    const invitation = buildInvitationBody();
    const first = await api.post('/admin/staff').send(invitation);

    await api.post('/admin/staff').send(invitation).expect(201, first.body);
  });

  it("is refused for a current user's address", async () => {
    const response = await api
      .post('/admin/staff')
      .send(buildInvitationBody({ email: actor.email }));

    expect(response.body.code).toBe('email_taken');
  });

  it('is refused for an unknown grouping', async () => {
    const response = await api
      .post('/admin/staff')
      .send(buildInvitationBody({ groupingIds: [randomUUID()] }));

    expect(response.body.fields).toEqual({ groupingIds: 'unknown_reference' });
  });

  it('reinstates a revoked user', async () => {
    const { id, email } = await insertStaffUser(server.db, {
      status: 'revoked',
    });

    const response = await api
      .post('/admin/staff')
      .send(buildInvitationBody({ email }));

    expect(response.body).toMatchObject({
      id,
      status: 'invited',
      role: 'editor',
    });
  });
});

describe('an open session', () => {
  it('loses a grouping as soon as it is unassigned', async () => {
    const editor = await new TestEditor().signIn(server);

    await api
      .put(`/admin/staff/${editor.actor.id}`)
      .send({ version: 1, role: 'editor', groupingIds: [] })
      .expect(200);

    await editor.api.delete(`/churches/${editor.churchId}`).expect(403);
  });

  it('ends with a revocation', async () => {
    const editor = await server.signIn({ groupingIds: [] });

    await api.delete(`/admin/staff/${editor.actor.id}`).expect(200);

    await editor.api.get('/auth/me').expect(401);
  });
});

describe('the last active admin', () => {
  it('cannot be revoked, even when another admin is invited', async () => {
    await insertStaffUser(server.db, { status: 'invited' });

    const response = await api.delete(`/admin/staff/${actor.id}`);

    expect(response.body.code).toBe('last_admin');
  });

  it('cannot be demoted', async () => {
    const response = await api
      .put(`/admin/staff/${actor.id}`)
      .send({ version: 1, role: 'editor', groupingIds: [] });

    expect(response.body.code).toBe('last_admin');
  });

  it('remains after two concurrent revocations', async () => {
    const other = await server.signIn();

    await Promise.all([
      api.delete(`/admin/staff/${actor.id}`),
      other.api.delete(`/admin/staff/${other.actor.id}`),
    ]);

    expect(
      await server.db.$count(
        staffUsers,
        and(eq(staffUsers.role, 'admin'), eq(staffUsers.status, 'active')),
      ),
    ).toBe(1);
  });
});
