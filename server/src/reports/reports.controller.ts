import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Query,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  CurrentActor,
  Public,
  StaffOnly,
} from '../access/access.decorators.js';
import type { Actor } from '../access/actor.js';
import { HourlyRateLimit } from '../access/rate-limits.js';
import { type IdParams, idParamsSchema } from '../validation/fields.js';
import {
  type Report,
  type ReportCreate,
  reportCreateSchema,
  reportSchema,
  type ReportsQuery,
  reportsQuerySchema,
} from './reports.dto.js';
import { ReportsService } from './reports.service.js';

@Controller()
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post('reports')
  @Public()
  @HourlyRateLimit('report')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  createReport(
    @Body({ schema: reportCreateSchema }) body: ReportCreate,
  ): Promise<void> {
    return this.reports.createReport(body);
  }

  @Get('staff/reports')
  @StaffOnly()
  @ApiOkResponse({ standardSchema: reportSchema.array() })
  listReports(
    @CurrentActor() actor: Actor,
    @Query({ schema: reportsQuerySchema }) { status }: ReportsQuery,
  ): Promise<Report[]> {
    return this.reports.listReports(actor, status);
  }

  @Post('staff/reports/:id/resolve')
  @StaffOnly()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: reportSchema })
  resolveReport(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Report> {
    return this.reports.resolveReport(actor, id);
  }
}
