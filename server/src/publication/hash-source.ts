import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { type LanguageCode, PACK_SCHEMA_VERSION } from '../domain/pack.schema.js';

const COMPILER_DIRECTORY = fileURLToPath(new URL('../content', import.meta.url));

/** Hashes all that a compiled pack depends on: its source, the catalog and the compiler's code. */
export function hashSource(code: LanguageCode, contentDirectory: string): string {
  const hash = createHash('sha256')
    .update(String(PACK_SCHEMA_VERSION))
    .update(readFileSync(join(contentDirectory, 'scenarios.yaml')));
  for (const directory of [join(contentDirectory, code), COMPILER_DIRECTORY]) {
    const paths = readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter(entry => !entry.isDirectory())
      .map(entry => join(entry.parentPath, entry.name));
    for (const path of paths.sort()) {
      hash.update(`\0${relative(directory, path)}\0`).update(readFileSync(path));
    }
  }
  return hash.digest('hex');
}
