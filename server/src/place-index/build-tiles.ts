import type { PlaceGroup, PlaceTile } from '../domain/place-index.schema.js';

const UNITS_PER_DEGREE = 100_000;
/** Bounds the work of a lookup. An outline's vertex counts as one position. */
const MAX_TILE_POSITION_COUNT = 256;

type Point = [lat: number, lon: number];
type Bounds = Omit<PlaceTile, 'groups'>;

export interface IndexPlace {
  lat: number;
  lon: number;
  /** Places that share this object share a group. */
  traits: Pick<PlaceGroup, 'categories' | 'isMinor' | 'osmId'>;
  outline: Point[][] | null;
}

function toUnits([lat, lon]: Point): Point {
  return [Math.round(lat * UNITS_PER_DEGREE), Math.round(lon * UNITS_PER_DEGREE)];
}

function measureBounds(points: Point[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lat, lon] of points.map(toUnits)) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

function encodePath(points: Point[], { south, west }: Bounds): number[] {
  return points.map(toUnits).flatMap(([lat, lon], index, units) => {
    const [previousLat, previousLon] = units[index - 1] ?? [south, west];
    return [lat - previousLat, lon - previousLon];
  });
}

function listPoints({ lat, lon, outline }: IndexPlace): Point[] {
  return [[lat, lon], ...(outline?.[0] ?? [])];
}

function encodeTile(places: IndexPlace[]): PlaceTile {
  const bounds = measureBounds(places.flatMap(listPoints));
  const groups = new Map<object, { place: IndexPlace; points: Point[] }>();
  for (const place of places.toSorted((first, second) => first.lat - second.lat)) {
    const key = place.outline ?? place.traits;
    const group = groups.get(key) ?? { place, points: [] };
    groups.set(key, group);
    group.points.push([place.lat, place.lon]);
  }
  return {
    ...bounds,
    groups: [...groups.values()].map(({ place, points }) => ({
      ...place.traits,
      positions: encodePath(points, bounds),
      outline: place.outline?.map(ring => encodePath(ring, bounds)),
    })),
  };
}

/** Halves `places` by latitude and longitude in turn, so that tiles are small where places are dense. */
function splitPlaces(places: IndexPlace[], axis: 'lat' | 'lon'): PlaceTile[] {
  if (places.length === 0) return [];
  const positionCount = places.reduce((sum, { outline }) => sum + (outline?.[0]?.length ?? 1), 0);
  if (positionCount <= MAX_TILE_POSITION_COUNT || places.length === 1) return [encodeTile(places)];

  const sortedPlaces = places.toSorted((first, second) => first[axis] - second[axis]);
  const middle = Math.floor(places.length / 2);
  return [sortedPlaces.slice(0, middle), sortedPlaces.slice(middle)].flatMap(half =>
    splitPlaces(half, axis === 'lat' ? 'lon' : 'lat'),
  );
}

/** Sites get tiles of their own, since one long outline would widen a whole tile of points. */
export function buildTiles(places: IndexPlace[]): PlaceTile[] {
  const points = places.filter(place => !place.outline);
  const sites = places.filter(place => place.outline);
  return [...splitPlaces(points, 'lat'), ...splitPlaces(sites, 'lat')];
}
