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
import { CLOSURE_KIND } from './entry-kinds.js';
import {
  type ClosureCreate,
  closureCreateSchema,
  type ClosureUpdate,
  closureUpdateSchema,
} from './closures.dto.js';
import { TimetableWriter } from './timetable-writer.js';

@Controller('closures')
@StaffOnly()
export class ClosuresController {
  constructor(private readonly writer: TimetableWriter) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: staffChurchSchema })
  createClosure(
    @CurrentActor() actor: Actor,
    @Body({ schema: closureCreateSchema }) body: ClosureCreate,
  ): Promise<StaffChurch> {
    return this.writer.create(actor, CLOSURE_KIND, body);
  }

  @Put(':id')
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  updateClosure(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: closureUpdateSchema }) body: ClosureUpdate,
  ): Promise<StaffChurch> {
    return this.writer.update(actor, CLOSURE_KIND, id, body);
  }

  @Delete(':id')
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  deleteClosure(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: versionQuerySchema }) { version }: VersionQuery,
  ): Promise<StaffChurch> {
    return this.writer.delete(actor, CLOSURE_KIND, id, version);
  }
}
