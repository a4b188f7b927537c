import type { OsmTags } from '../../osm/osm.types.js';
import type { RoadClass } from '../graph/road-graph.js';

export interface CarRoad {
  roadClass: RoadClass;
  allowsForward: boolean;
  allowsBackward: boolean;
  /** `Infinity` where no limit applies. */
  maxSpeedKmh: number;
}

const ROAD_CLASS_BY_HIGHWAY = new Map<string | undefined, RoadClass>([
  ['motorway', 'motorway'],
  ['trunk', 'trunk'],
  ['primary', 'primary'],
  ['secondary', 'secondary'],
  ['tertiary', 'tertiary'],
  ['motorway_link', 'link'],
  ['trunk_link', 'link'],
  ['primary_link', 'link'],
  ['secondary_link', 'link'],
  ['tertiary_link', 'link'],
  ['unclassified', 'local'],
  ['residential', 'local'],
  ['living_street', 'local'],
  ['service', 'local'],
  ['road', 'unknown'],
]);

/** Keeps through routes out of car parks, alleys and shared streets. */
const SLOW_HIGHWAYS = ['living_street', 'service'];
const SLOW_HIGHWAY_MAX_SPEED_KMH = 15;
const KMH_PER_MPH = 1.609344;

/** The OpenStreetMap transport modes that include a car, most specific first. */
export const CAR_MODES = ['motorcar', 'motor_vehicle', 'vehicle'];

const DENYING_ACCESS_VALUES = new Set([
  'no',
  'private',
  'agricultural',
  'forestry',
  'military',
  'emergency',
  'delivery',
  'permit',
  'psv',
  'bus',
]);

/** Barriers that a car passes unless an access tag denies it. */
const PASSABLE_BARRIERS = new Set([
  'no',
  'gate',
  'lift_gate',
  'swing_gate',
  'sliding_gate',
  'entrance',
  'toll_booth',
  'border_control',
  'checkpoint',
  'cattle_grid',
  'height_restrictor',
  'sally_port',
  'kerb',
]);

/** Returns the value of `key:<car mode>`, or else of `key`. */
export function getCarTag(tags: OsmTags, key: string): string | undefined {
  const mode = CAR_MODES.find(name => tags[`${key}:${name}`] !== undefined);
  return tags[mode === undefined ? key : `${key}:${mode}`];
}

/** Returns undefined when no access tag applies to cars. */
function getCarAccess(tags: OsmTags): boolean | undefined {
  const key = [...CAR_MODES, 'access'].find(mode => tags[mode] !== undefined);
  if (key === undefined) return undefined;
  return tags[key]
    ?.split(';')
    .some(value => !DENYING_ACCESS_VALUES.has(value.trim()));
}

function getOneway(tags: OsmTags): string {
  const isImplied =
    tags.highway === 'motorway' ||
    tags.junction === 'roundabout' ||
    tags.junction === 'circular';
  return getCarTag(tags, 'oneway') ?? (isImplied ? 'yes' : 'no');
}

function getMaxSpeedKmh({ maxspeed = '', highway = '' }: OsmTags): number {
  const limit = Number.parseFloat(maxspeed);
  if (limit > 0) return maxspeed.endsWith('mph') ? limit * KMH_PER_MPH : limit;
  return SLOW_HIGHWAYS.includes(highway)
    ? SLOW_HIGHWAY_MAX_SPEED_KMH
    : Infinity;
}

/** Returns how a car may use a way, or null if it may not. */
export function getCarRoad(tags: OsmTags): CarRoad | null {
  const roadClass = ROAD_CLASS_BY_HIGHWAY.get(tags.highway);
  if (roadClass === undefined) return null;
  const oneway = getOneway(tags);
  const isClosed =
    getCarAccess(tags) === false ||
    tags.area === 'yes' ||
    tags.service === 'emergency_access' ||
    // Its direction depends on the hour, so neither can be relied on.
    oneway === 'reversible';
  if (isClosed) return null;
  return {
    roadClass,
    allowsForward: !['-1', 'reverse'].includes(oneway),
    allowsBackward: !['yes', 'true', '1'].includes(oneway),
    maxSpeedKmh: getMaxSpeedKmh(tags),
  };
}

export function isCarBarrier(tags: OsmTags): boolean {
  if (tags.barrier === undefined) return false;
  const isPassable =
    PASSABLE_BARRIERS.has(tags.barrier) && tags.locked !== 'yes';
  return !(getCarAccess(tags) ?? isPassable);
}
