import { Module } from '@nestjs/common';
import { DenominationsController } from './denominations.controller.js';
import { GroupingsController } from './groupings.controller.js';
import { DenominationsService } from './denominations.service.js';
import { GroupingsService } from './groupings.service.js';

@Module({
  controllers: [DenominationsController, GroupingsController],
  providers: [DenominationsService, GroupingsService],
})
export class ReferenceModule {}
