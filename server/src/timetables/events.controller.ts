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
import { EVENT_KIND } from './entry-kinds.js';
import {
  type EventCreate,
  eventCreateSchema,
  type EventUpdate,
  eventUpdateSchema,
} from './events.dto.js';
import { TimetableWriter } from './timetable-writer.js';

@Controller('events')
@StaffOnly()
export class EventsController {
  constructor(private readonly writer: TimetableWriter) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: staffChurchSchema })
  createEvent(
    @CurrentActor() actor: Actor,
    @Body({ schema: eventCreateSchema }) body: EventCreate,
  ): Promise<StaffChurch> {
    return this.writer.create(actor, EVENT_KIND, body);
  }

  @Put(':id')
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  updateEvent(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: eventUpdateSchema }) body: EventUpdate,
  ): Promise<StaffChurch> {
    return this.writer.update(actor, EVENT_KIND, id, body);
  }

  @Delete(':id')
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  deleteEvent(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: versionQuerySchema }) { version }: VersionQuery,
  ): Promise<StaffChurch> {
    return this.writer.delete(actor, EVENT_KIND, id, version);
  }
}
