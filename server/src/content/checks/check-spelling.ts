import { loadModule } from 'hunspell-asm';
import type { ContentProblem } from '../content-error.js';
import { LANGUAGE_RULES } from '../language-rules.js';
import { removePlaceholders } from '../placeholders.js';
import { splitWords } from '../pronunciation/split-words.js';
import { listSpokenLines } from '../source/list-lines.js';
import type { LanguageSource } from '../source/load-source.js';
import { createWordProblems } from './create-problems.js';

interface DictionaryModule {
  default: { aff: Uint8Array; dic: Uint8Array };
}

async function loadHunspell(dictionaryPackage: string) {
  const { default: dictionary } = (await import(dictionaryPackage)) as DictionaryModule;
  const factory = await loadModule();
  return factory.create(
    factory.mountBuffer(dictionary.aff, 'index.aff'),
    factory.mountBuffer(dictionary.dic, 'index.dic'),
  );
}

/** Accepts the dictionary, accepted-words.txt, and the words of the language's venue names. */
export async function checkSpelling(source: LanguageSource): Promise<ContentProblem[]> {
  const { dictionaryPackage } = LANGUAGE_RULES[source.code];
  if (!dictionaryPackage) return [];

  const foldCase = (word: string) => word.toLocaleLowerCase(source.language.locale);
  const nameWords = source.cities
    .flatMap(({ data }) => Object.values(data.venues))
    .flatMap(({ name, localName = '' }) => splitWords(`${name} ${localName}`));
  const acceptedWords = new Set([...source.acceptedWords, ...nameWords].map(foldCase));
  const hunspell = await loadHunspell(dictionaryPackage);
  const isKnown = (word: string) =>
    acceptedWords.has(foldCase(word)) || hunspell.spell(word.replaceAll('’', "'"));

  const checkedWords = new Set<string>();
  const fileByUnknownWord = new Map<string, string>();
  const labels = Object.values(source.language.showLabels).map(target => ({
    file: `${source.code}/language.yaml`,
    line: { target },
  }));
  for (const { file, line } of [...listSpokenLines(source), ...labels]) {
    for (const word of splitWords(removePlaceholders(line.target))) {
      if (checkedWords.has(word)) continue;
      checkedWords.add(word);
      if (!isKnown(word) && !word.split(/[’-]/).filter(Boolean).every(isKnown)) {
        fileByUnknownWord.set(word, file);
      }
    }
  }
  hunspell.dispose();
  return createWordProblems(fileByUnknownWord, 'Not in the dictionary or accepted-words.txt');
}
