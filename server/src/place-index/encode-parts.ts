import type { PlaceTile } from '../domain/place-index.schema.js';

/** A phone parses, checks and stores one part without returning to its event loop. */
export const MAX_PART_BYTES = 128_000;

/** Returns JSON arrays of tiles. Only a single larger tile exceeds MAX_PART_BYTES. */
export function encodeParts(tiles: PlaceTile[]): string[] {
  const parts: string[] = [];
  let part = '';
  for (const json of tiles.map(tile => JSON.stringify(tile))) {
    if (part && part.length + json.length + 3 > MAX_PART_BYTES) {
      parts.push(part);
      part = '';
    }
    part += part ? `,${json}` : json;
  }
  return [...parts, part].filter(Boolean).map(tilesJson => `[${tilesJson}]`);
}
