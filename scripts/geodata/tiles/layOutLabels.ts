import type { Place } from '@naqous/domain';
import { projectToWorld, type Point } from '../../../src/map/projection';
import { getWorldSize, type Bounds } from '../../../src/map/tileGrid';
import { CITY_FONT_FAMILY, TOWN_FONT_FAMILY } from './fonts';

/** Positions and sizes are in points at the label's zoom level. */
export interface Label {
  font: string;
  lines: (Point & { text: string })[];
  bounds: Bounds;
}

export type MeasureText = (text: string, font: string) => number;

/** In priority order. `clearance` is the space kept free around a label. */
const LABEL_STYLES = [
  {
    kind: 'city',
    minZoom: 8,
    fontSize: 12.5,
    family: CITY_FONT_FAMILY,
    clearance: 4,
  },
  {
    kind: 'town',
    minZoom: 10,
    fontSize: 11.5,
    family: TOWN_FONT_FAMILY,
    clearance: 20,
  },
  {
    kind: 'quarter',
    minZoom: 13,
    fontSize: 11,
    family: TOWN_FONT_FAMILY,
    clearance: 20,
  },
  {
    kind: 'village',
    minZoom: 12,
    fontSize: 10.5,
    family: TOWN_FONT_FAMILY,
    clearance: 44,
  },
] as const;

/** The gazetteer has no populations, so this ranks the cities whose labels compete at low zoom. */
const LARGEST_CITY_NAMES = [
  'Beirut',
  'Tripoli',
  'Saida',
  'Tyre',
  'Zahle',
  'Jounieh',
  'Baalbek',
  'Jbeil',
  'Nabatieh',
];

const LINE_HEIGHT_RATIO = 1.25;
/** Covers the halo and the Arabic marks that extend beyond the line box. */
const OVERHANG = 5;

function createLabel(
  place: Place,
  style: (typeof LABEL_STYLES)[number],
  zoom: number,
  measureText: MeasureText,
): Label {
  const world = projectToWorld(place);
  const x = world.x * getWorldSize(zoom);
  // The text hangs below the position, because a pin there rises above it.
  const top = world.y * getWorldSize(zoom);
  const font = `${style.fontSize}px ${style.family}`;
  const lineHeight = style.fontSize * LINE_HEIGHT_RATIO;
  const texts = [...new Set([place.name, place.nameAr])];
  const halfWidth = Math.max(...texts.map(text => measureText(text, font))) / 2;
  return {
    font,
    lines: texts.map((text, index) => ({
      text,
      x,
      y: top + (index + 0.8) * lineHeight,
    })),
    bounds: {
      minX: x - halfWidth - OVERHANG,
      minY: top - OVERHANG,
      maxX: x + halfWidth + OVERHANG,
      maxY: top + texts.length * lineHeight + OVERHANG,
    },
  };
}

function getRank({ name }: Place): number {
  const index = LARGEST_CITY_NAMES.indexOf(name);
  return index === -1 ? LARGEST_CITY_NAMES.length : index;
}

function isWithinDistance(a: Bounds, b: Bounds, distance: number): boolean {
  return (
    a.minX - distance < b.maxX &&
    b.minX - distance < a.maxX &&
    a.minY - distance < b.maxY &&
    b.minY - distance < a.maxY
  );
}

/**
 * Selects the labels of a whole zoom level, so that neighbouring tiles agree
 * on the labels that cross their edges.
 */
export function layOutLabels(
  places: readonly Place[],
  zoom: number,
  measureText: MeasureText,
): Label[] {
  const rankedPlaces = [...places].sort((a, b) => getRank(a) - getRank(b));
  const labels: Label[] = [];
  for (const style of LABEL_STYLES.filter(({ minZoom }) => zoom >= minZoom)) {
    for (const place of rankedPlaces.filter(
      ({ kind }) => kind === style.kind,
    )) {
      const label = createLabel(place, style, zoom, measureText);
      if (
        !labels.some(other =>
          isWithinDistance(label.bounds, other.bounds, style.clearance),
        )
      ) {
        labels.push(label);
      }
    }
  }
  return labels;
}
