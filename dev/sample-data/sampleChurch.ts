import { createHash } from 'node:crypto';
import type { GroupingKind } from '@naqous/domain';

export interface SampleChurch {
  id: string;
  sourceKey: string;
  denominationCode: string | null;
  groupingKind: GroupingKind;
}

/**
 * Returns a number in [0, 1) that depends only on the church's `sourceKey` and
 * `topic`, so every development database gets the same samples.
 */
function getStableFraction(church: SampleChurch, topic: string): number {
  const digest = createHash('sha256')
    .update(`${church.sourceKey} ${topic}`)
    .digest();
  return digest.readUInt32BE() / 2 ** 32;
}

/** Is true for about `share` of all churches. */
export function hasTrait(
  church: SampleChurch,
  topic: string,
  share: number,
): boolean {
  return getStableFraction(church, topic) < share;
}

export function chooseOption<Option>(
  church: SampleChurch,
  topic: string,
  options: readonly Option[],
): Option {
  return options[Math.floor(getStableFraction(church, topic) * options.length)];
}
