export interface Position {
  lat: number;
  lon: number;
}

/** The true position lies within `accuracyM` of it. */
export interface MeasuredPosition extends Position {
  accuracyM: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return (
    2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + scale * longitudeTerm)))
  );
}

export function getBoundingBox({ lat, lon }: Position, radiusM: number) {
  const latitudeSpan = radiusM / METRES_PER_LATITUDE_DEGREE;
  const longitudeSpan = latitudeSpan / Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    south: lat - latitudeSpan,
    north: lat + latitudeSpan,
    west: lon - longitudeSpan,
    east: lon + longitudeSpan,
  };
}
