import type { Position } from '../domain/distance.js';
import { formatPoint, getMercatorScale } from './geometry/mercator.js';

/** $1 is the position, $2 the radius in Mercator units, and $3 the metres per unit. */
export function getRadiusParameters(position: Position, radiusM: number): [string, number, number] {
  const scale = getMercatorScale(position);
  return [formatPoint(position), radiusM / scale, scale];
}

export const IS_POINT_IN_RADIUS = 'extent IS NULL AND location <@ circle($1::point, $2)';

// The overlap test selects the index. box() gives the inscribed square, hence the larger circle.
export const IS_EXTENT_IN_RADIUS =
  'extent && polygon(box(circle($1::point, $2 * sqrt(2)))) AND extent <-> $1::point <= $2';
