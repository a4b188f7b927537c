import { Injectable, Logger } from '@nestjs/common';
import { describeError } from '../errors/describe-error.js';
import type { LiveSpeed, TrafficConditions } from './compute-edge-costs.js';
import { getExpiryCutoff } from './expiry.js';
import { RoadSpeedsRepository } from './road-speeds.repository.js';
import { SpeedCorrectionsRepository } from './speed-corrections.repository.js';
import { getPeriod, getTimeSlot, type Period } from './typical/time-slot.js';

interface Versioned<Value> {
  /** `null` until the value has been read from the database. */
  version: string | null;
  value: Value;
}

/** Reads the current traffic, downloading only the parts that have changed. */
@Injectable()
export class TrafficConditionsService {
  private readonly logger = new Logger(TrafficConditionsService.name);
  private corrections: Versioned<Map<number, number>> = {
    version: null,
    value: new Map(),
  };
  private liveSpeeds: Versioned<LiveSpeed[]> = { version: null, value: [] };
  private wasDatabaseReadable = true;

  constructor(
    private readonly correctionsRepository: SpeedCorrectionsRepository,
    private readonly roadSpeedsRepository: RoadSpeedsRepository,
  ) {}

  /** Without the database, the conditions are typical and still follow the hour. */
  async readConditions(now: Date): Promise<Versioned<TrafficConditions>> {
    const timeSlot = getTimeSlot(now);
    try {
      await this.refreshCorrections(getPeriod(timeSlot));
      await this.refreshLiveSpeeds(getExpiryCutoff(now));
      this.wasDatabaseReadable = true;
    } catch (error) {
      if (this.wasDatabaseReadable) {
        this.logger.warn(`Using typical traffic: ${describeError(error)}`);
      }
      this.wasDatabaseReadable = false;
      this.liveSpeeds = { version: null, value: [] };
    }
    const { corrections, liveSpeeds } = this;
    return {
      version: JSON.stringify([
        timeSlot,
        corrections.version,
        liveSpeeds.version,
      ]),
      value: {
        timeSlot,
        correctionFactorsByWayId: corrections.value,
        liveSpeeds: liveSpeeds.value,
      },
    };
  }

  private async refreshCorrections(period: Period): Promise<void> {
    const version = `${period}/${await this.correctionsRepository.getVersion()}`;
    if (version === this.corrections.version) return;
    const value = await this.correctionsRepository.getFactorsByWayId(period);
    this.corrections = { version, value };
  }

  private async refreshLiveSpeeds(expiryCutoff: Date): Promise<void> {
    const version = await this.roadSpeedsRepository.getVersion(expiryCutoff);
    if (version === this.liveSpeeds.version) return;
    const value = await this.roadSpeedsRepository.listLiveSpeeds(expiryCutoff);
    this.liveSpeeds = { version, value };
  }
}
