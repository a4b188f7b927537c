import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import {
  type Database,
  DatabaseService,
} from '../database/database.service.js';
import { sessions, staffUsers } from '../database/schema/index.js';
import type { Actor } from './actor.js';
import { staffUserColumns } from './staff-user-columns.js';
import { hashToken } from './tokens.js';

const TOKEN_BYTE_COUNT = 32;

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: DatabaseService) {}

  async createSession(
    db: Database,
    staffUserId: string,
  ): Promise<{ token: string; expiresAt: Date }> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const [{ expiresAt }] = await db
      .insert(sessions)
      .values({
        tokenHash: hashToken(token),
        staffUserId,
        expiresAt: sql`now() + interval '30 days'`,
      })
      .returning();
    return { token, expiresAt };
  }

  async findActor(token: string): Promise<Actor | undefined> {
    const [actor] = await this.database.db
      .select(staffUserColumns)
      .from(sessions)
      .innerJoin(staffUsers, eq(staffUsers.id, sessions.staffUserId))
      .where(
        and(
          eq(sessions.tokenHash, hashToken(token)),
          gt(sessions.expiresAt, sql`now()`),
          eq(staffUsers.status, 'active'),
        ),
      );
    return actor;
  }

  async deleteSession(token: string): Promise<void> {
    await this.database.db
      .delete(sessions)
      .where(eq(sessions.tokenHash, hashToken(token)));
  }
}
