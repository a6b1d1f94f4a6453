import { EARTH_RADIUS_M, getDistanceM, type Position, toRadians } from '../../domain/distance.js';
import { getMercatorScale } from './mercator.js';

export const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * toRadians(1);
const CIRCLE_VERTEX_COUNT = 48;

export function createCircle(centre: Position, radiusM: number): Position[] {
  const radiusDegrees = radiusM / METRES_PER_LATITUDE_DEGREE;
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return {
      lat: centre.lat + radiusDegrees * Math.sin(angle),
      lon: centre.lon + (radiusDegrees * Math.cos(angle)) / getMercatorScale(centre),
    };
  });
}

/** Returns the centre and the diagonal of the bounding box of `positions`. */
export function measureBounds(positions: Position[]): { centre: Position; diagonalM: number } {
  const min = { lat: Infinity, lon: Infinity };
  const max = { lat: -Infinity, lon: -Infinity };
  for (const { lat, lon } of positions) {
    min.lat = Math.min(min.lat, lat);
    min.lon = Math.min(min.lon, lon);
    max.lat = Math.max(max.lat, lat);
    max.lon = Math.max(max.lon, lon);
  }
  return {
    centre: { lat: (min.lat + max.lat) / 2, lon: (min.lon + max.lon) / 2 },
    diagonalM: getDistanceM(min, max),
  };
}

function isSamePosition(first?: Position, second?: Position): boolean {
  return first?.lat === second?.lat && first?.lon === second?.lon;
}

export function isRing(line: Position[]): boolean {
  return line.length > 3 && isSamePosition(line[0], line.at(-1));
}

/** Joins the lines that share an end point, as the member ways of a multipolygon do. */
export function joinLines(lines: Position[][]): Position[][] {
  const remainingLines = [...lines];
  const joinedLines: Position[][] = [];
  for (let line = remainingLines.pop(); line; line = remainingLines.pop()) {
    const end = line.at(-1);
    const nextLine = remainingLines.find(
      other => isSamePosition(other[0], end) || isSamePosition(other.at(-1), end),
    );
    if (isRing(line) || !nextLine) {
      joinedLines.push(line);
      continue;
    }
    remainingLines.splice(remainingLines.indexOf(nextLine), 1);
    const continuation = isSamePosition(nextLine[0], end) ? nextLine : nextLine.toReversed();
    remainingLines.push(line.concat(continuation.slice(1)));
  }
  return joinedLines;
}
