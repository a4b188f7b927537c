import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { ApiError } from '../errors/api-error.js';
import { Settings } from '../settings/settings.js';
import { RoadSnapper } from './graph/road-snapper.js';
import { readRoadNetwork } from './road-network-file.js';
import type { RoadNetwork } from './road-network.js';

interface LoadedNetwork {
  network: RoadNetwork;
  snapper: RoadSnapper;
}

/** Loads the road graph at start-up. The rest of the API works without one. */
@Injectable()
export class RoadNetworkService implements OnModuleInit {
  private readonly logger = new Logger(RoadNetworkService.name);
  private loadedNetwork: LoadedNetwork | null = null;

  constructor(private readonly settings: Settings) {}

  async onModuleInit(): Promise<void> {
    try {
      const network = await readRoadNetwork(this.settings.geodataDirectory);
      const snapper = new RoadSnapper(network.graph, network.lineIndex);
      this.loadedNetwork = { network, snapper };
    } catch (error) {
      this.logger.warn((error as Error).message);
    }
  }

  isLoaded(): boolean {
    return this.loadedNetwork !== null;
  }

  getLoadedNetwork(): LoadedNetwork {
    if (!this.loadedNetwork) {
      throw new ApiError('routing_unavailable', 'The server has no road graph');
    }
    return this.loadedNetwork;
  }
}
