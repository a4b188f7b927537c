import {
  areNamesEquivalent,
  containsArabic,
  type Coordinates,
  createPlace,
  type District,
  DISTRICTS,
  findNearestTown,
  getBuiltInPlaces,
  getDistanceM,
  normalizeText,
  type Place,
} from '@naqous/domain';
import type { OsmTags } from '../osm/osm.types.js';
import { selectOsmFeatures } from '../osm/select-osm-features.js';
import {
  containsPosition,
  type DistrictBoundary,
  selectDistrictBoundaries,
} from './district-boundaries.js';

const SETTLEMENT_TYPES = new Set([
  'city',
  'town',
  'village',
  'hamlet',
  'suburb',
  'quarter',
  'neighbourhood',
]);
const SAME_NAME_RADIUS_M = 2000;
const SAME_POSITION_RADIUS_M = 20;
/** Aliases ship in the app's bundle. */
const MAX_ALIAS_COUNT = 2;

export interface SettlementNode extends Coordinates {
  tags: OsmTags;
}

/** Returns the names in Latin or Arabic script, the preferred ones first. */
function listNames(tags: OsmTags): string[] {
  return [
    tags['name:en'],
    tags['name:ar'],
    tags.name,
    tags['name:fr'],
    tags.alt_name,
  ]
    .flatMap(value => value?.split(';') ?? [])
    .map(name => name.trim())
    .filter(name => normalizeText(name) !== '');
}

/**
 * Some sources append the district to tell namesakes apart: "Kafra Bint Jbeil".
 * It is removed only where another name shows that the rest stands alone.
 */
function removeDistrictSuffixes(names: string[], district: District): string[] {
  return names.map(name => {
    const words = name.split(' ');
    for (let wordCount = 1; wordCount < words.length; wordCount++) {
      const stem = words.slice(0, wordCount).join(' ');
      const suffix = words.slice(wordCount).join(' ');
      if (
        [district.name, district.nameAr].some(districtName =>
          areNamesEquivalent(suffix, districtName),
        ) &&
        names.some(other => areNamesEquivalent(stem, other))
      ) {
        return stem;
      }
    }
    return name;
  });
}

/** Keeps only the names that the matcher cannot derive from `mainNames`. */
function selectAliases(names: string[], mainNames: string[]): string[] {
  const aliases: string[] = [];
  for (const name of names) {
    if (
      ![...mainNames, ...aliases].some(known => areNamesEquivalent(known, name))
    ) {
      aliases.push(name);
    }
  }
  return aliases.slice(0, MAX_ALIAS_COUNT);
}

/**
 * Returns undefined abroad. Where the extract lacks a district's boundary, the
 * nearest built-in town decides.
 */
function findDistrict(
  position: Coordinates,
  boundaries: DistrictBoundary[],
): District | undefined {
  const boundary = boundaries.find(candidate =>
    containsPosition(candidate, position),
  );
  if (boundary) {
    return boundary.district;
  }
  const districtName = findNearestTown(getBuiltInPlaces(), position)?.district;
  const hasBoundary = boundaries.some(
    ({ district }) => district.name === districtName,
  );
  return hasBoundary
    ? undefined
    : DISTRICTS.find(({ name }) => name === districtName);
}

function isDuplicate(
  position: Coordinates,
  names: string[],
  place: Place,
): boolean {
  const distanceM = getDistanceM(position, place);
  return (
    distanceM <= SAME_POSITION_RADIUS_M ||
    (distanceM <= SAME_NAME_RADIUS_M &&
      [place.name, place.nameAr].some(known =>
        names.some(name => areNamesEquivalent(known, name)),
      ))
  );
}

/** Leaves out what is unnamed, abroad, repeated or already in the built-in list. */
export function toSettlements(
  nodes: SettlementNode[],
  boundaries: DistrictBoundary[],
): Place[] {
  const places = getBuiltInPlaces().filter(({ kind }) => kind !== 'district');
  for (const node of nodes) {
    const district = findDistrict(node, boundaries);
    const names = district
      ? removeDistrictSuffixes(listNames(node.tags), district)
      : [];
    if (!district || names.length === 0) {
      continue;
    }
    const name =
      names.find(candidate => !containsArabic(candidate)) ?? names[0];
    const nameAr = names.find(containsArabic) ?? name;
    if (!places.some(place => isDuplicate(node, [name, nameAr], place))) {
      const aliases = selectAliases(names, [name, nameAr]);
      const { lat, lon } = node;
      places.push(
        createPlace(
          { kind: 'village', name, nameAr, aliases, lat, lon },
          district,
        ),
      );
    }
  }
  return places.filter(({ kind }) => kind === 'village');
}

export async function readSettlements(osmFilePath: string): Promise<Place[]> {
  const { nodes, relations } = await selectOsmFeatures(osmFilePath, {
    node: tags => SETTLEMENT_TYPES.has(tags.place ?? ''),
    relation: tags => tags.boundary === 'administrative',
  });
  return toSettlements(nodes, selectDistrictBoundaries(relations));
}
