import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/database.service.js';
import { signInCodes, signInEvents } from '../database/schema/index.js';
import {
  CODE_VALIDITY_MIN,
  MAX_ATTEMPTS_PER_CODE,
  type SignInEvent,
} from './sign-in-limits.js';

export interface SignInClient {
  email: string;
  ipHash: string;
}

/** Serializes the sign-in transactions of one address across all instances. */
export async function lockEmail(db: Database, email: string): Promise<void> {
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`,
  );
}

export function listSignInEvents(
  db: Database,
  { email, ipHash }: SignInClient,
): Promise<SignInEvent[]> {
  return db
    .select({
      kind: signInEvents.kind,
      ageS: sql<number>`extract(epoch from clock_timestamp() - ${signInEvents.createdAt})::float8`,
      isSameIp: sql<boolean>`${signInEvents.ipHash} = ${ipHash}`,
    })
    .from(signInEvents)
    .where(eq(signInEvents.email, email))
    .orderBy(desc(signInEvents.createdAt));
}

export async function insertSignInEvent(
  db: Database,
  client: SignInClient,
  kind: SignInEvent['kind'],
): Promise<void> {
  await db.insert(signInEvents).values({ ...client, kind });
}

export async function clearSignInEvents(
  db: Database,
  email: string,
): Promise<void> {
  await db.delete(signInEvents).where(eq(signInEvents.email, email));
}

export async function replaceCode(
  db: Database,
  email: string,
  codeHash: string,
): Promise<void> {
  const code = {
    codeHash,
    attemptCount: 0,
    expiresAt: sql`now() + make_interval(mins => ${CODE_VALIDITY_MIN})`,
  };
  await db
    .insert(signInCodes)
    .values({ email, ...code })
    .onConflictDoUpdate({ target: signInCodes.email, set: code });
}

/** Spends one attempt and returns the hash, unless the code is expired or spent. */
export async function claimAttempt(
  db: Database,
  email: string,
): Promise<string | undefined> {
  const [code] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, sql`now()`),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    )
    .returning();
  return code?.codeHash;
}

export async function deleteCode(db: Database, email: string): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.email, email));
}
