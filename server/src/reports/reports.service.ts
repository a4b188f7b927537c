import { Injectable } from '@nestjs/common';
import { type Actor, assertGroupingAccess } from '../access/actor.js';
import { CatalogueWriter } from '../database/catalogue-writer.js';
import { DatabaseService } from '../database/database.service.js';
import { ApiError } from '../errors/api-error.js';
import type { Report, ReportCreate, ReportsQuery } from './reports.dto.js';
import {
  countOtherReportsOfLastDay,
  insertReport,
  listReports,
  lockPublicChurch,
  markReportResolved,
  readReport,
} from './reports.repository.js';

const MAX_DAILY_REPORTS_PER_CHURCH = 10;

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly writer: CatalogueWriter,
  ) {}

  createReport(report: ReportCreate): Promise<void> {
    return this.database.runTransaction(async db => {
      if (!(await lockPublicChurch(db, report.churchId))) {
        throw new ApiError(
          'not_found',
          `No public church has id ${report.churchId}`,
        );
      }
      if (
        (await countOtherReportsOfLastDay(db, report)) >=
        MAX_DAILY_REPORTS_PER_CHURCH
      ) {
        throw new ApiError(
          'rate_limited',
          `The church has had ${MAX_DAILY_REPORTS_PER_CHURCH} reports within a day`,
        );
      }
      await insertReport(db, report);
    });
  }

  listReports(actor: Actor, status: ReportsQuery['status']): Promise<Report[]> {
    return listReports(this.database.db, actor, status);
  }

  resolveReport(actor: Actor, id: string): Promise<Report> {
    return this.writer.writeAndRead(actor, readReport, async transaction => {
      const { church, churchId, resolvedAt } = await readReport(
        transaction.db,
        id,
      );
      assertGroupingAccess(actor, church.groupingId);
      if (resolvedAt === null) {
        await markReportResolved(transaction.db, id);
        transaction.logChange({
          action: 'resolve',
          recordType: 'report',
          recordId: id,
          churchId,
          nameEn: church.nameEn,
          nameAr: church.nameAr,
        });
      }
      return id;
    });
  }
}
