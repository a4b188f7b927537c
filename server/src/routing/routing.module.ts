import { Module } from '@nestjs/common';
import { TrafficModule } from '../traffic/traffic.module.js';
import { RoadNetworkModule } from './road-network.module.js';
import { RoutesController } from './routes.controller.js';
import { RoutesService } from './routes.service.js';

@Module({
  imports: [RoadNetworkModule, TrafficModule],
  controllers: [RoutesController],
  providers: [RoutesService],
  exports: [RoadNetworkModule],
})
export class RoutingModule {}
