import { sql } from 'drizzle-orm';
import { signInEvents } from '../../src/database/schema/index.js';
import type { TestServer } from '../support/test-server.js';

/** Lets a test choose its client address through X-Forwarded-For. */
export const TRUST_LOOPBACK = { environment: { TRUSTED_PROXIES: '127.0.0.1' } };

const DEFAULT_IP = '192.0.2.1';

export function requestCode(
  server: TestServer,
  email: string,
  ip = DEFAULT_IP,
) {
  return server.visitor
    .post('/auth/request')
    .set('x-forwarded-for', ip)
    .send({ email });
}

export function verifyCode(
  server: TestServer,
  email: string,
  code: string,
  ip = DEFAULT_IP,
) {
  return server.visitor
    .post('/auth/verify')
    .set('x-forwarded-for', ip)
    .send({ email, code });
}

export async function receiveCode(
  server: TestServer,
  email: string,
  ip = DEFAULT_IP,
): Promise<string> {
  await requestCode(server, email, ip).expect(202);
  return server.mailbox.takeCode(email);
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

/** Moves the history that the limits count into the past. */
export async function ageSignInEvents(
  server: TestServer,
  seconds: number,
): Promise<void> {
  await server.db
    .update(signInEvents)
    .set({ createdAt: sql`created_at - make_interval(secs => ${seconds})` });
}
