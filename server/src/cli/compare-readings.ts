import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import kuromoji from 'kuromoji';
import { toRomaji } from 'wanakana';
import { removePlaceholders } from '../content/placeholders.js';
import { listSpokenLines } from '../content/source/list-lines.js';
import { loadLanguageSource } from '../content/source/load-source.js';
import { runCommand } from './run-command.js';

/** Removes the differences that do not change a reading: spacing, vowel length and particles. */
function normalizeRomaji(romaji: string): string {
  return romaji
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replaceAll('wo', 'o')
    .replace(/m(?=[bmp])/g, 'n')
    .replace(/c(?=ch)/g, 't')
    .replace(/o[ou]+/g, 'o')
    .replace(/e[ei]+/g, 'e')
    .replace(/([aiu])\1+/g, '$1');
}

// Lists the Japanese lines whose Hepburn differs from kuromoji's reading of the spoken text.
// Kuromoji also misreads, so the output is a list to review. Arguments filter by file path.
await runCommand(async () => {
  const packageDirectory = dirname(fileURLToPath(import.meta.resolve('kuromoji/package.json')));
  const builder = kuromoji.builder({ dicPath: join(packageDirectory, 'dict') });
  const tokenizer = await promisify(builder.build.bind(builder))();
  const fileFilters = process.argv.slice(2);

  for (const { file, key, line } of listSpokenLines(loadLanguageSource('ja'))) {
    if (fileFilters.length > 0 && !fileFilters.some(filter => file.includes(filter))) continue;
    const spokenText = removePlaceholders(line.audioText ?? line.target);
    const kana = tokenizer.tokenize(spokenText).map(t => t.pronunciation ?? t.surface_form);
    const reading = toRomaji(kana.join(''));
    if (
      normalizeRomaji(reading) !== normalizeRomaji(removePlaceholders(line.pronunciation ?? ''))
    ) {
      console.log([`${file} ${key}`, spokenText, line.pronunciation, reading].join(' | '));
    }
  }
});
