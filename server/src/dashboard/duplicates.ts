import {
  areChurchNamesSimilar,
  areNamesEquivalent,
  getDistanceM,
} from '@naqous/domain';
import type {
  ChurchReference,
  Duplicate,
  DuplicateCheck,
} from './dashboard.dto.js';

const DUPLICATE_RADIUS_M = 50;

/** About 8 km: how far from its town's position a church is still looked for. */
export const CANDIDATE_MARGIN_DEGREES = 0.08;

function listTownNames({
  town,
  townAr,
}: Pick<ChurchReference, 'town' | 'townAr'>): string[] {
  return [town, townAr ?? ''].filter(name => name !== '');
}

/** An approximate position is the town's, so only the towns can be compared. */
function isSameSite(church: DuplicateCheck, candidate: Duplicate): boolean {
  const isApproximate =
    church.positionAccuracy === 'approximate' ||
    candidate.positionAccuracy === 'approximate';
  if (!isApproximate) {
    return candidate.distanceM <= DUPLICATE_RADIUS_M;
  }
  return listTownNames(church).some(town =>
    listTownNames(candidate).some(otherTown =>
      areNamesEquivalent(town, otherTown),
    ),
  );
}

/** Returns the candidates that may be the same church, nearest first. */
export function selectDuplicates(
  church: DuplicateCheck,
  candidates: ChurchReference[],
): Duplicate[] {
  return candidates
    .filter(candidate => candidate.id !== church.id)
    .map(candidate => ({
      ...candidate,
      distanceM: Math.round(getDistanceM(church, candidate)),
    }))
    .filter(
      candidate =>
        isSameSite(church, candidate) &&
        areChurchNamesSimilar(church, candidate),
    )
    .sort((first, second) => first.distanceM - second.distanceM);
}
