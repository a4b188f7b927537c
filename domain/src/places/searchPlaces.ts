import { MatchQuality } from '../text/matchWord.ts';
import { isPlainRespelling } from '../text/nameSimilarity.ts';
import { splitWords } from '../text/splitWords.ts';
import { TextIndex, type TextMatch } from '../text/TextIndex.ts';
import type { Place, PlaceKind } from './place.ts';

const DEFAULT_RESULT_LIMIT = 20;
const MAX_ADDRESS_PART_COUNT = 4;

/**
 * A rank is a match score plus a kind score. A main town that is still being
 * typed outranks a village that sounds like the query, but not one spelled so.
 */
const MATCH_SCORES = {
  sameSpelling: 100,
  respelling: 83,
  sameName: 80,
  partial: 60,
};
const KIND_SCORES: Record<PlaceKind, number> = {
  city: 25,
  town: 23,
  quarter: 23,
  district: 22,
  village: 0,
};

/** Each name is a document, so that a query can match one of them completely. */
interface PlaceName {
  place: Place;
  name: string;
}

interface RankedPlace {
  place: Place;
  matchScore: number;
  rank: number;
}

const indexCache = new WeakMap<readonly Place[], TextIndex<PlaceName>>();

function listNames(places: readonly Place[]): PlaceName[] {
  const names: PlaceName[] = [];
  for (const place of places) {
    names.push({ place, name: place.name }, { place, name: place.nameAr });
    place.aliases.forEach(name => names.push({ place, name }));
  }
  return names;
}

/** Returns the index that the searches below share, so that callers can fill it early. */
export function getPlaceIndex(places: readonly Place[]): TextIndex<PlaceName> {
  let index = indexCache.get(places);
  if (!index) {
    index = new TextIndex(listNames(places), ({ name }) => [name]);
    indexCache.set(places, index);
  }
  return index;
}

function getMatchScore(
  { item, quality, isComplete }: TextMatch<PlaceName>,
  query: string,
): number {
  if (isComplete && quality === MatchQuality.exact) {
    return MATCH_SCORES.sameSpelling;
  }
  if (isComplete && quality === MatchQuality.equivalent) {
    return isPlainRespelling(query, item.name)
      ? MATCH_SCORES.respelling
      : MATCH_SCORES.sameName;
  }
  return MATCH_SCORES.partial + (isComplete ? 1 : 0);
}

function rankPlaces(places: readonly Place[], query: string): RankedPlace[] {
  const bestByPlace = new Map<Place, RankedPlace>();
  for (const match of getPlaceIndex(places).search(splitWords(query))) {
    const { place } = match.item;
    const matchScore = getMatchScore(match, query);
    if (matchScore > (bestByPlace.get(place)?.matchScore ?? 0)) {
      const rank = matchScore + KIND_SCORES[place.kind];
      bestByPlace.set(place, { place, matchScore, rank });
    }
  }
  return [...bestByPlace.values()].sort(
    (first, second) => second.rank - first.rank,
  );
}

/** Finds the place in an address ("Main Street, Sarba") or beside one extra word ("Blat Jbeil"). */
function rankQueryParts(
  places: readonly Place[],
  query: string,
): RankedPlace[] {
  const words = splitWords(query);
  const parts = [
    ...query.split(/[,،]/, MAX_ADDRESS_PART_COUNT),
    words.slice(0, -1).join(' '),
    words.slice(1).join(' '),
  ];
  for (const part of parts.filter(candidate => candidate !== query)) {
    const ranked = rankPlaces(places, part).filter(isSameName);
    if (ranked.length > 0) {
      return ranked;
    }
  }
  return [];
}

function isSameName({ matchScore }: RankedPlace): boolean {
  return matchScore >= MATCH_SCORES.sameName;
}

/** Returns the places that match `query` in any spelling, best first. */
export function searchPlaces(
  places: readonly Place[],
  query: string,
  limit = DEFAULT_RESULT_LIMIT,
): Place[] {
  let ranked = rankPlaces(places, query);
  if (ranked.length === 0) {
    ranked = rankQueryParts(places, query);
  }
  return ranked.slice(0, limit).map(({ place }) => place);
}

/**
 * Returns the place that `query` names unambiguously, or null. A town stands
 * for its own district, and a main town for every village of the same name.
 */
export function findExactPlace(
  places: readonly Place[],
  query: string,
): Place | null {
  const [best, ...others] = rankPlaces(places, query);
  if (!best || !isSameName(best)) {
    return null;
  }
  const hasRival = others.some(
    ({ place, matchScore }) =>
      matchScore >= best.matchScore &&
      !(place.kind === 'district' && place.name === best.place.district),
  );
  return hasRival && best.place.kind !== 'city' ? null : best.place;
}
