import { type Cell, getOppositeHalfLink } from './cell.js';

const UNREACHED = -1;
const SOURCE = -2;

/**
 * Finds the fewest links that separate `sources` from `sinks` (Edmonds-Karp
 * with unit capacities) and returns their endpoints on the source side.
 * Returns null as soon as the cut is known to exceed `maxLinkCount`.
 */
export function findMinimumCut(
  { vertexIds, halfLinkTails, halfLinksByTail: { offsets, items } }: Cell,
  sources: number[],
  sinks: number[],
  maxLinkCount: number,
): number[] | null {
  const flows = new Int8Array(halfLinkTails.length);
  const parentHalfLinks = new Int32Array(vertexIds.length);
  const isSink = new Uint8Array(vertexIds.length);
  for (const sink of sinks) isSink[sink] = 1;

  /** Breadth-first search over the half-links with spare capacity. */
  const findReachableSink = (): number | null => {
    parentHalfLinks.fill(UNREACHED);
    for (const source of sources) parentHalfLinks[source] = SOURCE;
    const queue = [...sources];
    for (const tail of queue) {
      for (let slot = offsets[tail]; slot < offsets[tail + 1]; slot++) {
        const halfLink = items[slot];
        const head = halfLinkTails[getOppositeHalfLink(halfLink)];
        if (flows[halfLink] === 1 || parentHalfLinks[head] !== UNREACHED) {
          continue;
        }
        parentHalfLinks[head] = halfLink;
        if (isSink[head]) return head;
        queue.push(head);
      }
    }
    return null;
  };

  const augmentFlow = (sink: number): void => {
    let halfLink = parentHalfLinks[sink];
    while (halfLink !== SOURCE) {
      flows[halfLink]++;
      flows[getOppositeHalfLink(halfLink)]--;
      halfLink = parentHalfLinks[halfLinkTails[halfLink]];
    }
  };

  for (let linkCount = 0; linkCount <= maxLinkCount; linkCount++) {
    const sink = findReachableSink();
    if (sink === null) {
      return halfLinkTails.filter(
        (tail, halfLink) =>
          parentHalfLinks[tail] !== UNREACHED &&
          parentHalfLinks[halfLinkTails[getOppositeHalfLink(halfLink)]] ===
            UNREACHED,
      );
    }
    augmentFlow(sink);
  }
  return null;
}
