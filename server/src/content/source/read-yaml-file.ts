import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseDocument } from 'yaml';
import type { z } from 'zod';
import { ContentError } from '../content-error.js';

/** Throws a ContentError that lists every syntax or schema error in `file`. */
export function readYamlFile<Output>(
  contentDirectory: string,
  file: string,
  schema: z.ZodType<Output>,
): Output {
  const path = join(contentDirectory, file);
  if (!existsSync(path)) {
    throw new ContentError([{ file, key: '', message: 'The file does not exist' }]);
  }
  const document = parseDocument(readFileSync(path, 'utf8'));
  if (document.errors.length > 0) {
    throw new ContentError(document.errors.map(({ message }) => ({ file, key: '', message })));
  }
  const result = schema.safeParse(document.toJS());
  if (!result.success) {
    throw new ContentError(
      result.error.issues.map(issue => ({
        file,
        key: issue.path.join('.'),
        message: issue.message,
      })),
    );
  }
  return result.data;
}
