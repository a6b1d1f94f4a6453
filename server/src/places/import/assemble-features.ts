import { joinLines } from '../geometry/rings.js';
import type { OsmTags } from '../../domain/osm-tags.js';
import { NodePositionIndex } from './node-position-index.js';
import type { ElementReader, OsmFeature, OsmMember, TagFilter } from './osm-element.js';

interface UnresolvedFeature {
  osmId: string;
  tags: OsmTags;
  /** The node ids of each line. */
  lineRefs: number[][];
  memberWayIds: number[];
}

function listMemberIds(members: OsmMember[], type: string): number[] {
  return members.filter(m => m.type === type && m.role !== 'inner').map(({ ref }) => ref);
}

async function resolveMemberWays(readElements: ElementReader, features: UnresolvedFeature[]) {
  const refsByWayId = new Map<number, number[]>(
    features.flatMap(({ memberWayIds }) => memberWayIds.map(id => [id, []] as [number, number[]])),
  );
  if (refsByWayId.size === 0) return;
  for await (const elements of readElements()) {
    for (const element of elements) {
      if (element.type === 'way' && refsByWayId.has(element.id)) {
        refsByWayId.set(element.id, element.refs);
      }
    }
  }
  for (const { lineRefs, memberWayIds } of features) {
    lineRefs.push(...memberWayIds.map(id => refsByWayId.get(id) ?? []));
  }
}

async function indexNodePositions(readElements: ElementReader, features: UnresolvedFeature[]) {
  const index = new NodePositionIndex(features.flatMap(({ lineRefs }) => lineRefs.flat()));
  for await (const elements of readElements()) {
    for (const element of elements) {
      if (element.type === 'node') index.setPosition(element.id, element);
    }
  }
  return index;
}

/**
 * Yields the elements that pass `isRelevant`, with their geometry. It reads the file up to three
 * times (features, member ways, node positions), so memory holds only what those elements need.
 */
export async function* assembleFeatures(
  readElements: ElementReader,
  isRelevant: TagFilter,
): AsyncGenerator<OsmFeature> {
  const unresolvedFeatures: UnresolvedFeature[] = [];
  for await (const elements of readElements()) {
    for (const element of elements) {
      if (!element.tags || !isRelevant(element.tags)) continue;
      const feature = { osmId: `${element.type}/${element.id}`, tags: element.tags };
      if (element.type === 'node') {
        yield { ...feature, lines: [[element]] };
      } else if (element.type === 'way') {
        unresolvedFeatures.push({ ...feature, lineRefs: [element.refs], memberWayIds: [] });
      } else {
        const lineRefs = listMemberIds(element.members, 'node').map(id => [id]);
        const memberWayIds = listMemberIds(element.members, 'way');
        unresolvedFeatures.push({ ...feature, lineRefs, memberWayIds });
      }
    }
  }
  if (unresolvedFeatures.length === 0) return;

  await resolveMemberWays(readElements, unresolvedFeatures);
  const index = await indexNodePositions(readElements, unresolvedFeatures);
  for (const { osmId, tags, lineRefs } of unresolvedFeatures) {
    yield { osmId, tags, lines: joinLines(lineRefs.map(refs => index.getPositions(refs))) };
  }
}
