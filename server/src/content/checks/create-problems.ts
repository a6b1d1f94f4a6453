import type { ContentProblem } from '../content-error.js';

/** Creates a problem for each of `messages` that is not falsy. */
export function createProblems(
  file: string,
  key: string,
  messages: (string | false | undefined)[],
): ContentProblem[] {
  return messages.flatMap(message => (message ? [{ file, key, message }] : []));
}

/** Creates one problem for each file, which keeps a long list of words readable. */
export function createWordProblems(
  fileByWord: Map<string, string>,
  label: string,
): ContentProblem[] {
  return [...new Set(fileByWord.values())].map(file => {
    const words = [...fileByWord.keys()].filter(word => fileByWord.get(word) === file);
    return { file, key: '', message: `${label}: ${words.join(' ')}` };
  });
}
