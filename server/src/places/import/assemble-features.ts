import type { Position } from '../../domain/distance.js';
import type { OsmTags } from '../../domain/osm-tags.js';
import { joinLines } from '../geometry/rings.js';
import { NodeIdList, NodePositionIndex } from './node-position-index.js';
import type { ElementReader, OsmFeature, OsmMember, TagFilter } from './osm-element.js';

interface Line {
  refs: number[];
  positions?: Position[];
}

interface Relation {
  id: number;
  tags: OsmTags;
  members: OsmMember[];
}

function listMemberIds(relations: Relation[], memberType: string): number[] {
  return relations.flatMap(({ members }) =>
    members.filter(({ type }) => type === memberType).map(({ ref }) => ref),
  );
}

async function readMemberWays(readElements: ElementReader, relations: Relation[]) {
  const wayIds = new Set(listMemberIds(relations, 'way'));
  const waysById = new Map<number, Line>();
  for await (const elements of wayIds.size > 0 ? readElements('way') : []) {
    for (const element of elements) {
      if (element.type === 'way' && wayIds.has(element.id)) {
        waysById.set(element.id, { refs: element.refs, positions: element.positions });
      }
    }
  }
  return waysById;
}

async function indexNodePositions(readElements: ElementReader, nodeIds: NodeIdList) {
  const index = new NodePositionIndex(nodeIds.sortIds());
  for await (const elements of readElements('node')) {
    for (const element of elements) {
      if (element.type === 'node') index.setPosition(element.id, element);
    }
  }
  return index;
}

/** Joins the members' lines, which `getMemberLine` returns, into outlines and holes. */
export function joinMembers<Member extends OsmMember>(
  members: Member[],
  getMemberLine: (member: Member) => Position[],
): Pick<OsmFeature, 'lines' | 'innerLines'> {
  const joinRole = (isInner: boolean) =>
    joinLines(
      members
        .filter(({ role }) => (role === 'inner') === isInner)
        .map(getMemberLine)
        .filter(line => line.length > 0),
    );
  return { lines: joinRole(false), innerLines: joinRole(true) };
}

/**
 * Yields the elements that pass `isRelevant`, with their geometry. It reads the file up to four
 * times (everything, member ways, node positions, ways), so that memory holds no way's tags.
 */
export async function* assembleFeatures(
  readElements: ElementReader,
  isRelevant: TagFilter,
): AsyncGenerator<OsmFeature, void> {
  const nodeIds = new NodeIdList();
  const relations: Relation[] = [];
  for await (const elements of readElements()) {
    for (const element of elements) {
      const { id, tags } = element;
      if (!tags || !isRelevant(tags)) continue;
      if (element.type === 'node')
        yield { osmId: `node/${id}`, tags, lines: [[element]], innerLines: [] };
      else if (element.type === 'relation') relations.push({ id, tags, members: element.members });
      else if (!element.positions) nodeIds.addIds(element.refs);
    }
  }

  const memberWaysById = await readMemberWays(readElements, relations);
  for (const { refs } of memberWaysById.values()) nodeIds.addIds(refs);
  nodeIds.addIds(listMemberIds(relations, 'node'));
  const index = await indexNodePositions(readElements, nodeIds);
  const getPositions = ({ refs, positions }: Line) => positions ?? index.getPositions(refs);

  for await (const elements of readElements('way')) {
    for (const element of elements) {
      const { id, tags } = element;
      if (element.type === 'way' && tags && isRelevant(tags)) {
        yield { osmId: `way/${id}`, tags, lines: [getPositions(element)], innerLines: [] };
      }
    }
  }
  const getMemberLine = ({ type, ref }: OsmMember) => {
    const line = type === 'way' ? memberWaysById.get(ref) : type === 'node' && { refs: [ref] };
    return line ? getPositions(line) : [];
  };
  for (const { id, tags, members } of relations) {
    yield { osmId: `relation/${id}`, tags, ...joinMembers(members, getMemberLine) };
  }
}
