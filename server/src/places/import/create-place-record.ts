import { NON_LATIN_LETTER } from '../../domain/script.js';
import type { Position } from '../../domain/distance.js';
import { isRing, measureBounds } from '../geometry/rings.js';
import { type OsmTags, STATION_CATEGORIES } from '../../domain/osm-tags.js';
import type { PlaceRecord } from '../replace-places.js';
import type { OsmFeature } from './osm-element.js';

const MIN_EXTENT_DIAGONAL_M = 150;
const MIN_FULL_EXTENT_DIAGONAL_M = 300;
// Travellers wait at the far ends of these sites, on platforms and at gates.
const TRANSPORT_CATEGORIES = [
  ...STATION_CATEGORIES,
  'halt',
  'aerodrome',
  'terminal',
  'bus_station',
  'ferry_terminal',
];
const NAME_KEY = /^((alt|short|official|int|loc)_)?name(:([a-z]{2}|[a-z]{2}-Latn|ja_rm))?$/;
const DISPLAY_NAME_KEYS = [
  'name',
  'name:en',
  'int_name',
  'name:ja-Latn',
  'name:ja_rm',
  'name:el-Latn',
];

/** Replaces control characters, since PostgreSQL rejects NUL and the app shows one line. */
function normalizeName(name = ''): string {
  return name.replace(/\p{Cc}+/gu, ' ').trim();
}

function selectNames(tags: OsmTags): Pick<PlaceRecord, 'name' | 'aliases'> {
  const displayNames = DISPLAY_NAME_KEYS.flatMap(key => normalizeName(tags[key]) || []);
  const name = displayNames.find(text => !NON_LATIN_LETTER.test(text)) ?? displayNames[0] ?? null;
  const aliases = Object.entries(tags)
    .filter(([key]) => NAME_KEY.test(key))
    .flatMap(([, value = '']) => value.split(';').map(normalizeName))
    .filter(alias => alias !== '' && alias !== name);
  return { name, aliases: [...new Set(aliases)] };
}

/**
 * The app names a venue up to 40 m beyond its extent. A market or a hotel would then hide every
 * shop around it, so the extent of such a site is its outline at half size.
 */
function selectExtent(line: Position[], category: string): Position[] | undefined {
  const { centre, diagonalM } = measureBounds(line);
  if (!isRing(line) || diagonalM < MIN_EXTENT_DIAGONAL_M) return undefined;
  if (diagonalM >= MIN_FULL_EXTENT_DIAGONAL_M || TRANSPORT_CATEGORIES.includes(category))
    return line;
  return line.map(({ lat, lon }) => ({ lat: (lat + centre.lat) / 2, lon: (lon + centre.lon) / 2 }));
}

/** A site of several parts is represented by the largest. */
function selectGeometry(
  lines: Position[][],
  category: string,
): (Position & { extent?: Position[] }) | undefined {
  const [largest] = lines
    .filter(line => line.length > 0)
    .map(line => ({ line, ...measureBounds(line) }))
    .sort((first, second) => second.diagonalM - first.diagonalM);
  if (!largest) return undefined;

  const { line, centre } = largest;
  // OpenStreetMap stores 7 decimals.
  const roundDegrees = (degrees: number) => Math.round(degrees * 1e7) / 1e7;
  return {
    lat: roundDegrees(centre.lat),
    lon: roundDegrees(centre.lon),
    extent: selectExtent(line, category),
  };
}

/** Returns undefined if the feature has no position. */
export function createPlaceRecord(
  { osmId, tags, lines }: OsmFeature,
  category: string,
): PlaceRecord | undefined {
  const geometry = selectGeometry(lines, category);
  return geometry && { id: osmId, osmId, category, ...selectNames(tags), ...geometry };
}
