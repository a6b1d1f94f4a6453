import { type Document, parseDocument, visit } from 'yaml';
import type { z } from 'zod';
import { ContentError } from '../content-error.js';
import { readTextFile } from './read-text-file.js';

/** YAML reads ` #` in unquoted text as a comment, and a leading `&` as an anchor. */
function listTruncatedTexts(document: Document): string[] {
  const messages: string[] = [];
  visit(document, {
    Scalar(_key, { type, value, comment, anchor }) {
      if (type === 'PLAIN' && (comment ?? anchor)) {
        messages.push(
          `"${String(value)}" loses text to a "#" or "&"; put the whole text in quotes`,
        );
      }
    },
  });
  return messages;
}

/** Throws a ContentError that lists every error in `file`. Without `fallback`, it must exist. */
export function readYamlFile<Output>(
  contentDirectory: string,
  file: string,
  schema: z.ZodType<Output>,
  fallback?: Output,
): Output {
  const text = readTextFile(contentDirectory, file);
  if (text === null) {
    if (fallback) return fallback;
    throw new ContentError([{ file, key: '', message: 'The file does not exist' }]);
  }
  const document = parseDocument(text);
  const messages = [
    ...[...document.errors, ...document.warnings].map(({ message }) => message),
    ...listTruncatedTexts(document),
  ];
  if (messages.length > 0) {
    throw new ContentError(messages.map(message => ({ file, key: '', message })));
  }
  const result = schema.safeParse(document.toJS());
  if (!result.success) {
    throw new ContentError(
      result.error.issues.map(({ path, message }) => ({ file, key: path.join('.'), message })),
    );
  }
  return result.data;
}
