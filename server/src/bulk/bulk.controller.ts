import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentActor, StaffOnly } from '../access/access.decorators.js';
import type { Actor } from '../access/actor.js';
import { BodyLimit } from '../http/body-limit.js';
import {
  type BulkResult,
  bulkResultSchema,
  type ConfirmedCopy,
  confirmedCopySchema,
  type CopyPreview,
  copyPreviewSchema,
  type GroupingAssignment,
  groupingAssignmentSchema,
  type Publication,
  publicationSchema,
  type TimetableCopy,
  timetableCopySchema,
} from './bulk.dto.js';
import { BulkService } from './bulk.service.js';

/** Holds the longest list of ids that the schemas accept. */
const BULK_BODY_LIMIT_BYTES = 1280 * 1024;

@Controller('staff/bulk')
@StaffOnly()
export class BulkController {
  constructor(private readonly bulk: BulkService) {}

  @Post('assign-grouping')
  @HttpCode(HttpStatus.OK)
  @BodyLimit(BULK_BODY_LIMIT_BYTES)
  @ApiOkResponse({ standardSchema: bulkResultSchema })
  assignGrouping(
    @CurrentActor() actor: Actor,
    @Body({ schema: groupingAssignmentSchema }) body: GroupingAssignment,
  ): Promise<BulkResult> {
    return this.bulk.assignGrouping(actor, body);
  }

  @Post('set-published')
  @HttpCode(HttpStatus.OK)
  @BodyLimit(BULK_BODY_LIMIT_BYTES)
  @ApiOkResponse({ standardSchema: bulkResultSchema })
  setPublished(
    @CurrentActor() actor: Actor,
    @Body({ schema: publicationSchema }) body: Publication,
  ): Promise<BulkResult> {
    return this.bulk.setPublished(actor, body);
  }

  @Post('preview-timetable-copy')
  @HttpCode(HttpStatus.OK)
  @BodyLimit(BULK_BODY_LIMIT_BYTES)
  @ApiOkResponse({ standardSchema: copyPreviewSchema })
  previewTimetableCopy(
    @CurrentActor() actor: Actor,
    @Body({ schema: timetableCopySchema }) body: TimetableCopy,
  ): Promise<CopyPreview> {
    return this.bulk.previewCopy(actor, body);
  }

  @Post('copy-timetable')
  @HttpCode(HttpStatus.OK)
  @BodyLimit(BULK_BODY_LIMIT_BYTES)
  @ApiOkResponse({ standardSchema: bulkResultSchema })
  copyTimetable(
    @CurrentActor() actor: Actor,
    @Body({ schema: confirmedCopySchema }) body: ConfirmedCopy,
  ): Promise<BulkResult> {
    return this.bulk.copyTimetable(actor, body);
  }
}
