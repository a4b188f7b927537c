import { describe, expect, it, onTestFinished } from 'vitest';
import { MetricCalculator } from '../../src/routing/metric-calculator.js';
import { buildRoadNetwork } from '../../src/routing/road-network.js';
import type { TrafficConditions } from '../../src/traffic/compute-edge-costs.js';
import { createEdgeCosts } from './support/create-routers.js';
import { createRoadSource, createWay } from './support/road-sources.js';

const network = buildRoadNetwork(createRoadSource([createWay(1, [0, 40])]));
const conditions: TrafficConditions = {
  timeSlot: { dayType: 'sunday', hour: 9 },
  correctionFactorsByWayId: new Map(),
  liveSpeeds: [],
};

describe('MetricCalculator', () => {
  it('starts another worker after one has failed', async () => {
    const calculator = new MetricCalculator(network);
    onTestFinished(() => calculator.close());
    await expect(
      calculator.calculateMetric({} as TrafficConditions),
    ).rejects.toThrow();

    const metric = await calculator.calculateMetric(conditions);

    expect(metric.edgeCosts).toEqual(createEdgeCosts(network, conditions));
  });
});
