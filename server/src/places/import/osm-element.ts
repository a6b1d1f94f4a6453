import type { Position } from '../../domain/distance.js';
import type { OsmTags } from '../../domain/osm-tags.js';

export interface OsmMember {
  type: string;
  ref: number;
  role?: string;
}

/** An element as a PBF file stores it: ways and relations only refer to their geometry. */
export type OsmElement = { id: number; tags?: OsmTags } & (
  | ({ type: 'node' } & Position)
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmMember[] }
);

/** Starts a new pass over a file's elements. */
export type ElementReader = () => AsyncIterable<OsmElement[]> | Iterable<OsmElement[]>;

/** An element with its geometry. */
export interface OsmFeature {
  osmId: string;
  tags: OsmTags;
  /** Closed lines are outlines, and a line of one position is a point. Empty when unknown. */
  lines: Position[][];
}

export type TagFilter = (tags: OsmTags) => boolean;
