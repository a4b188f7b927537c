import type { OsmPoint } from '../../osm/select-osm-features.js';
import { CAR_MODES, getCarTag } from './car-profile.js';
import type { RoadSource } from './read-road-source.js';
import { type DirectedEdge, isUTurn } from './split-ways.js';

type Restriction = RoadSource['restrictions'][number];
type Path = DirectedEdge[];

/** Excludes values such as `give_way` and `no_right_turn_on_red`. */
const KIND_PATTERN = /^(no|only)_(\w+_turn|straight_on|entry|exit)$/;

/** Returns a value such as `no_left_turn`, or undefined if cars are exempt. */
function getCarRestrictionKind({ tags }: Restriction): string | undefined {
  const exemptModes = tags.except?.split(';').map(mode => mode.trim()) ?? [];
  if (CAR_MODES.some(mode => exemptModes.includes(mode))) return undefined;
  // Older relations name the mode in their type: `type=restriction:hgv`.
  const typeMode = tags.type?.split(':')[1];
  if (typeMode !== undefined && !CAR_MODES.includes(typeMode)) return undefined;
  const kind = getCarTag(tags, 'restriction');
  return kind !== undefined && KIND_PATTERN.test(kind) ? kind : undefined;
}

function getMemberIds(
  { members }: Restriction,
  role: string,
  type: 'node' | 'way',
): number[] {
  return members
    .filter(member => member.role === role && member.type === type)
    .map(member => member.ref);
}

function getLastEdge(path: Path): DirectedEdge {
  return path[path.length - 1];
}

/** Translates restriction relations into the edge sequences they forbid. */
export class RestrictionResolver {
  private readonly edgesByWayId = new Map<number, DirectedEdge[]>();

  constructor(
    private readonly outgoingEdges: DirectedEdge[][],
    private readonly junctionPoints: OsmPoint[],
  ) {
    for (const edge of outgoingEdges.flat()) {
      const wayEdges = this.edgesByWayId.get(edge.wayId) ?? [];
      this.edgesByWayId.set(edge.wayId, [...wayEdges, edge]);
    }
  }

  /** A relation that matches no drivable path forbids nothing. */
  listForbiddenPaths(restriction: Restriction): Path[] {
    const kind = getCarRestrictionKind(restriction);
    if (kind === undefined) return [];
    const toWayIds = getMemberIds(restriction, 'to', 'way');

    return this.listApproaches(restriction).flatMap(approach => {
      const lastEdge = getLastEdge(approach);
      // Where `from` and `to` are one way, the kind tells which turn is meant.
      const isNamedExit = (exit: DirectedEdge): boolean =>
        toWayIds.includes(exit.wayId) &&
        (exit.wayId !== lastEdge.wayId ||
          isUTurn(lastEdge, exit) === kind.endsWith('_u_turn'));
      const exits = this.outgoingEdges[lastEdge.head];
      if (!exits.some(isNamedExit)) return [];
      const forbiddenExits = exits.filter(exit =>
        kind.startsWith('only_') ? !isNamedExit(exit) : isNamedExit(exit),
      );
      return forbiddenExits.map(exit => [...approach, exit]);
    });
  }

  /** Returns the paths from a `from` way through the `via` members. */
  private listApproaches(restriction: Restriction): Path[] {
    const fromEdges = getMemberIds(restriction, 'from', 'way').flatMap(
      wayId => this.edgesByWayId.get(wayId) ?? [],
    );
    const viaWayIds = getMemberIds(restriction, 'via', 'way');
    if (viaWayIds.length > 0) {
      return fromEdges.flatMap(edge => this.extendPath([edge], viaWayIds));
    }
    const viaNodeIds = getMemberIds(restriction, 'via', 'node');
    return fromEdges
      .filter(edge => viaNodeIds.includes(this.junctionPoints[edge.head].id))
      .map(edge => [edge]);
  }

  /** Returns the extensions of `path` that use each of `viaWayIds` and no other. */
  private extendPath(path: Path, viaWayIds: number[]): Path[] {
    const lastEdge = getLastEdge(path);
    const extensions = this.outgoingEdges[lastEdge.head]
      .filter(edge => viaWayIds.includes(edge.wayId))
      .filter(edge => !path.includes(edge) && !isUTurn(lastEdge, edge))
      .flatMap(edge => this.extendPath([...path, edge], viaWayIds));
    const isComplete = viaWayIds.every(wayId =>
      path.some(edge => edge.wayId === wayId),
    );
    return isComplete ? [path, ...extensions] : extensions;
  }
}
