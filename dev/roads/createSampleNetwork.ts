import {
  type Coordinates,
  getBuiltInPlaces,
  getDistanceM,
} from '@naqous/domain';
import type { OsmPoint } from '../../server/src/osm/select-osm-features';
import type {
  RoadSource,
  SourceWay,
} from '../../server/src/routing/import/read-road-source';
import { MAIN_ROADS, type Stop } from './mainRoads';

const JUNCTION_SPACING_M = 1200;
const POINT_SPACING_M = 80;
const MIN_SECONDARY_LENGTH_M = 4000;
/** The width of a road's bends, as a share of the distance that it covers. */
const BEND_RATIOS = {
  motorway: 0.01,
  trunk: 0.04,
  primary: 0.07,
  secondary: 0.08,
  tertiary: 0.1,
};
type Highway = keyof typeof BEND_RATIOS;

/** Returns the positions between `start` and `end` on a deterministic curve. */
function drawCurve(
  start: OsmPoint,
  end: OsmPoint,
  bendRatio: number,
): Coordinates[] {
  const lengthM = getDistanceM(start, end);
  const stepCount = Math.ceil(lengthM / POINT_SPACING_M);
  const bendCount = 1 + Math.sqrt(lengthM / 1500);
  const phase = (start.lat + end.lon) * 1000;
  const latSpan = end.lat - start.lat;
  const lonSpan = end.lon - start.lon;
  return Array.from({ length: stepCount - 1 }, (_, index) => {
    const fraction = (index + 1) / stepCount;
    const angle = phase + fraction * bendCount * Math.PI;
    const wave = Math.sin(angle) + 0.3 * Math.sin(3.7 * angle);
    const offset = bendRatio * wave * Math.sin(fraction * Math.PI);
    return {
      lat: start.lat + fraction * latSpan + offset * lonSpan,
      lon: start.lon + fraction * lonSpan - offset * latSpan,
    };
  });
}

/**
 * Returns the junctions for which no other is nearer to both them and `town`.
 * That rule, the relative neighbourhood graph's, keeps the network connected.
 */
function listNeighbours(town: OsmPoint, junctions: OsmPoint[]): OsmPoint[] {
  const candidates = junctions
    .filter(junction => junction !== town)
    .map(junction => ({ junction, distanceM: getDistanceM(town, junction) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  return candidates
    .filter(
      ({ junction, distanceM }) =>
        !candidates.some(
          other =>
            other.distanceM < distanceM &&
            getDistanceM(junction, other.junction) < distanceM,
        ),
    )
    .map(({ junction }) => junction);
}

class SampleNetworkBuilder {
  readonly ways: SourceWay[] = [];
  private readonly pointsByPosition = new Map<string, OsmPoint>();
  private readonly mainJunctions = new Set<OsmPoint>();

  getPoint({ lat, lon }: Coordinates): OsmPoint {
    const key = `${lat},${lon}`;
    const point = this.pointsByPosition.get(key) ?? {
      id: this.pointsByPosition.size + 1,
      lat,
      lon,
    };
    this.pointsByPosition.set(key, point);
    return point;
  }

  /** Adds one way per stretch between junctions, so that a jam stays local. */
  addMainRoad(highway: Highway, start: OsmPoint, end: OsmPoint): void {
    const points = this.drawRoad(highway, start, end);
    const wayCount = Math.ceil(getDistanceM(start, end) / JUNCTION_SPACING_M);
    const stepCount = Math.ceil((points.length - 1) / wayCount);
    for (let index = 0; index < points.length - 1; index += stepCount) {
      this.mainJunctions.add(points[index]);
      this.addWay(highway, points.slice(index, index + stepCount + 1));
    }
    this.mainJunctions.add(end);
  }

  /** Joins each town off the main roads to its neighbouring junctions. */
  addTownLinks(towns: OsmPoint[]): void {
    const sideTowns = [...new Set(towns)].filter(
      town => !this.mainJunctions.has(town),
    );
    const junctions = [...sideTowns, ...this.mainJunctions];
    sideTowns.forEach((town, index) => {
      for (const other of listNeighbours(town, junctions)) {
        const isAlreadyLinked = junctions.indexOf(other) < index;
        if (isAlreadyLinked) {
          continue;
        }
        const isLong = getDistanceM(town, other) >= MIN_SECONDARY_LENGTH_M;
        const highway = isLong ? 'secondary' : 'tertiary';
        this.addWay(highway, this.drawRoad(highway, town, other));
      }
    });
  }

  private drawRoad(
    highway: Highway,
    start: OsmPoint,
    end: OsmPoint,
  ): OsmPoint[] {
    const curve = drawCurve(start, end, BEND_RATIOS[highway]);
    return [start, ...curve.map(position => this.getPoint(position)), end];
  }

  private addWay(highway: Highway, points: OsmPoint[]): void {
    // Negative, so that no reading of a real way applies to a sample road.
    const id = -(this.ways.length + 1);
    this.ways.push({ id, tags: { highway, oneway: 'no' }, points });
  }
}

/** Draws main roads and links that reach every place of the built-in gazetteer. */
export function createSampleNetwork(): RoadSource {
  const builder = new SampleNetworkBuilder();
  const places = getBuiltInPlaces();
  const getStopPoint = (stop: Stop): OsmPoint => {
    if (typeof stop !== 'string') {
      return builder.getPoint({ lat: stop[0], lon: stop[1] });
    }
    const town = places.find(
      place => place.kind !== 'district' && place.name === stop,
    );
    if (!town) {
      throw new Error(
        `MAIN_ROADS names "${stop}", which is not in the built-in gazetteer.`,
      );
    }
    return builder.getPoint(town);
  };

  for (const { highway, stops } of MAIN_ROADS) {
    const points = stops.map(getStopPoint);
    points
      .slice(1)
      .forEach((end, index) =>
        builder.addMainRoad(highway, points[index], end),
      );
  }
  builder.addTownLinks(places.map(place => builder.getPoint(place)));
  return { ways: builder.ways, barrierNodeIds: [], restrictions: [] };
}
