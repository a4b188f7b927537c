import type { Coordinates } from '@naqous/domain';
import type { PositionSnapper, RoadPosition } from './road-snapper.js';

/** Several times the number of churches in Lebanon. */
const MAX_ENTRY_COUNT = 20_000;

interface CacheEntry {
  lon: number;
  roadPosition: RoadPosition | null;
}

/**
 * For destinations, which are churches and so recur. A visitor's position must
 * not be retained, so origins never pass through it.
 */
export class CachingSnapper implements PositionSnapper {
  /** Formatting both coordinates as a key would cost much of what it saves. */
  private readonly entriesByLat = new Map<number, CacheEntry>();

  constructor(private readonly snapper: PositionSnapper) {}

  snapPosition(position: Coordinates): RoadPosition | null {
    const entry = this.entriesByLat.get(position.lat);
    if (entry?.lon === position.lon) return entry.roadPosition;

    const roadPosition = this.snapper.snapPosition(position);
    if (this.entriesByLat.size >= MAX_ENTRY_COUNT) this.entriesByLat.clear();
    this.entriesByLat.set(position.lat, { lon: position.lon, roadPosition });
    return roadPosition;
  }
}
