import type { PlaceTile } from '../api/schema';
import type { Position } from '../utils/geometry';
import { INDEX_UNITS_PER_DEGREE, type MapPlace } from './places';

/** In index units. */
export type TileBounds = Omit<PlaceTile, 'groups'>;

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
export function decodePlaceTile(tile: PlaceTile, bounds: TileBounds): MapPlace[] {
  return tile.groups.flatMap(({ categories, isMinor = false, osmId = null, ...group }) => {
    const outline = group.outline?.map(ring => decodePath(ring, tile)) ?? null;
    return decodePath(group.positions, tile, outline ? undefined : bounds).map(({ lat, lon }) => ({
      lat,
      lon,
      osmId,
      name: null,
      categories,
      isMinor,
      outline,
    }));
  });
}
