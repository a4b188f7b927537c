import type { Coordinates } from '@naqous/domain';
import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { ApiError } from '../errors/api-error.js';
import { describeError } from '../errors/describe-error.js';
import { TrafficConditionsService } from '../traffic/traffic-conditions.service.js';
import { CachingSnapper } from './graph/caching-snapper.js';
import { MetricCalculator } from './metric-calculator.js';
import { RoadNetworkService } from './road-network.service.js';
import { HierarchySearch } from './search/hierarchy-search.js';
import { type Route, Router, type Weighting } from './search/router.js';

const REFRESH_INTERVAL_MS = 1000;

/** Answers from memory, and keeps the speeds in that memory current. */
@Injectable()
export class RoutesService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(RoutesService.name);
  private router?: Router;
  private calculator?: MetricCalculator;
  private weighting?: Weighting;
  private conditionsVersion: string | null = null;
  private refreshTimer?: NodeJS.Timeout;
  private pendingRefresh?: Promise<void>;

  constructor(
    private readonly roadNetwork: RoadNetworkService,
    private readonly traffic: TrafficConditionsService,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (!this.roadNetwork.isLoaded()) return;
    const { network, snapper } = this.roadNetwork.getLoadedNetwork();
    const calculator = new MetricCalculator(network);
    this.calculator = calculator;
    this.router = new Router(
      network.graph,
      snapper,
      new CachingSnapper(snapper),
    );
    await this.refreshWeighting(calculator);
    this.refreshTimer = setInterval(() => {
      this.pendingRefresh ??= this.refreshWeighting(calculator)
        .catch(error => this.logger.error(describeError(error)))
        .finally(() => (this.pendingRefresh = undefined));
    }, REFRESH_INTERVAL_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.refreshTimer);
    await this.pendingRefresh;
    await this.calculator?.close();
  }

  findRoutes(
    origin: Coordinates,
    destinations: Coordinates[],
  ): (Route | null)[] {
    if (!this.router || !this.weighting) {
      throw new ApiError('routing_unavailable', 'The server has no road graph');
    }
    return this.router.findRoutes(origin, destinations, this.weighting);
  }

  private async refreshWeighting(calculator: MetricCalculator): Promise<void> {
    const conditions = await this.traffic.readConditions(new Date());
    if (conditions.version === this.conditionsVersion) return;
    const metric = await calculator.calculateMetric(conditions.value);
    const { hierarchy } = this.roadNetwork.getLoadedNetwork().network;
    // A request is synchronous, so it sees either the old weighting or this one.
    this.weighting = {
      edgeCosts: metric.edgeCosts,
      search: new HierarchySearch(hierarchy, metric),
    };
    this.conditionsVersion = conditions.version;
  }
}
