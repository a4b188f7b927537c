import {
  areChurchNamesSimilar,
  areNamesEquivalent,
  type ChurchNames,
  type Coordinates,
  getDistanceM,
  type PositionAccuracy,
} from '@naqous/domain';

export interface ComparableChurch extends ChurchNames, Coordinates {
  /** `null` for a church that staff entered. */
  sourceKey: string | null;
  /** `null` when unknown. */
  denominationCode: string | null;
  positionAccuracy: PositionAccuracy;
  town: string;
}

/** Two exact positions this close are one building, whatever its names. */
const SAME_POSITION_RADIUS_M = 5;
const SIMILAR_NAME_RADIUS_M = 50;
/** A monastery is mapped at its gate, its church or the centre of its grounds. */
const MONASTERY_RADIUS_M = 250;
const MONASTERY_PATTERN = /monast|convent|couvent|^دير /i;
/** The gazetteer names many positions after a quarter, not after their town. */
const TOWN_CENTRE_RADIUS_M = 1000;
/** Towns of the same name that are further apart are different towns. */
const SAME_TOWN_RADIUS_M = 8000;

function areBothExact(
  first: ComparableChurch,
  second: ComparableChurch,
): boolean {
  return (
    first.positionAccuracy === 'exact' && second.positionAccuracy === 'exact'
  );
}

function areDenominationsCompatible(
  first: ComparableChurch,
  second: ComparableChurch,
): boolean {
  return (
    !first.denominationCode ||
    !second.denominationCode ||
    first.denominationCode === second.denominationCode
  );
}

function getSimilarNameRadiusM(...churches: ChurchNames[]): number {
  const isMonastery = churches
    .flatMap(({ nameEn, nameAr }) => [nameEn ?? '', nameAr ?? ''])
    .some(name => MONASTERY_PATTERN.test(name));
  return isMonastery ? MONASTERY_RADIUS_M : SIMILAR_NAME_RADIUS_M;
}

function isSameChurch(
  first: ComparableChurch,
  second: ComparableChurch,
): boolean {
  const distanceM = getDistanceM(first, second);
  if (distanceM > SAME_TOWN_RADIUS_M) {
    return false;
  }
  if (areBothExact(first, second) && distanceM <= SAME_POSITION_RADIUS_M) {
    return true;
  }
  const isSameLocation = areBothExact(first, second)
    ? distanceM <= getSimilarNameRadiusM(first, second)
    : distanceM <= TOWN_CENTRE_RADIUS_M ||
      areNamesEquivalent(first.town, second.town);
  return (
    isSameLocation &&
    areDenominationsCompatible(first, second) &&
    areChurchNamesSimilar(first, second)
  );
}

/** Tells whether incoming churches are among a set of known ones. */
export class DuplicateMatcher {
  private readonly knownChurches: ComparableChurch[];
  private readonly matchedByTown = new Set<ComparableChurch | string>();

  constructor(knownChurches: readonly ComparableChurch[]) {
    this.knownChurches = [...knownChurches];
  }

  addChurch(church: ComparableChurch): void {
    this.knownChurches.push(church);
  }

  /**
   * A known church matches by name and town at most once, since a town can
   * have several churches of one saint. Known churches that share a
   * `sourceKey` count as one.
   */
  matchChurch(church: ComparableChurch): boolean {
    const matches = this.knownChurches.filter(known =>
      isSameChurch(known, church),
    );
    if (matches.some(known => areBothExact(known, church))) {
      return true;
    }
    const match = matches.find(
      known => !this.matchedByTown.has(known.sourceKey ?? known),
    );
    if (match) {
      this.matchedByTown.add(match.sourceKey ?? match);
    }
    return match !== undefined;
  }
}
