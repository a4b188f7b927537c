import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DatabaseService } from '../database/database.service.js';
import { describeError } from '../errors/describe-error.js';
import { deleteExpiredRows } from './cleanup.repository.js';

@Injectable()
export class CleanupService {
  private readonly logger = new Logger(CleanupService.name);

  constructor(private readonly database: DatabaseService) {}

  /** Every instance runs this; the deletions are idempotent. */
  @Cron(CronExpression.EVERY_HOUR)
  async runCleanup(): Promise<void> {
    try {
      await deleteExpiredRows(this.database.db);
    } catch (error) {
      this.logger.warn(`Clean-up failed. ${describeError(error)}`);
    }
  }
}
