import { describe, expect, it } from 'vitest';
import { fitSpeedTable } from '../../src/traffic/typical/fit-speed-table.js';
import speedTable from '../../src/traffic/typical/typical-speeds.json' with { type: 'json' };
import {
  buildLebanonNetwork,
  readRoadReadings,
} from '../routing/support/real-data.js';
import {
  getMeanAbsoluteErrorKmh,
  predictHeldOutFolds,
} from './support/held-out-error.js';

const network = await buildLebanonNetwork();
const readings = await readRoadReadings(network);
const heldOutReadings = predictHeldOutFolds(
  network.graph.roads,
  readings,
).flat();

describe('typical speeds on dates left out of the fit', () => {
  it('err by at most 18 km/h with the table', () => {
    expect(
      getMeanAbsoluteErrorKmh(heldOutReadings, 'tableKmh'),
    ).toBeLessThanOrEqual(18);
  });

  it('err by at most 15.5 km/h with imported readings', () => {
    expect(
      getMeanAbsoluteErrorKmh(heldOutReadings, 'correctedKmh'),
    ).toBeLessThanOrEqual(15.5);
  });
});

describe('the built-in table', () => {
  it('is what the current fit produces', () => {
    expect(speedTable.speedsKmh).toEqual(
      fitSpeedTable(network.graph.roads, readings),
    );
  });
});
