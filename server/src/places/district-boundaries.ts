import {
  areNamesEquivalent,
  type Coordinates,
  type District,
  DISTRICTS,
} from '@naqous/domain';
import type { OsmTags } from '../osm/osm.types.js';

export interface AdministrativeBoundary {
  tags: OsmTags;
  /** Outer and inner ways, in any order and direction. */
  memberWays: { points: Coordinates[] }[];
}

export interface DistrictBoundary {
  district: District;
  lines: Coordinates[][];
}

const DISTRICT_TITLE = /district|caza|qada|قضاء/gi;

function findNamedDistrict(tags: OsmTags): District | undefined {
  const names = [tags.name, tags['name:en'], tags['name:ar']].flatMap(name =>
    name ? [name.replace(DISTRICT_TITLE, '')] : [],
  );
  return DISTRICTS.find(district =>
    names.some(
      name =>
        areNamesEquivalent(name, district.name) ||
        areNamesEquivalent(name, district.nameAr),
    ),
  );
}

/**
 * Identifies districts by name, since extracts differ in their `admin_level`.
 * Some governorates and municipalities share a district's name, so only the
 * level that names the most districts counts.
 */
export function selectDistrictBoundaries(
  boundaries: AdministrativeBoundary[],
): DistrictBoundary[] {
  const boundariesByLevel = new Map<string | undefined, DistrictBoundary[]>();
  for (const { tags, memberWays } of boundaries) {
    const district = findNamedDistrict(tags);
    if (district) {
      const sameLevel = boundariesByLevel.get(tags.admin_level) ?? [];
      sameLevel.push({ district, lines: memberWays.map(way => way.points) });
      boundariesByLevel.set(tags.admin_level, sameLevel);
    }
  }
  const levels = [...boundariesByLevel.values()];
  return levels.sort((first, second) => second.length - first.length)[0] ?? [];
}

/** Even-odd rule: counts the segments that a ray to the east crosses. */
export function containsPosition(
  { lines }: Pick<DistrictBoundary, 'lines'>,
  { lat, lon }: Coordinates,
): boolean {
  let isInside = false;
  for (const points of lines) {
    for (let index = 1; index < points.length; index++) {
      const start = points[index - 1];
      const end = points[index];
      if (start.lat > lat !== end.lat > lat) {
        const fraction = (lat - start.lat) / (end.lat - start.lat);
        if (lon < start.lon + fraction * (end.lon - start.lon)) {
          isInside = !isInside;
        }
      }
    }
  }
  return isInside;
}
