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
import { DenominationsService } from './denominations.service.js';
import {
  type Denomination,
  type DenominationCreate,
  denominationCreateSchema,
  denominationSchema,
  type DenominationUpdate,
  denominationUpdateSchema,
} from './reference.dto.js';

@Controller('admin/denominations')
@AdminOnly()
export class DenominationsController {
  constructor(private readonly denominations: DenominationsService) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: denominationSchema })
  createDenomination(
    @CurrentActor() actor: Actor,
    @Body({ schema: denominationCreateSchema }) body: DenominationCreate,
  ): Promise<Denomination> {
    return this.denominations.createDenomination(actor, body);
  }

  @Put(':id')
  @ApiOkResponse({ standardSchema: denominationSchema })
  updateDenomination(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: denominationUpdateSchema }) body: DenominationUpdate,
  ): Promise<Denomination> {
    return this.denominations.updateDenomination(actor, id, body);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteDenomination(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: versionQuerySchema }) { version }: VersionQuery,
  ): Promise<void> {
    return this.denominations.deleteDenomination(actor, id, version);
  }
}
