export interface SpeedSample {
  observedKmh: number;
  predictedKmh: number;
}

/**
 * Returns the factor that scales the predictions to the observations, shrunk
 * towards 1 as if `priorCount` more samples had been predicted exactly.
 *
 * It matches the mean, not the median: readings are taken at time intervals,
 * so their mean is distance over time, which is what a duration needs.
 */
function estimateFactor(samples: SpeedSample[], priorCount: number): number {
  const observedSum = samples.reduce((sum, item) => sum + item.observedKmh, 0);
  const predictedSum = samples.reduce(
    (sum, item) => sum + item.predictedKmh,
    0,
  );
  const weight = samples.length / (samples.length + priorCount);
  return 1 + weight * (observedSum / predictedSum - 1);
}

/** Estimates one factor per group of samples. */
export function estimateFactors<Sample extends SpeedSample, Key>(
  samples: Sample[],
  getGroupKey: (sample: Sample) => Key,
  priorCount: number,
): Map<Key, number> {
  const groups = new Map<Key, Sample[]>();
  for (const sample of samples) {
    const key = getGroupKey(sample);
    const group = groups.get(key) ?? [];
    group.push(sample);
    groups.set(key, group);
  }
  return new Map(
    [...groups].map(([key, group]) => [key, estimateFactor(group, priorCount)]),
  );
}
