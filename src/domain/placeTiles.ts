import type { PlaceGroup, PlaceTile } from '../api/schema';
import { getBoundingBox, type Position } from '../utils/geometry';
import { INDEX_UNITS_PER_DEGREE, type MapPlace, MAX_ANSWER_PLACE_COUNT } from './places';

/** The default search radius, then one with about a third of the largest radius's area. */
const INNER_RADII_M = [150, 275];

/** In index units. */
type TileBounds = Omit<PlaceTile, 'groups'>;

export interface StoredTile extends TileBounds {
  /** The JSON of the tile's groups. */
  placeGroups: string;
}

/** Returns the square that contains the circle of `radiusM` around `centre`. */
export function getIndexBounds(centre: Position, radiusM: number): TileBounds {
  const { south, north, west, east } = getBoundingBox(centre, radiusM);
  return {
    south: Math.floor(south * INDEX_UNITS_PER_DEGREE),
    north: Math.ceil(north * INDEX_UNITS_PER_DEGREE),
    west: Math.floor(west * INDEX_UNITS_PER_DEGREE),
    east: Math.ceil(east * INDEX_UNITS_PER_DEGREE),
  };
}

/** Returns the positions of `path` that lie within `bounds`, or all of them without it. */
function decodePath(path: number[], origin: TileBounds, bounds?: TileBounds): Position[] {
  const positions: Position[] = [];
  let lat = origin.south;
  let lon = origin.west;
  for (let index = 0; index < path.length; index += 2) {
    lat += path[index] ?? 0;
    lon += path[index + 1] ?? 0;
    const isOutside =
      bounds &&
      (lat < bounds.south || lat > bounds.north || lon < bounds.west || lon > bounds.east);
    if (isOutside) continue;
    positions.push({ lat: lat / INDEX_UNITS_PER_DEGREE, lon: lon / INDEX_UNITS_PER_DEGREE });
  }
  return positions;
}

/** Lists the tile's sites, and its other places within `bounds`. */
function decodeTile(tile: StoredTile, bounds: TileBounds): MapPlace[] {
  const { south, north, west, east } = bounds;
  if (tile.south > north || tile.north < south || tile.west > east || tile.east < west) return [];

  // Loops, because most groups have no place in `bounds`, and Hermes has no JIT.
  const places: MapPlace[] = [];
  for (const group of JSON.parse(tile.placeGroups) as PlaceGroup[]) {
    const outline = group.outline?.map(ring => decodePath(ring, tile)) ?? null;
    for (const { lat, lon } of decodePath(group.positions, tile, outline ? undefined : bounds)) {
      const { categories, isMinor = false, osmId = null } = group;
      places.push({ lat, lon, osmId, name: null, categories, isMinor, outline });
    }
  }
  return places;
}

/** Covers `radiusM`, or the first of INNER_RADII_M that holds enough places for a card and chips. */
export function decodeNearestPlaces(
  tiles: StoredTile[],
  centre: Position,
  radiusM: number,
): MapPlace[] {
  const decodeWithin = (distanceM: number) => {
    const bounds = getIndexBounds(centre, distanceM);
    return tiles.flatMap(tile => decodeTile(tile, bounds));
  };
  for (const innerRadiusM of INNER_RADII_M.filter(distanceM => distanceM < radiusM)) {
    const places = decodeWithin(innerRadiusM);
    const pointCount = places.filter(place => !place.outline && !place.isMinor).length;
    if (pointCount >= MAX_ANSWER_PLACE_COUNT) return places;
  }
  return decodeWithin(radiusM);
}
