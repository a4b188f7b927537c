import { Module } from '@nestjs/common';
import { RoadNetworkModule } from '../routing/road-network.module.js';
import { ObservationsController } from './observations.controller.js';
import { ObservationsService } from './observations.service.js';
import { RoadSpeedsRepository } from './road-speeds.repository.js';
import { SpeedCorrectionsRepository } from './speed-corrections.repository.js';
import { SpeedReadingsService } from './speed-readings.service.js';
import { TrafficConditionsService } from './traffic-conditions.service.js';

@Module({
  imports: [RoadNetworkModule],
  controllers: [ObservationsController],
  providers: [
    ObservationsService,
    RoadSpeedsRepository,
    SpeedCorrectionsRepository,
    SpeedReadingsService,
    TrafficConditionsService,
  ],
  exports: [TrafficConditionsService],
})
export class TrafficModule {}
