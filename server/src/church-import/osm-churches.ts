import type { ChurchNames, Coordinates } from '@naqous/domain';
import type { OsmElement, OsmTags } from '../osm/osm.types.js';
import {
  type OsmFeatures,
  selectOsmFeatures,
} from '../osm/select-osm-features.js';
import { isInLebanon, selectLebanonAreas } from './lebanon-border.js';
import {
  type ChurchContacts,
  getAddressText,
  getContacts,
  getDenominationCode,
  getNames,
  isChurch,
  isRuin,
} from './osm-church-tags.js';

export interface OsmChurch extends ChurchNames, Coordinates, ChurchContacts {
  sourceKey: string;
  sourceUrl: string;
  denominationCode: string | null;
  addressText: string;
}

type SkipReason = 'noGeometry' | 'outsideLebanon' | 'ruin' | 'unnamed';

export interface OsmChurchList {
  churches: OsmChurch[];
  skippedCounts: Record<SkipReason, number>;
}

interface ChurchFeature {
  element: OsmElement;
  points: Coordinates[];
}

function isBoundary(tags: OsmTags): boolean {
  return tags.boundary === 'administrative';
}

function listChurchFeatures({
  nodes,
  ways,
  relations,
}: OsmFeatures): ChurchFeature[] {
  return [
    ...nodes.map(node => ({ element: node, points: [node] })),
    ...ways.map(way => ({ element: way, points: way.points })),
    ...relations.map(relation => ({
      element: relation,
      points: relation.memberWays.flatMap(({ points }) => points),
    })),
  ].filter(({ element }) => isChurch(element.tags));
}

function getMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

function toOsmChurch({
  element: { type, id, tags },
  points,
}: ChurchFeature): OsmChurch {
  const lat = getMidrange(points.map(point => point.lat));
  const lon = getMidrange(points.map(point => point.lon));
  return {
    sourceKey: `osm:${type}/${id}`,
    // Links to the position, since an assembled extract can have its own ids.
    sourceUrl: `https://www.openstreetmap.org/?mlat=${lat.toFixed(5)}&mlon=${lon.toFixed(5)}&zoom=19`,
    lat,
    lon,
    denominationCode: getDenominationCode(tags),
    addressText: getAddressText(tags),
    ...getNames(tags),
    ...getContacts(tags),
  };
}

/** Returns the named churches in use inside Lebanon, and counts the others. */
export function listOsmChurches(features: OsmFeatures): OsmChurchList {
  const areas = selectLebanonAreas(
    features.relations.filter(({ tags }) => isBoundary(tags)),
  );
  const churches: OsmChurch[] = [];
  const skippedCounts = {
    noGeometry: 0,
    outsideLebanon: 0,
    ruin: 0,
    unnamed: 0,
  };
  for (const feature of listChurchFeatures(features)) {
    const church = feature.points.length > 0 ? toOsmChurch(feature) : null;
    if (!church) {
      skippedCounts.noGeometry++;
    } else if (!isInLebanon(areas, church)) {
      skippedCounts.outsideLebanon++;
    } else if (isRuin(feature.element.tags)) {
      skippedCounts.ruin++;
    } else if (!church.nameEn && !church.nameAr) {
      skippedCounts.unnamed++;
    } else {
      churches.push(church);
    }
  }
  return { churches, skippedCounts };
}

export async function readOsmChurches(
  filePath: string,
): Promise<OsmChurchList> {
  const features = await selectOsmFeatures(filePath, {
    node: isChurch,
    way: isChurch,
    relation: tags => isChurch(tags) || isBoundary(tags),
  });
  return listOsmChurches(features);
}
