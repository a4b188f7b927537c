import { Module } from '@nestjs/common';
import { RoadNetworkService } from './road-network.service.js';

@Module({ providers: [RoadNetworkService], exports: [RoadNetworkService] })
export class RoadNetworkModule {}
