import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { LanguageCode } from '../domain/pack.schema.js';

const COMPILER_DIRECTORIES = ['../content', '../domain'].map(path =>
  fileURLToPath(new URL(path, import.meta.url)),
);

/** Omits dot files, which editors and macOS leave beside the source. */
function listFiles(directory: string, recursive: boolean): string[] {
  return readdirSync(directory, { recursive, encoding: 'utf8' })
    .filter(path => !path.split(sep).some(name => name.startsWith('.')))
    .filter(path => statSync(join(directory, path), { throwIfNoEntry: false })?.isFile())
    .sort();
}

/** Hashes all that a compiled pack depends on: its source, the catalogs and the compiler's code. */
export function hashSource(code: LanguageCode, contentDirectory: string): string {
  const hash = createHash('sha256');
  for (const directory of [
    contentDirectory,
    join(contentDirectory, code),
    ...COMPILER_DIRECTORIES,
  ]) {
    for (const path of listFiles(directory, directory !== contentDirectory)) {
      hash.update(`\0${path}\0`).update(readFileSync(join(directory, path)));
    }
  }
  return hash.digest('hex');
}
