import type { Position } from '../../domain/distance.js';
import type { OsmTags } from '../../domain/osm-tags.js';
import { joinLines } from '../geometry/rings.js';
import type { NodePositionIndex } from './node-position-index.js';
import type { ElementReader, OsmFeature, OsmMember } from './osm-element.js';

interface Line {
  refs: number[];
  positions?: Position[];
}

export interface Relation {
  id: number;
  tags: OsmTags;
  members: OsmMember[];
}

export function listMemberIds(relations: Relation[], memberType: string): number[] {
  return relations.flatMap(({ members }) =>
    members.filter(({ type }) => type === memberType).map(({ ref }) => ref),
  );
}

export async function readMemberWays(readElements: ElementReader, relations: Relation[]) {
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

export function assembleRelation(
  { id, tags, members }: Relation,
  waysById: Map<number, Line>,
  index: NodePositionIndex,
): OsmFeature {
  const getMemberLine = ({ type, ref }: OsmMember) => {
    if (type === 'node') return index.getPositions([ref]);
    const way = type === 'way' ? waysById.get(ref) : undefined;
    return way?.positions ?? index.getPositions(way?.refs ?? []);
  };
  return { osmId: `relation/${id}`, tags, ...joinMembers(members, getMemberLine) };
}
