import { Module } from '@nestjs/common';
import { RoadNetworkModule } from '../routing/road-network.module.js';
import { HealthController } from './health.controller.js';
import { HealthService } from './health.service.js';

@Module({
  imports: [RoadNetworkModule],
  controllers: [HealthController],
  providers: [HealthService],
})
export class HealthModule {}
