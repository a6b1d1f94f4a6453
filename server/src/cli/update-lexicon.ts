import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { parseLexicon, serializeLexicon } from '../content/pronunciation/lexicon.js';
import { CONTENT_DIRECTORY } from '../content/source/load-source.js';
import { readTextFile } from '../content/source/read-text-file.js';
import { parseLanguageCode } from './parse-language-codes.js';
import { runCommand } from './run-command.js';

// Merges the entries on standard input into a lexicon and sorts it. A new entry replaces an old one.
await runCommand(async () => {
  const code = parseLanguageCode(process.argv[2]);
  const file = `${code}/lexicon.tsv`;
  const input = process.stdin.isTTY ? '' : await text(process.stdin);
  const newEntries = parseLexicon(input.normalize('NFC').replaceAll("'", '’'));
  const incompleteEntry = newEntries.find(entry => entry.pronunciation === '');
  if (incompleteEntry) {
    throw new Error(
      `"${incompleteEntry.words}" has no tab and pronunciation; nothing was written.`,
    );
  }

  const entries = [...parseLexicon(readTextFile(CONTENT_DIRECTORY, file) ?? ''), ...newEntries].map(
    entry => ({
      ...entry,
      words: entry.words.toLocaleLowerCase(code),
    }),
  );
  const entriesByWords = new Map(entries.map(entry => [entry.words, entry]));
  writeFileSync(join(CONTENT_DIRECTORY, file), serializeLexicon([...entriesByWords.values()]));
  console.log(`${code}/lexicon.tsv has ${entriesByWords.size} entries.`);
});
