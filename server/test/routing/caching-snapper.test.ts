import type { Coordinates } from '@naqous/domain';
import { describe, expect, it, vi } from 'vitest';
import { CachingSnapper } from '../../src/routing/graph/caching-snapper.js';

function createSnapper() {
  const snapPosition = vi.fn(({ lon }: Coordinates) => ({
    segment: lon,
    fraction: 0,
    accessDistanceM: 0,
  }));
  return { snapPosition, snapper: new CachingSnapper({ snapPosition }) };
}

describe('CachingSnapper', () => {
  it('snaps a recurring position once', () => {
    const { snapPosition, snapper } = createSnapper();

    snapper.snapPosition({ lat: 34, lon: 35 });
    snapper.snapPosition({ lat: 34, lon: 35 });

    expect(snapPosition).toHaveBeenCalledOnce();
  });

  it('distinguishes positions on one latitude', () => {
    const { snapper } = createSnapper();

    snapper.snapPosition({ lat: 34, lon: 35 });

    expect(snapper.snapPosition({ lat: 34, lon: 36 })?.segment).toBe(36);
  });
});
