import simplify from 'simplify-js';
import type { Position } from '../../domain/distance.js';
import { getMercatorScale } from './mercator.js';
import { measureBounds, METRES_PER_LATITUDE_DEGREE } from './rings.js';

const MIN_TOLERANCE_M = 4;
const TOLERANCE_PER_DIAGONAL = 1 / 300;

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

/** Drops the vertices that a phone's position cannot tell apart, and keeps five decimals. */
export function simplifyRing(ring: Position[]): Position[] {
  const { centre, diagonalM } = measureBounds(ring);
  const toleranceM = Math.max(MIN_TOLERANCE_M, diagonalM * TOLERANCE_PER_DIAGONAL);
  const scale = getMercatorScale(centre);
  const points = ring.map(({ lat, lon }) => ({ x: lon * scale, y: lat }));
  return simplify(points, toleranceM / METRES_PER_LATITUDE_DEGREE, true).map(({ x, y }) => ({
    lat: roundDegrees(y),
    lon: roundDegrees(x / scale),
  }));
}
