import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { z } from 'zod';
import { ContentError, type ContentProblem } from '../content-error.js';
import { readYamlFile } from './read-yaml-file.js';

export interface SourceFile<Data> {
  file: string;
  /** The file name without its extension. */
  key: string;
  data: Data;
}

// Editors and file systems start the names of their lock and metadata files with ".", "#" or "~".
const SOURCE_FILE_NAME = /^[^.#~].*\.ya?ml(\.txt)?$/i;

/** Throws one ContentError with the errors of all the directory's files. */
export function readYamlDirectory<Data>(
  contentDirectory: string,
  directory: string,
  schema: z.ZodType<Data>,
): SourceFile<Data>[] {
  const path = join(contentDirectory, directory);
  const fileNames = existsSync(path) ? readdirSync(path).sort() : [];
  const files: SourceFile<Data>[] = [];
  const problems: ContentProblem[] = [];

  for (const fileName of fileNames.filter(name => SOURCE_FILE_NAME.test(name))) {
    const file = `${directory}/${fileName}`;
    if (!fileName.endsWith('.yaml')) {
      problems.push({ file, key: '', message: 'The extension must be .yaml' });
      continue;
    }
    try {
      const data = readYamlFile(contentDirectory, file, schema);
      files.push({ file, key: basename(fileName, '.yaml'), data });
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      problems.push(...error.problems);
    }
  }
  if (problems.length > 0) throw new ContentError(problems);
  return files;
}
