import {
  Body,
  Controller,
  Delete,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import { AdminOnly, CurrentActor } from '../access/access.decorators.js';
import type { Actor } from '../access/actor.js';
import {
  type IdParams,
  idParamsSchema,
  type VersionQuery,
  versionQuerySchema,
} from '../validation/fields.js';
import { GroupingsService } from './groupings.service.js';
import {
  type Grouping,
  type GroupingCreate,
  groupingCreateSchema,
  groupingSchema,
  type GroupingUpdate,
  groupingUpdateSchema,
} from './reference.dto.js';

@Controller('admin/groupings')
@AdminOnly()
export class GroupingsController {
  constructor(private readonly groupings: GroupingsService) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: groupingSchema })
  createGrouping(
    @CurrentActor() actor: Actor,
    @Body({ schema: groupingCreateSchema }) body: GroupingCreate,
  ): Promise<Grouping> {
    return this.groupings.createGrouping(actor, body);
  }

  @Put(':id')
  @ApiOkResponse({ standardSchema: groupingSchema })
  updateGrouping(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: groupingUpdateSchema }) body: GroupingUpdate,
  ): Promise<Grouping> {
    return this.groupings.updateGrouping(actor, id, body);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteGrouping(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: versionQuerySchema }) { version }: VersionQuery,
  ): Promise<void> {
    return this.groupings.deleteGrouping(actor, id, version);
  }
}
