import type { Position } from '../../domain/distance.js';
import type { OsmTags } from '../../domain/osm-tags.js';

export interface OsmMember {
  type: string;
  ref: number;
  role?: string;
}

/**
 * An element as a PBF file stores it: ways and relations refer to their geometry. A way has
 * `positions` only after `osmium add-locations-to-ways`.
 */
export type OsmElement = { id: number; tags?: OsmTags } & (
  | ({ type: 'node' } & Position)
  | { type: 'way'; refs: number[]; positions?: Position[] }
  | { type: 'relation'; members: OsmMember[] }
);

export type ElementType = OsmElement['type'];

/** Starts a new pass over a file. After the first, it may omit elements that lack `elementType`. */
export type ElementReader = (
  elementType?: ElementType,
) => AsyncIterable<OsmElement[]> | Iterable<OsmElement[]>;

/** An element with its geometry. */
export interface OsmFeature {
  osmId: string;
  tags: OsmTags;
  /** Closed lines are outlines, and a line of one position is a point. Empty when unknown. */
  lines: Position[][];
  /** The holes of a multipolygon. */
  innerLines: Position[][];
}

export type TagFilter = (tags: OsmTags) => boolean;
