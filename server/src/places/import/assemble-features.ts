import {
  assembleRelation,
  listMemberIds,
  readMemberWays,
  type Relation,
} from './assemble-relations.js';
import { type NodeIdList, NodePositionIndex } from './node-position-index.js';
import type { ElementReader, OsmFeature, TagFilter } from './osm-element.js';
import { WayBatch } from './way-batch.js';

// 48 MB of index, for about 300,000 buildings.
const MAX_BATCH_NODE_COUNT = 3_000_000;

async function indexNodePositions(readElements: ElementReader, nodeIds: NodeIdList) {
  const index = new NodePositionIndex(nodeIds.sortIds());
  for await (const elements of readElements('node')) {
    for (const element of elements) {
      if (element.type === 'node') index.setPosition(element.id, element);
    }
  }
  return index;
}

/** Yields the ways of `batch`, and returns the next batch, which the same pass fills. */
async function* assembleWays(
  readElements: ElementReader,
  isRelevant: TagFilter,
  batch: WayBatch,
  index: NodePositionIndex,
): AsyncGenerator<OsmFeature, WayBatch> {
  const nextBatch = batch.createNextBatch();
  let wayIndex = 0;
  for await (const elements of readElements('way')) {
    for (const element of elements) {
      if (element.type !== 'way' || !element.tags || !isRelevant(element.tags)) continue;
      const { id, tags, refs, positions } = element;
      if (batch.hasWay(wayIndex)) {
        yield {
          osmId: `way/${id}`,
          tags,
          lines: [positions ?? index.getPositions(refs)],
          innerLines: [],
        };
      }
      nextBatch.tryAddWay(wayIndex++, positions ? [] : refs);
    }
  }
  return nextBatch;
}

/**
 * Yields the elements that pass `isRelevant`, with their geometry. To bound its memory it reads
 * the file whole, then the member ways, then the nodes and the ways once for each batch of ways.
 */
export async function* assembleFeatures(
  readElements: ElementReader,
  isRelevant: TagFilter,
  maxBatchNodeCount = MAX_BATCH_NODE_COUNT,
): AsyncGenerator<OsmFeature, void> {
  const relations: Relation[] = [];
  let batch = new WayBatch(0, maxBatchNodeCount);
  let wayCount = 0;
  for await (const elements of readElements()) {
    for (const element of elements) {
      const { id, tags } = element;
      if (!tags || !isRelevant(tags)) continue;
      if (element.type === 'way')
        batch.tryAddWay(wayCount++, element.positions ? [] : element.refs);
      else if (element.type === 'relation') relations.push({ id, tags, members: element.members });
      else yield { osmId: `node/${id}`, tags, lines: [[element]], innerLines: [] };
    }
  }

  // The relations share the first batch's index.
  const memberWaysById = await readMemberWays(readElements, relations);
  for (const { refs } of memberWaysById.values()) batch.nodeIds.addIds(refs);
  batch.nodeIds.addIds(listMemberIds(relations, 'node'));
  do {
    const index = await indexNodePositions(readElements, batch.nodeIds);
    for (const relation of relations.splice(0))
      yield assembleRelation(relation, memberWaysById, index);
    batch = yield* assembleWays(readElements, isRelevant, batch, index);
  } while (batch.startIndex < wayCount);
}
