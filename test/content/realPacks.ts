import { readFileSync } from 'node:fs';
import path from 'node:path';

const PACK_DIRECTORY = process.env.PACK_DIRECTORY ?? 'node_modules/.cache/packs';

/** Reads a pack of server/content. `npm run test:app` compiles them first. */
export function loadRealPack(code) {
  return JSON.parse(readFileSync(path.join(PACK_DIRECTORY, `${code}.json`), 'utf8'));
}
