import {
  Body,
  Controller,
  Delete,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentActor, StaffOnly } from '../access/access.decorators.js';
import type { Actor } from '../access/actor.js';
import {
  type StaffChurch,
  staffChurchSchema,
} from '../churches/churches.dto.js';
import {
  type IdParams,
  idParamsSchema,
  type VersionQuery,
  versionQuerySchema,
} from '../validation/fields.js';
import { RULE_KIND } from './entry-kinds.js';
import {
  type RuleCreate,
  ruleCreateSchema,
  type RuleUpdate,
  ruleUpdateSchema,
} from './rules.dto.js';
import { TimetableWriter } from './timetable-writer.js';
import { TimetablesService } from './timetables.service.js';

@Controller('rules')
@StaffOnly()
export class RulesController {
  constructor(
    private readonly writer: TimetableWriter,
    private readonly timetables: TimetablesService,
  ) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: staffChurchSchema })
  createRule(
    @CurrentActor() actor: Actor,
    @Body({ schema: ruleCreateSchema }) body: RuleCreate,
  ): Promise<StaffChurch> {
    return this.timetables.createRule(actor, body);
  }

  @Put(':id')
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  updateRule(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: ruleUpdateSchema }) body: RuleUpdate,
  ): Promise<StaffChurch> {
    return this.timetables.updateRule(actor, id, body);
  }

  @Delete(':id')
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  deleteRule(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: versionQuerySchema }) { version }: VersionQuery,
  ): Promise<StaffChurch> {
    return this.writer.delete(actor, RULE_KIND, id, version);
  }
}
