import fc from 'fast-check';
import type { RoadNetwork } from '../../../src/routing/road-network.js';
import type { CostTable } from '../../../src/routing/search/path-cost.js';
import { createEdgeCosts } from './create-routers.js';

/** Gives each edge its own speed between 1 and 35 m/s, reproducibly by `seed`. */
export function createRandomEdgeCosts(
  network: RoadNetwork,
  seed: number,
): CostTable {
  const edgeCosts = createEdgeCosts(network);
  const speedsMicrometresPerS = fc.sample(
    fc.noBias(fc.integer({ min: 1e6, max: 35e6 })),
    {
      seed,
      numRuns: edgeCosts.distancesM.length,
    },
  );
  const durationsS = Float64Array.from(
    edgeCosts.distancesM,
    (distanceM, edge) => (1e6 * distanceM) / speedsMicrometresPerS[edge],
  );
  return { ...edgeCosts, durationsS };
}
