import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@naqous/domain';
import { Injectable } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import { SessionsRepository } from '../access/sessions.repository.js';
import { areSecretsEqual } from '../access/tokens.js';
import {
  type Database,
  DatabaseService,
} from '../database/database.service.js';
import { ApiError } from '../errors/api-error.js';
import { MailService } from '../mail/mail.service.js';
import { createCodeMail } from '../mail/templates.js';
import { AuthSettings } from '../settings/auth-settings.js';
import {
  activateStaffUser,
  findStaffUserByEmail,
} from '../staff/staff.repository.js';
import type { CodeVerification, Session } from './auth.dto.js';
import {
  claimAttempt,
  deleteCode,
  insertSignInEvent,
  listSignInEvents,
  lockEmail,
  replaceCode,
  type SignInClient,
} from './auth.repository.js';
import {
  CODE_VALIDITY_MIN,
  getRetryAfterS,
  REQUEST_LIMITS,
  type SignInLimit,
  VERIFY_LIMITS,
} from './sign-in-limits.js';

/** Unknown and revoked addresses run the same statements as invited ones. */
@Injectable()
export class AuthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly sessions: SessionsRepository,
    private readonly mail: MailService,
    private readonly settings: AuthSettings,
  ) {}

  async requestCode(email: string, ip: string): Promise<void> {
    const client = this.identifyClient(email, ip);
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
      SIGN_IN_CODE_LENGTH,
      '0',
    );
    const user = await this.database.runTransaction(async db => {
      await lockAndAssertLimits(db, client, REQUEST_LIMITS);
      await insertSignInEvent(db, client, 'request');
      await replaceCode(db, email, this.hashCode(email, code));
      return findStaffUserByEmail(db, email);
    });
    if (user && user.status !== 'revoked') {
      this.mail.sendInBackground(
        email,
        createCodeMail(code, CODE_VALIDITY_MIN),
      );
    }
  }

  async verifyCode(
    { email, code }: CodeVerification,
    ip: string,
  ): Promise<Session> {
    const client = this.identifyClient(email, ip);
    // A failure returns null: throwing would roll back the spent attempt.
    const session = await this.database.runTransaction(async db => {
      await lockAndAssertLimits(db, client, VERIFY_LIMITS);
      const expectedHash = await claimAttempt(db, email);
      if (!expectedHash) {
        return null;
      }
      const isCorrect = areSecretsEqual(
        expectedHash,
        this.hashCode(email, code),
      );
      const user = isCorrect && (await activateStaffUser(db, email));
      if (!user) {
        await insertSignInEvent(db, client, 'failure');
        return null;
      }
      await deleteCode(db, email);
      const { token, expiresAt } = await this.sessions.createSession(
        db,
        user.id,
      );
      return { token, expiresAt: expiresAt.toISOString(), user };
    });
    if (!session) {
      throw new ApiError('invalid_code', 'The code is wrong or has expired');
    }
    return session;
  }

  signOut(token: string): Promise<void> {
    return this.sessions.deleteSession(token);
  }

  private identifyClient(email: string, ip: string): SignInClient {
    return { email, ipHash: this.computeHmac(`ip ${normalizeIp(ip)}`) };
  }

  private hashCode(email: string, code: string): string {
    return this.computeHmac(`code ${email} ${code}`);
  }

  private computeHmac(text: string): string {
    return createHmac('sha256', this.settings.authSecret)
      .update(text)
      .digest('hex');
  }
}

async function lockAndAssertLimits(
  db: Database,
  client: SignInClient,
  limits: SignInLimit[],
): Promise<void> {
  await lockEmail(db, client.email);
  const retryAfterS = getRetryAfterS(
    await listSignInEvents(db, client),
    limits,
  );
  if (retryAfterS > 0) {
    throw new ApiError(
      'rate_limited',
      'Too many sign-in attempts for this e-mail address',
      { retryAfterS },
    );
  }
}
