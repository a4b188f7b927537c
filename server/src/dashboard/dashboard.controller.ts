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
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentActor, StaffOnly } from '../access/access.decorators.js';
import type { Actor } from '../access/actor.js';
import {
  type StaffChurch,
  staffChurchSchema,
} from '../churches/churches.dto.js';
import { type IdParams, idParamsSchema } from '../validation/fields.js';
import {
  type ChurchSummary,
  churchSummarySchema,
  type Duplicate,
  type DuplicateCheck,
  duplicateCheckSchema,
  duplicateSchema,
  type FeastGap,
  feastGapSchema,
  type FeastGapsQuery,
  feastGapsQuerySchema,
} from './dashboard.dto.js';
import { DashboardService } from './dashboard.service.js';

@Controller('staff')
@StaffOnly()
export class DashboardController {
  constructor(private readonly dashboard: DashboardService) {}

  @Get('churches')
  @ApiOkResponse({ standardSchema: churchSummarySchema.array() })
  listStaffChurches(@CurrentActor() actor: Actor): Promise<ChurchSummary[]> {
    return this.dashboard.listChurches(actor);
  }

  @Get('churches/:id')
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  getStaffChurch(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<StaffChurch> {
    return this.dashboard.getChurch(actor, id);
  }

  @Post('duplicate-check')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: duplicateSchema.array() })
  findDuplicates(
    @CurrentActor() actor: Actor,
    @Body({ schema: duplicateCheckSchema }) body: DuplicateCheck,
  ): Promise<Duplicate[]> {
    return this.dashboard.findDuplicates(actor, body);
  }

  @Get('feast-gaps')
  @ApiOkResponse({ standardSchema: feastGapSchema.array() })
  listFeastGaps(
    @CurrentActor() actor: Actor,
    @Query({ schema: feastGapsQuerySchema }) { from }: FeastGapsQuery,
  ): Promise<FeastGap[]> {
    return this.dashboard.listFeastGaps(actor, from);
  }
}
