import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { TrafficConditions } from '../traffic/compute-edge-costs.js';
import type { RoadGraph } from './graph/road-graph.js';
import type { Hierarchy } from './hierarchy/contract-graph.js';
import type { Metric } from './hierarchy/customize-hierarchy.js';
import type { RoadNetwork } from './road-network.js';

/** A thread runs compiled code, also when tests load this file from src/. */
const WORKER_URL = new URL(
  '../../dist/routing/metric.worker.js',
  import.meta.url,
);

export interface MetricWorkerData {
  graph: Pick<RoadGraph, 'roads' | 'segments' | 'arcs'>;
  hierarchy: Hierarchy;
}

/** Turns traffic into a metric on a worker thread, one call at a time. */
export class MetricCalculator {
  private readonly workerData: MetricWorkerData;
  private worker: Worker | null = null;

  constructor({ graph: { roads, segments, arcs }, hierarchy }: RoadNetwork) {
    this.workerData = { graph: { roads, segments, arcs }, hierarchy };
  }

  async calculateMetric(conditions: TrafficConditions): Promise<Metric> {
    this.worker ??= new Worker(WORKER_URL, { workerData: this.workerData });
    this.worker.postMessage(conditions);
    try {
      const [metric] = await once(this.worker, 'message');
      return metric as Metric;
    } catch (error) {
      // An error ends the thread, so the next call starts another.
      this.worker = null;
      throw error;
    }
  }

  async close(): Promise<void> {
    await this.worker?.terminate();
  }
}
