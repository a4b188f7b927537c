import type { Coordinates } from '@naqous/domain';
import type { OsmNode, OsmRelation, OsmTags, OsmWay } from './osm.types.js';
import { readOsmElements } from './read-osm-elements.js';

type TagPredicate = (tags: OsmTags) => boolean;

/** An element type without a predicate is not selected. */
export interface OsmSelector {
  node?: TagPredicate;
  way?: TagPredicate;
  relation?: TagPredicate;
}

export interface OsmPoint extends Coordinates {
  id: number;
}

/** `points` omits nodes that the extract clipped away. */
export interface OsmWayFeature extends OsmWay {
  points: OsmPoint[];
}

/** `memberWays` omits ways that the extract clipped away. */
export interface OsmRelationFeature extends OsmRelation {
  memberWays: (OsmWayFeature & { role: string })[];
}

export interface OsmFeatures {
  nodes: OsmNode[];
  ways: OsmWayFeature[];
  relations: OsmRelationFeature[];
}

async function selectRelations(
  filePath: string,
  isSelected: TagPredicate,
): Promise<OsmRelation[]> {
  const relations: OsmRelation[] = [];
  await readOsmElements(filePath, element => {
    if (element.type === 'relation' && isSelected(element.tags)) {
      relations.push(element);
    }
  });
  return relations;
}

/**
 * Returns the selected elements with their geometry. It reads the file once
 * per element type, so memory grows with the selection, not with the extract.
 */
export async function selectOsmFeatures(
  filePath: string,
  selector: OsmSelector,
): Promise<OsmFeatures> {
  const relations = selector.relation
    ? await selectRelations(filePath, selector.relation)
    : [];
  const memberWayIds = new Set(
    relations.flatMap(({ members }) =>
      members.filter(({ type }) => type === 'way').map(({ ref }) => ref),
    ),
  );

  const ways: OsmWay[] = [];
  const memberWaysById = new Map<number, OsmWay>();
  const pointsById = new Map<number, OsmPoint | undefined>();
  await readOsmElements(filePath, element => {
    if (element.type !== 'way') return;
    const isSelected = selector.way?.(element.tags) ?? false;
    const isMember = memberWayIds.has(element.id);
    if (isSelected) ways.push(element);
    if (isMember) memberWaysById.set(element.id, element);
    if (isSelected || isMember) {
      for (const nodeId of element.nodeIds) pointsById.set(nodeId, undefined);
    }
  });

  const nodes: OsmNode[] = [];
  await readOsmElements(filePath, element => {
    if (element.type !== 'node') return;
    const { id, lat, lon, tags } = element;
    if (selector.node?.(tags)) nodes.push(element);
    if (pointsById.has(id)) pointsById.set(id, { id, lat, lon });
  });

  const addPoints = (way: OsmWay): OsmWayFeature => ({
    ...way,
    points: way.nodeIds.flatMap(nodeId => pointsById.get(nodeId) ?? []),
  });
  const addMemberWays = (relation: OsmRelation): OsmRelationFeature => ({
    ...relation,
    memberWays: relation.members.flatMap(({ type, ref, role }) => {
      const way = type === 'way' ? memberWaysById.get(ref) : undefined;
      return way ? { ...addPoints(way), role } : [];
    }),
  });
  return {
    nodes,
    ways: ways.map(addPoints),
    relations: relations.map(addMemberWays),
  };
}
