import { describe, expect, it } from 'vitest';
import { splitAtMissingNodes } from '../../src/routing/import/read-road-source.js';
import { createWay } from './support/road-sources.js';

describe('splitAtMissingNodes', () => {
  const nodeIds = [0, 10, 20, 30, 40];

  it.each([
    ['keeps a complete way whole', nodeIds, [nodeIds]],
    ['drops the end beyond the border', [0, 10, 20], [[0, 10, 20]]],
    [
      'does not bridge a stretch beyond the border',
      [0, 10, 30, 40],
      [
        [0, 10],
        [30, 40],
      ],
    ],
    ['drops a way of which one node remains', [20], []],
  ])('%s', (_description, presentNodeIds, expectedNodeIds) => {
    const parts = splitAtMissingNodes({
      ...createWay(1, presentNodeIds),
      nodeIds,
    });

    expect(parts.map(part => part.points.map(point => point.id))).toEqual(
      expectedNodeIds,
    );
  });
});
