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
import {
  AdminOnly,
  CurrentActor,
  StaffOnly,
} from '../access/access.decorators.js';
import type { Actor } from '../access/actor.js';
import {
  type IdParams,
  idParamsSchema,
  type VersionQuery,
  versionQuerySchema,
} from '../validation/fields.js';
import {
  type ChurchCreate,
  churchCreateSchema,
  type ChurchUpdate,
  churchUpdateSchema,
  type HiddenUpdate,
  hiddenUpdateSchema,
  type StaffChurch,
  staffChurchSchema,
} from './churches.dto.js';
import { ChurchesService } from './churches.service.js';

@Controller()
export class ChurchesController {
  constructor(private readonly churches: ChurchesService) {}

  @Post('churches')
  @StaffOnly()
  @ApiCreatedResponse({ standardSchema: staffChurchSchema })
  createChurch(
    @CurrentActor() actor: Actor,
    @Body({ schema: churchCreateSchema }) body: ChurchCreate,
  ): Promise<StaffChurch> {
    return this.churches.createChurch(actor, body);
  }

  @Put('churches/:id')
  @StaffOnly()
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  updateChurch(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: churchUpdateSchema }) body: ChurchUpdate,
  ): Promise<StaffChurch> {
    return this.churches.updateChurch(actor, id, body);
  }

  @Delete('churches/:id')
  @StaffOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteChurch(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: versionQuerySchema }) { version }: VersionQuery,
  ): Promise<void> {
    return this.churches.deleteChurch(actor, id, version);
  }

  @Post('churches/:id/confirm-times')
  @StaffOnly()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  confirmTimes(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<StaffChurch> {
    return this.churches.confirmTimes(actor, id);
  }

  @Put('admin/churches/:id/hidden')
  @AdminOnly()
  @ApiOkResponse({ standardSchema: staffChurchSchema })
  setHidden(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: hiddenUpdateSchema }) { hidden }: HiddenUpdate,
  ): Promise<StaffChurch> {
    return this.churches.setHidden(actor, id, hidden);
  }
}
