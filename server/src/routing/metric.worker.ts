import { parentPort, workerData } from 'node:worker_threads';
import {
  computeEdgeCosts,
  type TrafficConditions,
} from '../traffic/compute-edge-costs.js';
import { customizeHierarchy } from './hierarchy/customize-hierarchy.js';
import type { MetricWorkerData } from './metric-calculator.js';

const { graph, hierarchy } = workerData as MetricWorkerData;

parentPort?.on('message', (conditions: TrafficConditions) => {
  const edgeCosts = computeEdgeCosts(graph, conditions);
  const metric = customizeHierarchy(graph.arcs, hierarchy, edgeCosts);
  // Transferring the buffers spares the main thread a copy.
  const buffers = [metric.edgeCosts, metric.upwardCosts, metric.downwardCosts]
    .flatMap(table => Object.values(table))
    .map(column => column.buffer);
  parentPort?.postMessage(metric, buffers);
});
