import { MAX_SPREADSHEET_BYTES } from '@naqous/domain';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentActor, StaffOnly } from '../access/access.decorators.js';
import type { Actor } from '../access/actor.js';
import { BodyLimit } from '../http/body-limit.js';
import {
  type FileQuery,
  fileQuerySchema,
  type ImportReport,
  importReportSchema,
  type ImportRequest,
  importRequestSchema,
  type SpreadsheetFile,
  spreadsheetFileSchema,
} from './spreadsheets.dto.js';
import { SpreadsheetsService } from './spreadsheets.service.js';

/** The largest file in base64, and the JSON around it. */
const IMPORT_BODY_LIMIT_BYTES =
  Math.ceil((MAX_SPREADSHEET_BYTES * 4) / 3) + 1024;

@Controller('staff/spreadsheets')
@StaffOnly()
export class SpreadsheetsController {
  constructor(private readonly spreadsheets: SpreadsheetsService) {}

  @Get('template')
  @ApiOkResponse({ standardSchema: spreadsheetFileSchema })
  getSpreadsheetTemplate(
    @CurrentActor() actor: Actor,
    @Query({ schema: fileQuerySchema }) query: FileQuery,
  ): Promise<SpreadsheetFile> {
    return this.spreadsheets.createTemplate(actor, query);
  }

  @Get('export')
  @ApiOkResponse({ standardSchema: spreadsheetFileSchema })
  exportSpreadsheet(
    @CurrentActor() actor: Actor,
    @Query({ schema: fileQuerySchema }) query: FileQuery,
  ): Promise<SpreadsheetFile> {
    return this.spreadsheets.exportChurches(actor, query);
  }

  @Post('import')
  @HttpCode(HttpStatus.OK)
  @BodyLimit(IMPORT_BODY_LIMIT_BYTES)
  @ApiOkResponse({ standardSchema: importReportSchema })
  importSpreadsheet(
    @CurrentActor() actor: Actor,
    @Body({ schema: importRequestSchema }) body: ImportRequest,
  ): Promise<ImportReport> {
    return this.spreadsheets.importChurches(actor, body);
  }
}
