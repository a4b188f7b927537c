import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Injectable, Logger } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { describeError } from '../errors/describe-error.js';
import { getEdgeSegment, isForwardEdge } from '../routing/graph/road-graph.js';
import { RoadNetworkService } from '../routing/road-network.service.js';
import { getExpiryCutoff } from './expiry.js';
import type {
  Observation,
  ObservationsResponse,
  RejectionReason,
} from './observations.dto.js';
import {
  type NewRoadSpeed,
  RoadSpeedsRepository,
} from './road-speeds.repository.js';
import { isPlausibleSpeed } from './typical/speed-readings.js';

const MAX_CLOCK_SKEW_MS = 60_000;
const PURGE_INTERVAL_MS = 60_000;
/** Route requests are served between chunks of a large batch. */
const MATCHING_CHUNK_SIZE = 100;

@Injectable()
export class ObservationsService {
  private readonly logger = new Logger(ObservationsService.name);

  constructor(
    private readonly roadNetwork: RoadNetworkService,
    private readonly repository: RoadSpeedsRepository,
  ) {}

  /** Stores the usable observations; a bad one does not fail its batch. */
  async recordObservations(
    observations: Observation[],
  ): Promise<ObservationsResponse> {
    const now = new Date();
    const speeds: NewRoadSpeed[] = [];
    const rejections: ObservationsResponse['rejections'] = [];
    for (const [index, observation] of observations.entries()) {
      if (index % MATCHING_CHUNK_SIZE === 0) await yieldToEventLoop();
      const result = this.matchObservation(observation, now);
      if (typeof result === 'string')
        rejections.push({ index, reason: result });
      else speeds.push(result);
    }
    await this.repository.insertSpeeds(speeds);
    return { acceptedCount: speeds.length, rejections };
  }

  @Interval(PURGE_INTERVAL_MS)
  async purgeExpiredSpeeds(): Promise<void> {
    try {
      await this.repository.deleteExpiredSpeeds(getExpiryCutoff(new Date()));
    } catch (error) {
      this.logger.warn(describeError(error));
    }
  }

  private matchObservation(
    observation: Observation,
    now: Date,
  ): NewRoadSpeed | RejectionReason {
    const { network, snapper } = this.roadNetwork.getLoadedNetwork();
    const { bearing, speedKmh } = observation;
    const observedAt = new Date(observation.observedAt);
    if (observedAt <= getExpiryCutoff(now)) return 'stale';
    if (observedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS)
      return 'future';
    if (!isPlausibleSpeed(speedKmh)) return 'implausible_speed';
    if (bearing < 0 || bearing > 360) return 'implausible_bearing';

    const edge = snapper.matchEdge(observation, bearing);
    if (edge === null) return 'no_road';
    const { roads, segments } = network.graph;
    const wayId = roads.wayIds[segments.roads[getEdgeSegment(edge)]];
    return { wayId, isForward: isForwardEdge(edge), speedKmh, observedAt };
  }
}
