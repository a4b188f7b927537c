import { Injectable, Logger } from '@nestjs/common';
import { readHead } from '../catalogue/catalogue.repository.js';
import { DatabaseService } from '../database/database.service.js';
import { describeError } from '../errors/describe-error.js';
import { RoadNetworkService } from '../routing/road-network.service.js';
import type { Health } from './health.dto.js';

@Injectable()
export class HealthService {
  private readonly logger = new Logger(HealthService.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly roadNetwork: RoadNetworkService,
  ) {}

  async getHealth(): Promise<Health> {
    const roadGraph = this.roadNetwork.isLoaded() ? 'loaded' : 'missing';
    try {
      // Reading a table also detects a database that was never migrated.
      await readHead(this.database.db, null);
    } catch (error) {
      this.logger.warn(describeError(error));
      return { status: 'down', database: 'down', roadGraph };
    }
    return {
      status: roadGraph === 'loaded' ? 'ok' : 'degraded',
      database: 'up',
      roadGraph,
    };
  }
}
