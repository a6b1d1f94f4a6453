import { EARTH_RADIUS_M, type Position, toRadians } from '../../domain/distance.js';

// The projection diverges at the poles.
const MAX_LATITUDE = 89.9;

function getLatitudeRadians({ lat }: Position): number {
  return toRadians(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)));
}

/** Metres on the ground per Mercator unit. Within 500 m it varies by centimetres in total. */
export function getMercatorScale(position: Position): number {
  return Math.cos(getLatitudeRadians(position));
}

/** Projects `position` and formats it as a PostgreSQL point. */
export function formatPoint(position: Position): string {
  const x = EARTH_RADIUS_M * toRadians(position.lon);
  const y = EARTH_RADIUS_M * Math.asinh(Math.tan(getLatitudeRadians(position)));
  return `(${x},${y})`;
}

/** Projects `ring` and formats it as a PostgreSQL polygon. */
export function formatPolygon(ring: Position[]): string {
  return `(${ring.map(formatPoint).join(',')})`;
}
