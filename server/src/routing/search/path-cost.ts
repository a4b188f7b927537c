/** Paths are compared by `durationS`; the distances describe the chosen path. */
export interface PathCost {
  durationS: number;
  distanceM: number;
  /** The part of `distanceM` on roads with a live speed. */
  liveDistanceM: number;
}

/** A table of `PathCost` rows, one array per column. */
export interface CostTable {
  durationsS: Float64Array;
  distancesM: Float32Array;
  liveDistancesM: Float32Array;
}

/** Every row starts as unreachable. */
export function createCostTable(rowCount: number): CostTable {
  return {
    durationsS: new Float64Array(rowCount).fill(Infinity),
    distancesM: new Float32Array(rowCount),
    liveDistancesM: new Float32Array(rowCount),
  };
}

export function getCost(table: CostTable, row: number): PathCost {
  return {
    durationS: table.durationsS[row],
    distanceM: table.distancesM[row],
    liveDistanceM: table.liveDistancesM[row],
  };
}

/** Stores `cost` if it is faster than the row, and returns whether it was. */
export function improveCost(
  table: CostTable,
  row: number,
  cost: PathCost,
): boolean {
  if (cost.durationS >= table.durationsS[row]) return false;
  table.durationsS[row] = cost.durationS;
  table.distancesM[row] = cost.distanceM;
  table.liveDistancesM[row] = cost.liveDistanceM;
  return true;
}

/** `improveCost` with the sum of two rows, without allocating: the inner loop. */
export function improveCostWithSum(
  table: CostTable,
  row: number,
  first: CostTable,
  firstRow: number,
  second: CostTable,
  secondRow: number,
): void {
  const durationS = first.durationsS[firstRow] + second.durationsS[secondRow];
  if (durationS >= table.durationsS[row]) return;
  table.durationsS[row] = durationS;
  table.distancesM[row] =
    first.distancesM[firstRow] + second.distancesM[secondRow];
  table.liveDistancesM[row] =
    first.liveDistancesM[firstRow] + second.liveDistancesM[secondRow];
}

export function addCosts(first: PathCost, second: PathCost): PathCost {
  return {
    durationS: first.durationS + second.durationS,
    distanceM: first.distanceM + second.distanceM,
    liveDistanceM: first.liveDistanceM + second.liveDistanceM,
  };
}

export function getPartialCost(
  table: CostTable,
  row: number,
  share: number,
): PathCost {
  return {
    durationS: share * table.durationsS[row],
    distanceM: share * table.distancesM[row],
    liveDistanceM: share * table.liveDistancesM[row],
  };
}
