import type { Position } from '../utils/geometry';

/** A map object, from the server's answer or from the place index. */
export interface MapPlace extends Position {
  /** The index has the id only of a place that a venue is linked to. */
  osmId: string | null;
  name: string | null;
  /** One for each use, the main use first. */
  categories: string[];
  /** Marks a numerous kind of place, such as a bus stop, which must not hide the others. */
  isMinor: boolean;
  /** The outer ring of a large site, followed by its holes. */
  outline: Position[][] | null;
}

/** The server's limit. An answer of this length may omit places within its radius. */
export const MAX_ANSWER_PLACE_COUNT = 50;

/** The place index stores positions in these units, which is five decimals. */
export const INDEX_UNITS_PER_DEGREE = 100_000;

/** Equal for one place in the server's answer and in the index. */
export function getPositionKey({ lat, lon }: Position): string {
  return `${Math.round(lat * INDEX_UNITS_PER_DEGREE)},${Math.round(lon * INDEX_UNITS_PER_DEGREE)}`;
}
