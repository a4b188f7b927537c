import { type Coordinates, isInLebanonBounds } from '@naqous/domain';
import {
  type AdministrativeBoundary,
  containsPosition,
  type DistrictBoundary,
  selectDistrictBoundaries,
} from '../places/district-boundaries.js';

type Area = Pick<DistrictBoundary, 'lines'>;

/** About 90 m. District outlines cut off churches that stand on the sea wall. */
const COAST_TOLERANCE_DEG = 0.001;

/** Prefers the country's own boundary, and falls back on its districts. */
export function selectLebanonAreas(
  boundaries: AdministrativeBoundary[],
): Area[] {
  const country = boundaries.find(({ tags }) => tags['ISO3166-1'] === 'LB');
  return country
    ? [{ lines: country.memberWays.map(({ points }) => points) }]
    : selectDistrictBoundaries(boundaries);
}

/** The bounding box alone is not enough: it covers parts of the neighbouring countries. */
export function isInLebanon(areas: Area[], position: Coordinates): boolean {
  if (!isInLebanonBounds(position)) {
    return false;
  }
  if (areas.length === 0) {
    throw new Error(
      'The extract has no boundary of Lebanon or of its districts; use an extract of the whole country',
    );
  }
  const inlandPosition = {
    lat: position.lat,
    lon: position.lon + COAST_TOLERANCE_DEG,
  };
  return areas.some(area =>
    [position, inlandPosition].some(point =>
      containsPosition(area as DistrictBoundary, point),
    ),
  );
}
