import { NON_LATIN_LETTER } from '../../domain/script.js';
import type { Position } from '../../domain/distance.js';
import { isRing, measureBounds } from '../geometry/rings.js';
import { simplifyRing } from '../geometry/simplify-ring.js';
import type { OsmTags } from '../../domain/osm-tags.js';
import type { PlaceRecord } from '../replace-places.js';
import type { Classification } from './classify-tags.js';
import type { OsmFeature } from './osm-element.js';

const MIN_OUTLINE_DIAGONAL_M = 150;
const MIN_HOLE_DIAGONAL_M = 40;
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

function simplifyRings(lines: Position[][], minDiagonalM: number): Position[][] {
  return lines
    .filter(line => isRing(line) && measureBounds(line).diagonalM >= minDiagonalM)
    .map(simplifyRing)
    .filter(isRing);
}

/** A site of several parts is represented by the largest. */
function selectGeometry({
  lines,
  innerLines,
}: OsmFeature): Pick<PlaceRecord, 'lat' | 'lon' | 'outline'> | undefined {
  const [largest] = lines
    .filter(line => line.length > 0)
    .map(line => ({ line, ...measureBounds(line) }))
    .sort((first, second) => second.diagonalM - first.diagonalM);
  if (!largest) return undefined;

  const { line, centre } = largest;
  const [outerRing] = simplifyRings([line], MIN_OUTLINE_DIAGONAL_M);
  // OpenStreetMap stores 7 decimals.
  const roundDegrees = (degrees: number) => Math.round(degrees * 1e7) / 1e7;
  return {
    lat: roundDegrees(centre.lat),
    lon: roundDegrees(centre.lon),
    outline: outerRing && [outerRing, ...simplifyRings(innerLines, MIN_HOLE_DIAGONAL_M)],
  };
}

/** Returns undefined if the feature has no position. */
export function createPlaceRecord(
  feature: OsmFeature,
  classification: Classification,
): PlaceRecord | undefined {
  const { osmId, tags } = feature;
  const geometry = selectGeometry(feature);
  return geometry && { id: osmId, osmId, ...classification, ...selectNames(tags), ...geometry };
}
