import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Post,
  Put,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { AdminOnly, CurrentActor } from '../access/access.decorators.js';
import type { Actor } from '../access/actor.js';
import { type IdParams, idParamsSchema } from '../validation/fields.js';
import {
  type StaffInvitation,
  staffInvitationSchema,
  type StaffUpdate,
  staffUpdateSchema,
  type StaffUser,
  staffUserSchema,
} from './staff.dto.js';
import { StaffService } from './staff.service.js';

@Controller('admin/staff')
@AdminOnly()
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Get()
  @ApiOkResponse({ standardSchema: staffUserSchema.array() })
  listStaff(): Promise<StaffUser[]> {
    return this.staff.listStaff();
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: staffUserSchema })
  inviteStaff(
    @CurrentActor() actor: Actor,
    @Body({ schema: staffInvitationSchema }) body: StaffInvitation,
  ): Promise<StaffUser> {
    return this.staff.inviteStaff(actor, body);
  }

  @Put(':id')
  @ApiOkResponse({ standardSchema: staffUserSchema })
  updateStaff(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: staffUpdateSchema }) body: StaffUpdate,
  ): Promise<StaffUser> {
    return this.staff.updateStaff(actor, id, body);
  }

  @Delete(':id')
  @ApiOkResponse({ standardSchema: staffUserSchema })
  revokeStaff(
    @CurrentActor() actor: Actor,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<StaffUser> {
    return this.staff.revokeStaff(actor, id);
  }
}
