import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const projectDirectory = path.join(import.meta.dirname, '../..');

const GENERATED_DIRECTORIES = ['build', 'Pods', '.gradle', '.cxx', 'xcuserdata'];

/** Paths here and in `listFiles` are relative to the project's root. */
export function readText(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

export function listFiles(directory: string, pattern = /./): string[] {
  return readdirSync(path.join(projectDirectory, directory), { withFileTypes: true }).flatMap(
    entry => {
      const entryPath = path.posix.join(directory, entry.name);
      if (!entry.isDirectory()) return pattern.test(entryPath) ? [entryPath] : [];
      return GENERATED_DIRECTORIES.includes(entry.name) ? [] : listFiles(entryPath, pattern);
    },
  );
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

/** Returns a problem if the file at `filePath` does not contain `expectedText`. */
export function findMissingText(filePath: string, expectedText: string): string[] {
  return readText(filePath).includes(expectedText) ? [] : [`${filePath} lacks ${expectedText}`];
}
