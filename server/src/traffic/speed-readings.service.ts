import { Injectable } from '@nestjs/common';
import { RoadNetworkService } from '../routing/road-network.service.js';
import { SpeedCorrectionsRepository } from './speed-corrections.repository.js';
import { fitSpeedCorrections } from './typical/fit-speed-corrections.js';
import {
  selectRoadReadings,
  type SpeedReading,
} from './typical/speed-readings.js';
import speedTable from './typical/typical-speeds.json' with { type: 'json' };

export interface ImportSummary {
  usedCount: number;
  skippedCount: number;
  roadCount: number;
}

@Injectable()
export class SpeedReadingsService {
  constructor(
    private readonly roadNetwork: RoadNetworkService,
    private readonly repository: SpeedCorrectionsRepository,
  ) {}

  /** Replaces all corrections, unless none of `readings` is usable. */
  async importReadings(readings: SpeedReading[]): Promise<ImportSummary> {
    const { roads } = this.roadNetwork.getLoadedNetwork().network.graph;
    const roadReadings = selectRoadReadings(roads, readings);
    if (roadReadings.length === 0) {
      throw new Error(
        `None of the ${readings.length} readings has a plausible speed and a way id of the road graph. Build the graph from an OpenStreetMap extract first.`,
      );
    }
    await this.repository.replaceCorrections(
      fitSpeedCorrections(speedTable.speedsKmh, roads, roadReadings),
    );
    return {
      usedCount: roadReadings.length,
      skippedCount: readings.length - roadReadings.length,
      roadCount: new Set(roadReadings.map(reading => reading.road)).size,
    };
  }
}
