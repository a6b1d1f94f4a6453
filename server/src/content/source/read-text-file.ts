import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ContentError } from '../content-error.js';

/** Returns null for a missing file. Throws a ContentError if `file` is not UTF-8. */
export function readTextFile(contentDirectory: string, file: string): string | null {
  const path = join(contentDirectory, file);
  if (!existsSync(path)) return null;
  const bytes = readFileSync(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize('NFC');
  } catch {
    const message = 'The encoding is not UTF-8 (Windows-1252 or UTF-16, probably); save as UTF-8';
    throw new ContentError([{ file, key: '', message }]);
  }
}
