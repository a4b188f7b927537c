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
import { EXCEPTION_KIND } from './entry-kinds.js';
import {
  type ExceptionCreate,
  exceptionCreateSchema,
  type ExceptionUpdate,
  exceptionUpdateSchema,
} from './exceptions.dto.js';
import { TimetableWriter } from './timetable-writer.js';
import { TimetablesService } from './timetables.service.js';

@Controller('exceptions')
@StaffOnly()
export class ExceptionsController {
  constructor(
    private readonly writer: TimetableWriter,
    private readonly timetables: TimetablesService,
  ) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: staffChurchSchema })
  createException(
    @CurrentActor() actor: Actor,
    @Body({ schema: exceptionCreateSchema }) body: ExceptionCreate,
  ): Promise<StaffChurch> {
    return this.timetables.createException(actor, body);
  }

  @Put(':id')
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  updateException(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: exceptionUpdateSchema }) body: ExceptionUpdate,
  ): Promise<StaffChurch> {
    return this.timetables.updateException(actor, id, body);
  }

  @Delete(':id')
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  deleteException(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: versionQuerySchema }) { version }: VersionQuery,
  ): Promise<StaffChurch> {
    return this.writer.delete(actor, EXCEPTION_KIND, id, version);
  }
}
